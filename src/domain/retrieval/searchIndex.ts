/** A document's terms, each with its weighted frequency. */
export type TermFrequencies = Map<string, number>;

/** An inverted index as JSON. The three arrays are parallel. */
export interface SearchIndex {
  documentCount: number;
  terms: string[];
  documentIndexes: string[];
  weights: string[];
}

const CHARACTER_OFFSET = 35;
const MAX_WEIGHT = 90;

export function buildSearchIndex(documents: readonly TermFrequencies[]): SearchIndex {
  const postings = new Map<string, { documentIndexes: string; weights: string }>();
  documents.forEach((frequencies, documentIndex) => {
    for (const [term, frequency] of frequencies) {
      const list = postings.get(term) ?? { documentIndexes: '', weights: '' };
      list.documentIndexes += String.fromCharCode(CHARACTER_OFFSET + documentIndex);
      list.weights += String.fromCharCode(
        CHARACTER_OFFSET + Math.round((MAX_WEIGHT * frequency) / (frequency + 2)),
      );
      postings.set(term, list);
    }
  });
  const lists = [...postings.values()];
  return {
    documentCount: documents.length,
    terms: [...postings.keys()],
    documentIndexes: lists.map(list => list.documentIndexes),
    weights: lists.map(list => list.weights),
  };
}

export function scoreDocuments(index: SearchIndex, terms: string[]): Float64Array {
  const scores = new Float64Array(index.documentCount);
  for (const term of new Set(terms)) {
    const termIndex = index.terms.indexOf(term);
    const documentIndexes = index.documentIndexes[termIndex] ?? '';
    const weights = index.weights[termIndex] ?? '';
    const idf = Math.log(index.documentCount / (weights.length + 0.5));
    for (let position = 0; position < weights.length; position++) {
      const documentIndex = documentIndexes.charCodeAt(position) - CHARACTER_OFFSET;
      scores[documentIndex] =
        (scores[documentIndex] ?? 0) + idf * (weights.charCodeAt(position) - CHARACTER_OFFSET);
    }
  }
  return scores;
}
