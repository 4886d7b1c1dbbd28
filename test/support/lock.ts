import { act, screen } from '@testing-library/react-native';
import { setPassword } from '../../src/common/lock/password';
import type { Settings } from '../../src/database/settings';
import type { TestPorts } from './createTestPorts';
import { fillField, pressButton, renderApp } from './renderApp';

export const PASSWORD = 'Zürich-8001';

/** Launches the app with the lock enabled, which shows the lock screen. */
export function renderLockedApp(ports: TestPorts, settings: Partial<Settings> = {}) {
  return renderApp(ports, async services => {
    await setPassword(services, PASSWORD);
    await services.settings.updateSettings(settings);
  });
}

export async function renderUnlockedApp(ports: TestPorts) {
  const services = await renderLockedApp(ports);
  await submitPassword(PASSWORD);
  await screen.findByRole('tab', { name: 'Chat' });
  return services;
}

export async function submitPassword(password: string, buttonName = 'Unlock'): Promise<void> {
  await fillField('Password', password);
  await pressButton(buttonName);
}

export async function submitNewPassword(password: string, repeatedPassword = password) {
  await fillField('New password', password);
  await fillField('Repeat password', repeatedPassword);
  await pressButton('Save password');
}

export async function suspendApp(ports: TestPorts, durationMinutes: number): Promise<void> {
  await act(async () => ports.appLifecycle.setState('background'));
  ports.clock.advanceTime(durationMinutes * 60_000);
  await act(async () => ports.appLifecycle.setState('active'));
}
