import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { verifyPassword } from '../../src/common/lock/password';
import { createDocument } from '../../src/database/documents';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import {
  PASSWORD,
  renderLockedApp,
  renderUnlockedApp,
  submitNewPassword,
  submitPassword,
  suspendApp,
} from '../support/lock';
import { completeOnboarding } from '../support/onboarding';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { readUserData } from '../support/userData';

const BIOMETRICS_LABEL = 'Unlock with face or fingerprint';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});
afterEach(() => jest.restoreAllMocks());

function isLocked(): boolean {
  return screen.queryByRole('heading', { name: 'Locked' }) !== null;
}

function findChatTab() {
  return screen.findByRole('tab', { name: 'Chat' });
}

async function typeUnsavedPhoneNumber() {
  await openTab('Settings');
  await pressButton(/^Sender details/);
  await fillField(/^Phone/, '044 000 00 00');
}

describe('locking', () => {
  test('a launch is locked', async () => {
    await renderLockedApp(ports);
    expect(isLocked()).toBe(true);
  });

  test('4 minutes in the background do not lock', async () => {
    await renderUnlockedApp(ports);
    await suspendApp(ports, 4);
    expect(await findChatTab()).toBeVisible();
  });

  test('nothing locks while the lock is disabled', async () => {
    await renderApp(ports);
    await suspendApp(ports, 60);
    expect(await findChatTab()).toBeVisible();
  });

  test('setting the clock back does not prevent locking', async () => {
    await renderUnlockedApp(ports);
    await act(async () => ports.appLifecycle.setState('background'));
    ports.clock.timeMs -= 3_600_000;
    await suspendApp(ports, 6);
    expect(isLocked()).toBe(true);
  });

  test('content is hidden before the first frame after resuming', async () => {
    await renderUnlockedApp(ports);
    const tab = await findChatTab();
    await act(async () => ports.appLifecycle.setState('inactive'));
    expect(tab).not.toBeVisible();
  });

  test('content is hidden in the app switcher', async () => {
    await renderLockedApp(ports);
    expect(ports.appSwitcher.isContentHidden).toBe(true);
  });

  test('unsaved input survives locking', async () => {
    await renderUnlockedApp(ports);
    await typeUnsavedPhoneNumber();
    await suspendApp(ports, 6);
    await submitPassword(PASSWORD);
    expect(await screen.findByDisplayValue('044 000 00 00')).toBeVisible();
  });

  test('an open sheet is hidden while locked', async () => {
    await renderUnlockedApp(ports);
    await openTab('Settings');
    await pressButton(/^Language/);
    const option = await screen.findByText('Italiano');
    await suspendApp(ports, 6);
    expect(option).not.toBeVisible();
  });

  test("Android's Back does not reach the hidden content", async () => {
    await renderUnlockedApp(ports);
    await openTab('Settings');
    await pressButton(/^Language/);
    await suspendApp(ports, 6);
    await act(async () => ports.uiPrimitives.pressBack());
    await submitPassword(PASSWORD);
    expect(await screen.findByText('Italiano')).toBeVisible();
  });

  test("after unlocking, Android's Back dismisses the open sheet, not the screen", async () => {
    await renderUnlockedApp(ports);
    await typeUnsavedPhoneNumber();
    await pressButton('Back');
    await screen.findByText('Leave without saving?');
    await suspendApp(ports, 6);
    await submitPassword(PASSWORD);
    await screen.findByText('Leave without saving?');
    await act(async () => ports.uiPrimitives.pressBack());
    expect(await screen.findByDisplayValue('044 000 00 00')).toBeVisible();
  });
});

describe('after the fifth wrong password', () => {
  beforeEach(async () => {
    await renderLockedApp(ports, { failedUnlockCount: 4 });
    await submitPassword('incorrect');
    await screen.findByText(/Try again in 0:30/);
  });

  test('the delay survives a restart with the clock set forward', async () => {
    screen.unmount();
    ports.clock.timeMs += 3_600_000;
    await launchApp(ports);
    expect(screen.getByText(/Try again in 0:30/)).toBeVisible();
  });

  test('the password is accepted when the delay has elapsed', async () => {
    ports.clock.advanceTime(30_000);
    await submitPassword(PASSWORD);
    expect(await findChatTab()).toBeVisible();
  });
});

