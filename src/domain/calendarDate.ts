import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date without time or zone, as YYYY-MM-DD. Such strings compare chronologically. */
export type CalendarDate = string;

const DAY_FIRST_PATTERN = /^(\d{1,2})\s*[.,/ -]\s*(\d{1,2})\s*[.,/ -]\s*(\d{4}|\d{2})\.?$/;
const UNSEPARATED_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;
const ISO_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** Two-digit years below this value are in the 21st century; the others are birth years. */
const CENTURY_PIVOT = 50;

/** Returns the date of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Parses a typed day-first date (8.1.27, 08.01.2027, 08012027) or an ISO date. */
export function parseDateInput(input: string): CalendarDate | null {
  const text = input.trim().replace(ISO_PATTERN, '$3.$2.$1');
  const match = DAY_FIRST_PATTERN.exec(text) ?? UNSEPARATED_PATTERN.exec(text);
  if (!match) return null;
  const day = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  const year = expandYear(match[3] ?? '');
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, monthIndex, day)) return null;
  return toCalendarDate(new Date(year, monthIndex, day));
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year < CENTURY_PIVOT ? 2000 + year : 1900 + year;
}

/** Formats date as 08.01.2027. */
export function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Formats an instant as 08.01.2027, 14:05 in the device's time zone. */
export function formatDateTime(timeMs: number): string {
  return lightFormat(timeMs, 'dd.MM.yyyy, HH:mm');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDaysToDate(parseISO(date), dayCount));
}

/** Returns the same-numbered day monthCount months later, or that month's last day (OR 77). */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(parseISO(date), monthCount));
}

/** Returns endDate minus startDate in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
