// SKELETON
import { FakeLanguageModel } from '../fakes/FakeLanguageModel';
export async function createBrowserLanguageModel(_ports: object) {
  return new FakeLanguageModel();
}
