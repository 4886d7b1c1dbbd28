import { extractCitations } from '../citations/extractCitations';
import { formatArticleId } from '../law/articleId';
import type { LawEntry } from '../law/LawEntry';

export interface CitedEntries {
  citedEntries: LawEntry[];
  /** The ids of cited articles that have no entry. */
  missingArticleIds: string[];
}

const ARTICLE_NUMBER_QUERY_PATTERN = /^(?:(?:art|ст|[čc]l)\.? ?)?(\d+[a-z]*)$/i;

/** Returns the entries that query cites. A query that is only "336c" selects it in every act. */
export function findCitedEntries(entries: readonly LawEntry[], query: string): CitedEntries {
  const articleNumber = ARTICLE_NUMBER_QUERY_PATTERN.exec(query.trim())?.[1]?.toLowerCase();
  if (articleNumber) {
    return {
      citedEntries: entries.filter(entry => entry.article === articleNumber),
      missingArticleIds: [],
    };
  }

  const citedEntries = new Set<LawEntry>();
  const missingArticleIds = new Set<string>();
  for (const { act, article } of extractCitations(query)) {
    // Without an act, a number identifies an entry only if no other act has it.
    const [match, ...otherMatches] = entries.filter(
      entry => entry.article === article && (act === null || entry.act === act),
    );
    if (match && otherMatches.length === 0) citedEntries.add(match);
    else if (act !== null) missingArticleIds.add(formatArticleId({ act, article }));
  }
  return { citedEntries: [...citedEntries], missingArticleIds: [...missingArticleIds] };
}
