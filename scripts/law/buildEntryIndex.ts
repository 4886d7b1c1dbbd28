import { formatArticleId } from '../../src/domain/law/articleId';
import type { EntryIndex } from '../../src/domain/retrieval/scoreEntries';
import { buildSearchIndex, type TermFrequencies } from '../../src/domain/retrieval/searchIndex';
import { splitTerms } from '../../src/domain/retrieval/tokenizeText';
import { addTranslatedWords } from './addTranslatedWords';
import { assignId, type EntryCorpus, type WordVector } from './entryCorpus';
import type { SourceEntry } from './entryFiles';

/** The weight of each other language's text, and of all related entries together. Own text has 1. */
const TRANSLATION_WEIGHT = 0.6;
const RELATED_ENTRIES_WEIGHT = 0.4;
/** Postings below this frequency would double the size of the index and not change the ranking. */
const MIN_TERM_FREQUENCY = 0.3;
const REFERENCE_COUNT_EXPONENT = 0.05;
const QUESTION_COUNT_EXPONENT = 0.08;

/** Indexes each entry by its words in corpus, their translations and its related entries' words. */
export function buildEntryIndex(
  sources: readonly SourceEntry[],
  corpus: EntryCorpus,
  otherCorpora: readonly EntryCorpus[],
): EntryIndex {
  const countTerms = createTermCounter(corpus.words);
  const vectors = sources.map((_, entryIndex) => createWordVector(corpus, entryIndex));
  // Counted before the expansion, which would make every term look common.
  const documentFrequencies = countDocumentFrequencies(vectors.map(countTerms));
  for (const otherCorpus of otherCorpora)
    addTranslatedWords(vectors, otherCorpus, corpus, TRANSLATION_WEIGHT);
  const documents = mixRelatedEntries(sources, vectors).map(countTerms);
  return { ...buildSearchIndex(documents, documentFrequencies), priors: calculatePriors(sources) };
}

function createWordVector({ words, segments }: EntryCorpus, entryIndex: number): WordVector {
  const vector = new Float32Array(words.length);
  for (const { wordIds, weight } of segments.filter(segment => segment.entryIndex === entryIndex)) {
    for (const wordId of wordIds) vector[wordId] = (vector[wordId] ?? 0) + weight;
  }
  return vector;
}

/** Adds to each vector the mean of the entries that it refers to or that refer to it. */
function mixRelatedEntries(
  sources: readonly SourceEntry[],
  vectors: readonly WordVector[],
): WordVector[] {
  const nodes = sources.map((source, entryIndex) => ({
    id: formatArticleId(source),
    relatedIds: source.relatedEntryIds,
    vector: vectors[entryIndex] ?? new Float32Array(),
  }));
  return nodes.map(({ id, relatedIds, vector }) => {
    const neighbours = nodes.filter(
      node => relatedIds.includes(node.id) || node.relatedIds.includes(id),
    );
    const neighbourWeight = RELATED_ENTRIES_WEIGHT / neighbours.length;
    const mixedVector = vector.slice();
    for (const neighbour of neighbours) {
      for (let wordId = 0; wordId < vector.length; wordId++) {
        const weight = neighbourWeight * (neighbour.vector[wordId] ?? 0);
        mixedVector[wordId] = (mixedVector[wordId] ?? 0) + weight;
      }
    }
    return mixedVector;
  });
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

/** Most questions are about the main rules, which have many references and sample questions. */
function calculatePriors(sources: readonly SourceEntry[]): number[] {
  const referencedIds = sources.flatMap(source => source.relatedEntryIds);
  return sources.map(source => {
    const id = formatArticleId(source);
    const referenceCount = referencedIds.filter(referencedId => referencedId === id).length;
    const questionCount = source.texts.de.sampleQuestions.length;
    return (
      (1 + referenceCount) ** REFERENCE_COUNT_EXPONENT * questionCount ** QUESTION_COUNT_EXPONENT
    );
  });
}
