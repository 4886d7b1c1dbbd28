import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { type Weather, WEATHER_PATH } from '../../../src/ports/WeatherSource';
import type { Config } from '../config';
import { createForecastClient } from './createForecastClient';
import { loadPlaceIndex, type PlaceIndex } from './loadPlaceIndex';

const requestSchema = z.strictObject({ placeName: z.string().trim().min(1).max(100) });

export function addWeatherRoute(
  server: FastifyInstance,
  config: Config,
  getTimeMs: () => number,
): void {
  const forecastClient = createForecastClient(config.forecast, config.upstreamTimeoutMs, getTimeMs);
  let placeIndex: Promise<PlaceIndex> | undefined;

  // POST keeps placeName out of the URL, and so out of a reverse proxy's access log.
  server.post<{ Body: z.infer<typeof requestSchema> }>(
    WEATHER_PATH,
    { schema: { body: requestSchema } },
    async ({ body }): Promise<Weather | null> => {
      placeIndex ??= loadPlaceIndex();
      const place = (await placeIndex).findPlace(body.placeName);
      if (!place) return null;
      const { temperatureCelsius, conditions } = await forecastClient.getCurrentHour(place);
      return {
        placeName: place.name,
        countryCode: place.countryCode,
        temperatureCelsius,
        conditions,
        ...formatLocalTime(new Date(getTimeMs()), place.timeZone),
      };
    },
  );
}

function formatLocalTime(
  instant: Date,
  timeZone: string,
): Pick<Weather, 'localDate' | 'localTime'> {
  // The Swedish locale uses the formats of ISO 8601.
  return {
    localDate: instant.toLocaleDateString('sv-SE', { timeZone }),
    localTime: instant.toLocaleTimeString('sv-SE', { timeZone, timeStyle: 'short' }),
  };
}
