// SKELETON
export interface ResearchClient {}
export function createResearchClient(_dependencies: object): ResearchClient {
  return {};
}
