import type { Language } from '../language';
import { formatArticleId } from '../law/articleId';
import type { LawEntry } from '../law/LawEntry';
import type { EntryMatches } from './findEntries';
import type { IndexedAct } from './IndexedAct';
import { type ActCollection, type ArticleScores, scoreArticles } from './scoreArticles';
import { selectTopIndexes } from './searchIndex';

export interface ArticleRanking {
  /** Cited articles first, then the others by descending score. */
  articleIds: string[];
  /** The terms that the official texts were searched for. */
  weightsByTerm: Map<string, number>;
  isWeakMatch: boolean;
}

/** Unless they are a weak match, the best entries stay in the result whatever acts are stored. */
const RESERVED_ENTRY_COUNT = 3;
/** The weights of an article's scores. The score of its entry has weight 1. */
const WEIGHTS_WITH_ENTRY = { text: 0.2 };
const WEIGHTS_WITHOUT_ENTRY = { text: 0.5, feedback: 0.045, topEntry: 0.42, neighbour: 0.28 };
/** The share of an entry's score that passes from one article to the next. */
const NEIGHBOUR_DECAY = 0.97;
/** What the official text typically adds, for an entry whose act is not downloaded. */
const MISSING_TEXT_FACTOR = 1.1;

/** Merges the entries of matches and the articles of downloaded acts into one ranking. */
export function rankArticles(
  collections: readonly ActCollection[],
  matches: EntryMatches,
  { language, limit, citedIds }: { language: Language; limit: number; citedIds: string[] },
): ArticleRanking {
  const entryIds = matches.entries.map(entry => entry.id);
  const [firstCollection] = collections;
  if (!firstCollection || matches.words.length === 0) {
    const articleIds = [...new Set([...citedIds, ...entryIds])].slice(0, limit);
    return { articleIds, weightsByTerm: new Map(), isWeakMatch: matches.isWeakMatch };
  }

  const results = collections.map(collection => {
    const scores = scoreArticles(collection, matches, language);
    return { ...scores, candidates: selectCandidates(collection, scores, matches.scores, limit) };
  });
  const downloadedActIds = collections.flatMap(({ acts }) => acts.map(act => act.version.actId));
  const otherCandidates = firstCollection.entries.flatMap(({ id, act }, entryIndex) =>
    entryIds.includes(id) && !downloadedActIds.includes(act)
      ? { id, score: MISSING_TEXT_FACTOR * (matches.scores[entryIndex] ?? 0) }
      : [],
  );
  const rankedIds = [...otherCandidates, ...results.flatMap(result => result.candidates)]
    .sort((first, second) => second.score - first.score)
    .map(candidate => candidate.id);

  const reservedIds = matches.isWeakMatch ? [] : entryIds.slice(0, RESERVED_ENTRY_COUNT);
  const selectedIds = [...new Set([...citedIds, ...reservedIds, ...rankedIds])].slice(0, limit);
  const orderedIds = [...new Set([...citedIds, ...rankedIds, ...reservedIds])];
  return {
    articleIds: orderedIds.filter(id => selectedIds.includes(id)),
    weightsByTerm: new Map(results.flatMap(result => [...result.weightsByTerm])),
    isWeakMatch: matches.isWeakMatch && results.every(result => result.isWeakMatch),
  };
}

function selectCandidates(
  { acts, entries }: ActCollection,
  { textScores, feedbackScores }: ArticleScores,
  entryScores: readonly number[],
  limit: number,
): { id: string; score: number }[] {
  const topEntryScore = Math.max(...entryScores);
  const scores: number[] = [];
  for (const act of acts) {
    const ownScores = listEntryIndexes(act, entries).map(entryIndex => entryScores[entryIndex]);
    const neighbourScores = spreadScores(ownScores);
    ownScores.forEach((ownScore, articleIndex) => {
      const textScore = textScores[scores.length] ?? 0;
      if (ownScore !== undefined) scores.push(ownScore + WEIGHTS_WITH_ENTRY.text * textScore);
      else if (textScore === 0) scores.push(0);
      else {
        scores.push(
          WEIGHTS_WITHOUT_ENTRY.text * textScore +
            WEIGHTS_WITHOUT_ENTRY.feedback * (feedbackScores[scores.length] ?? 0) +
            WEIGHTS_WITHOUT_ENTRY.topEntry * topEntryScore +
            WEIGHTS_WITHOUT_ENTRY.neighbour * (neighbourScores[articleIndex] ?? 0),
        );
      }
    });
  }
  const articles = acts.flatMap(act => act.articles);
  return selectTopIndexes(scores, limit).flatMap(index => {
    const article = articles[index];
    return article ? { id: formatArticleId(article), score: scores[index] ?? 0 } : [];
  });
}

/** Entries have the same order in every language, so an act's indexes never change. */
const entryIndexesByAct = new WeakMap<IndexedAct, number[]>();

/** Returns the index of each article's entry, or -1 for an article without one. */
function listEntryIndexes(act: IndexedAct, entries: readonly LawEntry[]): number[] {
  const cachedIndexes = entryIndexesByAct.get(act);
  if (cachedIndexes) return cachedIndexes;
  const indexesById = new Map(entries.map((entry, entryIndex) => [entry.id, entryIndex]));
  const entryIndexes = act.articles.map(article => indexesById.get(formatArticleId(article)) ?? -1);
  entryIndexesByAct.set(act, entryIndexes);
  return entryIndexes;
}

/** Gives each article the best score of the entries around it, reduced by their distance. */
function spreadScores(ownScores: readonly (number | undefined)[]): number[] {
  const scores = ownScores.map(score => score ?? 0);
  for (let index = 1; index < scores.length; index++) {
    scores[index] = Math.max(scores[index] ?? 0, NEIGHBOUR_DECAY * (scores[index - 1] ?? 0));
  }
  for (let index = scores.length - 2; index >= 0; index--) {
    scores[index] = Math.max(scores[index] ?? 0, NEIGHBOUR_DECAY * (scores[index + 1] ?? 0));
  }
  return scores;
}
