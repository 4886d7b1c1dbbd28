import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { parseConfig } from '../../backend/src/config';
import { ENTITLEMENT_PATH } from '../../src/domain/entitlement/validationContract';
import { startTestBackend, stopTestBackends } from './support/startTestBackend';
import { createTestEnvironment } from './support/testEnvironment';

afterEach(stopTestBackends);

const RECEIPT = { productId: 'pro_monthly', proof: 'token' };

function createForwardedRequest(clientAddress: string) {
  return {
    method: 'POST',
    url: ENTITLEMENT_PATH,
    headers: { 'X-Forwarded-For': clientAddress },
    payload: { store: 'appStore', receipts: [] },
  } as const;
}

function spawnBackend(env: Record<string, string>) {
  return spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], { env });
}

test.each([
  ['an unknown store', { store: 'other', receipts: [] }],
  ['no receipts', { store: 'appStore' }],
  ['an unknown field', { store: 'appStore', receipts: [], environment: 'Xcode' }],
  ['too many receipts', { store: 'googlePlay', receipts: Array(9).fill(RECEIPT) }],
])('responds 400 to a body with %s', async (_defect, payload) => {
  const { postJson } = await startTestBackend();
  expect((await postJson(ENTITLEMENT_PATH, payload)).status).toBe(400);
});

test('responds 400 to arbitrary text and JSON', async () => {
  const { server } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1000' });
  const headers = { 'Content-Type': 'application/json' };
  const property = fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async payload => {
    const response = await server.inject({
      method: 'POST',
      url: ENTITLEMENT_PATH,
      headers,
      payload,
    });
    expect(response.statusCode).toBe(400);
  });
  await fc.assert(property, { seed: 1 });
});

test('responds 413 to a body over 32 KiB', async () => {
  const { server } = await startTestBackend();
  const payload = { store: 'appStore', receipts: [{ ...RECEIPT, proof: 'x'.repeat(33_000) }] };
  const response = await server.inject({ method: 'POST', url: ENTITLEMENT_PATH, payload });
  expect(response.statusCode).toBe(413);
});

test('responds 429 over the rate limit, whatever an untrusted X-Forwarded-For says', async () => {
  const { server } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.inject(createForwardedRequest('192.0.2.1'));
  expect((await server.inject(createForwardedRequest('192.0.2.2'))).statusCode).toBe(429);
});

test('limits each client separately behind a trusted proxy', async () => {
  const variables = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' };
  const { server } = await startTestBackend(variables);
  await server.inject(createForwardedRequest('192.0.2.1'));
  expect((await server.inject(createForwardedRequest('192.0.2.2'))).statusCode).toBe(200);
});

test('exempts the health check from the rate limit', async () => {
  const { server } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.inject('/health');
  expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
});

test('logs an unknown route without its URL', async () => {
  const { server, logLines } = await startTestBackend();
  await server.inject('/weather?place=Winterthur');
  expect(logLines.join('')).toContain('"statusCode":404');
  expect(logLines.join('')).not.toContain('Winterthur');
});

test('completes a request that is in flight during shutdown', async () => {
  const { server, googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.interceptRequest = async () => {
    void server.close();
    while (server.server.listening) await setImmediate();
    return undefined;
  };
  const { entitlement } = await validateReceipts('googlePlay', googlePlay.addPurchase('monthly'));
  expect(entitlement?.active).toBe(true);
});

test('the process exits with code 0 on SIGTERM', async () => {
  const child = spawnBackend(createTestEnvironment());
  child.stdout.once('data', () => child.kill('SIGTERM'));
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('the process exits with code 1 without configuration', async () => {
  expect(await once(spawnBackend({}), 'exit')).toEqual([1, null]);
});

test.each([
  ['APPLE_BUNDLE_ID', undefined],
  ['PORT', 'eighty'],
  ['CONTACT_EMAIL', 'nobody'],
  ['APPLE_SIGNING_KEY_PATH', 'missing.p8'],
  ['APPLE_ROOT_CERTIFICATE_PATH', __filename],
  ['GOOGLE_SERVICE_ACCOUNT_PATH', 'package.json'],
])('parseConfig names an invalid %s', (name, value) => {
  const result = parseConfig({ ...createTestEnvironment(), [name]: value });
  expect(result).toEqual({ errorMessage: expect.stringContaining(name) });
});
