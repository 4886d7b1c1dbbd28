export type ActsRoute = { name: 'actDownloads' };
