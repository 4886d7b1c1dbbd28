// SKELETON
export interface FileDownloader {}
