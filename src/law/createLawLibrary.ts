// SKELETON
export interface LawLibrary {}
export function createLawLibrary(_dependencies: object): LawLibrary {
  return {};
}
