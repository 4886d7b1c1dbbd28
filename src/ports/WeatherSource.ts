import { z } from 'zod';

export const WEATHER_PATH = '/v1/weather';

/** The data is licensed under CC BY 4.0, which requires these links wherever it is shown. */
export const WEATHER_ATTRIBUTIONS = [
  { title: 'Data from MET Norway', url: 'https://api.met.no/' },
  { title: 'GeoNames', url: 'https://www.geonames.org/' },
  { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

export const weatherSchema = z.object({
  /** The primary GeoNames name, which can differ from the requested name. */
  placeName: z.string(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
  temperatureCelsius: z.number(),
  conditions: z.enum([
    'clear',
    'partly-cloudy',
    'cloudy',
    'fog',
    'rain',
    'sleet',
    'snow',
    'thunderstorm',
  ]),
  /** YYYY-MM-DD in the place's time zone. */
  localDate: z.iso.date(),
  /** HH:mm in the place's time zone. */
  localTime: z.iso.time(),
});

/** The forecast for the current hour, not a measurement. */
export type Weather = z.infer<typeof weatherSchema>;

export interface WeatherSource {
  /**
   * placeName is a town in the nominative, in any language. Resolves to null if it is unknown.
   * Rejects on a failure or after 10 s. The caller checks the research consent first.
   */
  getWeather(placeName: string, signal?: AbortSignal): Promise<Weather | null>;
}
