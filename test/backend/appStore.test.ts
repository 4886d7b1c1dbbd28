import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { DAY_MS } from '../../src/domain/entitlement/products';
import { createCertificateChain, encodeJwsSegment } from './support/createCertificateChain';
import { START_TIME_MS, startTestBackend, stopTestBackends } from './support/startTestBackend';
import { trustedChain } from './support/testEnvironment';

afterEach(stopTestBackends);

const untrustedChain = createCertificateChain();

function replaceSegment(jws: string, segmentIndex: number, segment: string): string {
  const segments = jws.split('.');
  segments[segmentIndex] = segment;
  return segments.join('.');
}

const INVALID_PROOF_FACTORIES: Record<string, (transaction: object) => string> = {
  'an untrusted root': transaction => untrustedChain.signPayload(transaction),
  'a modified payload': transaction =>
    replaceSegment(
      trustedChain.signPayload(transaction),
      1,
      encodeJwsSegment({ ...transaction, productId: 'pro_yearly' }),
    ),
  'no signature': transaction => replaceSegment(trustedChain.signPayload(transaction), 2, ''),
  "another app's bundleId": transaction =>
    trustedChain.signPayload({ ...transaction, bundleId: 'example.other.app' }),
  'the Xcode environment': transaction =>
    trustedChain.signPayload({ ...transaction, environment: 'Xcode' }),
  "a signedDate outside the certificate's validity": transaction =>
    trustedChain.signPayload({ ...transaction, signedDate: Date.parse('2019-01-01') }),
};

test.each(Object.entries(INVALID_PROOF_FACTORIES))(
  'rejects a proof with %s after a valid proof has filled the chain cache',
  async (_defect, createProof) => {
    const { appStore, validateReceipts } = await startTestBackend();
    const receipt = appStore.addPurchase('monthly');
    await validateReceipts('appStore', receipt);
    const proof = createProof({ ...appStore.transactions[0] });
    const response = await validateReceipts('appStore', { ...receipt, proof });
    expect(response).toMatchObject({ entitlement: null, rejectedProofs: [proof] });
  },
);

test('finds a renewal from the proof of the first period', async () => {
  const { appStore, clock, validateReceipts } = await startTestBackend();
  const receipt = appStore.addPurchase('monthly');
  clock.advanceTime(30 * DAY_MS);
  appStore.addPurchase('monthly');
  const { entitlement } = await validateReceipts('appStore', receipt);
  expect(entitlement).toMatchObject({ active: true, expiresAt: START_TIME_MS + 60 * DAY_MS });
});

test('grants the grace period until its end', async () => {
  const { appStore, clock, validateReceipts } = await startTestBackend();
  const receipt = appStore.addPurchase('monthly');
  const expiresAt = START_TIME_MS + 46 * DAY_MS;
  clock.advanceTime(31 * DAY_MS);
  appStore.subscriptionStatus = Status.BILLING_GRACE_PERIOD;
  appStore.renewalInfo.gracePeriodExpiresDate = expiresAt;
  const { entitlement } = await validateReceipts('appStore', receipt);
  expect(entitlement).toMatchObject({ active: true, expiresAt, renewal: 'payment-failed' });
});

test.each(['EXPIRED', 'BILLING_RETRY'] as const)('denies the status %s', async statusName => {
  const { appStore, validateReceipts } = await startTestBackend();
  appStore.subscriptionStatus = Status[statusName];
  const { entitlement } = await validateReceipts('appStore', appStore.addPurchase('monthly'));
  expect(entitlement?.active).toBe(false);
});

test('keeps a cancelled subscription active without a renewal', async () => {
  const { appStore, validateReceipts } = await startTestBackend();
  appStore.renewalInfo.autoRenewStatus = AutoRenewStatus.OFF;
  const { entitlement } = await validateReceipts('appStore', appStore.addPurchase('monthly'));
  expect(entitlement).toMatchObject({ active: true, renewal: 'none' });
});

test('collects the passes from every page of the history', async () => {
  const { appStore, validateReceipts } = await startTestBackend();
  appStore.addPurchase('pass24h');
  appStore.addPurchase('pass10d');
  const { entitlement } = await validateReceipts('appStore', appStore.addPurchase('monthly'));
  expect(entitlement?.purchasedPassIds).toEqual(['pro_pass_24h', 'pro_pass_10d']);
});

test('validates a sandbox purchase while the production API still responds 401', async () => {
  const { appStore, appStoreSandbox, validateReceipts } = await startTestBackend();
  appStore.overrideResponse({ status: 401 });
  const { entitlement } = await validateReceipts('appStore', appStoreSandbox.addPurchase('yearly'));
  expect(entitlement?.active).toBe(true);
});

test('responds 503 while the API does not list a new transaction', async () => {
  const { appStore, postReceipts } = await startTestBackend();
  appStore.overrideResponse({ status: 200, body: { data: [], signedTransactions: [] } });
  expect((await postReceipts('appStore', appStore.addPurchase('pass24h'))).status).toBe(503);
});

test('grants nothing for an old transaction that the API does not list', async () => {
  const { appStore, clock, validateReceipts } = await startTestBackend();
  const receipt = appStore.addPurchase('pass10d');
  clock.advanceTime(DAY_MS);
  appStore.overrideResponse({ status: 200, body: { data: [], signedTransactions: [] } });
  expect((await validateReceipts('appStore', receipt)).entitlement).toBeNull();
});
