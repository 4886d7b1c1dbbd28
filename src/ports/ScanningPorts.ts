// SKELETON
export interface ScanningPorts {}
