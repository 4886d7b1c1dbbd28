// SKELETON
export const nativeFileDownloader = {};
