// SKELETON
export function createBackendWeatherSource(_ports: object) {
  return {};
}
