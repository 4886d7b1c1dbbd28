// SKELETON
export function createModelHostPlugin() {
  return { name: 'model-host' };
}
