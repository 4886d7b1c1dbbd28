import typeWeights from '../../../content/letters/typeWeights.json';
import { DEADLINE_TYPES_BY_LETTER_TYPE, LETTER_TYPES, type LetterType } from './letterTypes';
import type { LetterText } from './parseLetterText';
import { scorePatterns } from './scorePatterns';
import { extractFeatures, predictProbabilities } from './typeModel';

const TYPE_WEIGHTS = new Map(Object.entries<number[]>(typeWeights));
/** A fivefold probability counts about as much as a matching subject. */
const LOG_PROBABILITY_WEIGHT = 3;
/** The pattern score of `other`, which topic words alone do not exceed. */
const BASELINE_SCORE = 3;
/** The pattern score of a subject or a statement with one topic word. */
const MIN_DECISION_SCORE = 6;
/** With a smaller lead of the best type, the user is asked to choose. */
const MIN_CERTAIN_LEAD = 6;

export interface Classification {
  letterType: LetterType;
  /** The second most likely type, if it is almost as likely as letterType. */
  alternativeType?: LetterType;
}

interface Candidate {
  letterType: LetterType;
  patternScore: number;
  score: number;
}

export function classifyLetter(letter: LetterText): Classification {
  const candidates = scoreCandidates(letter);
  const best = findBestCandidate(candidates);
  const second = findBestCandidate(candidates.filter(candidate => candidate !== best));
  // A decision often includes an invoice, which must not hide its deadline.
  const hidesDeadline =
    best.letterType === 'invoice' &&
    second.letterType in DEADLINE_TYPES_BY_LETTER_TYPE &&
    second.patternScore >= MIN_DECISION_SCORE;
  if (hidesDeadline) return { letterType: second.letterType, alternativeType: best.letterType };

  const isCertain = best.score - second.score >= MIN_CERTAIN_LEAD;
  return {
    letterType: best.letterType,
    alternativeType: isCertain ? undefined : second.letterType,
  };
}

/** Adds the patterns, which recognise negations and threats, to the model, which tolerates new wording. */
function scoreCandidates(letter: LetterText): Candidate[] {
  const patternScores = scorePatterns(letter);
  const probabilities = predictProbabilities(TYPE_WEIGHTS, extractFeatures(letter));
  return LETTER_TYPES.map((letterType, typeIndex) => {
    const patternScore = patternScores.get(letterType) ?? BASELINE_SCORE;
    const modelScore = LOG_PROBABILITY_WEIGHT * Math.log(probabilities[typeIndex] ?? 0);
    return { letterType, patternScore, score: patternScore + modelScore };
  });
}

function findBestCandidate(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
