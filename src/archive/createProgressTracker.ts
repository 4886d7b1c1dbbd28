export interface ProgressOptions {
  /** Aborting rejects the operation and removes its partial output. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, at most once per percent. */
  onProgress?: (fraction: number) => void;
}

/** Adds byteCount to the completed work. Throws if the operation has been aborted. */
export type AdvanceProgress = (byteCount: number) => void;

export function createProgressTracker(
  totalByteCount: number,
  { signal, onProgress }: ProgressOptions,
): AdvanceProgress {
  let completedByteCount = 0;
  let reportedPercent = 0;
  return byteCount => {
    if (signal?.aborted) throw new Error(`Aborted at completedByteCount=${completedByteCount}`);
    completedByteCount += byteCount;
    const percent = Math.min(Math.floor((completedByteCount / totalByteCount) * 100), 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  };
}
