// SKELETON
export class FakeWeatherSource {}
