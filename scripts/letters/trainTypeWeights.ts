import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LETTER_TYPES, type LetterType } from '../../src/domain/letters/letterTypes';
import { parseLetterText } from '../../src/domain/letters/parseLetterText';
import {
  extractFeatures,
  predictProbabilities,
  WEIGHT_SCALE,
} from '../../src/domain/letters/typeModel';
import { letters } from '../../test/data/letters.json';

/** Stopping after this many epochs is the only regularization. */
const EPOCH_COUNT = 60;
const LEARNING_RATE = 0.5;
const MIN_EXAMPLE_COUNT_PER_FEATURE = 3;

interface Example {
  letterType: LetterType;
  features: string[];
}

/** Fits the logistic regression by batch gradient descent. The result is deterministic. */
export function trainTypeWeights(): Record<string, number[]> {
  const examples = removeRareFeatures(LETTER_TYPES.flatMap(loadExamples));
  const vocabulary = [...new Set(examples.flatMap(({ features }) => features))].sort();
  const weights = new Map(vocabulary.map(feature => [feature, LETTER_TYPES.map(() => 0)]));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) applyGradientStep(weights, examples);
  // `|| 0` replaces -0, which JSON cannot store.
  return Object.fromEntries(
    [...weights].map(([feature, row]) => [feature, row.map(weight => Math.round(weight) || 0)]),
  );
}

function loadExamples(letterType: LetterType): Example[] {
  const passages = readFileSync(join(__dirname, 'examples', `${letterType}.txt`), 'utf8')
    .trim()
    .split('\n');
  const letterTexts = letters
    .filter(({ expected }) => expected.letterType === letterType)
    .map(({ text }) => text);
  return [...passages, ...letterTexts].map(text => ({
    letterType,
    features: extractFeatures(parseLetterText(text)),
  }));
}

function removeRareFeatures(examples: Example[]): Example[] {
  const exampleCounts = new Map<string, number>();
  for (const feature of examples.flatMap(({ features }) => features)) {
    exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
  }
  const isFrequent = (feature: string) =>
    (exampleCounts.get(feature) ?? 0) >= MIN_EXAMPLE_COUNT_PER_FEATURE;
  return examples.map(example => ({ ...example, features: example.features.filter(isFrequent) }));
}

function applyGradientStep(weights: Map<string, number[]>, examples: Example[]): void {
  const updates = examples.map(({ letterType, features }) => {
    const stepSize = (LEARNING_RATE * WEIGHT_SCALE) / Math.sqrt(features.length);
    const deltas = predictProbabilities(weights, features).map((probability, typeIndex) => {
      const expectedProbability = LETTER_TYPES[typeIndex] === letterType ? 1 : 0;
      return stepSize * (expectedProbability - probability);
    });
    return { features, deltas };
  });
  for (const { features, deltas } of updates) {
    for (const feature of features) {
      const row = weights.get(feature) ?? [];
      weights.set(
        feature,
        deltas.map((delta, typeIndex) => (row[typeIndex] ?? 0) + delta),
      );
    }
  }
}
