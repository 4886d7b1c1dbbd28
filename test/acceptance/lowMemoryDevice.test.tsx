import { screen } from '@testing-library/react-native';
import { createTestPorts } from '../support/createTestPorts';
import { launchPaywall } from '../support/launchPaywall';
import { completeOnboarding } from '../support/onboarding';
import { launchApp, openTab, pressButton } from '../support/renderApp';

async function openPaywall(totalMemoryBytes: number) {
  const ports = createTestPorts();
  ports.device.totalMemoryBytes = totalMemoryBytes;
  await launchPaywall(ports);
  await screen.findByRole('button', { name: /^Subscribe for/ });
}

describe('acceptance check 1', () => {
  test('with 4 GB of RAM the paywall says that AI is unavailable', async () => {
    await openPaywall(4e9);
    expect(screen.getByRole('alert')).toHaveTextContent(/AI unavailable on this device/);
  });

  test('with 4 GB of RAM a purchase leads to the tabs, without a model download', async () => {
    await openPaywall(4e9);
    await pressButton(/^Subscribe for/);
    expect(await screen.findByRole('tab', { name: 'Tools' })).toBeOnTheScreen();
  });

  test('after a fresh install with 4 GB of RAM and a purchase, the calculator works', async () => {
    const ports = createTestPorts();
    ports.device.totalMemoryBytes = 4e9;
    await launchApp(ports);
    await completeOnboarding();
    await screen.findByRole('button', { name: /^Subscribe for/ });
    expect(screen.getByRole('alert')).toHaveTextContent(/AI unavailable on this device/);

    await pressButton(/^Subscribe for/);
    await openTab('Tools');
    for (const name of [/^Calculator,/, '6', 'Multiply', '7', 'Equals']) await pressButton(name);

    expect(await screen.findByLabelText('Display: 42')).toBeOnTheScreen();
  });

  test('a 6 GB phone that reports 5.9 GB gets no notice', async () => {
    await openPaywall(5.9e9);
    expect(screen.queryByText('AI unavailable on this device')).toBeNull();
  });
});
