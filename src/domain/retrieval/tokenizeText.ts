import { type Language, LANGUAGES } from '../language';
import { splitFoldedWords } from '../text/foldText';
import { STOP_WORDS } from '../text/stopWords';
import { transliterateSerbian } from '../text/transliterateSerbian';

const GRAM_LENGTH = 4;

const FOLDED_STOP_WORDS = new Map(
  LANGUAGES.map(language => [language, new Set(splitFoldedWords(STOP_WORDS[language]))]),
);

/** Returns the folded words of text without stop words. */
export function splitContentWords(text: string, language: Language): string[] {
  const words = splitFoldedWords(language === 'sr-Latn' ? transliterateSerbian(text) : text);
  return words.filter(word => !FOLDED_STOP_WORDS.get(language)?.has(word));
}

/** Returns the character 4-grams of word, with "_" at its boundaries. */
export function splitTerms(word: string): string[] {
  const paddedWord = `_${word}_`;
  const gramCount = Math.max(1, paddedWord.length - GRAM_LENGTH + 1);
  return Array.from({ length: gramCount }, (_, index) =>
    paddedWord.slice(index, index + GRAM_LENGTH),
  );
}

export function tokenizeText(text: string, language: Language): string[] {
  return splitContentWords(text, language).flatMap(splitTerms);
}
