/** With the 2.3 GB model, this makes the 3 GB that a download needs. */
const STORAGE_RESERVE_BYTES = 700e6;
/** A shorter measurement is dominated by the connection setup. */
const MIN_MEASUREMENT_MS = 2_000;

/** Returns the free storage that is needed to download missingByteCount more bytes. */
export function getRequiredStorageBytes(missingByteCount: number): number {
  return missingByteCount > 0 ? missingByteCount + STORAGE_RESERVE_BYTES : 0;
}

interface TransferMeasurement {
  transferredByteCount: number;
  elapsedMs: number;
  missingByteCount: number;
}

/** Extrapolates the mean rate so far. Returns null until that rate is meaningful. */
export function estimateRemainingMs(measurement: TransferMeasurement): number | null {
  const { transferredByteCount, elapsedMs, missingByteCount } = measurement;
  if (elapsedMs < MIN_MEASUREMENT_MS || transferredByteCount <= 0) return null;
  return (missingByteCount * elapsedMs) / transferredByteCount;
}
