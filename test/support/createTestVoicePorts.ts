// SKELETON
export function createTestVoicePorts(_ports: object) {
  return {};
}
