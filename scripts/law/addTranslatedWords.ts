import { getStem } from '../../src/domain/retrieval/tokenizeText';
import type { EntryCorpus, WordVector } from './entryCorpus';

const MIN_COOCCURRENCE_COUNT = 2;
const MIN_DICE_COEFFICIENT = 0.1;
const DICE_EXPONENT = 1.5;

interface Translation {
  wordId: number;
  probability: number;
}

/**
 * Adds to each entry's vector the words of target that its text in source translates to.
 *
 * The dictionary is learned from the aligned segments of the collection. "Vermieter" stands beside
 * both "bailleur" and "propriétaire", so an entry that uses one French word is found by the other.
 */
export function addTranslatedWords(
  vectors: readonly WordVector[],
  source: EntryCorpus,
  target: EntryCorpus,
  translationWeight: number,
): void {
  const findTranslations = createTranslationFinder(target);
  for (const segmentIndexes of listOccurrencesByStem(source).values()) {
    const translations = findTranslations(new Set(segmentIndexes));
    for (const segmentIndex of segmentIndexes) {
      const segment = source.segments[segmentIndex];
      const vector = segment && vectors[segment.entryIndex];
      if (!vector) continue;
      for (const { wordId, probability } of translations) {
        vector[wordId] = (vector[wordId] ?? 0) + translationWeight * segment.weight * probability;
      }
    }
  }
}

/** Returns the segment index of every occurrence of each stem. */
function listOccurrencesByStem({ words, segments }: EntryCorpus): Map<string, number[]> {
  const stems = words.map(getStem);
  const occurrencesByStem = new Map(stems.map((stem): [string, number[]] => [stem, []]));
  segments.forEach(({ wordIds }, segmentIndex) => {
    for (const wordId of wordIds) occurrencesByStem.get(stems[wordId] ?? '')?.push(segmentIndex);
  });
  return occurrencesByStem;
}

/** Returns a function that finds the words of target that are typical of a set of segments. */
function createTranslationFinder(target: EntryCorpus) {
  const distinctWordIds = target.segments.map(segment => [...new Set(segment.wordIds)]);
  const segmentCounts = new Float32Array(target.words.length);
  for (const wordId of distinctWordIds.flat()) {
    segmentCounts[wordId] = (segmentCounts[wordId] ?? 0) + 1;
  }
  // Shared by all calls, each of which leaves it zeroed: a Map per call is several times slower.
  const cooccurrenceCounts = new Float32Array(target.words.length);

  return (segmentIndexes: ReadonlySet<number>): Translation[] => {
    const candidateIds: number[] = [];
    for (const segmentIndex of segmentIndexes) {
      for (const wordId of distinctWordIds[segmentIndex] ?? []) {
        const count = cooccurrenceCounts[wordId] ?? 0;
        if (count === 0) candidateIds.push(wordId);
        cooccurrenceCounts[wordId] = count + 1;
      }
    }
    const candidates: { wordId: number; weight: number }[] = [];
    for (const wordId of candidateIds) {
      const count = cooccurrenceCounts[wordId] ?? 0;
      cooccurrenceCounts[wordId] = 0;
      const diceCoefficient = (2 * count) / (segmentIndexes.size + (segmentCounts[wordId] ?? 0));
      if (count >= MIN_COOCCURRENCE_COUNT && diceCoefficient > MIN_DICE_COEFFICIENT) {
        candidates.push({ wordId, weight: diceCoefficient ** DICE_EXPONENT });
      }
    }
    const weightSum = candidates.reduce((sum, { weight }) => sum + weight, 0);
    return candidates.map(({ wordId, weight }) => ({ wordId, probability: weight / weightSum }));
  };
}
