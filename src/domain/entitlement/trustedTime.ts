import { z } from 'zod';

/** A trusted time, with what the device's two clocks read at that moment. */
export const timeCheckpointSchema = z.object({
  trustedTimeMs: z.number(),
  wallTimeMs: z.number(),
  elapsedRealtimeMs: z.number(),
});

export type TimeCheckpoint = z.infer<typeof timeCheckpointSchema>;
export type ClockReading = Omit<TimeCheckpoint, 'trustedTimeMs'>;

/**
 * Advances checkpoint by whichever clock has advanced more. The monotonic clock covers a wall clock
 * that was set back; the wall clock covers the time during which the device was powered off.
 */
export function advanceCheckpoint(
  checkpoint: TimeCheckpoint,
  reading: ClockReading,
): TimeCheckpoint {
  const hasRebooted = reading.elapsedRealtimeMs < checkpoint.elapsedRealtimeMs;
  const monotonicDeltaMs =
    reading.elapsedRealtimeMs - (hasRebooted ? 0 : checkpoint.elapsedRealtimeMs);
  const wallDeltaMs = reading.wallTimeMs - checkpoint.wallTimeMs;
  return {
    ...reading,
    trustedTimeMs: checkpoint.trustedTimeMs + Math.max(monotonicDeltaMs, wallDeltaMs),
  };
}
