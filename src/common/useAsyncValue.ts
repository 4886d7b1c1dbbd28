import { useEffect, useState } from 'react';

type Outcome<Value> = { value: Value } | { error: unknown };
type Subscribe = (reloadValue: () => void) => () => void;

/**
 * Returns the latest result of loadValue, or undefined before the first. A rejection reaches the
 * screen's ErrorBoundary. Both arguments must be memoized: a new function loads again. subscribe
 * must call its listener once at the start, and again whenever the value may have changed.
 */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  subscribe?: Subscribe,
): Value | undefined {
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let latestRequest: Promise<Outcome<Value>> | null = null;
    async function reloadValue() {
      const request = loadValue().then(
        value => ({ value }),
        (error: unknown) => ({ error }),
      );
      latestRequest = request;
      const newOutcome = await request;
      if (request === latestRequest) setOutcome(newOutcome);
    }
    const unsubscribe = subscribe?.(reloadValue);
    if (!subscribe) void reloadValue();
    return () => {
      latestRequest = null;
      unsubscribe?.();
    };
  }, [loadValue, subscribe]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.value;
}
