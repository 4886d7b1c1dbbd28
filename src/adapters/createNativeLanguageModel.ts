// SKELETON
export function createNativeLanguageModel(_ports: object): never {
  throw new Error();
}
