import referenceRates from '../../../content/rates/referenceRates.json';
import type { CalendarDate } from '../calendarDate';
import type { Warning } from './explanation';

/**
 * Returns the mortgage reference rate on date in percent, or undefined before the series begins.
 * After the series' validUntilDate it is the last known rate.
 */
export function findReferenceRate(date: CalendarDate): number | undefined {
  return referenceRates.rates.filter(rate => rate.validFromDate <= date).at(-1)?.percent;
}

/** Warns if rate, which may come from the landlord's letter, is not the one published for date. */
export function checkReferenceRate(
  code: 'oldRateDiffers' | 'newRateDiffers',
  rate: number,
  date: CalendarDate,
): Warning[] {
  const publishedRate = findReferenceRate(date);
  if (publishedRate === undefined || publishedRate === rate) return [];
  return [
    { code, values: { date, rate: rate.toFixed(2), publishedRate: publishedRate.toFixed(2) } },
  ];
}
