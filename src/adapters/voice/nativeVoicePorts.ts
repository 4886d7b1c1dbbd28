// SKELETON
export const nativeVoicePorts = {};
