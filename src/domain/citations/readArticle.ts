import { LATIN_ORDINALS } from '../law/articleId';
import { transliterateSerbian } from '../text/transliterateSerbian';
import { readAbbreviation, replaceHomoglyphs } from './readAct';
import { getToken, type Parsed, skipWords, type Token } from './tokens';
import {
  ARTICLE_MARKERS,
  CONTINUATION_PHRASES,
  ORDINAL_WORDS,
  PARAGRAPH_MARKERS,
  SEPARATORS,
  SUBDIVISION_MARKERS,
} from './vocabulary';

export interface CitedArticle {
  article: string;
  paragraphs: string[];
}

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];
const NUMBER_PATTERN = new RegExp(
  `^(\\d{1,5}[a-z]??(?:${LATIN_ORDINALS})?)(?:er|re|ere|eme|st|nd|rd|th|ff|ss)?$`,
);
const LATIN_ORDINAL_PATTERN = new RegExp(`^(${LATIN_ORDINALS})$`);
const LETTER_PATTERN = new RegExp(`^\\p{L}(${LATIN_ORDINALS})?$`, 'u');
/** In "Abs. 1 und 3" the second number is a paragraph; in "Abs. 1 und 24" it is an article. */
const MAX_LIST_STEP = 5;

/** Reads an article or paragraph number with its suffixes: "336c", "42 sexies", "1er". */
function readNumber(tokens: readonly Token[], index: number): Parsed<string> | null {
  const token = getToken(tokens, index);
  if (!/^\d/.test(token.text)) return null;
  let value = NUMBER_PATTERN.exec(
    transliterateSerbian(replaceHomoglyphs(token.text.toLowerCase())).replace('è', 'e'),
  )?.[1];
  if (value === undefined) return null;
  let endIndex = index + 1;
  while (!getToken(tokens, endIndex - 1).hasDot && isDetachedSuffix(tokens, endIndex)) {
    value += getToken(tokens, endIndex++).folded;
  }
  return { value, endIndex };
}

/** Tells "179 bis StGB" from "457 bis 460", and "336 c OR" from "457 e 462" and "269 f. OR". */
function isDetachedSuffix(tokens: readonly Token[], index: number): boolean {
  const { text, hasDot } = getToken(tokens, index);
  const nextWord = getToken(tokens, index + 1).folded;
  if (LATIN_ORDINAL_PATTERN.test(text)) {
    return hasDot || !(/^\d/.test(nextWord) || ARTICLE_MARKERS.has(nextWord));
  }
  if (!/^[a-eg-r]$/.test(text) || hasDot) return false;
  const act = readAbbreviation(tokens, index + 1);
  return act ? !startsCitation(tokens, act.endIndex) : PARAGRAPH_MARKERS.has(nextWord);
}

/** Returns whether an article marker or a number continues the sentence at index. */
export function startsCitation(tokens: readonly Token[], index: number): boolean {
  if (getToken(tokens, index - 1).hasDot) return false;
  return ARTICLE_MARKERS.has(getToken(tokens, index).folded) || readNumber(tokens, index) !== null;
}

/** Reads "1", "1 und 2" or "1–3", and stops before a number that starts the next article. */
export function readNumberList(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  let current = readNumber(tokens, index);
  if (!current) return null;
  const numbers = [current.value];
  for (;;) {
    const nextIndex = skipWords(tokens, current.endIndex, SEPARATORS);
    const next: Parsed<string> | null =
      nextIndex > current.endIndex ? readNumber(tokens, nextIndex) : null;
    if (!next || PARAGRAPH_MARKERS.has(getToken(tokens, next.endIndex).folded)) break;
    const step = parseInt(next.value, 10) - parseInt(current.value, 10);
    if (step < 0 || step > MAX_LIST_STEP || /\d[a-z]$/.test(next.value)) break;
    if (readOrdinalQualifier(tokens, nextIndex)) break;
    numbers.push(next.value);
    current = next;
  }
  return { value: numbers, endIndex: current.endIndex };
}

