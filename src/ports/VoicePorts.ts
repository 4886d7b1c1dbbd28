// SKELETON
export interface VoicePorts {}
