import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { getRemainingRetryDelayMs } from '../../domain/lock/lockTiming';
import { useServices } from '../../services/useServices';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Returns the time until the next password attempt, and renders again each second until 0. */
export function useRetryDelayMs(): number {
  const { clock, settings } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const delayMs = getRemainingRetryDelayMs(useStore(settings.store), clock.getElapsedRealtimeMs());
  const isDelayed = delayMs > 0;

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setInterval(forceRender, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDelayed]);

  return delayMs;
}
