// SKELETON
export function createNativeEntitlementService(_ports: object) {
  return {};
}
