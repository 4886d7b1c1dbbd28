import type { HttpClient, HttpResponse } from '../ports/HttpClient';

export const fetchHttpClient: HttpClient = {
  async sendRequest({ url, timeoutMs, signal, ...init }) {
    // React Native has neither AbortSignal.any nor AbortSignal.timeout.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // On Android, text() of Expo 57's fetch never settles once the body fails or is aborted.
    const abortRejection = new Promise<never>((_resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`The request was aborted or exceeded timeoutMs=${timeoutMs}`)),
      );
    });
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      return await Promise.race([
        fetchResponse(url, { ...init, credentials: 'omit', signal: controller.signal }),
        abortRejection,
      ]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  },
};

async function fetchResponse(url: string, init: RequestInit): Promise<HttpResponse> {
  const response = await fetch(url, init);
  const headers: Record<string, string> = {};
  response.headers.forEach((value: string, name: string) => {
    headers[name] = value;
  });
  return { status: response.status, headers, body: await response.text() };
}
