import { addYears, getMonthEndDate, getYear } from '../calculators/periods';
import { type CalendarDate, parseDateInput } from '../calendarDate';
import { compilePattern } from './normalizeOcrText';
import type { TextSegment } from './parseLetterText';

const MONTH_PATTERNS = [
  /^(januar|janvier|gennaio|janv?|genn?)$/,
  /^(februar|février|febbraio|febr?|févr?)$/,
  /^(märz|mars|marzo|mär|mrz)$/,
  /^(aprile?|avril|apr|avr)$/,
  /^(mai|maggio|mag)$/,
  /^(juni?|juin|giugno|giu)$/,
  /^(juli?|juillet|luglio|juil|lug)$/,
  /^(august|août|agosto|aug|ago)$/,
  /^(september|septembre|settembre|sept?|sett?)$/,
  /^(oktober|octobre|ottobre|okt|oct|ott)$/,
  /^(november|novembre|nov)$/,
  /^(dezember|décembre|dicembre|dez|déc|dic)$/,
].map(pattern => compilePattern(pattern));

/** Each alternative captures a day, a month and a year. "Ende März 2027" has a word as its day. */
const DATE_PATTERN = new RegExp(
  compilePattern(
    /(?<!\d|\d[.'])(\d{1,2}) ?[.,/-] ?(\d{1,2}) ?[.,/ -] ?((?:19|20)\d\d)(?!\d)/,
    /(?<!\d|\d[.'])(\d{1,2})[./](\d{1,2})[./](\d\d)(?!\.?\d)/,
    /(?<!\d)(\d{1,2})(?:er|°|o\b| ?[.,])? ?([a-z]{3,9})[.,]? ?((?:19|20) ?\d\d)(?!\d)/,
    /\b(ende|fine?) (?:du mois |del mese |des monats )?(?:de |d'|di )?([a-z]{3,9}) (20\d\d)/,
  ),
  'g',
);
const YEARLESS_DATE_PATTERN =
  /(?<![\d.])(\d{1,2})(?:(?:er|°|\.)? ([a-z]{3,9})\b|\.(\d{1,2})\.)(?![.,]? ?\d\d)/g;
const ISO_DATE_PATTERN = /\b(20\d\d)-(\d\d)-(\d\d)\b/g;
const CONTEXT_LENGTH = 80;

export interface DateMention {
  date: CalendarDate;
  /** Folded text of the same segment, at most CONTEXT_LENGTH characters on each side. */
  prefix: string;
  suffix: string;
}

/** Returns the German, French, Italian and numeric dates of segment, with the words around them. */
export function findDates(segment: TextSegment): DateMention[] {
  const text = segment.foldedText.replace(ISO_DATE_PATTERN, '$3.$2.$1');
  return [...text.matchAll(DATE_PATTERN)].flatMap(match => {
    const [day = '', month = '', year = ''] = match.slice(1).filter(Boolean);
    const date = parseDateParts(day, month, year.replace(' ', ''));
    return date ? createMention(date, match) : [];
  });
}

/** Returns each date without a year ("31. August") as its first occurrence from minDate on. */
export function findYearlessDates(segment: TextSegment, minDate: CalendarDate): DateMention[] {
  return [...segment.foldedText.matchAll(YEARLESS_DATE_PATTERN)].flatMap(match => {
    const [day = '', month = ''] = match.slice(1).filter(Boolean);
    const date = parseDateParts(day, month, String(getYear(minDate)));
    return date ? createMention(date < minDate ? addYears(date, 1) : date, match) : [];
  });
}

function createMention(date: CalendarDate, match: RegExpExecArray): DateMention {
  const endIndex = match.index + match[0].length;
  return {
    date,
    prefix: match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
    suffix: match.input.slice(endIndex, endIndex + CONTEXT_LENGTH),
  };
}

function parseDateParts(day: string, month: string, year: string): CalendarDate | null {
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex(pattern => pattern.test(month)) + 1;
  if (/\d/.test(day)) return parseDateInput(`${day}.${monthNumber}.${year}`);
  const monthStartDate = parseDateInput(`1.${monthNumber}.${year}`);
  return monthStartDate && getMonthEndDate(monthStartDate);
}

export function getEarliestDate(mentions: readonly DateMention[]): CalendarDate | undefined {
  return mentions.map(mention => mention.date).sort()[0];
}
