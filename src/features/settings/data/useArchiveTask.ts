import { useState } from 'react';
import type { ProgressOptions } from '../../../archive/createProgressTracker';
import { useTask } from '../../../common/useTask';
import { useServices } from '../../../services/useServices';

export interface ArchiveTask<Result> {
  isRunning: boolean;
  fraction: number;
  /** Undefined until a run ends, and after a run that was cancelled or threw. */
  result: Result | undefined;
  runTask(work: (options: ProgressOptions) => Promise<Result>): Promise<Result | undefined>;
  cancelTask(): void;
}

/** Runs an export or import. The display stays on, since the system suspends a hidden app. */
export function useArchiveTask<Result>(): ArchiveTask<Result> {
  const { device } = useServices();
  const { isRunning, runTask, cancelTask } = useTask();
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<Result>();

  return {
    isRunning,
    fraction,
    result,
    cancelTask,
    async runTask(work) {
      setFraction(0);
      setResult(undefined);
      const allowScreenSleep = device.keepScreenAwake();
      const newResult = await runTask(signal => work({ signal, onProgress: setFraction }));
      allowScreenSleep();
      setResult(newResult);
      return newResult;
    },
  };
}
