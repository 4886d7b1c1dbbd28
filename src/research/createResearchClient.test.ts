import { createTestPorts } from '../../test/support/createTestPorts';
import { enableResearch } from '../../test/support/research';
import { findLoggedRequests } from '../database/requestLog';
import { openServices } from '../services/openServices';

const REQUEST = { url: 'https://de.wikipedia.org/w/api.php', terms: ['Miete'] };

/** The HttpClient is in memory, so that no URL of these tests is ever contacted. */
async function openClient() {
  const ports = createTestPorts();
  ports.httpClient.upstream = { sendRequest: async () => ({ status: 200, headers: {}, body: '' }) };
  const services = await openServices(ports);
  await enableResearch(services);
  return { ...services, ...ports };
}

test('logs the time, host and terms', async () => {
  const { researchClient, database, clock } = await openClient();
  await researchClient.sendRequest(REQUEST);
  expect(await findLoggedRequests(database, 10)).toMatchObject([
    { sentAt: clock.timeMs, host: 'de.wikipedia.org', terms: ['Miete'] },
  ]);
});

test('logs a weather request with the host of the backend', async () => {
  const { researchClient, database } = await openClient();
  await researchClient.getWeather('Bern');
  expect(await findLoggedRequests(database, 10)).toMatchObject([
    { host: 'backend.publisher.example', terms: ['Bern'] },
  ]);
});

test('applies a timeout of 10 s unless the caller sets one', async () => {
  const { researchClient, httpClient } = await openClient();
  await researchClient.sendRequest(REQUEST);
  await researchClient.sendRequest({ ...REQUEST, timeoutMs: 60_000 });
  expect(httpClient.requests.map(request => request.timeoutMs)).toEqual([10_000, 60_000]);
});

test("names the publisher's contact in the User-Agent", async () => {
  const { researchClient, httpClient } = await openClient();
  await researchClient.sendRequest(REQUEST);
  expect(httpClient.requests[0]?.headers?.['User-Agent']).toContain('(contact@publisher.example)');
});

test.each([
  'https://other.example/',
  'http://de.wikipedia.org/',
  'https://de.wikipedia.org.other.example/',
  'https://de.wikipedia.org@other.example/',
])('refuses %s', async url => {
  const { researchClient } = await openClient();
  expect(await researchClient.sendRequest({ ...REQUEST, url })).toEqual({
    isOk: false,
    code: 'host-not-allowed',
  });
});

test('sends nothing without consent', async () => {
  const { researchClient, httpClient, weatherSource, settings } = await openClient();
  await settings.updateSettings({ researchConsentAt: null });
  await researchClient.sendRequest(REQUEST);
  await researchClient.getWeather('Bern');
  expect([...httpClient.requests, ...weatherSource.requestedPlaceNames]).toEqual([]);
});

test.each([
  '7561234567897',
  'ch93 0076 2011 6238 5295 7',
  'anna@example.com',
  '079 000 12 34',
  '4111 1111 1111 1111',
])('does not send the term %s', async term => {
  const { researchClient, httpClient, weatherSource } = await openClient();
  await researchClient.sendRequest({ ...REQUEST, terms: [term] });
  await researchClient.getWeather(term);
  expect([...httpClient.requests, ...weatherSource.requestedPlaceNames]).toEqual([]);
});

test('sends nothing if the log entry cannot be stored', async () => {
  const { researchClient, httpClient, database } = await openClient();
  database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(researchClient.sendRequest(REQUEST)).rejects.toThrow('SQLITE_FULL');
  expect(httpClient.requests).toEqual([]);
});

test('stores the log entry before the request starts, so that a kill cannot lose it', async () => {
  const { researchClient, httpClient, database } = await openClient();
  let entryCount = 0;
  httpClient.upstream = {
    async sendRequest() {
      entryCount = (await findLoggedRequests(database, 10)).length;
      return { status: 200, headers: {}, body: '' };
    },
  };
  await researchClient.sendRequest(REQUEST);
  expect(entryCount).toBe(1);
});
