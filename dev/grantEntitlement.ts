// SKELETON
export async function grantEntitlement(_services: object) {}
