import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/entitlement/products';
import { createTestPorts } from '../support/createTestPorts';
import { launchPaywall } from '../support/launchPaywall';
import { launchApp, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

const findFilesTab = () => screen.findByRole('tab', { name: 'Files' });

/** Returns the ports of a closed app whose yearly subscription has passed its expiry. */
async function createExpiredPorts() {
  const ports = createTestPorts();
  await renderApp(ports);
  screen.unmount();
  ports.clock.advanceTime(366 * DAY_MS);
  return ports;
}

test('shows four offers with price and term', async () => {
  const ports = createTestPorts();
  ports.entitlementService.periods = [];
  await launchPaywall(ports);
  const offers = await screen.findAllByRole('radio');
  expect(offers.map(offer => offer.props.accessibilityLabel)).toEqual([
    'Monthly subscription, CHF\u00a012.90, Renews every month',
    'Yearly subscription, CHF\u00a099.00, Renews every year',
    '24-hour pass, CHF\u00a03.00, 24 hours from purchase, no renewal',
    '10-day pass, CHF\u00a08.00, 10 days from purchase, no renewal',
  ]);
});

test('buying the selected offer leads to the model download', async () => {
  const { entitlements, settings } = await launchPaywall(createTestPorts());
  await pressControl('radio', /^10-day pass/);
  await pressButton(/^Buy 10 days/);
  await waitFor(() => expect(settings.store.getState().setupStep).toBe('download'));
  expect(entitlements.store.getState().entitlement?.type).toBe('pass10d');
});

test("a refused purchase shows the store's error and changes nothing", async () => {
  const ports = createTestPorts();
  ports.entitlementService.purchaseFailure = { status: 'refused', storeMessage: 'Card declined' };
  const { entitlements } = await launchPaywall(ports);
  await pressButton(/^Subscribe for/);
  expect(await screen.findByText('Card declined')).toBeOnTheScreen();
  expect(entitlements.isAllowed('ai')).toBe(false);
});

test('a pending purchase closes the paywall once it is approved', async () => {
  const ports = createTestPorts();
  ports.entitlementService.purchaseFailure = { status: 'pending' };
  const { settings } = await launchPaywall(ports);
  await pressButton(/^Subscribe for/);
  await screen.findByText('Payment pending');
  ports.entitlementService.addPurchase('monthly');
  await act(() => ports.entitlementService.getEntitlement());
  await waitFor(() => expect(settings.store.getState().setupStep).toBe('download'));
});

test('offers load on retry after the store was unreachable', async () => {
  const ports = createTestPorts();
  ports.entitlementService.isReachable = false;
  await launchPaywall(ports);
  await screen.findByText(/prices could not be loaded/);
  ports.entitlementService.isReachable = true;
  await pressButton('Try again');
  expect(await screen.findAllByRole('radio')).toHaveLength(4);
});

test('a restore without an active purchase says so', async () => {
  await launchPaywall(createTestPorts());
  await pressButton('Restore purchases');
  expect(await screen.findByText('No active purchase found')).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://publisher.example/terms'],
  ['Privacy policy', 'https://publisher.example/privacy'],
])('the link %j opens %s', async (label, url) => {
  const ports = createTestPorts();
  await launchPaywall(ports);
  await pressButton(label);
  await waitFor(() => expect(ports.systemActions.openedUrls).toEqual([url]));
});

test('the launch after an expiry opens the paywall', async () => {
  await launchApp(await createExpiredPorts());
  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});

test('after an expiry, the paywall says when access ended', async () => {
  await launchApp(await createExpiredPorts());
  expect(await screen.findByText('Full access ended on 08.01.2028, 12:00')).toBeOnTheScreen();
});

test('the tabs stay reachable after an expiry', async () => {
  await launchApp(await createExpiredPorts());
  await pressButton('Continue read-only');
  expect(await findFilesTab()).toBeOnTheScreen();
});

test('a renewed subscriber reaches the tabs without any action', async () => {
  const ports = await createExpiredPorts();
  ports.entitlementService.addPurchase('yearly');
  await launchApp(ports);
  expect(await findFilesTab()).toBeOnTheScreen();
});

test('an offline subscriber is told why, and regains access with a restore', async () => {
  const ports = await createExpiredPorts();
  ports.entitlementService.addPurchase('yearly');
  ports.entitlementService.isReachable = false;
  await launchApp(ports);
  await screen.findByText(/needs the internet once/);
  ports.entitlementService.isReachable = true;
  await pressButton('Restore purchases');
  expect(await findFilesTab()).toBeOnTheScreen();
});

test('as a route, the paywall returns to the previous screen after a purchase', async () => {
  await launchApp(await createExpiredPorts());
  await pressButton('Continue read-only');
  await openTab('Settings');
  await pressButton(/^Yearly subscription, Expired on/);
  await screen.findByRole('button', { name: 'Restore purchases' });
  await pressButton('See offers');
  await pressButton(/^Subscribe for/);
  expect(await screen.findByRole('heading', { name: 'Monthly subscription' })).toBeOnTheScreen();
});
