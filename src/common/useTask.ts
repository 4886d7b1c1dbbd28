import { useCallback, useEffect, useRef, useState } from 'react';
import { useErrorReporter } from './useErrorReporter';

export interface Task {
  isRunning: boolean;
  /**
   * Runs work and reports an unexpected error in a dialog. Resolves to undefined if work failed.
   * The signal aborts on cancelTask, on the next runTask and when the component unmounts.
   */
  runTask: <Result>(work: (signal: AbortSignal) => Promise<Result>) => Promise<Result | undefined>;
  cancelTask: () => void;
}

/** Runs the asynchronous work behind a button: a save, an export or a generation. */
export function useTask(): Task {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<Task['runTask']>(
    async work => {
      cancelTask();
      const controller = new AbortController();
      controllerRef.current = controller;
      setIsRunning(true);
      try {
        return await work(controller.signal);
      } catch (error) {
        if (!controller.signal.aborted) reportError(error);
        return undefined;
      } finally {
        if (controllerRef.current === controller) setIsRunning(false);
      }
    },
    [cancelTask, reportError],
  );

  return { isRunning, runTask, cancelTask };
}
