import { createWordSet } from '../citations/tokens';
import { ARTICLE_MARKERS, PARAGRAPH_MARKERS, SUBDIVISION_MARKERS } from '../citations/vocabulary';
import type { Language } from '../language';
import { foldText } from '../text/foldText';

/** Android's speech engine rejects an utterance of more than 4,000 characters. */
export const MAX_SENTENCE_LENGTH = 600;

const ABBREVIATIONS = createWordSet(`bzw bspw ca dr evtl exkl fr gem ggf hr inkl insb max mind mio
  prof sog str vgl zzgl approx mr mrs ms vs cf env ex me mme avv cfr dott es sig см напр руб фр br
  npr tj tzv`);
const NON_FINAL_WORD_SETS = [
  ABBREVIATIONS,
  ARTICLE_MARKERS,
  PARAGRAPH_MARKERS,
  SUBDIVISION_MARKERS,
];

/** A line end, or closing punctuation before a word that starts with a capital or a digit. */
const BOUNDARY_PATTERN = /\n|[.!?…]+(?: »)?[*_"'»”“)]*(?=[ \t][^\p{L}\d\n]*[\p{Lu}\d])/gu;

export interface SentenceSplit {
  sentences: string[];
  /** The text after the last certain boundary. More text can still continue it. */
  remainder: string;
}

/** Splits text that may still be streaming. The sentences and the remainder concatenate to text. */
export function splitSentences(text: string, language: Language): SentenceSplit {
  const sentences: string[] = [];
  let startIndex = 0;
  for (;;) {
    const length = findSentenceLength(
      text.slice(startIndex, startIndex + MAX_SENTENCE_LENGTH),
      language,
    );
    if (length === null) return { sentences, remainder: text.slice(startIndex) };
    sentences.push(text.slice(startIndex, startIndex + length));
    startIndex += length;
  }
}

function findSentenceLength(text: string, language: Language): number | null {
  for (const { 0: boundary, index } of text.matchAll(BOUNDARY_PATTERN)) {
    if (!boundary.startsWith('.') || canEndSentence(text.slice(0, index), language)) {
      return index + boundary.length;
    }
  }
  if (text.length < MAX_SENTENCE_LENGTH) return null;
  return text.lastIndexOf(' ') + 1 || text.length;
}

/** Returns false if a full stop after precedingText marks an abbreviation or an ordinal. */
function canEndSentence(precedingText: string, language: Language): boolean {
  const lastToken = precedingText.slice(precedingText.lastIndexOf(' ') + 1);
  const word = foldText(/[\p{L}\d]*$/u.exec(lastToken)?.[0] ?? '');
  // Serbian also writes years and article numbers as ordinals: "član 336. OR".
  const ordinalPattern = language === 'sr-Latn' ? /^\d/ : /^\d{1,2}$/;
  if (word.length === 1 || ordinalPattern.test(word)) return false;
  return !NON_FINAL_WORD_SETS.some(words => words.has(word));
}
