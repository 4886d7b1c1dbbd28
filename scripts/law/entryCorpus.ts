import type { Language } from '../../src/domain/language';
import { splitContentWords } from '../../src/domain/retrieval/tokenizeText';
import type { SourceEntry } from './entryFiles';

const FIELD_WEIGHTS = { title: 3, summary: 0.8, sampleQuestion: 1, keywords: 2 };

/** A title, a summary, a sample question or a keyword list. */
export interface Segment {
  entryIndex: number;
  weight: number;
  /** Indexes into the corpus's words. */
  wordIds: number[];
}

/** All entries in one language. Segments with the same index say the same in every language. */
export interface EntryCorpus {
  language: Language;
  words: string[];
  segments: Segment[];
}

/** One weight per word of a corpus, for one entry. */
export type WordVector = Float32Array;

/** Returns the id of value in idsByValue, after giving a new value the next free id. */
export function assignId(idsByValue: Map<string, number>, value: string): number {
  const id = idsByValue.get(value) ?? idsByValue.size;
  idsByValue.set(value, id);
  return id;
}

export function createEntryCorpus(
  sources: readonly SourceEntry[],
  language: Language,
): EntryCorpus {
  const idsByWord = new Map<string, number>();
  const segments = sources.flatMap(({ texts }, entryIndex) => {
    const createSegment = (text: string, weight: number): Segment => ({
      entryIndex,
      weight,
      wordIds: splitContentWords(text, language).map(word => assignId(idsByWord, word)),
    });
    const { title, summary, sampleQuestions, keywords } = texts[language];
    return [
      createSegment(title, FIELD_WEIGHTS.title),
      createSegment(summary, FIELD_WEIGHTS.summary),
      createSegment(keywords.join(' '), FIELD_WEIGHTS.keywords),
      ...sampleQuestions.map(question => createSegment(question, FIELD_WEIGHTS.sampleQuestion)),
    ];
  });
  return { language, words: [...idsByWord.keys()], segments };
}
