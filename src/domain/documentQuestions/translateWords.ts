import { scoreDocuments, type SearchIndex } from '../retrieval/searchIndex';
import { getStemTerm } from '../retrieval/tokenizeText';

const STEM_PREFIX = getStemTerm('');
const MIN_DICE_COEFFICIENT = 0.3;
const MAX_TRANSLATION_COUNT = 2;

/** Two indexes of the same texts, in the same order and in different languages. */
export interface ParallelIndexes {
  source: SearchIndex;
  target: SearchIndex;
}

const occurrenceCache = new WeakMap<SearchIndex, Map<string, number[]>>();

/**
 * Returns the stems of documentIndex that probably translate words: those that occur in much the
 * same texts of the target language as the word does in the source language.
 */
export function translateWords(
  words: readonly string[],
  { source, target }: ParallelIndexes,
  documentIndex: SearchIndex,
): string[] {
  const candidates = documentIndex.terms
    .filter(term => term.startsWith(STEM_PREFIX))
    .map(term => ({ term, occurrences: listOccurrences(target, term) }))
    .filter(candidate => candidate.occurrences.length > 0);

  return words.flatMap(word => {
    const wordOccurrences = new Set(listOccurrences(source, getStemTerm(word)));
    return candidates
      .map(({ term, occurrences }) => {
        const sharedCount = occurrences.filter(textIndex => wordOccurrences.has(textIndex)).length;
        return { term, dice: (2 * sharedCount) / (occurrences.length + wordOccurrences.size) };
      })
      .filter(candidate => candidate.dice >= MIN_DICE_COEFFICIENT)
      .sort((first, second) => second.dice - first.dice)
      .slice(0, MAX_TRANSLATION_COUNT)
      .map(candidate => candidate.term.slice(STEM_PREFIX.length));
  });
}

/** Returns the indexes of the texts that contain term. */
function listOccurrences(index: SearchIndex, term: string): number[] {
  const occurrencesByTerm = occurrenceCache.get(index) ?? new Map<string, number[]>();
  occurrenceCache.set(index, occurrencesByTerm);
  const cachedOccurrences = occurrencesByTerm.get(term);
  if (cachedOccurrences) return cachedOccurrences;

  const occurrences: number[] = [];
  const { scores } = scoreDocuments(index, new Map([[term, 1]]));
  for (let textIndex = 0; textIndex < scores.length; textIndex += 1) {
    if (scores[textIndex] !== 0) occurrences.push(textIndex);
  }
  // A term that the index lacks can be part of a name, and must not outlive its document.
  if (occurrences.length > 0) occurrencesByTerm.set(term, occurrences);
  return occurrences;
}
