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

interface RankingOptions {
  language: Language;
  limit: number;
  citedIds: string[];
  /** By article id. */
  hintScores: ReadonlyMap<string, number>;
}

interface Candidate {
  id: string;
  score: number;
}

/** Up to this many entries stay in the result, if they reach this share of the best entry's score. */
const RESERVED_ENTRY_COUNT = 4;
const RESERVED_ENTRY_SHARE = 0.8;
/** The best text match stays in the result if it exceeds this share of the best entry's score. */
const RESERVED_TEXT_SHARE = 1.1;
/** Below this share of the best entry's score, a text match is not worth an entry's position. */
const MIN_TEXT_SHARE = 0.2;
/** The weights of an article's scores. The score of its entry has weight 1. */
const WEIGHTS_WITH_ENTRY = { text: 0.2 };
const WEIGHTS_WITHOUT_ENTRY = {
  text: 1,
  hint: 0.5,
  feedback: 0.04,
  topEntry: 0.15,
  neighbour: 0.15,
};
/** The share of an entry's score that passes from one article to the next. */
const NEIGHBOUR_DECAY = 0.97;
/** What the official text typically adds, for an entry whose act is not downloaded. */
const MISSING_TEXT_FACTOR = 1.1;

/** Merges the entries of matches and the articles of downloaded acts into one ranking. */
export function rankArticles(
  collections: readonly ActCollection[],
  matches: EntryMatches,
  { language, limit, citedIds, hintScores }: RankingOptions,
): ArticleRanking {
  const entryIds = matches.entries.map(entry => entry.id);
  const [firstCollection] = collections;
  if (!firstCollection || matches.words.length === 0) {
    const articleIds = [...new Set([...citedIds, ...entryIds])].slice(0, limit);
    return { articleIds, weightsByTerm: new Map(), isWeakMatch: matches.isWeakMatch };
  }

  const topEntryScore = Math.max(...matches.scores);
  const entryCandidates = selectTopIndexes(matches.scores, limit).flatMap(entryIndex => {
    const entry = firstCollection.entries[entryIndex];
    return entry ? { id: entry.id, act: entry.act, score: matches.scores[entryIndex] ?? 0 } : [];
  });
  const results = collections.map(collection => {
    const scores = scoreArticles(collection, matches, language);
    const combinedScores = combineScores(collection, scores, matches.scores, hintScores);
    return {
      ...scores,
      candidates: selectCandidates(collection.acts, combinedScores, limit),
      textCandidates: selectCandidates(collection.acts, scores.textScores, 1),
    };
  });
  const downloadedActIds = collections.flatMap(({ acts }) => acts.map(act => act.version.actId));
  const otherCandidates = entryCandidates
    .filter(({ act }) => !downloadedActIds.includes(act))
    .map(({ id, score }) => ({ id, score: MISSING_TEXT_FACTOR * score }));
  const rankedIds = [...otherCandidates, ...results.flatMap(result => result.candidates)]
    .sort((first, second) => second.score - first.score)
    .map(candidate => candidate.id);

  const reservedIds = [
    ...entryCandidates
      .slice(0, matches.isWeakMatch ? 0 : RESERVED_ENTRY_COUNT)
      .filter(({ score }) => score >= RESERVED_ENTRY_SHARE * topEntryScore),
    ...results
      .flatMap(result => result.textCandidates)
      .filter(({ score }) => score > RESERVED_TEXT_SHARE * topEntryScore),
  ].map(candidate => candidate.id);
  const selectedIds = [...new Set([...citedIds, ...reservedIds, ...rankedIds])].slice(0, limit);
  const orderedIds = [...new Set([...citedIds, ...rankedIds, ...reservedIds])];
  return {
    articleIds: orderedIds.filter(id => selectedIds.includes(id)),
    weightsByTerm: new Map(results.flatMap(result => [...result.weightsByTerm])),
    isWeakMatch: matches.isWeakMatch && results.every(result => result.isWeakMatch),
  };
}

/** scores has one value per article of acts, in their order. */
function selectCandidates(
  acts: readonly IndexedAct[],
  scores: Float64Array,
  limit: number,
): Candidate[] {
  const topIndexes = selectTopIndexes(scores, limit);
  const candidates: Candidate[] = [];
  let firstIndex = 0;
  for (const { articles } of acts) {
    for (const index of topIndexes) {
      const article = articles[index - firstIndex];
      if (article) candidates.push({ id: formatArticleId(article), score: scores[index] ?? 0 });
    }
    firstIndex += articles.length;
  }
  return candidates;
}

function combineScores(
  { acts, entries }: ActCollection,
  { textScores, feedbackScores }: ArticleScores,
  entryScores: readonly number[],
  hintScores: ReadonlyMap<string, number>,
): Float64Array {
  const topEntryScore = Math.max(...entryScores);
  const scores = new Float64Array(textScores.length);
  let firstIndex = 0;
  for (const act of acts) {
    const ownScores = listEntryIndexes(act, entries).map(entryIndex =>
      entryIndex === undefined ? undefined : entryScores[entryIndex],
    );
    const neighbourScores = spreadScores(ownScores);
    act.articles.forEach((article, articleIndex) => {
      const ownScore = ownScores[articleIndex];
      const hintScore = hintScores.get(formatArticleId(article)) ?? 0;
      const index = firstIndex + articleIndex;
      const textScore = textScores[index] ?? 0;
      if (ownScore !== undefined) {
        scores[index] = ownScore + WEIGHTS_WITH_ENTRY.text * textScore;
      } else if (hintScore > 0 || textScore > MIN_TEXT_SHARE * topEntryScore) {
        scores[index] =
          WEIGHTS_WITHOUT_ENTRY.text * textScore +
          WEIGHTS_WITHOUT_ENTRY.hint * hintScore +
          WEIGHTS_WITHOUT_ENTRY.feedback * (feedbackScores[index] ?? 0) +
          WEIGHTS_WITHOUT_ENTRY.topEntry * topEntryScore +
          WEIGHTS_WITHOUT_ENTRY.neighbour * (neighbourScores[articleIndex] ?? 0);
      }
    });
    firstIndex += ownScores.length;
  }
  return scores;
}

/** Entries have the same order in every language, so an act's indexes never change. */
const entryIndexesByAct = new WeakMap<IndexedAct, (number | undefined)[]>();

/** Returns the index of each article's entry, or undefined for an article without one. */
function listEntryIndexes(act: IndexedAct, entries: readonly LawEntry[]): (number | undefined)[] {
  const cachedIndexes = entryIndexesByAct.get(act);
  if (cachedIndexes) return cachedIndexes;
  const indexesById = new Map(entries.map((entry, entryIndex) => [entry.id, entryIndex]));
  const entryIndexes = act.articles.map(article => indexesById.get(formatArticleId(article)));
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
