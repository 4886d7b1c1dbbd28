import { addDays, type CalendarDate } from '../calendarDate';
import { type Absence, isIncapacity, isMilitaryService } from './blockingPeriods';
import { isWeekend } from './holidays';
import { containsDate, getEarlierDate, getLaterDate, mergePeriods, type Period } from './periods';

/**
 * Returns the last day of probation after its missed working days, Monday to Friday, have been made
 * up on days actually worked (OR 335b III, BGE 148 III 126). Pregnancy does not extend it.
 */
export function extendProbation(probation: Period, absences: readonly Absence[]): CalendarDate {
  const absentPeriods = mergePeriods([
    ...absences.filter(isIncapacity),
    ...absences.filter(isMilitaryService),
  ]);
  let missedDayCount = 0;
  for (const { startDate, endDate } of absentPeriods) {
    missedDayCount += countWeekdays({
      startDate: getLaterDate(startDate, probation.startDate),
      endDate: getEarlierDate(endDate, probation.endDate),
    });
  }

  let endDate = probation.endDate;
  while (missedDayCount > 0) {
    endDate = addDays(endDate, 1);
    if (isDayWorked(endDate, absentPeriods)) missedDayCount--;
  }
  return endDate;
}

function isDayWorked(date: CalendarDate, absentPeriods: readonly Period[]): boolean {
  return !isWeekend(date) && !absentPeriods.some(period => containsDate(period, date));
}

function countWeekdays({ startDate, endDate }: Period): number {
  let weekdayCount = 0;
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    if (!isWeekend(date)) weekdayCount++;
  }
  return weekdayCount;
}
