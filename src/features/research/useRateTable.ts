import { useCallback, useEffect, useState } from 'react';
import { useConnectionStatus } from '../../common/useConnectionStatus';
import { useErrorReporter } from '../../common/useErrorReporter';
import type { CalendarDate } from '../../domain/calendarDate';
import type { RateTable } from '../../domain/research/exchangeRates';
import { createFailure, type ResearchResult } from '../../research/ResearchResult';
import { fetchRateTable } from '../../research/sources/fetchRateTable';
import { useServices, useSetting } from '../../services/useServices';

interface LoadedRates {
  date: CalendarDate;
  result: ResearchResult<RateTable>;
}

/** Loads the rates of date as soon as the device is online. result is undefined while they load. */
export function useRateTable(date: CalendarDate) {
  const { researchClient } = useServices();
  const language = useSetting('uiLanguage');
  const isOffline = useConnectionStatus() === 'offline';
  const reportError = useErrorReporter();
  const [loadedRates, setLoadedRates] = useState<LoadedRates | null>(null);
  const result = loadedRates?.date === date ? loadedRates.result : undefined;
  const shouldLoad = result === undefined && !isOffline;

  useEffect(() => {
    if (!shouldLoad) return;
    const controller = new AbortController();
    const { signal } = controller;
    void fetchRateTable({ researchClient, language, signal }, date)
      .catch((error: unknown) => {
        reportError(error);
        return createFailure('failed');
      })
      .then(newResult => {
        if (!signal.aborted) setLoadedRates({ date, result: newResult });
      });
    return () => controller.abort();
  }, [shouldLoad, researchClient, language, date, reportError]);

  return {
    result: result ?? (isOffline ? createFailure('offline') : undefined),
    reloadRates: useCallback(() => setLoadedRates(null), []),
  };
}
