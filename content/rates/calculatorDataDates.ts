import type { CalculatorId } from '../../src/domain/calculators/catalog';
import type { CalendarDate } from '../../src/domain/calendarDate';
import referenceRates from './referenceRates.json';

export interface DataDates {
  /** The day up to which the rules and rates were checked. */
  dataDate: CalendarDate;
  /** The last day before a known change or scheduled announcement. */
  validUntilDate?: CalendarDate;
}

const RULES_DATE = '2027-01-08';

export const CALCULATOR_DATA_DATES: Record<CalculatorId, DataDates> = {
  deadline: { dataDate: RULES_DATE },
  // OR 336c changes on 2027-07-01.
  employmentNotice: { dataDate: RULES_DATE, validUntilDate: '2027-06-30' },
  salaryContinuation: { dataDate: RULES_DATE },
  leaseNotice: { dataDate: RULES_DATE },
  rentChange: { dataDate: referenceRates.dataDate, validUntilDate: referenceRates.validUntilDate },
  rentIncreaseTiming: { dataDate: RULES_DATE },
  defaultInterest: { dataDate: RULES_DATE },
  limitation: { dataDate: RULES_DATE },
  inheritance: { dataDate: RULES_DATE },
};
