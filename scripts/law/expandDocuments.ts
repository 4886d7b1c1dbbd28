import type { TermFrequencies } from '../../src/domain/retrieval/searchIndex';
import { splitTerms } from '../../src/domain/retrieval/tokenizeText';
import { addTranslatedWords } from './addTranslatedWords';
import { assignId, type EntryCorpus, type WordVector } from './entryCorpus';

/** The weight of each other language's text. A document's own text has weight 1. */
const TRANSLATION_WEIGHT = 0.6;
/** Postings below this frequency would double the size of the index and not change the ranking. */
const MIN_TERM_FREQUENCY = 0.3;

/**
 * Returns the word vectors of the first documentCount documents of corpus, with the words that
 * their texts in the other corpora translate to.
 */
export function expandDocuments(
  documentCount: number,
  corpus: EntryCorpus,
  corpora: readonly EntryCorpus[],
) {
  const countTerms = createTermCounter(corpus.words);
  const vectors = Array.from({ length: documentCount }, (_, index) =>
    createWordVector(corpus, index),
  );
  // Counted before the expansion, which would make every term look common.
  const documentFrequencies = countDocumentFrequencies(vectors.map(countTerms));
  for (const otherCorpus of corpora) {
    if (otherCorpus !== corpus)
      addTranslatedWords(vectors, otherCorpus, corpus, TRANSLATION_WEIGHT);
  }
  return { vectors, countTerms, documentFrequencies };
}

function createWordVector({ words, segments }: EntryCorpus, entryIndex: number): WordVector {
  const vector = new Float32Array(words.length);
  for (const { wordIds, weight } of segments.filter(segment => segment.entryIndex === entryIndex)) {
    for (const wordId of wordIds) vector[wordId] = (vector[wordId] ?? 0) + weight;
  }
  return vector;
}

/** Returns a function that converts a vector over words to the frequencies of their terms. */
function createTermCounter(words: readonly string[]): (vector: WordVector) => TermFrequencies {
  const idsByTerm = new Map<string, number>();
  const termIdsByWord = words.map(word => splitTerms(word).map(term => assignId(idsByTerm, term)));
  const terms = [...idsByTerm.keys()];
  return vector => {
    const frequencies = new Float32Array(terms.length);
    termIdsByWord.forEach((termIds, wordId) => {
      const weight = vector[wordId] ?? 0;
      if (weight === 0) return;
      for (const termId of termIds) frequencies[termId] = (frequencies[termId] ?? 0) + weight;
    });
    const frequenciesByTerm = new Map<string, number>();
    terms.forEach((term, termId) => {
      const frequency = frequencies[termId] ?? 0;
      if (frequency >= MIN_TERM_FREQUENCY) frequenciesByTerm.set(term, frequency);
    });
    return frequenciesByTerm;
  };
}

function countDocumentFrequencies(documents: readonly TermFrequencies[]): Map<string, number> {
  const countsByTerm = new Map<string, number>();
  for (const frequencies of documents) {
    for (const term of frequencies.keys())
      countsByTerm.set(term, (countsByTerm.get(term) ?? 0) + 1);
  }
  return countsByTerm;
}
