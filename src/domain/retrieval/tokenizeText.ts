import { type Language, LANGUAGES } from '../language';
import { splitFoldedWords } from '../text/foldText';
import { STOP_WORDS } from '../text/stopWords';
import { transliterateSerbian } from '../text/transliterateSerbian';
import { isSwissGerman, standardizeSwissGerman } from './standardizeSwissGerman';

const GRAM_LENGTH = 4;
const STEM_LENGTH = 5;
/** The weights of a query word's last and second-to-last 4-gram, which hold its inflection. */
const ENDING_WEIGHTS = [0.6, 0.8];

const FOLDED_STOP_WORDS = new Map(
  LANGUAGES.map(language => [language, new Set(splitFoldedWords(STOP_WORDS[language]))]),
);

/** Returns the folded words of text without stop words. */
export function splitContentWords(text: string, language: Language): string[] {
  const words = splitFoldedWords(language === 'sr-Latn' ? transliterateSerbian(text) : text);
  return words.filter(word => !FOLDED_STOP_WORDS.get(language)?.has(word));
}

/** Returns the content words of a question, which unlike an indexed text can be in dialect. */
export function splitQueryWords(question: string, language: Language): string[] {
  const words = splitContentWords(question, language);
  const isDialect = language === 'de' && isSwissGerman(splitFoldedWords(question));
  return isDialect ? words.map(standardizeSwissGerman) : words;
}

/** Stems by truncation, which works alike in all six languages. */
export function getStem(word: string): string {
  return word.slice(0, STEM_LENGTH);
}

export function getStemTerm(word: string): string {
  return `#${getStem(word)}`;
}

/**
 * Returns the index terms of word: "miete" gives "#miete", "_mie", "miet", "iete" and "ete_".
 * Character 4-grams match compounds, inflected forms and typing errors.
 */
export function splitTerms(word: string): string[] {
  const paddedWord = `_${word}_`;
  const gramCount = Math.max(1, paddedWord.length - GRAM_LENGTH + 1);
  const grams = Array.from({ length: gramCount }, (_, index) =>
    paddedWord.slice(index, index + GRAM_LENGTH),
  );
  return [getStemTerm(word), ...grams];
}

/** Returns the terms of a query's words, weighted so that a long word does not outvote the others. */
export function weighQueryTerms(words: readonly string[]): Map<string, number> {
  return splitWeightedWords(new Map(words.map(word => [word, 1])));
}

/** Like weighQueryTerms, for words that differ in weight. */
export function splitWeightedWords(
  weightsByWord: ReadonlyMap<string, number>,
): Map<string, number> {
  const weightsByTerm = new Map<string, number>();
  for (const [word, wordWeight] of weightsByWord) {
    const terms = splitTerms(word);
    terms.reverse().forEach((term, indexFromEnd) => {
      const weight = (wordWeight * (ENDING_WEIGHTS[indexFromEnd] ?? 1)) / Math.sqrt(terms.length);
      weightsByTerm.set(term, (weightsByTerm.get(term) ?? 0) + weight);
    });
  }
  return weightsByTerm;
}
