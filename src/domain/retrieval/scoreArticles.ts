import type { Language } from '../language';
import type { LawEntry } from '../law/LawEntry';
import type { EntryMatches } from './findEntries';
import type { IndexedAct } from './IndexedAct';
import { scoreIndexes, selectTopIndexes } from './searchIndex';
import { getStemTerm, splitContentWords, splitWeightedWords } from './tokenizeText';
import { findAssociatedWords, type WordAssociations } from './wordAssociations';

/** The downloaded acts whose text is in one language. */
export interface ActCollection {
  textLanguage: Language;
  acts: IndexedAct[];
  /** All entries, in textLanguage. */
  entries: readonly LawEntry[];
  /** From the language of the question to textLanguage. */
  associations: WordAssociations;
}

/** Each array has one score per article of the collection's acts, in their order. */
export interface ArticleScores {
  /** For the question's words and the statute words that they stand for. */
  textScores: Float64Array;
  /** For the words of the best entries' summaries. */
  feedbackScores: Float64Array;
  weightsByTerm: Map<string, number>;
  isWeakMatch: boolean;
}

/** Of a longer question, as many words are taken from its start and its end together. */
const MAX_QUERY_WORD_COUNT = 30;
const MAX_ASSOCIATED_WORD_COUNT = 24;
const ASSOCIATION_WEIGHT = 0.7;
/** Numbers and borrowed terms also match a text in another language. */
const FOREIGN_WORD_WEIGHT = 0.2;
/** Terms below this weight have the longest posting lists and barely change the ranking. */
const MIN_TERM_WEIGHT = 0.2;
const FEEDBACK_ENTRY_COUNT = 5;
const FEEDBACK_EXPONENT = 3;
const MIN_NORMALIZED_SCORE = 1.7;

export function scoreArticles(
  collection: ActCollection,
  { words, scores }: EntryMatches,
  questionLanguage: Language,
): ArticleScores {
  const indexes = collection.acts.map(act => act.index);
  const weightsByTerm = splitWeightedWords(expandWords(collection, words, questionLanguage));
  const { scores: textScores, maxPossibleScore } = scoreIndexes(
    indexes,
    weightsByTerm,
    MIN_TERM_WEIGHT,
  );
  const [topIndex = 0] = selectTopIndexes(textScores, 1);
  return {
    textScores,
    feedbackScores: scoreIndexes(indexes, weighFeedbackTerms(collection, scores)).scores,
    weightsByTerm,
    isWeakMatch: (textScores[topIndex] ?? 0) <= MIN_NORMALIZED_SCORE * Math.sqrt(maxPossibleScore),
  };
}

function expandWords(
  { associations, textLanguage }: ActCollection,
  allWords: readonly string[],
  questionLanguage: Language,
): Map<string, number> {
  const halfCount = MAX_QUERY_WORD_COUNT / 2;
  const words = [...new Set([...allWords.slice(0, halfCount), ...allWords.slice(-halfCount)])];
  const isSameLanguage = textLanguage === questionLanguage;
  const associationWeight = isSameLanguage ? ASSOCIATION_WEIGHT : 1;
  const weightsByWord = new Map(
    [...findAssociatedWords(associations, words)]
      .sort(([, firstWeight], [, secondWeight]) => secondWeight - firstWeight)
      .slice(0, MAX_ASSOCIATED_WORD_COUNT)
      .map(([word, weight]) => [word, associationWeight * weight]),
  );
  const ownWeight = isSameLanguage ? 1 : FOREIGN_WORD_WEIGHT;
  for (const word of words) {
    weightsByWord.set(word, Math.max(ownWeight, weightsByWord.get(word) ?? 0));
  }
  return weightsByWord;
}

/** The best entries are about the question's subject, and their summaries use statute words. */
function weighFeedbackTerms(
  { entries, textLanguage }: ActCollection,
  entryScores: readonly number[],
): Map<string, number> {
  const weightsByTerm = new Map<string, number>();
  const topScore = Math.max(...entryScores);
  for (const entryIndex of selectTopIndexes(entryScores, FEEDBACK_ENTRY_COUNT)) {
    const weight = ((entryScores[entryIndex] ?? 0) / topScore) ** FEEDBACK_EXPONENT;
    const words = splitContentWords(entries[entryIndex]?.summary ?? '', textLanguage);
    for (const term of new Set(words.map(getStemTerm))) {
      weightsByTerm.set(term, (weightsByTerm.get(term) ?? 0) + weight);
    }
  }
  return weightsByTerm;
}
