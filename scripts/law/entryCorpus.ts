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

interface WeightedText {
  text: string;
  weight: number;
}

export function listEntryTexts({ texts }: SourceEntry, language: Language): WeightedText[] {
  const { title, summary, sampleQuestions, keywords } = texts[language];
  return [
    { text: title, weight: FIELD_WEIGHTS.title },
    { text: summary, weight: FIELD_WEIGHTS.summary },
    { text: keywords.join(' '), weight: FIELD_WEIGHTS.keywords },
    ...sampleQuestions.map(text => ({ text, weight: FIELD_WEIGHTS.sampleQuestion })),
  ];
}

/** Each of documents is an entry's or a search hint's texts. */
export function createCorpus(
  documents: readonly WeightedText[][],
  language: Language,
): EntryCorpus {
  const idsByWord = new Map<string, number>();
  const segments = documents.flatMap((texts, entryIndex) =>
    texts.map(({ text, weight }) => ({
      entryIndex,
      weight,
      wordIds: splitContentWords(text, language).map(word => assignId(idsByWord, word)),
    })),
  );
  return { language, words: [...idsByWord.keys()], segments };
}
