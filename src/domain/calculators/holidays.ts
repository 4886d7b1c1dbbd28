import { addDays, type CalendarDate } from '../calendarDate';
import { containsDate, getYear, type Period } from './periods';

/** With Ascension, the only public holidays that hold in every canton. */
const NATIONWIDE_MONTH_DAYS = ['01-01', '08-01', '12-25'];
const DAYS_FROM_EASTER_TO_ASCENSION = 39;
const SUNDAY = 0;
const SATURDAY = 6;

/** Gauss's Easter formula for the Gregorian calendar, with Lichtenberg's correction. */
export function getEasterSunday(year: number): CalendarDate {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const metonicIndex = year % 19;
  const moonOffset = (19 * metonicIndex + lunarShift) % 30;
  const fullMoonMarchDay =
    21 + moonOffset - Math.floor((moonOffset + Math.floor(metonicIndex / 11)) / 29);
  const firstSundayMarchDay = 7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const easterMarchDay = fullMoonMarchDay + 7 - ((fullMoonMarchDay - firstSundayMarchDay) % 7);
  return addDays(`${year}-03-01`, easterMarchDay - 1);
}

export function isWeekend(date: CalendarDate): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function isWorkingDay(
  date: CalendarDate,
  cantonalHolidays: readonly CalendarDate[] = [],
): boolean {
  return !(
    isWeekend(date) ||
    NATIONWIDE_MONTH_DAYS.includes(date.slice(5)) ||
    cantonalHolidays.includes(date) ||
    date === addDays(getEasterSunday(getYear(date)), DAYS_FROM_EASTER_TO_ASCENSION)
  );
}

export function getWorkingDayOnOrAfter(
  date: CalendarDate,
  cantonalHolidays?: readonly CalendarDate[],
): CalendarDate {
  let workingDay = date;
  while (!isWorkingDay(workingDay, cantonalHolidays)) workingDay = addDays(workingDay, 1);
  return workingDay;
}

export function getWorkingDayOnOrBefore(
  date: CalendarDate,
  cantonalHolidays?: readonly CalendarDate[],
): CalendarDate {
  let workingDay = date;
  while (!isWorkingDay(workingDay, cantonalHolidays)) workingDay = addDays(workingDay, -1);
  return workingDay;
}

function getEasterRecess(year: number): Period {
  const easterSunday = getEasterSunday(year);
  return { startDate: addDays(easterSunday, -7), endDate: addDays(easterSunday, 7) };
}

/** Returns the court holidays that begin in year, in order (ZPO 145, ATSG 38). */
export function listCourtHolidays(year: number): Period[] {
  return [
    getEasterRecess(year),
    { startDate: `${year}-07-15`, endDate: `${year}-08-15` },
    { startDate: `${year}-12-18`, endDate: `${year + 1}-01-02` },
  ];
}

function listEnforcementHolidays(year: number): Period[] {
  return [
    getEasterRecess(year),
    { startDate: `${year}-07-15`, endDate: `${year}-07-31` },
    { startDate: `${year}-12-18`, endDate: `${year + 1}-01-01` },
  ];
}

/** Returns the enforcement holidays (SchKG 56) that contain date. */
export function findEnforcementHolidays(date: CalendarDate): Period | undefined {
  const year = getYear(date);
  return [year - 1, year]
    .flatMap(listEnforcementHolidays)
    .find(period => containsDate(period, date));
}
