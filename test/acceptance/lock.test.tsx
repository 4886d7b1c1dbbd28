import { screen } from '@testing-library/react-native';
import { createTestPorts } from '../support/createTestPorts';
import { renderUnlockedApp, submitPassword, suspendApp } from '../support/lock';

describe('check 9: with the lock enabled, after 6 minutes in the background', () => {
  beforeEach(async () => {
    const ports = createTestPorts();
    await renderUnlockedApp(ports);
    await suspendApp(ports, 6);
  });

  test('the lock screen replaces the content', () => {
    expect(screen.getByRole('heading', { name: 'Locked' })).toBeVisible();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('a wrong password is rejected', async () => {
    await submitPassword('incorrect');
    expect(await screen.findByText('Wrong password. Try again.')).toBeVisible();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });
});
