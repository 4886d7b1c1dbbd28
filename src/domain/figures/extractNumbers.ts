import { type Language, LANGUAGES } from '../language';
import { foldText } from '../text/foldText';
import { combineNumberParts, parseNumberPrefixes } from './numberWords';
import { findUnit, type Unit } from './units';

export interface NumberMention {
  value: number;
  /** Absent for a number that is not a period, an amount or a percentage. */
  unit?: Unit;
  /** The number and its unit as written. */
  text: string;
  isOrdinal: boolean;
}

interface Word {
  text: string;
  folded: string;
  startOffset: number;
  endOffset: number;
  /** The characters between the previous word and this one. */
  gap: string;
}

const GROUPED_NUMBER = String.raw`[1-9]\d{0,2}(?:['’ \u00a0\u202f\u2009.,]\d{3})+(?!\d)`;
const WORD_PATTERN = new RegExp(
  String.raw`(?:${GROUPED_NUMBER}|\d+)(?:[.,]\d+)*|(?:per|pour)[ -]cento?\b|quatre-vingts?|\p{L}+|[%€]`,
  'giu',
);
const GROUPED_NUMBER_PATTERN = new RegExp(`^${GROUPED_NUMBER}`);
const CURRENCY_PREFIX_PATTERN = /^(chf|s?fr|eur|€)$/;
/** Spaces, hyphens, apostrophes, Markdown emphasis and the ".–" of whole francs. */
const JOINING_GAP_PATTERN = /^(\.[-–—])?[ \u00a0\u202f\u2009*_'’‑-]*$/;
const ORDINAL_ENDING_PATTERN =
  /^(\.(?!$|[\n–-])|[°ºª]|(e|er|re|ème|st|nd|rd|th|-[а-я]{1,2})(?!\p{L}))/u;
/** Adjectives between a number and its unit: "ten working days". */
const UNIT_MODIFIER_PATTERN =
  /^(working|business|calendar|full|more|further|swiss|schweizer|voll(e|en)|weiter(e|en)|рабочи.|календарны.|полны.|швеицарски.|radn(a|ih)|kalendarsk(a|ih)|pun(a|e|ih)|svajcarsk(a|ih))$/;
const CONJUNCTION_PATTERN = /^(and|et|i)$/;
/** These join a number and its unit in one word: "dreimonatig", "трёхмесячный". */
const COMPOUNDING_LANGUAGES: readonly Language[] = ['de', 'ru'];
/** "2027 года" and "2027 godine" are dates, not periods. */
const CALENDAR_YEAR_PATTERN = /^(19|20)\d\d (год|godin)/;

function splitWords(text: string): Word[] {
  let previousEndOffset = 0;
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: wordText, index: startOffset }) => {
    const gap = text.slice(previousEndOffset, startOffset);
    previousEndOffset = startOffset + wordText.length;
    const folded = foldText(wordText)
      .replace(/^(per|pour)[ -]/, '$1')
      .replace(/^quatre-vingts?/, 'huitante');
    return { text: wordText, folded, startOffset, endOffset: previousEndOffset, gap };
  });
}

/** Reads "1'500.50", "drei" or, with its unit, "dreimonatig". A date is not a number. */
function parseNumber(
  word: Word | undefined,
  languages: readonly Language[],
): { value: number; unit?: Unit } | null {
  // Folding makes the Italian "due" equal to the French "du".
  if (!word || /^d[uû]$/i.test(word.text)) return null;
  if (/^\d/.test(word.folded)) {
    const ungrouped = word.folded.replace(GROUPED_NUMBER_PATTERN, digits =>
      digits.replace(/\D/g, ''),
    );
    const value = Number(ungrouped.replace(',', '.'));
    return Number.isNaN(value) ? null : { value };
  }
  for (const { language, value, remainder } of parseNumberPrefixes(word.folded, languages)) {
    if (remainder === '') return { value };
    const unit = COMPOUNDING_LANGUAGES.includes(language) ? findUnit(remainder) : undefined;
    if (unit) return { value, unit };
  }
  return null;
}

