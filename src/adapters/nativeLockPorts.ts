// SKELETON
export const nativeLockPorts = {};
