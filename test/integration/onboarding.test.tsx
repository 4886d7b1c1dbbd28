import { act, screen, waitFor } from '@testing-library/react-native';
import type { Services } from '../../src/services/Services';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { PASSWORD, submitNewPassword } from '../support/lock';
import { completeOnboarding, openPasswordStep } from '../support/onboarding';
import { launchApp, pressButton, pressControl } from '../support/renderApp';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function openDeviceCheck() {
  await launchApp(ports);
  await pressButton('Continue');
  await pressButton('I understand');
  await screen.findByText('Free storage');
}

function waitForPaywall({ settings }: Services) {
  return waitFor(() => expect(settings.store.getState().setupStep).toBe('paywall'));
}

test("starts in the device's language", async () => {
  ports.device.localeTags = ['fr-CH'];
  await launchApp(ports);
  expect(screen.getByText('Connaissez vos droits en Suisse.')).toBeVisible();
});

test('choosing a language translates the screen', async () => {
  await launchApp(ports);
  await pressButton('Русский');
  expect(await screen.findByText('Знайте свои права в Швейцарии.')).toBeVisible();
});

test('the disclaimer follows the language choice', async () => {
  await launchApp(ports);
  await pressButton('Continue');
  expect(screen.getByText('Information, not legal advice')).toBeVisible();
});

test("Android's Back returns to the previous step", async () => {
  await openDeviceCheck();
  act(() => ports.uiPrimitives.pressBack());
  expect(screen.getByText('Information, not legal advice')).toBeVisible();
});

test.each([
  [3.9e9, 'AI unavailable on this device'],
  [5.9e9, 'This device can run the AI'],
])('with %d bytes of RAM, the device check says "%s"', async (memoryBytes, expectedText) => {
  ports.device.totalMemoryBytes = memoryBytes;
  await openDeviceCheck();
  expect(screen.getByRole('heading', { name: expectedText })).toBeVisible();
});

test('the device check warns if the download would not fit', async () => {
  const model = { url: 'https://publisher.example/model', byteCount: 2.3e9, sha256: '0' };
  ports.publisherConfig = { ...ports.publisherConfig, model };
  ports.device.freeStorageBytes = 2.9e9;
  await openDeviceCheck();
  expect(screen.getByRole('alert')).toHaveTextContent(/needs 3\.0\sGB/);
});

test('skipping the password leads to the paywall with the lock disabled', async () => {
  const services = await launchApp(ports);
  await completeOnboarding();
  await waitForPaywall(services);
  expect(services.settings.store.getState().lockEnabled).toBe(false);
});

test('the password step says that there is no recovery', async () => {
  await launchApp(ports);
  await openPasswordStep();
  expect(await screen.findByText(/Nobody can recover a forgotten password/)).toBeVisible();
});

test('a mistyped repetition of the password is refused', async () => {
  await launchApp(ports);
  await openPasswordStep();
  await submitNewPassword(PASSWORD, 'different');
  expect(await screen.findByText('The two passwords differ.')).toBeVisible();
});

test('a password with biometrics enables both', async () => {
  const services = await launchApp(ports);
  await openPasswordStep();
  await pressControl('checkbox', 'Unlock with face or fingerprint');
  await submitNewPassword(PASSWORD);
  await waitForPaywall(services);
  expect(services.settings.store.getState()).toMatchObject({
    lockEnabled: true,
    biometricsEnabled: true,
  });
});
