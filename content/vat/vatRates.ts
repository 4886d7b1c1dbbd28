import type { CalendarDate } from '../../src/domain/calendarDate';

export interface VatRate {
  kind: 'standard' | 'reduced' | 'lodging';
  /** A decimal string, in percent. */
  percent: string;
  /** The last day on which the rate is known to apply. */
  validUntilDate?: CalendarDate;
}

export const STANDARD_VAT_RATE: VatRate = { kind: 'standard', percent: '8.1' };

/** MWSTG 25, as in force on 2027-01-08. */
export const VAT_RATES: readonly VatRate[] = [
  STANDARD_VAT_RATE,
  { kind: 'reduced', percent: '2.6' },
  { kind: 'lodging', percent: '3.8', validUntilDate: '2027-12-31' },
];
