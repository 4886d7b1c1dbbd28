import { fetchHttpClient } from './fetchHttpClient';

const url = 'https://publisher.example';

afterEach(() => jest.restoreAllMocks());

test('resolves for an error status, with lower-case header names', async () => {
  const response = new Response('busy', { status: 503, headers: { 'Retry-After': '5' } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  expect(await fetchHttpClient.sendRequest({ url, timeoutMs: 60_000 })).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: 'busy',
  });
});

test('rejects at the timeout if reading the body never settles', async () => {
  const response = new Response();
  jest.spyOn(response, 'text').mockReturnValue(new Promise(() => {}));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  await expect(fetchHttpClient.sendRequest({ url, timeoutMs: 1 })).rejects.toThrow('timeoutMs=1');
});
