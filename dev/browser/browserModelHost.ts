// SKELETON
export const browserFileDownloader = {};
export async function fetchModelConfig() {
  return null;
}
