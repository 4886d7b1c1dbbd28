import { SECONDS_PER_DAY, toDateSerial } from '../../spreadsheet/dateSerial';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { ERRORS } from '../values';
import {
  type DateParts,
  getDate,
  getDateParts,
  getWeekdayIndex,
  requireDateSerial,
} from './dateArguments';

const ISO_WEEK_TYPE = 21;

function addMonths({ year, month, day }: DateParts, monthCount: number): number {
  return Math.min(
    toDateSerial(year, month + monthCount, day),
    toDateSerial(year, month + monthCount + 1, 0),
  );
}

/** Returns the days since the start of the week, which the type of WEEKDAY and WEEKNUM selects. */
function getDayOfWeek(serial: number, type: number): number {
  if (type === 1) return (getWeekdayIndex(serial) + 1) % 7;
  if (type === 2 || type === 3) return getWeekdayIndex(serial);
  if (type >= 11 && type <= 17) return (getWeekdayIndex(serial) + 18 - type) % 7;
  throw ERRORS.number;
}

function getIsoWeek(serial: number): number {
  const thursday = serial - getWeekdayIndex(serial) + 3;
  return Math.floor((thursday - toDateSerial(getDateParts(thursday).year, 1, 1)) / 7) + 1;
}

function getSecondOfDay(call: FunctionCall): number {
  const serial = call.getNumber(0);
  if (serial < 0) throw ERRORS.number;
  return Math.round(serial * SECONDS_PER_DAY) % SECONDS_PER_DAY;
}

function parseTextArgument(call: FunctionCall): number {
  const serial = call.getNumber(0);
  if (typeof call.getScalar(0) !== 'string') throw ERRORS.value;
  return serial;
}

function isEndOfFebruary({ serial, year }: DateParts): boolean {
  return serial === toDateSerial(year, 3, 0);
}

function countDays360(start: DateParts, end: DateParts, method: 'european' | 'us'): number {
  const startDay = method === 'us' && isEndOfFebruary(start) ? 30 : Math.min(start.day, 30);
  const endDay = method === 'european' || startDay === 30 ? Math.min(end.day, 30) : end.day;
  return (end.year - start.year) * 360 + (end.month - start.month) * 30 + endDay - startDay;
}

/** The denominator of the actual/actual day count. */
function getActualYearLength(start: DateParts, end: DateParts): number {
  const yearCount = end.year - start.year + 1;
  const averageLength =
    (toDateSerial(end.year + 1, 1, 1) - toDateSerial(start.year, 1, 1)) / yearCount;
  if (yearCount === 1 || end.serial > addMonths(start, 12)) return averageLength;
  const includesLeapDay = [start.year, end.year]
    .map(year => toDateSerial(year, 3, 0))
    .some(
      serial => getDateParts(serial).day === 29 && serial >= start.serial && serial <= end.serial,
    );
  return includesLeapDay ? 366 : 365;
}

function getYearFraction(call: FunctionCall): number {
  const first = getDate(call, 0);
  const second = getDate(call, 1);
  const [start, end] = first.serial <= second.serial ? [first, second] : [second, first];
  const dayCount = end.serial - start.serial;
  switch (call.getInteger(2, 0)) {
    case 0:
      return (
        countDays360(
          start,
          isEndOfFebruary(start) && isEndOfFebruary(end) ? { ...end, day: 30 } : end,
          'us',
        ) / 360
      );
    case 1:
      return dayCount / getActualYearLength(start, end);
    case 2:
      return dayCount / 360;
    case 3:
      return dayCount / 365;
    case 4:
      return countDays360(start, end, 'european') / 360;
    default:
      throw ERRORS.number;
  }
}

function getDateDifference(call: FunctionCall): number {
  const start = getDate(call, 0);
  const end = getDate(call, 1);
  if (start.serial > end.serial) throw ERRORS.number;
  const monthCount =
    (end.year - start.year) * 12 + end.month - start.month - Number(end.day < start.day);
  switch (call.getText(2).toUpperCase()) {
    case 'D':
      return end.serial - start.serial;
    case 'M':
      return monthCount;
    case 'Y':
      return Math.floor(monthCount / 12);
    case 'YM':
      return monthCount % 12;
    case 'MD':
      return end.serial - toDateSerial(start.year, start.month + monthCount, start.day);
    case 'YD':
      return end.serial - addMonths(start, monthCount - (monthCount % 12));
    default:
      throw ERRORS.number;
  }
}

export const DATE_FUNCTIONS: FunctionTable = {
  NOW: call => requireDateSerial(call, call.context.nowSerial),
  TODAY: call => requireDateSerial(call, Math.floor(call.context.nowSerial)),
  DATE(call) {
    const year = call.getInteger(0);
    if (year < 0) return ERRORS.number;
    return requireDateSerial(
      call,
      toDateSerial(year < 1900 ? year + 1900 : year, call.getInteger(1), call.getInteger(2)),
    );
  },
  TIME(call) {
    const secondCount = call.getInteger(0) * 3_600 + call.getInteger(1) * 60 + call.getInteger(2);
    return secondCount < 0 ? ERRORS.number : (secondCount % SECONDS_PER_DAY) / SECONDS_PER_DAY;
  },
  DATEVALUE: call => requireDateSerial(call, Math.floor(parseTextArgument(call))),
  TIMEVALUE: call => parseTextArgument(call) % 1,
  YEAR: call => getDate(call, 0).year,
  MONTH: call => getDate(call, 0).month,
  DAY: call => getDate(call, 0).day,
  HOUR: call => Math.floor(getSecondOfDay(call) / 3_600),
  MINUTE: call => Math.floor(getSecondOfDay(call) / 60) % 60,
  SECOND: call => getSecondOfDay(call) % 60,
  WEEKDAY(call) {
    const type = call.getInteger(1, 1);
    return getDayOfWeek(getDate(call, 0).serial, type) + (type === 3 ? 0 : 1);
  },
  WEEKNUM(call) {
    const { serial, year } = getDate(call, 0);
    const type = call.getInteger(1, 1);
    if (type === ISO_WEEK_TYPE) return getIsoWeek(serial);
    const yearStart = toDateSerial(year, 1, 1);
    return Math.floor((serial - yearStart + getDayOfWeek(yearStart, type)) / 7) + 1;
  },
  ISOWEEKNUM: call => getIsoWeek(getDate(call, 0).serial),
  EDATE: call => requireDateSerial(call, addMonths(getDate(call, 0), call.getInteger(1))),
  EOMONTH: call =>
    requireDateSerial(call, addMonths({ ...getDate(call, 0), day: 31 }, call.getInteger(1))),
  DAYS: call => getDate(call, 0).serial - getDate(call, 1).serial,
  DAYS360: call =>
    countDays360(getDate(call, 0), getDate(call, 1), call.getBoolean(2, false) ? 'european' : 'us'),
  YEARFRAC: getYearFraction,
  DATEDIF: getDateDifference,
};
