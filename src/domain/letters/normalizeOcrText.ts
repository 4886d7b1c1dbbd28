import { distance } from 'fastest-levenshtein';
import { KEYWORDS } from '../../../content/letters/keywords';
import { foldText } from '../text/foldText';

const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  B: '8',
};
const LETTERS_BY_DIGIT: Record<string, string> = {
  0: 'o',
  1: 'l',
  3: 'e',
  4: 'a',
  5: 's',
  6: 'o',
  8: 'b',
  9: 'g',
};

const NUMBER_LIKE_PATTERN = /(?<![\p{L}\d])[\dOoIlZSB][\dOoIlZSB./]*(?![\p{L}\d])/gu;
const NUMBER_EVIDENCE_PATTERN = /\d|^[Il][IlOS]?\.$/;
const DIGITS_IN_WORD_PATTERN = /(?<=\p{L})\d{1,2}(?!\d|[./]\d)|(?<![\d.])[0158](?=\p{L}{3})/gu;
const SPACED_WORD_PATTERN = /(?<!\S)(?:\p{L} ){4,}\p{L}(?!\S)/gu;
const LIGATURE_PATTERN = /[\ufb00-\ufb06º]/g;
const MIN_LENGTH_FOR_TWO_EDITS = 12;

/** Repairs hyphenation, letter spacing and letters inside numbers (2O27). Keeps case and accents. */
export function repairOcrText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LIGATURE_PATTERN, ligature => ligature.normalize('NFKC'))
    .replace(/\r\n?|\f/g, '\n')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replace(/[’‘`]/g, "'")
    .replace(SPACED_WORD_PATTERN, word => word.replace(/ /g, ''))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(\p{Ll})[-¬] ?\n ?(?!und |oder )(?=\p{Ll})/gu, '$1')
    .replace(/\|(?=[\p{Ll}\d])|(?<=[\p{Ll}\d])\||!(?=\p{Ll})/gu, 'l')
    .replace(/(?<= )[Il](?=er |°)/g, '1')
    .replace(NUMBER_LIKE_PATTERN, token =>
      NUMBER_EVIDENCE_PATTERN.test(token) ? replaceCharacters(token, DIGITS_BY_LETTER) : token,
    );
}

function replaceCharacters(text: string, replacements: Record<string, string>): string {
  return [...text].map(character => replacements[character] ?? character).join('');
}

/** Reduces the letters that OCR confuses (ü and ii, m and rn, i and l, e and c) to one form. */
function foldSimilarLetters(text: string): string {
  // foldText drops the e of "Steuer", so a c in its place must be restored first.
  return foldText(text.replace(/(?<=[eq]u)c/g, 'e'))
    .replace(/ii/g, 'u')
    .replace(/rn/g, 'm')
    .replace(/vv/g, 'w')
    .replace(/l/g, 'i')
    .replace(/c/g, 'e');
}

const FOLDED_KEYWORDS = KEYWORDS.map(foldSimilarLetters);

function correctKeyword(word: string): string {
  if (FOLDED_KEYWORDS.some(keyword => word.includes(keyword))) return word;
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const isSimilar = (keyword: string) =>
    Math.abs(keyword.length - word.length) <= maxEditCount &&
    distance(keyword, word) <= maxEditCount;
  return FOLDED_KEYWORDS.find(isSimilar) ?? word;
}

/** Returns repaired text in the form that the patterns of compilePattern match. */
export function foldOcrText(text: string): string {
  const textWithoutStrayDigits = text
    .replace(DIGITS_IN_WORD_PATTERN, digits => replaceCharacters(digits, LETTERS_BY_DIGIT))
    .replace(/(?<=\p{Ll})I+|I(?=i)/gu, letters => 'l'.repeat(letters.length));
  return foldSimilarLetters(textWithoutStrayDigits)
    .replace(/\b([a-z]+)(?:-? |-)(?=([a-z]{2,}))/g, (match, start: string, end: string) =>
      FOLDED_KEYWORDS.includes(start + end) ? start : match,
    )
    .replace(/[a-z]{6,}/g, correctKeyword);
}

/**
 * Joins patterns in ordinary spelling into one that matches the output of foldOcrText. Their source
 * is folded like text, so they cannot use flags, named groups or upper-case escapes such as \S,
 * and a group must not separate the letters of "rn" or "ue".
 */
export function compilePattern(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => foldSimilarLetters(source)).join('|'));
}
