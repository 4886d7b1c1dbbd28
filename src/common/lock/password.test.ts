import { pbkdf2Sync } from 'node:crypto';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { findFilesContaining } from '../../../test/support/userData';
import { loadSettings } from '../../database/settings';
import { setPassword, verifyPassword } from './password';

const PASSWORD = 'Zürich-8001';

async function createLockedServices() {
  const storage = await createTestStorage();
  const services = { ...storage, settings: await loadSettings(storage.database, 'en') };
  await setPassword(services, PASSWORD);
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('stores a PBKDF2-HMAC-SHA256 hash of 600,000 iterations', async () => {
  const { passwordHash, passwordSalt } = (await createLockedServices()).settings.store.getState();
  const expectedHash = pbkdf2Sync(PASSWORD, passwordSalt, 600_000, 32, 'sha256').toString('hex');
  expect(passwordHash).toBe(expectedHash);
});

test('the password appears in no stored byte', async () => {
  const { fileSystem } = await createLockedServices();
  expect(await findFilesContaining(fileSystem, PASSWORD)).toEqual([]);
});

test('accepts the password in decomposed Unicode form', async () => {
  const services = await createLockedServices();
  expect(await verifyPassword(services, PASSWORD.normalize('NFD'))).toBe('correct');
});

test('refuses the correct password during a retry delay', async () => {
  const services = await createLockedServices();
  await services.settings.updateSettings({ failedUnlockCount: 4 });
  await verifyPassword(services, 'incorrect');
  expect(await verifyPassword(services, PASSWORD)).toBe('delayed');
});

test('the correct password resets the count of failed attempts', async () => {
  const services = await createLockedServices();
  await services.settings.updateSettings({ failedUnlockCount: 4 });
  await verifyPassword(services, PASSWORD);
  expect(services.settings.store.getState().failedUnlockCount).toBe(0);
});

test('an attempt that is interrupted during hashing is stored as failed', async () => {
  const services = await createLockedServices();
  jest.spyOn(services.cryptography, 'derivePbkdf2Hex').mockRejectedValue(new Error('SIGKILL'));

  await expect(verifyPassword(services, 'incorrect')).rejects.toThrow('SIGKILL');

  const reloadedSettings = await loadSettings(services.database, 'en');
  expect(reloadedSettings.store.getState().failedUnlockCount).toBe(1);
});

describe('on a full disk', () => {
  async function createFullDiskServices() {
    const services = await createLockedServices();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.database, 'applyChanges').mockRejectedValue(new Error('SQLITE_FULL'));
    return services;
  }

  test('the correct password is accepted', async () => {
    expect(await verifyPassword(await createFullDiskServices(), PASSWORD)).toBe('correct');
  });

  test('failed attempts are still counted', async () => {
    const services = await createFullDiskServices();
    await verifyPassword(services, 'incorrect');
    expect(services.settings.store.getState().failedUnlockCount).toBe(1);
  });
});
