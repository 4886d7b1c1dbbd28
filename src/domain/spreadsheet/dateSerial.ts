const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel counts 29 February 1900, which did not exist, as serial 60. */
const FIRST_MARCH_1900_SERIAL = 61;

export const SECONDS_PER_DAY = 86_400;
export const EPOCH_1904_OFFSET_DAYS = 1_462;

/** Returns Excel's serial number. month is one-based; month and day may overflow. */
export function toDateSerial(year: number, month: number, day: number): number {
  const monthStart = Date.UTC(year, month - 1, 1) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
  return (monthStart < FIRST_MARCH_1900_SERIAL ? monthStart - 1 : monthStart) + day - 1;
}

/** Returns the serial number of an instant in the device's time zone. */
export function toLocalSerial(timeMs: number): number {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return (timeMs - offsetMs) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}
