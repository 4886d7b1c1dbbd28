// SKELETON
export interface EntitlementService {}
