// SKELETON
export async function installModel(_services: object) {}
