import type { Entitlement } from '../../src/domain/entitlement/entitlement';
import { DAY_MS, HOUR_MS, PRODUCT_IDS } from '../../src/domain/entitlement/products';
import type { StoreName } from '../../src/domain/entitlement/validationContract';
import { createEntitlementService } from '../../src/purchases/createEntitlementService';
import { FakePurchaseStore } from './support/FakePurchaseStore';
import { startTestBackend, stopTestBackends } from './support/startTestBackend';

afterEach(stopTestBackends);

async function setUpDevice(storeName: StoreName) {
  const backend = await startTestBackend();
  const storeApi = backend[storeName];
  const store = new FakePurchaseStore(storeName, storeApi, backend.clock);
  const savedEntitlements: (Entitlement | null)[] = [];
  function launchService() {
    const service = createEntitlementService(store, backend.ports);
    service.setListener(async entitlement => void savedEntitlements.push(entitlement));
    return service;
  }
  return { ...backend, storeApi, store, savedEntitlements, launchService };
}

describe.each(['appStore', 'googlePlay'] as const)('%s', storeName => {
  test('a purchase is validated, saved and finished', async () => {
    const { launchService, savedEntitlements, store } = await setUpDevice(storeName);
    expect(await launchService().purchase(PRODUCT_IDS.monthly)).toEqual({ status: 'purchased' });
    expect(savedEntitlements.at(-1)).toMatchObject({ type: 'monthly', active: true });
    expect(store.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('a request contains only the store name and the receipts', async () => {
    const { launchService, ports, store } = await setUpDevice(storeName);
    const { productId, proof } = store.completePayment('monthly');
    await launchService().getEntitlement();
    const bodies = ports.httpClient.requests.map(({ body = '' }) => JSON.parse(body));
    expect(bodies).toEqual([{ store: storeName, receipts: [{ productId, proof }] }]);
  });

  test("a refused purchase returns the store's message and grants nothing", async () => {
    const { launchService, savedEntitlements, store } = await setUpDevice(storeName);
    store.paymentFailure = { status: 'refused', storeMessage: 'Card declined' };
    expect(await launchService().purchase(PRODUCT_IDS.monthly)).toEqual(store.paymentFailure);
    expect(savedEntitlements).toEqual([null]);
  });

  test('a used pass is not sold again after a reinstall', async () => {
    const { launchService, clock, store } = await setUpDevice(storeName);
    await launchService().purchase(PRODUCT_IDS.pass24h);
    clock.advanceTime(90 * DAY_MS);
    expect(await launchService().purchase(PRODUCT_IDS.pass24h)).toEqual({
      status: 'already-owned',
    });
    expect(store.purchases).toHaveLength(1);
  });

  test('a subscriber is not sold a second subscription', async () => {
    const { launchService, store } = await setUpDevice(storeName);
    store.completePayment('monthly');
    expect(await launchService().purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'already-owned' });
  });

  test('a subscription bought during a pass keeps the pass in purchasedPassIds', async () => {
    const { launchService, clock, savedEntitlements, store } = await setUpDevice(storeName);
    store.completePayment('pass24h');
    clock.advanceTime(HOUR_MS);
    await launchService().purchase(PRODUCT_IDS.yearly);
    expect(savedEntitlements.at(-1)).toMatchObject({
      type: 'yearly',
      purchasedPassIds: [PRODUCT_IDS.pass24h],
    });
  });

  test('nothing is charged while the backend is failing', async () => {
    const { launchService, ports, store } = await setUpDevice(storeName);
    ports.httpClient.upstream = null;
    expect(await launchService().purchase(PRODUCT_IDS.monthly)).toEqual({ status: 'unreachable' });
    expect(store.purchases).toEqual([]);
  });

  test('a store outage after the payment leaves the purchase unfinished', async () => {
    const { launchService, storeApi, store } = await setUpDevice(storeName);
    storeApi.overrideResponse({ status: 503 });
    const service = launchService();
    expect(await service.purchase(PRODUCT_IDS.pass10d)).toEqual({ status: 'unconfirmed' });
    await service.replayUnfinishedPurchases();
    expect(store.purchases).toMatchObject([{ isFinished: false }]);
  });

  test('a store outage does not notify the listener', async () => {
    const { launchService, savedEntitlements, storeApi, store } = await setUpDevice(storeName);
    store.completePayment('yearly');
    storeApi.overrideResponse({ status: 500 });
    expect(await launchService().getEntitlement()).toEqual({ status: 'unreachable' });
    expect(savedEntitlements).toEqual([]);
  });

  test('an unavailable store on the device is not reported as no entitlement', async () => {
    const { launchService, store } = await setUpDevice(storeName);
    store.isAvailable = false;
    expect(await launchService().getEntitlement()).toEqual({ status: 'unreachable' });
  });

  test('a purchase that was paid before a kill is delivered by the replay', async () => {
    const { launchService, savedEntitlements, store } = await setUpDevice(storeName);
    const purchase = store.completePayment('pass10d');
    await launchService().replayUnfinishedPurchases();
    expect(savedEntitlements).toMatchObject([{ type: 'pass10d', active: true }]);
    expect(purchase.isFinished).toBe(true);
  });

  test('a purchase stays unfinished if saving fails', async () => {
    const { launchService, store } = await setUpDevice(storeName);
    const purchase = store.completePayment('pass10d');
    const service = launchService();
    service.setListener(() => Promise.reject(new Error('ENOSPC')));
    await expect(service.replayUnfinishedPurchases()).rejects.toThrow('ENOSPC');
    expect(purchase.isFinished).toBe(false);
  });

  test('replaying a purchase that failed to finish does not extend it', async () => {
    const { launchService, clock, savedEntitlements, store } = await setUpDevice(storeName);
    store.completePayment('pass24h');
    store.canFinishTransactions = false;
    await launchService().replayUnfinishedPurchases();
    clock.advanceTime(HOUR_MS);
    await launchService().replayUnfinishedPurchases();
    expect(savedEntitlements).toEqual([savedEntitlements[0], savedEntitlements[0]]);
  });

  test('a purchase with a rejected proof stays unfinished', async () => {
    const { launchService, store } = await setUpDevice(storeName);
    const purchase = store.completePayment('monthly');
    purchase.proof = 'invalid';
    await launchService().replayUnfinishedPurchases();
    expect(purchase.isFinished).toBe(false);
  });

  test('the replay sends no request if every purchase is finished', async () => {
    const { launchService, ports, store } = await setUpDevice(storeName);
    await store.completePayment('monthly').finishTransaction();
    await launchService().replayUnfinishedPurchases();
    expect(ports.httpClient.requests).toEqual([]);
  });

  test('a pending purchase reaches the listener once it is paid', async () => {
    const { launchService, store } = await setUpDevice(storeName);
    const service = launchService();
    store.paymentFailure = { status: 'pending' };
    await service.purchase(PRODUCT_IDS.monthly);
    const notification = new Promise(resolve => {
      service.setListener(async entitlement => resolve(entitlement));
    });
    store.completePayment('monthly');
    expect(await notification).toMatchObject({ type: 'monthly', active: true });
  });

  test('restore returns the subscription and both used passes', async () => {
    const { launchService, clock, store } = await setUpDevice(storeName);
    store.completePayment('pass24h');
    store.completePayment('pass10d');
    clock.advanceTime(20 * DAY_MS);
    store.completePayment('monthly');
    const purchasedPassIds = [PRODUCT_IDS.pass24h, PRODUCT_IDS.pass10d];
    expect(await launchService().restore()).toMatchObject({
      entitlement: { type: 'monthly', active: true, purchasedPassIds },
    });
  });
});
