// SKELETON
export function createBrowserVoicePorts(_ports: object) {
  return {};
}
