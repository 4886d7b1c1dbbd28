import { WEATHER_PATH, type WeatherSource } from '../../src/ports/WeatherSource';
import { createBackendWeatherSource } from '../../src/research/createBackendWeatherSource';
import { FORECAST_CACHE_DURATION_MS, FORECAST_LAST_MODIFIED } from './support/FakeForecastApi';
import { START_TIME_MS, startTestBackend, stopTestBackends } from './support/startTestBackend';

// The tests share a server, because its place index is slow to load. Each uses its own place.
let backend: Awaited<ReturnType<typeof startTestBackend>>;
let source: WeatherSource;

beforeAll(async () => {
  backend = await startTestBackend({ FORECAST_REQUESTS_PER_SECOND: '20' });
  source = createBackendWeatherSource(backend.ports);
  await backend.postJson(WEATHER_PATH, { placeName: 'Aarau' });
});

beforeEach(() => {
  backend.clock.timeMs = START_TIME_MS;
  backend.forecast.requests = [];
  backend.forecast.overrideResponse(undefined);
});

afterAll(stopTestBackends);

test('returns the forecast for the current hour and the local time', async () => {
  expect(await source.getWeather('Zuerich')).toEqual({
    placeName: 'Zürich',
    countryCode: 'CH',
    temperatureCelsius: -1.5,
    conditions: 'snow',
    localDate: '2027-01-08',
    localTime: '12:20',
  });
});

test("uses the place's time zone", async () => {
  const weather = await source.getWeather('Auckland');
  expect(weather).toMatchObject({ localDate: '2027-01-09', localTime: '00:20' });
});

test.each(['Genf', 'Geneva', 'Ginevra', 'Женева', 'Ženeva', ' GENÈVE '])(
  'resolves %j',
  async name => {
    expect((await source.getWeather(name))?.placeName).toBe('Genève');
  },
);

test('resolves a Serbian name that GeoNames lists only in Cyrillic', async () => {
  expect((await source.getWeather('Cirih'))?.placeName).toBe('Zürich');
});

test.each([
  ['Freiburg', 'CH'],
  ['Baden', 'CH'],
  ['Vienne', 'AT'],
])('resolves the ambiguous name %s to %s', async (name, countryCode) => {
  expect((await source.getWeather(name))?.countryCode).toBe(countryCode);
});

test('returns null for an unknown place', async () => {
  expect(await source.getWeather('Qwxzburg')).toBeNull();
});

test('sends MET Norway only four-decimal coordinates and the altitude', async () => {
  await source.getWeather('Zermatt');
  expect(backend.forecast.requests[0]?.url.search).toMatch(
    /^\?lat=46\.\d{4}&lon=7\.\d{4}&altitude=16\d\d$/,
  );
});

test('sends the contact address in the User-Agent', async () => {
  await source.getWeather('Chur');
  expect(backend.forecast.requests[0]?.headers['user-agent']).toContain(
    'contact@publisher.example',
  );
});

test('sends no second request before Expires', async () => {
  await source.getWeather('Bern');
  backend.clock.advanceTime(FORECAST_CACHE_DURATION_MS - 1);
  await source.getWeather('Berne');
  expect(backend.forecast.requests).toHaveLength(1);
});

test('shares one request between concurrent callers', async () => {
  await Promise.all([source.getWeather('Thun'), source.getWeather('Thun')]);
  expect(backend.forecast.requests).toHaveLength(1);
});

test('revalidates with If-Modified-Since after Expires', async () => {
  await source.getWeather('Basel');
  backend.clock.advanceTime(FORECAST_CACHE_DURATION_MS);
  expect((await source.getWeather('Basel'))?.conditions).toBe('snow');
  expect(backend.forecast.requests[1]?.headers['if-modified-since']).toBe(FORECAST_LAST_MODIFIED);
});

test.each([
  ['empty', { status: 200, body: { properties: { timeseries: [] } } }, 'Sion'],
  ['malformed', { status: 200, body: '<html>' }, 'Lugano'],
  ['rate-limited', { status: 429 }, 'Locarno'],
])('rejects if the forecast response is %s', async (_defect, response, placeName) => {
  backend.forecast.overrideResponse(response);
  await expect(source.getWeather(placeName)).rejects.toThrow('status=503');
});

test('logs a failure without the place, its coordinates or the IP address', async () => {
  backend.forecast.overrideResponse({ status: 500 });
  await backend.postJson(WEATHER_PATH, { placeName: 'Winterthur' });
  expect(backend.logLines.join('')).toContain('upstream=metNorway failed with reason=500');
  expect(backend.logLines.join('')).not.toMatch(/Winterthur|lat=|127\.0\.0\.1/);
});
