import { z } from 'zod';
import { HOUR_MS } from '../../../src/domain/entitlement/products';
import type { Weather } from '../../../src/ports/WeatherSource';

export interface ForecastHour extends Pick<Weather, 'temperatureCelsius' | 'conditions'> {
  startTimeMs: number;
}

/** MET Norway's symbol codes combine these words, as in `lightrainandthunder`. The first one wins. */
const CONDITIONS_BY_KEYWORD: [string, Weather['conditions']][] = [
  ['thunder', 'thunderstorm'],
  ['sleet', 'sleet'],
  ['snow', 'snow'],
  ['rain', 'rain'],
  ['fog', 'fog'],
  ['partlycloudy', 'partly-cloudy'],
  ['fair', 'partly-cloudy'],
  ['cloudy', 'cloudy'],
  ['clearsky', 'clear'],
];

const entrySchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({ details: z.object({ air_temperature: z.number().optional() }) }),
    next_1_hours: z.object({ summary: z.object({ symbol_code: z.string() }) }).optional(),
  }),
});

const forecastSchema = z.object({ properties: z.object({ timeseries: z.array(entrySchema) }) });

/** Parses a Locationforecast response into its hourly entries. */
export function parseForecast(body: unknown): ForecastHour[] {
  return forecastSchema.parse(body).properties.timeseries.flatMap(({ time, data }) => {
    const temperatureCelsius = data.instant.details.air_temperature;
    const conditions = findConditions(data.next_1_hours?.summary.symbol_code ?? '');
    if (temperatureCelsius === undefined || !conditions) return [];
    return [{ startTimeMs: Date.parse(time), temperatureCelsius, conditions }];
  });
}

export function findConditions(symbolCode: string): Weather['conditions'] | undefined {
  return CONDITIONS_BY_KEYWORD.find(([keyword]) => symbolCode.includes(keyword))?.[1];
}

/** Returns the hour that contains timeMs, or the next hour if the forecast starts with it. */
export function findCurrentHour(hours: ForecastHour[], timeMs: number): ForecastHour | undefined {
  return hours.find(({ startTimeMs }) => Math.abs(timeMs - startTimeMs) < HOUR_MS);
}
