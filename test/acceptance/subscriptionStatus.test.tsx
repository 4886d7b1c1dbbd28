import { screen } from '@testing-library/react-native';
import { PRODUCT_IDS } from '../../src/domain/entitlement/products';
import { createTestPorts } from '../support/createTestPorts';
import { launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

describe('acceptance check 12', () => {
  test.each([
    ['pass10d', '10-day pass, Active until 18.01.2027, 12:00'],
    ['yearly', 'Yearly subscription, Active until 08.01.2028, 12:00'],
  ] as const)('Settings shows the expiry date of %s', async (type, expectedName) => {
    await launchApp(createTestPorts(), async ({ entitlementService, settings }) => {
      await entitlementService.purchase(PRODUCT_IDS[type]);
      await settings.updateSettings({ setupStep: 'done' });
    });
    await openTab('Settings');
    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test("the subscription screen links to the store's management page", async () => {
    const ports = createTestPorts();
    await renderApp(ports);
    await openTab('Settings');
    await pressButton(/^Yearly subscription/);
    await pressButton('Manage or cancel in the store');
    await screen.findByText('08.01.2028, 12:00');
    expect(ports.systemActions.openedUrls).toEqual([ports.entitlementService.managementUrl]);
  });
});
