import fc from 'fast-check';
import { advanceCheckpoint } from './trustedTime';

const CHECKPOINT = { trustedTimeMs: 1_000_000, wallTimeMs: 900_000, elapsedRealtimeMs: 5000 };

test('never moves back, whatever the clocks read', () => {
  const readings = fc.record({ wallTimeMs: fc.nat(2e6), elapsedRealtimeMs: fc.nat(10_000) });
  fc.assert(
    fc.property(readings, reading => {
      expect(advanceCheckpoint(CHECKPOINT, reading).trustedTimeMs).toBeGreaterThanOrEqual(
        1_000_000,
      );
    }),
  );
});

test('follows the monotonic clock if the wall clock was set back', () => {
  const reading = { wallTimeMs: 0, elapsedRealtimeMs: 8000 };
  expect(advanceCheckpoint(CHECKPOINT, reading).trustedTimeMs).toBe(1_003_000);
});

test('follows the wall clock across a reboot', () => {
  const reading = { wallTimeMs: 960_000, elapsedRealtimeMs: 100 };
  expect(advanceCheckpoint(CHECKPOINT, reading).trustedTimeMs).toBe(1_060_000);
});

test('counts the time since boot if the wall clock was set back across a reboot', () => {
  const reading = { wallTimeMs: 0, elapsedRealtimeMs: 100 };
  expect(advanceCheckpoint(CHECKPOINT, reading).trustedTimeMs).toBe(1_000_100);
});
