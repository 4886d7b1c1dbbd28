// SKELETON
export const nativeScanningPorts = {};
