import type { Language } from '../../src/domain/language';
import type { HintIndex } from '../../src/domain/retrieval/scoreHints';
import { buildSearchIndex } from '../../src/domain/retrieval/searchIndex';
import { createCorpus, listEntryTexts } from './entryCorpus';
import type { SourceEntry } from './entryFiles';
import { expandDocuments } from './expandDocuments';
import { HINT_LANGUAGES, type SearchHint } from './readSearchHints';

export function buildHintIndexes(
  hints: readonly SearchHint[],
  sources: readonly SourceEntry[],
): Map<Language, HintIndex> {
  // The entries follow the hints and are not indexed; they only enlarge the learned dictionary.
  const corpora = HINT_LANGUAGES.map(language => {
    const hintDocuments = hints.map(({ texts }) => [{ text: texts[language], weight: 1 }]);
    const entryDocuments = sources.map(source => listEntryTexts(source, language));
    return createCorpus([...hintDocuments, ...entryDocuments], language);
  });
  const articleIds = hints.map(hint => hint.articleId);
  return new Map(
    corpora.map(corpus => {
      const { vectors, countTerms, documentFrequencies } = expandDocuments(
        hints.length,
        corpus,
        corpora,
      );
      const index = buildSearchIndex(vectors.map(countTerms), documentFrequencies);
      return [corpus.language, { ...index, articleIds }];
    }),
  );
}
