import { addDays, addMonths, type CalendarDate, countDaysBetween } from '../calendarDate';

/** Includes both dates. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function containsDate({ startDate, endDate }: Period, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

export function countPeriodDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function sortByDate<Item>(
  items: readonly Item[],
  getDate: (item: Item) => CalendarDate,
): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(getDate(first)) - Date.parse(getDate(second)),
  );
}

/** Returns periods in chronological order, with overlapping and adjacent ones joined. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const { startDate, endDate } of sortByDate(periods, period => period.startDate)) {
    const previous = mergedPeriods.at(-1);
    if (previous && startDate <= addDays(previous.endDate, 1)) {
      previous.endDate = getLaterDate(previous.endDate, endDate);
    } else {
      mergedPeriods.push({ startDate, endDate });
    }
  }
  return mergedPeriods;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return addMonths(date, yearCount * 12);
}

/** Returns the last day of a term of monthCount months whose first day is startDate. */
export function getTermEndDate(startDate: CalendarDate, monthCount: number): CalendarDate {
  return addDays(addMonths(startDate, monthCount), -1);
}

/** Returns the first day of a term of monthCount months whose last day is endDate. */
export function getTermStartDate(endDate: CalendarDate, monthCount: number): CalendarDate {
  return addMonths(addDays(endDate, 1), -monthCount);
}

export function getMonthEndDate(date: CalendarDate): CalendarDate {
  return getTermEndDate(`${date.slice(0, 7)}-01`, 1);
}

export function countCompletedMonths(startDate: CalendarDate, date: CalendarDate): number {
  const monthCount =
    (getYear(date) - getYear(startDate)) * 12 + getMonth(date) - getMonth(startDate);
  return addMonths(startDate, monthCount) <= date ? monthCount : monthCount - 1;
}

/** Returns 1 until the first anniversary of employmentStartDate. */
export function getServiceYear(employmentStartDate: CalendarDate, date: CalendarDate): number {
  return Math.floor(countCompletedMonths(employmentStartDate, date) / 12) + 1;
}
