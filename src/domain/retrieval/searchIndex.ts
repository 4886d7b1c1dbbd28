/** A document's terms with their frequencies, which can be weighted and therefore fractional. */
export type TermFrequencies = ReadonlyMap<string, number>;

/**
 * An inverted index that is searched as it is stored, so loading it builds nothing. The arrays are
 * parallel. A posting list is two strings with one character per document that has the term.
 */
export interface SearchIndex {
  documentCount: number;
  /** Sorted by UTF-16 code unit. */
  terms: string[];
  documentFrequencies: number[];
  /** The distance of each document's index from the previous one in the list. */
  postingGaps: string[];
  /** Each document's saturated term frequency, from 0 to MAX_WEIGHT. */
  postingWeights: string[];
}

export interface DocumentScores {
  /** One score per document, in index order. */
  scores: Float64Array;
  /** The score of a document that would match every query term fully. */
  maxPossibleScore: number;
}

interface PostingList {
  gaps: number[];
  weights: number[];
  lastIndex: number;
}

/** Keeps small values within printable ASCII, which takes one byte in JSON and in Hermes. */
const CHARACTER_OFFSET = 35;
const MAX_WEIGHT = 90;
const FREQUENCY_EXPONENT = 0.7;
/** BM25's k1. */
const SATURATION = 3;

/**
 * Indexes at most 55,000 documents. It does not normalize their lengths: scale the frequencies if
 * lengths differ much. documentFrequencies defaults to the number of documents that have each term.
 */
export function buildSearchIndex(
  documents: readonly TermFrequencies[],
  documentFrequencies?: ReadonlyMap<string, number>,
): SearchIndex {
  const steps = buildSearchIndexInSteps(documents, documentFrequencies);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Does the work of buildSearchIndex, and yields after each document and each term. */
export function* buildSearchIndexInSteps(
  documents: Iterable<TermFrequencies>,
  documentFrequencies?: ReadonlyMap<string, number>,
): Generator<void, SearchIndex> {
  const postingLists = new Map<string, PostingList>();
  let documentCount = 0;
  for (const frequencies of documents) {
    addPostings(postingLists, frequencies, documentCount++);
    yield;
  }
  const index: SearchIndex = {
    documentCount,
    terms: [...postingLists.keys()].sort(),
    documentFrequencies: [],
    postingGaps: [],
    postingWeights: [],
  };
  for (const term of index.terms) {
    const { gaps = [], weights = [] } = postingLists.get(term) ?? {};
    index.documentFrequencies.push(documentFrequencies?.get(term) ?? gaps.length);
    index.postingGaps.push(encodeIntegers(gaps));
    index.postingWeights.push(encodeIntegers(weights));
    yield;
  }
  return index;
}

function addPostings(
  postingLists: Map<string, PostingList>,
  frequencies: TermFrequencies,
  documentIndex: number,
): void {
  frequencies.forEach((frequency, term) => {
    const list = postingLists.get(term) ?? { gaps: [], weights: [], lastIndex: 0 };
    if (list.gaps.length === 0) postingLists.set(term, list);
    const dampedFrequency = frequency ** FREQUENCY_EXPONENT;
    list.weights.push(Math.round((MAX_WEIGHT * dampedFrequency) / (dampedFrequency + SATURATION)));
    list.gaps.push(documentIndex - list.lastIndex);
    list.lastIndex = documentIndex;
  });
}

function encodeIntegers(values: readonly number[]): string {
  return String.fromCharCode(...values.map(value => value + CHARACTER_OFFSET));
}

/** Scores every document with BM25. */
export function scoreDocuments(
  index: SearchIndex,
  queryWeightsByTerm: ReadonlyMap<string, number>,
): DocumentScores {
  return scoreIndexes([index], queryWeightsByTerm);
}

/**
 * Scores several indexes as one collection, whose documents are in the order of indexes. It skips
 * a term whose query weight times IDF is below minTermWeight.
 */
export function scoreIndexes(
  indexes: readonly SearchIndex[],
  queryWeightsByTerm: ReadonlyMap<string, number>,
  minTermWeight = 0,
): DocumentScores {
  const scores = new Float64Array(indexes.reduce((sum, index) => sum + index.documentCount, 0));
  let maxPossibleScore = 0;
  for (const [term, queryWeight] of queryWeightsByTerm) {
    const { postingLists, documentFrequency } = findPostingLists(indexes, term);
    const termWeight = queryWeight * Math.log((scores.length + 1) / (documentFrequency + 0.5));
    maxPossibleScore += termWeight;
    if (termWeight < minTermWeight) continue;

    for (const { gaps, weights, firstDocumentIndex } of postingLists) {
      let documentIndex = firstDocumentIndex;
      for (let postingIndex = 0; postingIndex < gaps.length; postingIndex++) {
        documentIndex += gaps.charCodeAt(postingIndex) - CHARACTER_OFFSET;
        const weight = (weights.charCodeAt(postingIndex) - CHARACTER_OFFSET) / MAX_WEIGHT;
        scores[documentIndex] = (scores[documentIndex] ?? 0) + termWeight * weight;
      }
    }
  }
  return { scores, maxPossibleScore };
}

function findPostingLists(indexes: readonly SearchIndex[], term: string) {
  const postingLists: { gaps: string; weights: string; firstDocumentIndex: number }[] = [];
  let documentFrequency = 0;
  let firstDocumentIndex = 0;
  for (const index of indexes) {
    const termIndex = findTermIndex(index.terms, term);
    if (termIndex !== -1) {
      documentFrequency += index.documentFrequencies[termIndex] ?? 0;
      const gaps = index.postingGaps[termIndex] ?? '';
      postingLists.push({
        gaps,
        weights: index.postingWeights[termIndex] ?? '',
        firstDocumentIndex,
      });
    }
    firstDocumentIndex += index.documentCount;
  }
  return { postingLists, documentFrequency };
}

/** Returns the indexes of the highest positive scores, at most limit, in descending order. */
export function selectTopIndexes(scores: ArrayLike<number>, limit: number): number[] {
  const topIndexes: number[] = [];
  let minScore = 0;
  for (let index = 0; index < scores.length; index++) {
    if ((scores[index] ?? 0) <= minScore) continue;
    topIndexes.push(index);
    topIndexes.sort((first, second) => (scores[second] ?? 0) - (scores[first] ?? 0));
    if (topIndexes.length > limit) minScore = scores[topIndexes.pop() ?? 0] ?? 0;
  }
  return topIndexes;
}

/** Binary search. Returns -1 if sortedTerms lacks term. */
function findTermIndex(sortedTerms: readonly string[], term: string): number {
  let startIndex = 0;
  let endIndex = sortedTerms.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if ((sortedTerms[middleIndex] ?? '') < term) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return sortedTerms[startIndex] === term ? startIndex : -1;
}
