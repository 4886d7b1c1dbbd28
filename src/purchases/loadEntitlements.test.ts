import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeEntitlementService } from '../../dev/fakes/FakeEntitlementService';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { createTestStorage } from '../../test/support/createTestStorage';
import { loadSettings } from '../database/settings';
import { DAY_MS, PRODUCT_IDS, type ProductType } from '../domain/entitlement/products';
import { loadEntitlements } from './loadEntitlements';

/** Returns a device on which type has been bought. The server has its own clock. */
async function setUpDevice(type: ProductType) {
  const { database, clock } = await createTestStorage();
  const settings = await loadSettings(database, 'en');
  const serverClock = new FakeClock();
  const service = new FakeEntitlementService({ clock: serverClock });
  service.periods = [];

  async function launchProcess() {
    // An empty transaction waits for the queued writes of the previous process.
    await database.applyChanges();
    const ports = {
      appLifecycle: new FakeAppLifecycle(),
      networkMonitor: new FakeNetworkMonitor(),
    };
    const dependencies = { ...ports, clock, database, settings, entitlementService: service };
    return { ...ports, entitlements: await loadEntitlements(dependencies) };
  }

  function advanceDays(dayCount: number) {
    clock.advanceTime(dayCount * DAY_MS);
    serverClock.advanceTime(dayCount * DAY_MS);
  }

  const firstProcess = await launchProcess();
  await service.purchase(PRODUCT_IDS[type]);
  service.validationCount = 0;
  return { ...firstProcess, clock, database, settings, service, launchProcess, advanceDays };
}

test('the cached entitlement holds offline until expiresAt', async () => {
  const { service, clock, launchProcess } = await setUpDevice('pass10d');
  service.isReachable = false;
  clock.advanceTime(10 * DAY_MS - 1);
  const { entitlements } = await launchProcess();
  expect(entitlements.isAllowed('ai')).toBe(true);
});

test('a pass expires while the app stays open', async () => {
  const { entitlements, advanceDays } = await setUpDevice('pass24h');
  advanceDays(1);
  expect(entitlements.isAllowed('export')).toBe(false);
});

test('setting the clock back does not extend a pass', async () => {
  const { service, clock, advanceDays, launchProcess } = await setUpDevice('pass24h');
  service.isReachable = false;
  advanceDays(1);
  clock.timeMs -= 5 * DAY_MS;
  expect((await launchProcess()).entitlements.isAllowed('ai')).toBe(false);
});

test('setting the clock back and rebooting does not reactivate an expired pass', async () => {
  const { service, clock, appLifecycle, advanceDays, launchProcess } = await setUpDevice('pass24h');
  service.isReachable = false;
  advanceDays(1);
  appLifecycle.setState('background');
  clock.timeMs -= DAY_MS;
  clock.elapsedRealtimeMs = 0;
  expect((await launchProcess()).entitlements.isAllowed('ai')).toBe(false);
});

test('server time corrects a clock that was set forward', async () => {
  const { entitlements, clock, appLifecycle, database } = await setUpDevice('pass10d');
  clock.timeMs += 400 * DAY_MS;
  appLifecycle.setState('active');
  await database.applyChanges();
  expect(entitlements.isAllowed('ai')).toBe(true);
});

test('the launch does not wait for the refresh', async () => {
  const { service, advanceDays, launchProcess } = await setUpDevice('monthly');
  advanceDays(31);
  service.getEntitlement = () => new Promise(() => {});
  expect((await launchProcess()).entitlements.getStatus()).toBe('unconfirmed');
});

test.each([
  { researchEnabled: false, dayCount: 300, expectedCount: 0 },
  { researchEnabled: true, dayCount: 6, expectedCount: 0 },
  { researchEnabled: true, dayCount: 7, expectedCount: 1 },
])(
  'researchEnabled=$researchEnabled refreshes $expectedCount times after $dayCount days',
  async ({ researchEnabled, dayCount, expectedCount }) => {
    const { service, settings, advanceDays, launchProcess } = await setUpDevice('yearly');
    await settings.updateSettings({ researchEnabled });
    advanceDays(dayCount);
    await launchProcess();
    expect(service.validationCount).toBe(expectedCount);
  },
);

test('a failed refresh is retried when the connection returns', async () => {
  const { service, advanceDays, launchProcess } = await setUpDevice('monthly');
  advanceDays(30);
  service.addPurchase('monthly');
  service.isReachable = false;
  const { entitlements, networkMonitor } = await launchProcess();
  service.isReachable = true;
  networkMonitor.setStatus('cellular');
  expect(entitlements.isAllowed('ai')).toBe(true);
});

test('refreshing stops once the backend has confirmed the expiry', async () => {
  const { service, advanceDays, launchProcess } = await setUpDevice('monthly');
  advanceDays(31);
  await launchProcess();
  await launchProcess();
  expect(service.validationCount).toBe(1);
});

test('a purchase grants access even if the disk is full', async () => {
  const { service, database, entitlements, advanceDays } = await setUpDevice('pass24h');
  advanceDays(2);
  database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(service.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('SQLITE_FULL');
  expect(entitlements.isAllowed('ai')).toBe(true);
});
