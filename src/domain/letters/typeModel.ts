import { CONCEPT_PATTERNS } from '../../../content/letters/concepts';
import { isHypothetical } from './isAsserted';
import { LETTER_TYPES } from './letterTypes';
import type { LetterText, TextSegment } from './parseLetterText';

const NGRAM_LENGTH = 4;
const STEM_LENGTH = 5;
/** Weights are multiplied by this, so that they can be stored as small integers. */
export const WEIGHT_SCALE = 10;

/** A logistic regression: for each feature, one weight per entry of LETTER_TYPES. */
export type TypeWeights = ReadonlyMap<string, readonly number[]>;

/** Character n-grams tolerate compounds, inflection and OCR errors. Word pairs keep some word order. */
export function extractFeatures({ sentences }: LetterText): string[] {
  const sentenceWords = sentences.map(({ foldedText }) => foldedText.match(/[a-z]{2,}/g) ?? []);
  const ngrams = [...new Set(sentenceWords.flat())].flatMap(listNgrams);
  const concepts = [...new Set(sentences.flatMap(listConcepts))].sort();
  const conceptPairs = concepts.flatMap((first, index) =>
    concepts.slice(index + 1).map(second => `${first}+${second}`),
  );
  const stemPairs = sentenceWords.flatMap(listStemPairs);
  return [...new Set([...ngrams, ...stemPairs, ...concepts, ...conceptPairs])];
}

/** A concept in a conditional sentence or a threat is a separate feature, marked with "?". */
function listConcepts(sentence: TextSegment): string[] {
  const concepts = Object.entries(CONCEPT_PATTERNS)
    .filter(([, pattern]) => pattern.test(sentence.foldedText))
    .map(([concept]) => concept);
  return isHypothetical(sentence) ? concepts.map(concept => `${concept}?`) : concepts;
}

function listNgrams(word: string): string[] {
  const paddedWord = `_${word}_`;
  return Array.from({ length: paddedWord.length - NGRAM_LENGTH + 1 }, (_, index) =>
    paddedWord.slice(index, index + NGRAM_LENGTH),
  );
}

function listStemPairs(words: string[]): string[] {
  const stems = words.map(word => word.slice(0, STEM_LENGTH));
  return stems.slice(1).map((stem, previousIndex) => `${stems[previousIndex]} ${stem}`);
}

/** Returns one probability per entry of LETTER_TYPES. Without a known feature, all are equal. */
export function predictProbabilities(weights: TypeWeights, features: string[]): number[] {
  const weightRows = features.map(feature => weights.get(feature)).filter(row => row !== undefined);
  // The feature vector has unit length, so that a long letter is not more certain than a short one.
  const divisor = WEIGHT_SCALE * Math.sqrt(Math.max(weightRows.length, 1));
  const exponentials = LETTER_TYPES.map((_, typeIndex) =>
    Math.exp(weightRows.reduce((sum, row) => sum + (row[typeIndex] ?? 0), 0) / divisor),
  );
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map(value => value / total);
}
