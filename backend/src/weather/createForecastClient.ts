import { LRUCache } from 'lru-cache';
import { getErrorName, UpstreamError } from '../UpstreamError';
import { findCurrentHour, type ForecastHour, parseForecast } from './forecast';
import type { Place } from './loadPlaceIndex';

export interface ForecastConfig {
  baseUrl: string;
  contactEmail: string;
  requestsPerSecond: number;
}

interface CachedForecast {
  hours: ForecastHour[];
  expiresAt: number;
  lastModified: string | null;
}

const MAX_CACHED_PLACE_COUNT = 2000;
const MIN_CACHE_DURATION_MS = 60_000;

/**
 * Follows MET Norway's terms: an identifying User-Agent, a bounded request rate, no repeated request
 * before Expires, and If-Modified-Since afterwards.
 */
export function createForecastClient(
  config: ForecastConfig,
  timeoutMs: number,
  getTimeMs: () => number,
) {
  let requestTimesMs: number[] = [];

  function enforceRequestRate(): void {
    const timeMs = getTimeMs();
    requestTimesMs = requestTimesMs.filter(requestTimeMs => timeMs - requestTimeMs < 1000);
    if (requestTimesMs.length >= config.requestsPerSecond) {
      throw new UpstreamError('metNorway', 'request-rate-exceeded');
    }
    requestTimesMs.push(timeMs);
  }

  async function fetchForecast(place: Place, stale?: CachedForecast): Promise<CachedForecast> {
    enforceRequestRate();
    const headers = new Headers({ 'User-Agent': `OfflineSwissLegalAI/1 ${config.contactEmail}` });
    if (stale?.lastModified) headers.set('If-Modified-Since', stale.lastModified);
    const url = `${config.baseUrl}/weatherapi/locationforecast/2.0/compact?${createQuery(place)}`;
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
    const body = await response.text();

    const expiresAt = Math.max(
      Date.parse(response.headers.get('Expires') ?? '') || 0,
      getTimeMs() + MIN_CACHE_DURATION_MS,
    );
    if (stale && response.status === 304) return { ...stale, expiresAt };
    if (!response.ok) throw new UpstreamError('metNorway', response.status);
    const lastModified = response.headers.get('Last-Modified');
    return { hours: parseForecast(JSON.parse(body)), expiresAt, lastModified };
  }

  // LRUCache.fetch shares one request between concurrent callers.
  const cache = new LRUCache<Place, CachedForecast>({
    max: MAX_CACHED_PLACE_COUNT,
    fetchMethod: fetchForecast,
    noDeleteOnFetchRejection: true,
  });

  return {
    async getCurrentHour(place: Place): Promise<ForecastHour> {
      const forceRefresh = (cache.peek(place)?.expiresAt ?? 0) <= getTimeMs();
      const { hours } = await cache.forceFetch(place, { forceRefresh }).catch((error: unknown) => {
        if (error instanceof UpstreamError) throw error;
        throw new UpstreamError('metNorway', getErrorName(error));
      });
      const hour = findCurrentHour(hours, getTimeMs());
      if (!hour) throw new UpstreamError('metNorway', 'current-hour-missing');
      return hour;
    },
  };
}

function createQuery({ latitude, longitude, elevationMetres }: Place): string {
  // The API responds 403 to coordinates with more than four decimals.
  const coordinates = `lat=${latitude.toFixed(4)}&lon=${longitude.toFixed(4)}`;
  return elevationMetres === null ? coordinates : `${coordinates}&altitude=${elevationMetres}`;
}
