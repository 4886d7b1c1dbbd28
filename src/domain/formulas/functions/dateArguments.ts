import { dateFromSerial } from 'numfmt';
import type { FunctionCall } from '../FunctionCall';
import { ERRORS, UNSUPPORTED } from '../values';

/** 31 December 9999. */
const MAX_DATE_SERIAL = 2_958_465;

export interface DateParts {
  serial: number;
  year: number;
  month: number;
  day: number;
}

/** Returns serial if it is a date. The calendar functions support only the 1900 date system. */
export function requireDateSerial(call: FunctionCall, serial: number): number {
  if (call.context.workbook.usesEpoch1904) throw UNSUPPORTED;
  if (!(serial >= 0 && serial < MAX_DATE_SERIAL + 1)) throw ERRORS.number;
  return serial;
}

export function getDateParts(serial: number): DateParts {
  const [year = 0, month = 0, day = 0] = dateFromSerial(serial);
  return { serial, year, month, day };
}

export function getDate(call: FunctionCall, index: number): DateParts {
  return getDateParts(requireDateSerial(call, Math.floor(call.getNumber(index))));
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(serial: number): number {
  return (serial + 5) % 7;
}
