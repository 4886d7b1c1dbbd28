import { screen } from '@testing-library/react-native';
import { createTestPorts } from '../support/createTestPorts';
import { launchPaywall } from '../support/launchPaywall';

describe('acceptance check 11', () => {
  test('only the 24-hour pass that the store account has bought is disabled', async () => {
    await launchPaywall(createTestPorts());
    const disabledOffer = await screen.findByRole('radio', { disabled: true });
    expect(disabledOffer).toHaveAccessibleName(/^24-hour pass.*Already bought/);
  });

  test('the 24-hour pass is enabled for a store account without purchases', async () => {
    const ports = createTestPorts();
    ports.entitlementService.periods = [];
    await launchPaywall(ports);
    expect(await screen.findByRole('radio', { name: /^24-hour pass/ })).toBeEnabled();
  });
});
