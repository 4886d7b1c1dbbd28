import type { CorePorts } from './CorePorts';
import type { HttpRequest, HttpResponse } from './HttpClient';

export type BackendPorts = Pick<CorePorts, 'httpClient' | 'publisherConfig'>;

interface BackendRequest extends Pick<HttpRequest, 'timeoutMs' | 'signal'> {
  path: string;
  payload: object;
}

export async function postToBackend(
  { httpClient, publisherConfig: { backendUrl } }: BackendPorts,
  { path, payload, ...options }: BackendRequest,
): Promise<HttpResponse> {
  if (backendUrl === null) throw new Error('backendUrl is null in publisher.json');
  return httpClient.sendRequest({
    url: backendUrl.replace(/\/$/, '') + path,
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(payload),
    ...options,
  });
}
