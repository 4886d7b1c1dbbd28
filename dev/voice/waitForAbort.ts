/** Resolves when one of signals aborts, or after timeoutMs if that is given. */
export function waitForAbort(
  signals: (AbortSignal | undefined)[],
  timeoutMs?: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(finishWaiting, timeoutMs);
    function finishWaiting() {
      clearTimeout(timer);
      signals.forEach(signal => signal?.removeEventListener('abort', finishWaiting));
      resolve();
    }
    signals.forEach(signal => signal?.addEventListener('abort', finishWaiting));
    if (signals.some(signal => signal?.aborted)) finishWaiting();
  });
}
