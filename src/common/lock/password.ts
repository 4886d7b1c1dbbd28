import { type FailedUnlocks, getRemainingRetryDelayMs } from '../../domain/lock/lockTiming';
import { isEqualInConstantTime, normalizePassword } from '../../domain/lock/passwordRules';
import type { Cryptography } from '../../ports/Cryptography';
import type { Services } from '../../services/Services';
import { logError } from '../logError';

/** Changing this value invalidates every stored passwordHash. */
const PBKDF2_ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const NO_FAILED_UNLOCKS: FailedUnlocks = { failedUnlockCount: 0, failedUnlockRealtimeMs: 0 };

type PasswordServices = Pick<Services, 'clock' | 'cryptography' | 'settings'>;

/** Enables the lock, or replaces its password. */
export async function setPassword(
  { cryptography, settings }: PasswordServices,
  password: string,
): Promise<void> {
  const passwordSalt = cryptography.createRandomHex(SALT_BYTE_COUNT);
  const passwordHash = await hashPassword(cryptography, password, passwordSalt);
  await settings.updateSettings({ lockEnabled: true, passwordHash, passwordSalt });
}

export function disableLock({ settings }: PasswordServices): Promise<void> {
  return settings.updateSettings({
    lockEnabled: false,
    biometricsEnabled: false,
    passwordHash: '',
    passwordSalt: '',
  });
}

/** Resolves to `delayed`, without checking password, while a retry delay runs. */
export async function verifyPassword(
  services: PasswordServices,
  password: string,
): Promise<'correct' | 'incorrect' | 'delayed'> {
  const { clock, cryptography, settings } = services;
  const stored = settings.store.getState();
  if (getRemainingRetryDelayMs(stored, clock.getElapsedRealtimeMs()) > 0) return 'delayed';
  // Counted before the comparison, so that killing the app cannot discard a failed attempt.
  await storeFailedUnlocks(services, {
    failedUnlockCount: stored.failedUnlockCount + 1,
    failedUnlockRealtimeMs: clock.getElapsedRealtimeMs(),
  });
  const passwordHash = await hashPassword(cryptography, password, stored.passwordSalt);
  if (!isEqualInConstantTime(passwordHash, stored.passwordHash)) return 'incorrect';
  await resetFailedUnlocks(services);
  return 'correct';
}

export function resetFailedUnlocks(services: PasswordServices): Promise<void> {
  return storeFailedUnlocks(services, NO_FAILED_UNLOCKS);
}

async function storeFailedUnlocks({ settings }: PasswordServices, failedUnlocks: FailedUnlocks) {
  try {
    await settings.updateSettings(failedUnlocks);
  } catch (error) {
    // A full disk must not prevent unlocking. The count then holds until the process ends.
    logError(error);
    settings.store.setState(failedUnlocks);
  }
}

function hashPassword(cryptography: Cryptography, password: string, salt: string) {
  return cryptography.derivePbkdf2Hex(normalizePassword(password), salt, PBKDF2_ITERATION_COUNT);
}