/** Returns the index after "a", "a)", "«a»" or "a und b", or null if no letter is at index. */
function skipLetterList(tokens: readonly Token[], index: number): number | null {
  let endIndex: number | null = null;
  let letterIndex = /^[«"(]$/.test(getToken(tokens, index).text) ? index + 1 : index;
  while (LETTER_PATTERN.test(getToken(tokens, letterIndex).text)) {
    endIndex = letterIndex + (/^[»")]$/.test(getToken(tokens, letterIndex + 1).text) ? 2 : 1);
    if (!SEPARATORS.has(getToken(tokens, endIndex).text)) break;
    letterIndex = endIndex + 1;
  }
  return endIndex;
}

/** Reads "Abs. 1 und 2", "lit. a" or "Ziff. 3". */
function readMarkedQualifier(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  const { folded } = getToken(tokens, index);
  const isParagraph = PARAGRAPH_MARKERS.has(folded);
  if (!isParagraph && !SUBDIVISION_MARKERS.has(folded)) return null;
  const numbers = readNumberList(tokens, index + 1);
  if (numbers && isParagraph) return numbers;
  const endIndex = numbers?.endIndex ?? skipLetterList(tokens, index + 1);
  return endIndex === null ? null : { value: [], endIndex };
}

/** Reads "primo comma", "2e alinéa" or "2. Satz". */
function readOrdinalQualifier(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  const { folded } = getToken(tokens, index);
  const ordinal = parseInt(folded, 10) || ORDINAL_WORDS.findIndex(words => words.has(folded)) + 1;
  if (ordinal === 0 || readMarkedQualifier(tokens, index + 1)) return null;
  const marker = getToken(tokens, index + 1).folded;
  if (PARAGRAPH_MARKERS.has(marker)) return { value: [String(ordinal)], endIndex: index + 2 };
  return SUBDIVISION_MARKERS.has(marker) ? { value: [], endIndex: index + 2 } : null;
}

/** Reads "(1)", "(b)" or "(Abs. 1)". */
function readBracketedQualifier(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  if (getToken(tokens, index).text !== '(') return null;
  const { text } = getToken(tokens, index + 1);
  let content = readMarkedQualifier(tokens, index + 1);
  if (/^\d{1,2}[a-z]*$/.test(text)) content = { value: [text], endIndex: index + 2 };
  else if (/^([a-z]|[ivx]+)$/.test(text)) content = { value: [], endIndex: index + 2 };
  if (!content || getToken(tokens, content.endIndex).text !== ')') return null;
  return { value: content.value, endIndex: content.endIndex + 1 };
}

function readRomanParagraph(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  const paragraph = ROMAN_NUMERALS.indexOf(getToken(tokens, index).text) + 1;
  if (paragraph === 0 || getToken(tokens, index - 1).hasDot) return null;
  // Before a lower-case word, "I" is the English pronoun or the Italian article.
  const nextWord = getToken(tokens, index + 1).text;
  const isWord =
    paragraph === 1 &&
    /^\p{Ll}/u.test(nextWord) &&
    !SUBDIVISION_MARKERS.has(nextWord) &&
    !SEPARATORS.has(nextWord);
  return isWord ? null : { value: [String(paragraph)], endIndex: index + 1 };
}

/** Reads "ff." or "et seq.". */
function readContinuation(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  const { folded } = getToken(tokens, index);
  const twoWords = `${folded} ${getToken(tokens, index + 1).folded}`;
  if (CONTINUATION_PHRASES.includes(twoWords)) return { value: [], endIndex: index + 2 };
  return CONTINUATION_PHRASES.includes(folded) ? { value: [], endIndex: index + 1 } : null;
}

/** Reads one addition to an article number and returns the paragraphs that it names. */
function readQualifier(tokens: readonly Token[], index: number): Parsed<string[]> | null {
  const indexAfterSeparators = skipWords(tokens, index, SEPARATORS);
  const { text } = getToken(tokens, index);
  if (text === 'OR') return null;
  // Directly after an article, "§" numbers a paragraph: "art. 6 § 1 CEDH".
  if (text === '§') return readNumberList(tokens, index + 1);
  return (
    readContinuation(tokens, index) ??
    readBracketedQualifier(tokens, index) ??
    readRomanParagraph(tokens, index) ??
    readMarkedQualifier(tokens, indexAfterSeparators) ??
    readOrdinalQualifier(tokens, indexAfterSeparators) ??
    readBracketedQualifier(tokens, indexAfterSeparators) ??
    readRomanParagraph(tokens, indexAfterSeparators)
  );
}

/** Reads an article number with all its paragraphs and subdivisions. */
export function readArticle(tokens: readonly Token[], index: number): Parsed<CitedArticle> | null {
  const number = readNumber(tokens, index);
  if (!number) return null;
  const paragraphs: string[] = [];
  let { endIndex } = number;
  for (;;) {
    const qualifier = readQualifier(tokens, endIndex);
    if (!qualifier) return { value: { article: number.value, paragraphs }, endIndex };
    // In "ч. 1 п. 2" and "(1)(2)", the second number subdivides the first.
    const isSubdivision =
      paragraphs.length > 0 && !SEPARATORS.has(getToken(tokens, endIndex).folded);
    if (!isSubdivision) paragraphs.push(...qualifier.value);
    endIndex = qualifier.endIndex;
  }
}
