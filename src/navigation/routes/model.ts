export type ModelRoute = { name: 'modelDownload' };
