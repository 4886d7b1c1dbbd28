import { addDays } from '../calendarDate';
import { countPeriodDays, getLaterDate, type Period } from './periods';

/**
 * Returns the number of days by which suspensions extend period. A suspension that begins in the
 * extension counts too. suspensions must be in chronological order and must not overlap.
 */
export function countSuspendedDays(period: Period, suspensions: readonly Period[]): number {
  let suspendedDayCount = 0;
  for (const { startDate, endDate } of suspensions) {
    if (endDate < period.startDate) continue;
    if (startDate > addDays(period.endDate, suspendedDayCount)) break;
    suspendedDayCount += countPeriodDays({
      startDate: getLaterDate(startDate, period.startDate),
      endDate,
    });
  }
  return suspendedDayCount;
}
