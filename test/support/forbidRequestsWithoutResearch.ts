import type { Services } from '../../src/services/Services';
import { RecordingHttpClient } from './RecordingHttpClient';

const offlineClients = new Set<RecordingHttpClient>();

/** Fails the current test if the app sends an HTTP request and research is never turned on. */
export function forbidRequestsWithoutResearch({ httpClient, settings }: Services): void {
  if (!(httpClient instanceof RecordingHttpClient) || settings.store.getState().researchEnabled)
    return;
  offlineClients.add(httpClient);
  settings.store.subscribe(({ researchEnabled }) => {
    if (researchEnabled) offlineClients.delete(httpClient);
  });
}

afterEach(() => {
  const requests = [...offlineClients].flatMap(client => client.requests);
  offlineClients.clear();
  expect(requests).toEqual([]);
});
