// SKELETON
export function createTestScanningPorts(_ports: object) {
  return {};
}