describe('biometrics', () => {
  test('unlock without a tap', async () => {
    await renderLockedApp(ports, { biometricsEnabled: true });
    expect(await findChatTab()).toBeVisible();
  });

  test('are disabled when the enrolled fingerprints have changed', async () => {
    ports.biometrics.result = 'changed';
    await renderLockedApp(ports, { biometricsEnabled: true });
    await screen.findByText(/have changed/);
    expect(screen.queryAllByRole('button', { name: BIOMETRICS_LABEL })).toHaveLength(0);
  });

  test.each(['rejected', 'changed', 'unavailable'] as const)(
    'the password unlocks when the result is %s',
    async result => {
      ports.biometrics.result = result;
      await renderLockedApp(ports, { biometricsEnabled: true });
      await submitPassword(PASSWORD);
      expect(await findChatTab()).toBeVisible();
    },
  );
});

describe('erasing for a forgotten password', () => {
  async function confirmErasure(confirmationText = 'DELETE') {
    await pressButton('Forgot your password?');
    await fillField('Type DELETE to confirm', confirmationText);
    await pressButton('Erase and start again');
  }

  test('needs the word DELETE', async () => {
    await renderLockedApp(ports);
    await confirmErasure('yes');
    expect(await screen.findByText(/Type the word DELETE/)).toBeVisible();
  });

  test('removes the data and restarts onboarding', async () => {
    const services = await renderLockedApp(ports);
    await act(() => createDocument(services, { id: 'note', kind: 'note', title: 'Private' }));
    await confirmErasure();
    await screen.findByText('Know your rights in Switzerland.');
    expect(await readUserData(services)).toEqual({});
  });

  test('discards the screens that were open', async () => {
    await renderUnlockedApp(ports);
    await typeUnsavedPhoneNumber();
    await suspendApp(ports, 6);
    await confirmErasure();
    await screen.findByText('Know your rights in Switzerland.');
    const options = { includeHiddenElements: true };
    expect(screen.queryAllByDisplayValue('044 000 00 00', options)).toHaveLength(0);
  });

  test('does not send a subscriber to the paywall', async () => {
    await renderLockedApp(ports);
    await confirmErasure();
    await completeOnboarding();
    expect(await findChatTab()).toBeVisible();
  });

  test('keeps the lock if the deletion fails', async () => {
    await renderLockedApp(ports);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(ports.fileSystem, 'removePath').mockRejectedValue(new Error('EIO'));
    await confirmErasure();
    await pressButton('OK');
    expect(isLocked()).toBe(true);
  });
});

describe('lock settings', () => {
  async function openLockSettings() {
    await openTab('Settings');
    await pressButton(/^App lock/);
  }

  async function setSwitch(label: string, value: boolean) {
    const control = await screen.findByLabelText(label);
    await act(async () => void fireEvent(control, 'valueChange', value));
  }

  test('enabling asks for a new password', async () => {
    const { settings } = await renderApp(ports);
    await openLockSettings();
    await setSwitch('Lock with a password', true);
    await submitNewPassword(PASSWORD);
    await screen.findByRole('button', { name: 'Change password' });
    expect(settings.store.getState().lockEnabled).toBe(true);
  });

  test('a wrong password does not disable the lock', async () => {
    const { settings } = await renderUnlockedApp(ports);
    await openLockSettings();
    await setSwitch('Lock with a password', false);
    await submitPassword('incorrect', 'Continue');
    await screen.findByText('Wrong password. Try again.');
    expect(settings.store.getState().lockEnabled).toBe(true);
  });

  test('the correct password disables the lock and removes its hash', async () => {
    const { settings } = await renderUnlockedApp(ports);
    await openLockSettings();
    await setSwitch('Lock with a password', false);
    await submitPassword(PASSWORD, 'Continue');
    await waitFor(() =>
      expect(settings.store.getState()).toMatchObject({ lockEnabled: false, passwordHash: '' }),
    );
  });

  test('changing the password asks for the current one first', async () => {
    const services = await renderUnlockedApp(ports);
    await openLockSettings();
    await pressButton('Change password');
    await submitPassword(PASSWORD, 'Continue');
    await submitNewPassword('Genève-1201');
    await screen.findByRole('button', { name: 'Change password' });
    screen.unmount();
    expect(await verifyPassword(services, 'Genève-1201')).toBe('correct');
  });

  test('enabling biometrics asks for the password first', async () => {
    const { settings } = await renderUnlockedApp(ports);
    await openLockSettings();
    await setSwitch(BIOMETRICS_LABEL, true);
    await submitPassword(PASSWORD, 'Continue');
    await waitFor(() => expect(settings.store.getState().biometricsEnabled).toBe(true));
  });
});
