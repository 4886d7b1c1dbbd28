import { parseDate as parseLocalizedDate } from 'numfmt';
import { parseDateInput } from '../calendarDate';
import { parseAmountInput, parseDecimalInput } from '../money';
import { SECONDS_PER_DAY, toDateSerial } from './dateSerial';
import { NUMBER_FORMATS } from './numberFormats';

export interface Literal {
  value: number | string | boolean | null;
  /** The format that shows value the way it was written. */
  numberFormat?: string;
}

const MAX_SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_NUMERIC_TEXT_LENGTH = 40;
const PLAIN_INTEGER = /^-?[1-9]\d{0,14}$/;
const PLAIN_DECIMAL = /^-?\d+\.\d+$/;
/** Postal codes, account numbers and phone numbers: 0041, 079 123 456, +41791234567. */
const IDENTIFIER = /^(0\d|\+[\d ]{9,}$)/;
/** Without other evidence, 1,234 can mean 1.234 or 1234. */
const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[+-]\d{1,2}$/i;
const DATE_WITH_TIME =
  /^(\d{1,2}[./-] ?\d{1,2}[./-] ?\d{2,4}|\d{4}[-/]\d\d[-/]\d\d)(?:(?:,? |T)([\d:]+))?$/;
const DATE_WITH_MONTH_NAME = /^(\d{1,2})\.?[ -]?(\p{L}{3,})\.?[ -](\d{4})$/u;
const MONTH_NAME_LOCALES = ['de', 'fr', 'it', 'en'];
const TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
/** Accounting programs write negative amounts as (12.50) or 12.50-. */
const ACCOUNTING_NEGATIVE = /^\((\d.*)\)$|^(\d.*\d|\d)-$/;
const FRANC_MARK = /chf|fr|[.,]\s?[-–—]+$/i;
const EURO_MARK = /eur|€/i;

/** Interprets typed or imported text by Swiss conventions. It never produces a formula. */
export function parseLiteral(input: string): Literal {
  const text = input.trim();
  if (text === '') return { value: null };
  if (PLAIN_INTEGER.test(text)) return { value: Number(text) };
  if (/^(true|false)$/i.test(text)) return { value: text.toLowerCase() === 'true' };
  if (text.length > MAX_NUMERIC_TEXT_LENGTH || !/\d/.test(text)) return { value: input };
  return (
    parseDate(text) ??
    parseNumber(text) ??
    parseTime(text) ??
    parsePercent(text) ??
    parseMoney(text) ??
    parseAccountingNegative(text) ??
    parseDateWithMonthName(text) ?? { value: input }
  );
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_COMMA.test(text.trim());
}

function getDecimalsFormat(text: string): string {
  const decimalCount = /[.,](\d+)\s*%?$/.exec(text)?.[1]?.length ?? 0;
  return decimalCount === 0 ? '' : `.${'0'.repeat(decimalCount)}`;
}

function parseNumber(text: string): (Literal & { value: number }) | null {
  if (IDENTIFIER.test(text) || AMBIGUOUS_COMMA.test(text)) return null;
  if (SCIENTIFIC.test(text)) return { value: Number(text.replace(',', '.')) };
  const decimal = PLAIN_DECIMAL.test(text) ? text : parseDecimalInput(text.replace(/^\+/, ''));
  if (decimal === null) return null;
  const value = Number(decimal);
  // A longer integer, such as a QR reference, would lose its last digits as a number.
  if (Math.abs(value) >= 10 ** MAX_SIGNIFICANT_DIGIT_COUNT) return null;
  if (/\d['’\s]\d|[.,].*[.,]/.test(text))
    return { value, numberFormat: `#,##0${getDecimalsFormat(text)}` };
  return /[.,](\d\d|\d*0)$/.test(text)
    ? { value, numberFormat: `0${getDecimalsFormat(text)}` }
    : { value };
}

function parseAccountingNegative(text: string): Literal | null {
  const match = ACCOUNTING_NEGATIVE.exec(text);
  const literal = match && parseNumber(match[1] ?? match[2] ?? '');
  return literal && { ...literal, value: -literal.value };
}

function parsePercent(text: string): Literal | null {
  const decimal = text.endsWith('%') ? parseDecimalInput(text.slice(0, -1)) : null;
  if (decimal === null) return null;
  return { value: Number(`${decimal}e-2`), numberFormat: `0${getDecimalsFormat(text)}%` };
}

function parseMoney(text: string): Literal | null {
  const isEuro = EURO_MARK.test(text);
  if (!isEuro && !FRANC_MARK.test(text)) return null;
  const isNegated = /^-\D/.test(text);
  const cents = parseAmountInput(isNegated ? text.slice(1) : text);
  if (cents === null) return null;
  return {
    value: (isNegated ? -cents : cents) / 100,
    numberFormat: isEuro ? '"EUR" #,##0.00' : NUMBER_FORMATS.chf,
  };
}

function parseTime(text: string): { value: number; numberFormat: string } | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds] = match;
  const value =
    (Number(hours) * 3_600 + Number(minutes) * 60 + Number(seconds ?? 0)) / SECONDS_PER_DAY;
  return { value, numberFormat: `${value < 1 ? 'hh' : '[h]'}:mm${seconds ? ':ss' : ''}` };
}

function parseDateWithMonthName(text: string): Literal | null {
  const parts = DATE_WITH_MONTH_NAME.exec(text)?.slice(1);
  const date =
    parts &&
    MONTH_NAME_LOCALES.map(locale => parseLocalizedDate(parts.join(' '), { locale })).find(Boolean);
  return date ? { value: date.value, numberFormat: NUMBER_FORMATS.date } : null;
}

function parseDate(text: string): Literal | null {
  const match = DATE_WITH_TIME.exec(text);
  const date = match && parseDateInput((match[1] ?? '').replace(/\//g, '-'));
  if (!date) return null;
  const serial = toDateSerial(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)),
    Number(date.slice(8)),
  );
  if (match[2] === undefined) return { value: serial, numberFormat: NUMBER_FORMATS.date };
  const time = parseTime(match[2]);
  return (
    time && {
      value: serial + time.value,
      numberFormat: `${NUMBER_FORMATS.date} ${time.numberFormat}`,
    }
  );
}
