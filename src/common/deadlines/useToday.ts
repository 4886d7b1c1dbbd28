import { useCallback, useSyncExternalStore } from 'react';
import { type CalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { useServices } from '../../services/useServices';

const POLL_INTERVAL_MS = 60_000;

/** Returns today's date, and renders again after midnight or when the app returns on a later day. */
export function useToday(): CalendarDate {
  const { clock, appLifecycle } = useServices();
  const observeDate = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.observeState(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(observeDate, () => toCalendarDate(clock.getTimeMs()));
}
