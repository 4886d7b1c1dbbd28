import { HOUR_MS } from '../../../src/domain/entitlement/products';
import type { Clock } from '../../../src/ports/Clock';
import { FakeUpstream, type UpstreamRequest, type UpstreamResponse } from './FakeUpstream';

export const FORECAST_LAST_MODIFIED = 'Fri, 08 Jan 2027 10:02:03 GMT';
export const FORECAST_CACHE_DURATION_MS = HOUR_MS / 2;

const TIMESERIES = [
  createEntry('2027-01-08T10:00:00Z', -3, 'fog'),
  createEntry('2027-01-08T11:00:00Z', -1.5, 'lightsnowshowers_day'),
  createEntry('2027-01-08T12:00:00Z', 0.5, 'cloudy'),
  { time: '2027-01-12T00:00:00Z', data: { instant: { details: { air_temperature: 2 } } } },
];

/** MET Norway's Locationforecast, with the same forecast for every place. */
export class FakeForecastApi extends FakeUpstream {
  constructor(private readonly clock: Clock) {
    super();
  }

  protected handleRequest(request: UpstreamRequest): UpstreamResponse {
    if (request.url.pathname !== '/weatherapi/locationforecast/2.0/compact') return { status: 404 };
    const headers = {
      Expires: new Date(this.clock.getTimeMs() + FORECAST_CACHE_DURATION_MS).toUTCString(),
      'Last-Modified': FORECAST_LAST_MODIFIED,
    };
    return request.headers['if-modified-since'] === FORECAST_LAST_MODIFIED
      ? { status: 304, headers }
      : { status: 200, headers, body: { properties: { timeseries: TIMESERIES } } };
  }
}

function createEntry(time: string, temperatureCelsius: number, symbolCode: string) {
  const instant = { details: { air_temperature: temperatureCelsius } };
  return { time, data: { instant, next_1_hours: { summary: { symbol_code: symbolCode } } } };
}
