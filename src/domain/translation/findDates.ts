import { parseDateInput } from '../calendarDate';
import { foldText } from '../text/foldText';
import { transliterateSerbian } from '../text/transliterateSerbian';

export interface DateMention {
  /** The date as written. */
  text: string;
  day: number;
  month: number;
  year: number | null;
}

/** Each month's names, genitives and abbreviations in the six languages. */
const MONTH_NAMES = [
  'januar january janvier gennaio januara январь января jan janv genn янв',
  'februar february février febbraio februara февраль февраля feb febr févr фев',
  'märz march mars marzo mart marta mar mrz',
  'april avril aprile aprila апрель апреля apr avr',
  'mai may maggio maj maja май мая',
  'juni june juin giugno jun juna июнь июня',
  'juli july juillet luglio jul jula июль июля juil',
  'august août agosto avgust avgusta aug avg',
  'september septembre settembre septembar septembra сентябрь сентября sep sept sett сент',
  'oktober october octobre ottobre oktobar oktobra октябрь октября okt oct ott',
  'november novembre novembar novembra ноябрь ноября nov нояб',
  'dezember december décembre dicembre decembar decembra декабрь декабря dez dec dic дек',
].map(names => new Set(normalizeWord(names).split(' ')));

const NUMERIC_DATE_PATTERN =
  /\b(?:\d{4}-\d\d-\d\d|\d{1,2}[./-] ?\d{1,2}[./-] ?\d{4}|\d{1,2}[./]\d{1,2}[./]\d\d)\b/g;
const DAY_SOURCE = String.raw`(\d{1,2})(?!\d)(?:er|st|nd|rd|th|[°º]|-?го|-е)?`;
const YEAR_SOURCE = String.raw`(?:\.?,?\s+((?:19|20)\d\d)\b)?`;
const DAY_FIRST_PATTERN = new RegExp(
  String.raw`\b${DAY_SOURCE}\.?\s*(?:of\s+)?(\p{L}+)${YEAR_SOURCE}`,
  'gu',
);
const MONTH_FIRST_PATTERN = new RegExp(
  String.raw`\b([A-Z][a-z]+)\.? ${DAY_SOURCE}${YEAR_SOURCE}`,
  'g',
);

function normalizeWord(word: string): string {
  return foldText(transliterateSerbian(word));
}

/** Returns the dates of text in any notation of the six languages, and text without them. */
export function findDates(text: string): { dates: DateMention[]; remainingText: string } {
  const dates: DateMention[] = [];

  function takeNumericDate(match: string): string {
    const [year, month, day] = parseDateInput(match)?.split('-').map(Number) ?? [];
    if (!year || !month || !day) return match;
    dates.push({ text: match, day, month, year });
    return ';';
  }

  function takeNamedDate(match: string, day: string, monthName: string, year?: string): string {
    const word = normalizeWord(monthName);
    const month = MONTH_NAMES.findIndex(names => names.has(word)) + 1;
    if (month === 0) return match;
    dates.push({ text: match, day: Number(day), month, year: year ? Number(year) : null });
    return ';';
  }

  const remainingText = text
    .replace(NUMERIC_DATE_PATTERN, takeNumericDate)
    .replace(DAY_FIRST_PATTERN, takeNamedDate)
    .replace(MONTH_FIRST_PATTERN, (match, monthName: string, day: string, year?: string) =>
      takeNamedDate(match, day, monthName, year),
    );
  return { dates, remainingText };
}
