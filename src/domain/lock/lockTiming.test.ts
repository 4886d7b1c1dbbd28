import fc from 'fast-check';
import { getRemainingRetryDelayMs, hasLockTimeoutElapsed } from './lockTiming';

function getDelayMs(failedUnlockCount: number, realtimeMs = 100_000): number {
  return getRemainingRetryDelayMs(
    { failedUnlockCount, failedUnlockRealtimeMs: 100_000 },
    realtimeMs,
  );
}

test.each([
  [299_999, false],
  [300_000, true],
])('after %i ms in the background, hasLockTimeoutElapsed is %s', (durationMs, expected) => {
  expect(hasLockTimeoutElapsed(durationMs)).toBe(expected);
});

test.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 300],
  [8, 900],
  [9, 3600],
  [1000, 3600],
])('%i failed attempts delay the next by %i seconds', (failedUnlockCount, expectedSeconds) => {
  expect(getDelayMs(failedUnlockCount)).toBe(expectedSeconds * 1000);
});

test('after a reboot, the delay counts from the boot', () => {
  expect(getDelayMs(6, 20_000)).toBe(40_000);
});

test('a reboot never shortens the delay by more than the time since boot', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), realtimeMs => {
      expect(getDelayMs(9, realtimeMs)).toBeGreaterThanOrEqual(3_600_000 - realtimeMs);
    }),
  );
});
