import type { LawEntry, LawTopic } from '../law/LawEntry';
import { scoreDocuments, type SearchIndex } from './searchIndex';
import { weighQueryTerms } from './tokenizeText';

/** The index of one language. Its documents are the entries, in their order. */
export interface EntryIndex extends SearchIndex {
  /** A score factor per entry, slightly higher for the entries that people ask about most. */
  priors: number[];
}

export interface EntryCollection {
  index: EntryIndex;
  entries: readonly LawEntry[];
}

export interface EntryScores {
  /** One score per entry. */
  scores: number[];
  topScore: number;
  isWeakMatch: boolean;
  /** The top score is higher than everyday words reach by chance. */
  isStrongMatch: boolean;
}

const TOPIC_WEIGHT = 0.5;
/** A longer question reaches a higher score by chance, though far less than in proportion. */
const QUERY_LENGTH_EXPONENT = 0.2;
const MIN_NORMALIZED_SCORE = 5.5;
/** A query of a few common words has a low score even when an entry matches all of it. */
const FULL_MATCH_SHARE = 0.5;
/** Replaces QUERY_LENGTH_EXPONENT in the score that a strong match requires. */
const STRONG_MATCH_EXPONENT = 0.3;

/** Scores each entry by its own text, by the mean of its topic and by its prior. */
export function scoreEntries(
  { index, entries }: EntryCollection,
  queryWords: readonly string[],
): EntryScores {
  const { scores: textScores, maxPossibleScore } = scoreDocuments(
    index,
    weighQueryTerms(queryWords),
  );
  const topicScores = calculateTopicScores(entries, textScores);
  const scores = entries.map(({ topic }, entryIndex) => {
    const textScore = textScores[entryIndex] ?? 0;
    if (textScore === 0) return 0;
    return (
      (textScore + TOPIC_WEIGHT * (topicScores.get(topic) ?? 0)) * (index.priors[entryIndex] ?? 1)
    );
  });
  const topScore = Math.max(0, ...scores);
  const requiredScore = Math.min(
    MIN_NORMALIZED_SCORE * maxPossibleScore ** QUERY_LENGTH_EXPONENT,
    FULL_MATCH_SHARE * maxPossibleScore,
  );
  const strongScore = MIN_NORMALIZED_SCORE * maxPossibleScore ** STRONG_MATCH_EXPONENT;
  return {
    scores,
    topScore,
    isWeakMatch: topScore <= requiredScore,
    isStrongMatch: topScore > strongScore,
  };
}

/** Returns the mean text score of each topic's entries. */
function calculateTopicScores(
  entries: readonly LawEntry[],
  textScores: Float64Array,
): Map<LawTopic, number> {
  const totals = new Map<LawTopic, { scoreSum: number; entryCount: number }>();
  entries.forEach(({ topic }, entryIndex) => {
    const total = totals.get(topic) ?? { scoreSum: 0, entryCount: 0 };
    total.scoreSum += textScores[entryIndex] ?? 0;
    total.entryCount++;
    totals.set(topic, total);
  });
  return new Map([...totals].map(([topic, total]) => [topic, total.scoreSum / total.entryCount]));
}
