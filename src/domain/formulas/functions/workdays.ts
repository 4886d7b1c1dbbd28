import { toNumber } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { ERRORS } from '../values';
import { getDate, getWeekdayIndex, requireDateSerial } from './dateArguments';

type IsWorkday = (serial: number) => boolean;

const SATURDAY_AND_SUNDAY = [5, 6];

/** Reads the weekend argument of the .INTL functions: a code, or seven digits from Monday on. */
function getWeekendIndexes(call: FunctionCall): number[] {
  const weekend = call.hasArgument(2) ? call.getScalar(2) : 1;
  if (typeof weekend === 'string') {
    if (!/^[01]{7}$/.test(weekend) || !weekend.includes('0')) throw ERRORS.value;
    return [...weekend].flatMap((digit, index) => (digit === '1' ? index : []));
  }
  const code = toNumber(weekend);
  if (code >= 1 && code <= 7) return [(code + 4) % 7, (code + 5) % 7];
  if (code >= 11 && code <= 17) return [(code - 5) % 7];
  throw ERRORS.number;
}

function createCalendar(
  call: FunctionCall,
  weekendIndexes: number[],
  holidaysIndex: number,
): IsWorkday {
  const values = call.hasArgument(holidaysIndex) ? call.getValues(holidaysIndex) : [];
  const holidays = new Set(values.map(value => Math.floor(toNumber(value))));
  return serial => !weekendIndexes.includes(getWeekdayIndex(serial)) && !holidays.has(serial);
}

function countWorkdays(call: FunctionCall, isWorkday: IsWorkday): number {
  const start = getDate(call, 0).serial;
  const end = getDate(call, 1).serial;
  let count = 0;
  for (let serial = Math.min(start, end); serial <= Math.max(start, end); serial++) {
    if (isWorkday(serial)) count += 1;
  }
  return start <= end ? count : -count;
}

function addWorkdays(call: FunctionCall, isWorkday: IsWorkday): number {
  let { serial } = getDate(call, 0);
  const dayCount = call.getInteger(1);
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    serial = requireDateSerial(call, serial + Math.sign(dayCount));
    if (isWorkday(serial)) remainingCount -= 1;
  }
  return serial;
}

export const WORKDAY_FUNCTIONS: FunctionTable = {
  NETWORKDAYS: call => countWorkdays(call, createCalendar(call, SATURDAY_AND_SUNDAY, 2)),
  'NETWORKDAYS.INTL': call => countWorkdays(call, createCalendar(call, getWeekendIndexes(call), 3)),
  WORKDAY: call => addWorkdays(call, createCalendar(call, SATURDAY_AND_SUNDAY, 2)),
  'WORKDAY.INTL': call => addWorkdays(call, createCalendar(call, getWeekendIndexes(call), 3)),
};
