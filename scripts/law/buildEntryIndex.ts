import { formatArticleId } from '../../src/domain/law/articleId';
import type { EntryIndex } from '../../src/domain/retrieval/scoreEntries';
import { buildSearchIndex } from '../../src/domain/retrieval/searchIndex';
import type { EntryCorpus, WordVector } from './entryCorpus';
import type { SourceEntry } from './entryFiles';
import { expandDocuments } from './expandDocuments';

/** The weight of all related entries together. An entry's own text has weight 1. */
const RELATED_ENTRIES_WEIGHT = 0.4;
const REFERENCE_COUNT_EXPONENT = 0.05;
const QUESTION_COUNT_EXPONENT = 0.08;

/** Indexes each entry by its words in corpus, their translations and its related entries' words. */
export function buildEntryIndex(
  sources: readonly SourceEntry[],
  corpus: EntryCorpus,
  corpora: readonly EntryCorpus[],
): EntryIndex {
  const { vectors, countTerms, documentFrequencies } = expandDocuments(
    sources.length,
    corpus,
    corpora,
  );
  const documents = mixRelatedEntries(sources, vectors).map(countTerms);
  return { ...buildSearchIndex(documents, documentFrequencies), priors: calculatePriors(sources) };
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
