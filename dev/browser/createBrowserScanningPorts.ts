// SKELETON
export function createBrowserScanningPorts(_ports: object) {
  return {};
}
