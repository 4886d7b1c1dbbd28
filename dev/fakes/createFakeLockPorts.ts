// SKELETON
export function createFakeLockPorts() {
  return {};
}
