// SKELETON
export interface WeatherSource {}
