import { type BackendPorts, postToBackend } from '../ports/postToBackend';
import { WEATHER_PATH, weatherSchema, type WeatherSource } from '../ports/WeatherSource';

const TIMEOUT_MS = 10_000;

export function createBackendWeatherSource(ports: BackendPorts): WeatherSource {
  return {
    async getWeather(placeName, signal) {
      const { status, body } = await postToBackend(ports, {
        path: WEATHER_PATH,
        payload: { placeName },
        timeoutMs: TIMEOUT_MS,
        signal,
      });
      if (status !== 200) throw new Error(`POST ${WEATHER_PATH} returned status=${status}`);
      return weatherSchema.nullable().parse(JSON.parse(body));
    },
  };
}
