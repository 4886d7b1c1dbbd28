import referenceRates from '../../../content/rates/referenceRates.json';
import type { CalendarDate } from '../calendarDate';

/**
 * Returns the mortgage reference rate on date in percent, or undefined before the series begins.
 * After the series' validUntilDate it is the last known rate.
 */
export function findReferenceRate(date: CalendarDate): number | undefined {
  return referenceRates.rates.filter(rate => rate.validFromDate <= date).at(-1)?.percent;
}
