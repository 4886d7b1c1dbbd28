import { DAY_MS } from '../../src/domain/entitlement/products';
import { START_TIME_MS, startTestBackend, stopTestBackends } from './support/startTestBackend';

afterEach(stopTestBackends);

test.each([
  ['IN_GRACE_PERIOD', { active: true, renewal: 'payment-failed' }],
  ['CANCELED', { active: true, renewal: 'none' }],
  ['ON_HOLD', { active: false, renewal: 'payment-failed' }],
  ['PAUSED', { active: false }],
  ['EXPIRED', { active: false }],
])('maps the subscription state %s to %j', async (state, expected) => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.subscriptionState = state;
  const { entitlement } = await validateReceipts('googlePlay', googlePlay.addPurchase('monthly'));
  expect(entitlement).toMatchObject(expected);
});

test('finds a renewal under the same token', async () => {
  const { googlePlay, clock, validateReceipts } = await startTestBackend();
  const receipt = googlePlay.addPurchase('monthly');
  await validateReceipts('googlePlay', receipt);
  clock.advanceTime(31 * DAY_MS);
  googlePlay.subscriptionDurationMs = 60 * DAY_MS;
  const { entitlement } = await validateReceipts('googlePlay', receipt);
  expect(entitlement).toMatchObject({ active: true, expiresAt: START_TIME_MS + 60 * DAY_MS });
});

test.each(['monthly', 'pass24h'] as const)('rejects a pending %s', async type => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.subscriptionState = 'PENDING';
  googlePlay.passState = 'PENDING';
  const receipt = googlePlay.addPurchase(type);
  const response = await validateReceipts('googlePlay', receipt);
  expect(response).toMatchObject({ entitlement: null, rejectedProofs: [receipt.proof] });
});

test('grants nothing for a pass with refundableQuantity 0', async () => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.refundableQuantity = 0;
  const { entitlement } = await validateReceipts('googlePlay', googlePlay.addPurchase('pass10d'));
  expect(entitlement).toBeNull();
});

test("grants nothing for another app's token", async () => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.packageName = 'example.other.app';
  const { entitlement } = await validateReceipts('googlePlay', googlePlay.addPurchase('yearly'));
  expect(entitlement).toBeNull();
});

test('treats status 410 as an invalid token, not as an outage', async () => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  googlePlay.overrideResponse({ status: 410 });
  const receipt = googlePlay.addPurchase('monthly');
  expect((await validateReceipts('googlePlay', receipt)).rejectedProofs).toEqual([receipt.proof]);
});

test('grants a valid token that is sent with an invalid one', async () => {
  const { googlePlay, validateReceipts } = await startTestBackend();
  const receipts = [{ productId: 'pro_yearly', proof: 'x' }, googlePlay.addPurchase('pass24h')];
  const { entitlement } = await validateReceipts('googlePlay', ...receipts);
  expect(entitlement).toMatchObject({ type: 'pass24h', active: true });
});

test('treats status 400 from the OAuth endpoint as an outage', async () => {
  const { config, googlePlay, postReceipts } = await startTestBackend();
  const { authClient } = config.googlePlay;
  authClient.setCredentials({});
  authClient.refreshHandler = () =>
    Promise.reject(Object.assign(new Error('invalid_grant'), { status: 400 }));
  expect((await postReceipts('googlePlay', googlePlay.addPurchase('yearly'))).status).toBe(503);
});
