import type { CalendarDate } from '../calendarDate';
import { isSuperseded } from '../law/ActVersion';
import type { DownloadedArticle } from '../law/DownloadedArticle';
import { type LawEntry, type LawPassage, mayBeOutdated } from '../law/LawEntry';
import { getArticleTitle } from '../law/OfficialArticle';
import { createExcerpt } from './createExcerpt';

const REPEALED_NOTE = 'This article is no longer in force.';

/** A result of a search. It has an entry, a downloaded article or both. */
export interface ArticleMatch {
  id: string;
  title: string;
  entry: LawEntry | null;
  article: DownloadedArticle | null;
  /** Whether the search of the entries alone found it. */
  isEntryMatch: boolean;
  differsFromSummary: boolean;
}

/** Prefers the summary, which is shorter, unless it is outdated or only the official text matched. */
export function createPassage(
  { id, title, entry, article, isEntryMatch, differsFromSummary }: ArticleMatch,
  weightsByTerm: ReadonlyMap<string, number>,
  today: CalendarDate,
): LawPassage {
  const isEntryOutdated = entry !== null && mayBeOutdated(entry, today);
  if (!article || (isEntryMatch && !differsFromSummary)) {
    return {
      id,
      title,
      text: entry?.summary ?? '',
      kind: 'summary',
      mayBeOutdated: isEntryOutdated,
    };
  }
  // The text of an article often does not name its subject, such as the kind of contract.
  const heading = [...article.division.slice(-1), getArticleTitle(article)].join(' – ');
  return {
    id,
    title,
    text: article.repealed
      ? REPEALED_NOTE
      : `${heading}\n${createExcerpt(article, weightsByTerm)}`.trim(),
    kind: differsFromSummary ? 'changed-text' : 'official-text',
    mayBeOutdated: isSuperseded(article.version, today),
  };
}
