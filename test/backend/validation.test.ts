import { DAY_MS } from '../../src/domain/entitlement/products';
import { START_TIME_MS, startTestBackend, stopTestBackends } from './support/startTestBackend';

afterEach(stopTestBackends);

describe.each(['appStore', 'googlePlay'] as const)('%s', store => {
  test('grants a subscription until the expiry that the store reports', async () => {
    const backend = await startTestBackend();
    const response = await backend.validateReceipts(store, backend[store].addPurchase('monthly'));
    expect(response.entitlement).toEqual({
      productId: 'pro_monthly',
      type: 'monthly',
      active: true,
      expiresAt: START_TIME_MS + 30 * DAY_MS,
      renewal: 'automatic',
      purchasedPassIds: [],
    });
  });

  test.each([
    ['pass24h', '2027-01-09T11:20:00Z'],
    ['pass10d', '2027-01-18T11:20:00Z'],
  ] as const)('counts %s from the purchase, not from the validation', async (type, expiry) => {
    const backend = await startTestBackend();
    const receipt = backend[store].addPurchase(type);
    backend.clock.advanceTime(DAY_MS / 2);
    const { entitlement } = await backend.validateReceipts(store, receipt);
    expect(entitlement).toMatchObject({ active: true, expiresAt: Date.parse(expiry) });
  });

  test('lists an expired pass in purchasedPassIds', async () => {
    const backend = await startTestBackend();
    const receipt = backend[store].addPurchase('pass24h');
    backend.clock.advanceTime(DAY_MS);
    const { entitlement } = await backend.validateReceipts(store, receipt);
    expect(entitlement).toMatchObject({ active: false, purchasedPassIds: ['pro_pass_24h'] });
  });

  test.each(['monthly', 'pass10d'] as const)('grants nothing for a refunded %s', async type => {
    const backend = await startTestBackend();
    const receipt = backend[store].addPurchase(type);
    backend[store].refundPurchases();
    const { entitlement } = await backend.validateReceipts(store, receipt);
    expect(entitlement?.active ?? false).toBe(false);
  });

  test('takes the product from the store, not from the request', async () => {
    const backend = await startTestBackend();
    const receipt = { ...backend[store].addPurchase('pass24h'), productId: 'pro_pass_10d' };
    expect((await backend.validateReceipts(store, receipt)).entitlement?.type).toBe('pass24h');
  });

  test('rejects a malformed proof', async () => {
    const backend = await startTestBackend();
    const response = await backend.validateReceipts(store, { productId: 'pro_yearly', proof: 'x' });
    expect(response).toMatchObject({ entitlement: null, rejectedProofs: ['x'] });
  });

  test.each([401, 403, 404, 429, 500, 503])('responds 503 to store status %i', async status => {
    const backend = await startTestBackend();
    backend[store].overrideResponse({ status });
    const response = await backend.postReceipts(store, backend[store].addPurchase('monthly'));
    expect(response.status).toBe(503);
  });

  test.each([{}, '<html>'])('responds 503 to the store body %j', async body => {
    const backend = await startTestBackend();
    backend[store].overrideResponse({ status: 200, body });
    const response = await backend.postReceipts(store, backend[store].addPurchase('monthly'));
    expect(response.status).toBe(503);
  });

  test('responds 503 after the upstream timeout', async () => {
    const backend = await startTestBackend({ UPSTREAM_TIMEOUT_MS: '50' });
    backend[store].stopResponding();
    const response = await backend.postReceipts(store, backend[store].addPurchase('monthly'));
    expect(response.status).toBe(503);
  });

  test('logs a store timeout without the proof, transaction id or IP address', async () => {
    const backend = await startTestBackend({ UPSTREAM_TIMEOUT_MS: '50' });
    backend[store].stopResponding();
    const receipt = backend[store].addPurchase('monthly');
    await backend.postReceipts(store, receipt);
    const log = backend.logLines.join('');
    expect(log).toContain(`upstream=${store} failed`);
    for (const value of [receipt.proof, '7000000001', '127.0.0.1'])
      expect(log).not.toContain(value);
  });
});
