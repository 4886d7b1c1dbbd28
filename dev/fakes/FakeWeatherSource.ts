import type { Weather, WeatherSource } from '../../src/ports/WeatherSource';

/** Returns the same canned weather for every place. */
export class FakeWeatherSource implements WeatherSource {
  readonly requestedPlaceNames: string[] = [];
  isReachable = true;
  /** null makes every place unknown. */
  weather: Omit<Weather, 'placeName'> | null = {
    countryCode: 'CH',
    temperatureCelsius: 4,
    conditions: 'partly-cloudy',
    localDate: '2027-01-08',
    localTime: '12:00',
  };

  async getWeather(placeName: string): Promise<Weather | null> {
    this.requestedPlaceNames.push(placeName);
    if (!this.isReachable) throw new Error('FakeWeatherSource has isReachable=false');
    return this.weather && { ...this.weather, placeName };
  }
}
