// SKELETON
export function createNodeFileDownloader(_fileSystem: object) {
  return {};
}
