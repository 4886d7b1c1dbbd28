const MINUTE_MS = 60_000;
const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MINUTES = 60;
/** The index is the number of consecutive failed attempts. */
const RETRY_DELAYS_MINUTES = [0, 0, 0, 0, 0, 0.5, 1, 5, 15];

export interface FailedUnlocks {
  failedUnlockCount: number;
  /** Milliseconds since boot at the last failed attempt. */
  failedUnlockRealtimeMs: number;
}

export function hasLockTimeoutElapsed(backgroundDurationMs: number): boolean {
  return backgroundDurationMs >= LOCK_TIMEOUT_MS;
}

/** Returns the time until the next password attempt. realtimeMs is the time since boot. */
export function getRemainingRetryDelayMs(
  { failedUnlockCount, failedUnlockRealtimeMs }: FailedUnlocks,
  realtimeMs: number,
): number {
  const delayMs = (RETRY_DELAYS_MINUTES[failedUnlockCount] ?? MAX_RETRY_DELAY_MINUTES) * MINUTE_MS;
  // After a reboot, the time since boot is the only duration that is known to have elapsed.
  const hasRebooted = realtimeMs < failedUnlockRealtimeMs;
  const elapsedMs = hasRebooted ? realtimeMs : realtimeMs - failedUnlockRealtimeMs;
  return Math.max(delayMs - elapsedMs, 0);
}
