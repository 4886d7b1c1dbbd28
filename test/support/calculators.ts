import fc from 'fast-check';
import { addDays } from '../../src/domain/calendarDate';

/** Dates from 2020 to 2030. */
export const dateArbitrary = fc.nat(4000).map(dayCount => addDays('2020-01-01', dayCount));

/** Narrows a calculator's result to its `valid` variant. */
export function requireValid<Result extends { status: string }>(
  result: Result,
): Result & { status: 'valid' } {
  if (result.status !== 'valid')
    throw new Error(`Expected status=valid, received ${JSON.stringify(result)}`);
  return result as Result & { status: 'valid' };
}

export function listWarningCodes(result: {
  status: string;
  warnings?: { code: string }[];
}): string[] {
  return result.warnings?.map(warning => warning.code) ?? [];
}
