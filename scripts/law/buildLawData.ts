import type { Language } from '../../src/domain/language';
import { formatArticleId } from '../../src/domain/law/articleId';
import type { LawEntry } from '../../src/domain/law/LawEntry';
import { buildSearchIndex } from '../../src/domain/retrieval/searchIndex';
import { tokenizeText } from '../../src/domain/retrieval/tokenizeText';
import type { SourceEntry } from './entryFiles';

export function toLawEntry(source: SourceEntry, language: Language): LawEntry {
  const { act, article, topic, checkedAt, validUntilDate, relatedEntryIds } = source;
  const { title, summary } = source.texts[language];
  const id = formatArticleId(source);
  return {
    id,
    act,
    article,
    language,
    topic,
    title,
    summary,
    checkedAt,
    validUntilDate,
    relatedEntryIds,
  };
}

export function buildEntryIndex(sources: readonly SourceEntry[], language: Language) {
  return buildSearchIndex(
    sources.map(source => {
      const frequencies = new Map<string, number>();
      for (const term of tokenizeText(
        Object.values(source.texts[language]).flat().join(' '),
        language,
      ))
        frequencies.set(term, (frequencies.get(term) ?? 0) + 1);
      return frequencies;
    }),
  );
}
