import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import { countSuspendedDays } from './countSuspendedDays';
import type { Step, Warning } from './explanation';
import { findEnforcementHolidays, getWorkingDayOnOrAfter, listCourtHolidays } from './holidays';
import { getYear } from './periods';

const WORKING_DAYS_AFTER_ENFORCEMENT_HOLIDAYS = 3;

/** A period's last day before it moves to a working day. */
export interface CountedPeriod {
  lastDate: CalendarDate;
  steps: Step[];
  warnings: Warning[];
}

export function countMonths(triggerDate: CalendarDate, monthCount: number): CountedPeriod {
  const lastDate = addMonths(triggerDate, monthCount);
  return {
    lastDate,
    steps: [{ code: 'periodMonths', values: { monthCount, lastDate } }],
    warnings: [],
  };
}

export function countDays(triggerDate: CalendarDate, dayCount: number): CountedPeriod {
  const firstDate = addDays(triggerDate, 1);
  const lastDate = addDays(triggerDate, dayCount);
  return {
    lastDate,
    steps: [{ code: 'periodDays', values: { dayCount, firstDate, lastDate } }],
    warnings: [],
  };
}

/** Court holidays stop the count (ZPO 145, ATSG 38). dayCount is at most one year. */
export function countDaysWithCourtHolidays(
  triggerDate: CalendarDate,
  dayCount: number,
): CountedPeriod {
  const counted = countDays(triggerDate, dayCount);
  const year = getYear(triggerDate);
  const suspendedDayCount = countSuspendedDays(
    { startDate: addDays(triggerDate, 1), endDate: counted.lastDate },
    [year - 1, year, year + 1, year + 2].flatMap(listCourtHolidays),
  );
  if (suspendedDayCount === 0) return counted;
  const lastDate = addDays(counted.lastDate, suspendedDayCount);
  const step: Step = { code: 'courtHolidays', values: { suspendedDayCount, lastDate } };
  return { lastDate, steps: [...counted.steps, step], warnings: [] };
}

/** Enforcement holidays postpone service and move a last day, but do not stop the count (SchKG 63). */
export function countDaysWithEnforcementHolidays(
  triggerDate: CalendarDate,
  dayCount: number,
  cantonalHolidays?: readonly CalendarDate[],
): CountedPeriod {
  const contestedWarnings: Warning[] = [{ code: 'enforcementHolidaysContested' }];

  // Contested: day 1 could also be the day after the first working day. This is the earlier reading.
  const holidaysAtService = findEnforcementHolidays(triggerDate);
  if (holidaysAtService) {
    const { endDate } = holidaysAtService;
    const { lastDate, steps } = countDays(endDate, dayCount);
    const step: Step = { code: 'servedInEnforcementHolidays', values: { endDate } };
    return { lastDate, steps: [step, ...steps], warnings: contestedWarnings };
  }

  const counted = countDays(triggerDate, dayCount);
  const holidaysAtEnd = findEnforcementHolidays(counted.lastDate);
  if (!holidaysAtEnd) {
    // Contested: SchKG 63 could also apply when only the weekend shift reaches the holidays.
    const shiftedDate = getWorkingDayOnOrAfter(counted.lastDate, cantonalHolidays);
    return findEnforcementHolidays(shiftedDate)
      ? { ...counted, warnings: contestedWarnings }
      : counted;
  }

  let lastDate = holidaysAtEnd.endDate;
  for (let index = 0; index < WORKING_DAYS_AFTER_ENFORCEMENT_HOLIDAYS; index++) {
    lastDate = getWorkingDayOnOrAfter(addDays(lastDate, 1), cantonalHolidays);
  }
  const step: Step = { code: 'endsInEnforcementHolidays', values: { lastDate } };
  return { lastDate, steps: [...counted.steps, step], warnings: [] };
}
