import { INDEX_LOADERS } from '../../generated/law/loaders';
import type { ParallelIndexes } from '../domain/documentQuestions/translateWords';
import type { Language } from '../domain/language';

/** Returns the law collection's indexes of two languages, which serve as a parallel corpus. */
export async function loadParallelIndexes(
  sourceLanguage: Language,
  targetLanguage: Language,
): Promise<ParallelIndexes> {
  return {
    source: await INDEX_LOADERS[sourceLanguage](),
    target: await INDEX_LOADERS[targetLanguage](),
  };
}
