import {
  ASSOCIATION_LOADERS,
  ENTRY_LOADERS,
  HINT_LOADERS,
  INDEX_LOADERS,
  loadHashesByEntryId,
} from '../../generated/law/loaders';
import type { Language } from '../domain/language';
import { differsFromSummary, findDownloadedArticle } from '../domain/law/DownloadedArticle';
import type { LawEntry } from '../domain/law/LawEntry';
import { getArticleTitle } from '../domain/law/OfficialArticle';
import type { ArticleMatch } from '../domain/retrieval/createPassage';
import { type EntryQuery, findEntries } from '../domain/retrieval/findEntries';
import type { IndexedAct } from '../domain/retrieval/IndexedAct';
import { rankArticles } from '../domain/retrieval/rankArticles';
import type { ActCollection } from '../domain/retrieval/scoreArticles';
import { scoreHints } from '../domain/retrieval/scoreHints';

export interface SearchResult {
  /** Best first. */
  matches: ArticleMatch[];
  /** The entries among matches. */
  entries: LawEntry[];
  /** The ids of all articles that the query cites. */
  citedArticleIds: string[];
  /** The ids of cited articles that have neither an entry nor a downloaded text. */
  missingArticleIds: string[];
  weightsByTerm: Map<string, number>;
  isWeakMatch: boolean;
}

/** Searches the entries and acts together. The entries of the result are in entryLanguage. */
export async function searchLaw(
  acts: readonly IndexedAct[],
  query: EntryQuery,
  entryLanguage: Language,
): Promise<SearchResult> {
  const [index, entries, collections, hashesByEntryId] = await Promise.all([
    INDEX_LOADERS[query.language](),
    ENTRY_LOADERS[entryLanguage](),
    loadCollections(acts, query.language),
    loadHashesByEntryId(),
  ]);
  const entryMatches = findEntries({ index, entries }, query);
  const citedArticleIds = [...entryMatches.citedEntryIds, ...entryMatches.missingArticleIds];
  const missingArticleIds = entryMatches.missingArticleIds.filter(
    id => !findDownloadedArticle(acts, id),
  );
  const citedIds = citedArticleIds.filter(id => !missingArticleIds.includes(id));
  const hintIndex = acts.length > 0 ? await HINT_LOADERS[query.language]?.() : undefined;
  const hintScores = new Map(hintIndex && scoreHints(hintIndex, entryMatches.words));
  const ranking = rankArticles(collections, entryMatches, { ...query, citedIds, hintScores });

  const matches = ranking.articleIds.map((id): ArticleMatch => {
    const entry = entries.find(candidate => candidate.id === id) ?? null;
    const article = findDownloadedArticle(acts, id);
    return {
      id,
      title: entry?.title ?? (article ? getArticleTitle(article) : ''),
      entry,
      article,
      isEntryMatch: entry !== null && entryMatches.entries.includes(entry),
      differsFromSummary:
        entry !== null &&
        article !== null &&
        differsFromSummary(article, entry, hashesByEntryId[id]),
    };
  });
  return {
    matches,
    entries: matches.flatMap(match => match.entry ?? []),
    citedArticleIds,
    missingArticleIds,
    weightsByTerm: ranking.weightsByTerm,
    isWeakMatch: ranking.isWeakMatch && citedIds.length === 0,
  };
}

function loadCollections(
  acts: readonly IndexedAct[],
  questionLanguage: Language,
): Promise<ActCollection[]> {
  const textLanguages = new Set(acts.map(act => act.version.textLanguage));
  return Promise.all(
    [...textLanguages].map(async textLanguage => ({
      textLanguage,
      acts: acts.filter(act => act.version.textLanguage === textLanguage),
      entries: await ENTRY_LOADERS[textLanguage](),
      associations: (await ASSOCIATION_LOADERS[questionLanguage][textLanguage]?.()) ?? {},
    })),
  );
}
