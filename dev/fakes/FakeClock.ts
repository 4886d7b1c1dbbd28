import type { Clock } from '../../src/ports/Clock';

/** Stands still until it is advanced. Assign timeMs to simulate the user setting the clock. */
export class FakeClock implements Clock {
  timeMs = new Date(2027, 0, 8, 12).getTime();
  elapsedRealtimeMs = 1_000_000;

  getTimeMs = () => this.timeMs;
  getElapsedRealtimeMs = () => this.elapsedRealtimeMs;

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    this.elapsedRealtimeMs += durationMs;
  }
}