/** Returns the word at index if no punctuation separates it from the previous word. */
function getJoinedWord(words: readonly Word[], index: number): Word | undefined {
  const word = words[index];
  return word && JOINING_GAP_PATTERN.test(word.gap) ? word : undefined;
}

/** Reads a number of one or more words: "twenty-five", "сто восемьдесят", "2 Millionen". */
function readNumber(words: readonly Word[], startIndex: number, languages: readonly Language[]) {
  let current = parseNumber(words[startIndex], languages);
  if (!current) return null;
  const parts = [current.value];
  let lastIndex = startIndex;
  while (!current.unit) {
    const hasConjunction = CONJUNCTION_PATTERN.test(
      getJoinedWord(words, lastIndex + 1)?.folded ?? '',
    );
    const nextIndex = lastIndex + (hasConjunction ? 2 : 1);
    const nextWord = getJoinedWord(words, nextIndex);
    const next = /^\d/.test(nextWord?.folded ?? '') ? null : parseNumber(nextWord, languages);
    if (!next) break;
    const isMultiplier = !hasConjunction && next.value >= 100 && next.value > current.value;
    const isSpelled = !/^\d/.test(words[lastIndex]?.folded ?? '');
    const isAddend =
      isSpelled && current.value >= 10 && current.value % 10 === 0 && next.value < current.value;
    if (!isMultiplier && !isAddend) break;
    parts.push(next.value);
    current = next;
    lastIndex = nextIndex;
  }
  return { value: combineNumberParts(parts), unit: current.unit, lastIndex };
}

/** Returns the index of the word that holds the unit of the number from firstIndex to lastIndex. */
function findUnitIndex(
  words: readonly Word[],
  firstIndex: number,
  lastIndex: number,
): number | null {
  const hasCurrencyPrefix =
    CURRENCY_PREFIX_PATTERN.test(words[firstIndex - 1]?.folded ?? '') &&
    /^\.?[\s*]*\d/.test(`${words[firstIndex]?.gap}${words[firstIndex]?.folded}`);
  if (hasCurrencyPrefix) return firstIndex - 1;
  const hasModifier = UNIT_MODIFIER_PATTERN.test(getJoinedWord(words, lastIndex + 1)?.folded ?? '');
  const unitIndex = lastIndex + (hasModifier ? 2 : 1);
  const unitWord = getJoinedWord(words, unitIndex)?.folded ?? '';
  // "an" is a French year only in the singular; elsewhere it is German or English.
  if (unitWord === 'an' && !/^(1|un)$/.test(words[lastIndex]?.folded ?? '')) return null;
  if (CALENDAR_YEAR_PATTERN.test(`${words[lastIndex]?.folded} ${unitWord}`)) return null;
  return findUnit(unitWord) ? unitIndex : null;
}

/** Returns the numbers of text, whether written in digits or in words of languages. */
export function extractNumbers(
  text: string,
  languages: readonly Language[] = LANGUAGES,
): NumberMention[] {
  const words = splitWords(text);
  const mentions: NumberMention[] = [];
  for (let index = 0; index < words.length; index++) {
    const number = readNumber(words, index, languages);
    if (!number) continue;
    const unitIndex = number.unit ? null : findUnitIndex(words, index, number.lastIndex);
    const unit = unitIndex === null ? number.unit : findUnit(words[unitIndex]?.folded ?? '');
    const startOffset = words[Math.min(index, unitIndex ?? index)]?.startOffset;
    const endOffset = words[Math.max(number.lastIndex, unitIndex ?? index)]?.endOffset ?? 0;
    mentions.push({
      value: number.value,
      unit,
      text: text.slice(startOffset, endOffset).replace(/[*_]/g, ''),
      isOrdinal: !unit && ORDINAL_ENDING_PATTERN.test(text.slice(endOffset)),
    });
    index = number.lastIndex;
  }
  return mentions;
}
