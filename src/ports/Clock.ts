export interface Clock {
  /** Wall-clock epoch milliseconds. The user can set this clock. */
  getTimeMs(): number;
  /** Milliseconds since boot, including sleep. The user cannot set this clock. */
  getElapsedRealtimeMs(): number;
}
