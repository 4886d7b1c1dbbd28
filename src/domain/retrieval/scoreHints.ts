import { scoreDocuments, type SearchIndex, selectTopIndexes } from './searchIndex';
import { weighQueryTerms } from './tokenizeText';

/** The index of the search hints of one language, with one document per article id. */
export interface HintIndex extends SearchIndex {
  articleIds: string[];
}

const MAX_HINT_COUNT = 30;

/** Returns the scores of the articles whose search hints match best, by article id. */
export function scoreHints(index: HintIndex, queryWords: readonly string[]): Map<string, number> {
  const { scores } = scoreDocuments(index, weighQueryTerms(queryWords));
  return new Map(
    selectTopIndexes(scores, MAX_HINT_COUNT).map(hintIndex => [
      index.articleIds[hintIndex] ?? '',
      scores[hintIndex] ?? 0,
    ]),
  );
}
