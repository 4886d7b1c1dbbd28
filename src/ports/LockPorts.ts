// SKELETON
export interface LockPorts {}
