import { getWorkingDayOnOrBefore } from '../../../src/domain/calculators/holidays';
import { addDays, addMonths, type CalendarDate } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import { fields } from './fields';

/**
 * Pillar 3a limits by year: 8 % and 40 % of the upper amount in BVG 8 I (BVV 3 Art. 7 I), which
 * is CHF 90,720 in 2025 and 2026 and CHF 92,160 in 2027. For other years no amount is printed.
 */
const PILLAR_3A_LIMITS: Readonly<
  Record<number, { withFundCents: number; withoutFundCents: number }>
> = {
  2025: { withFundCents: 725_800, withoutFundCents: 3_628_800 },
  2026: { withFundCents: 725_800, withoutFundCents: 3_628_800 },
  2027: { withFundCents: 737_300, withoutFundCents: 3_686_400 },
};

export function computeValues(
  { year, legalForm, hasHighTurnover }: FormValues<typeof fields>,
  today: CalendarDate,
) {
  const yearEndDate = `${year}-12-31`;
  return {
    today,
    yearEndDate,
    legalFormLabel: fields.legalForm.options[legalForm],
    needsFullAccounts: legalForm === 'company' || hasHighTurnover,
    limitWithFund: PILLAR_3A_LIMITS[year]?.withFundCents,
    limitWithoutFund: PILLAR_3A_LIMITS[year]?.withoutFundCents,
    healthInsuranceDate: getWorkingDayOnOrBefore(`${year}-11-30`),
    // AHVV 36 II.
    salaryDeclarationDate: addDays(yearEndDate, 30),
    // The end of February is never later than day 60 (MWSTG 71 I), however that is counted.
    vatReturnDate: addMonths(yearEndDate, 2),
    sourceTaxDate: `${year + 1}-03-31`,
    vatCorrectionDate: addDays(yearEndDate, 180),
    annualReportDate: addMonths(yearEndDate, 6),
    retentionEndDate: `${year + 10}-12-31`,
  };
}
