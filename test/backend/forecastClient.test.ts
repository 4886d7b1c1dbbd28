import { createForecastClient } from '../../backend/src/weather/createForecastClient';
import { findConditions } from '../../backend/src/weather/forecast';
import type { Place } from '../../backend/src/weather/loadPlaceIndex';
import { startTestBackend, stopTestBackends } from './support/startTestBackend';

afterEach(stopTestBackends);

const BERN: Place = {
  name: 'Bern',
  countryCode: 'CH',
  latitude: 46.95,
  longitude: 7.45,
  elevationMetres: 540,
  timeZone: 'Europe/Zurich',
};

test('rejects after timeoutMs without a response', async () => {
  const { config, clock, forecast } = await startTestBackend();
  forecast.stopResponding();
  const client = createForecastClient(config.forecast, 50, clock.getTimeMs);
  await expect(client.getCurrentHour(BERN)).rejects.toThrow('upstream=metNorway');
});

test('sends at most requestsPerSecond requests in a second', async () => {
  const { config, clock } = await startTestBackend({ FORECAST_REQUESTS_PER_SECOND: '1' });
  const client = createForecastClient(config.forecast, config.upstreamTimeoutMs, clock.getTimeMs);
  await client.getCurrentHour(BERN);
  await expect(client.getCurrentHour({ ...BERN, latitude: 47 })).rejects.toThrow('rate-exceeded');
});

test.each([
  ['clearsky_night', 'clear'],
  ['partlycloudy_day', 'partly-cloudy'],
  ['heavyrainshowers_polartwilight', 'rain'],
  ['lightssleetshowersandthunder_day', 'thunderstorm'],
])('maps the symbol code %s to %s', (symbolCode, expected) => {
  expect(findConditions(symbolCode)).toBe(expected);
});
