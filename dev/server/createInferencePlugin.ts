// SKELETON
export function createInferencePlugin() {
  return { name: 'inference' };
}
