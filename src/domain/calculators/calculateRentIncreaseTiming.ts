import { addDays, type CalendarDate } from '../calendarDate';
import { createRefusal, type Explanation, type Refusal, type Step } from './explanation';
import {
  explainNoticePeriod,
  findLeaseEnd,
  findLeaseTermsError,
  type LeaseTerms,
} from './leaseTerms';

const DAYS_BEFORE_NOTICE_PERIOD = 10;

/** propertyType defaults to `dwelling`. The form rules count as met unless an input says otherwise. */
export interface RentIncreaseTimingInput extends Partial<LeaseTerms> {
  receiptDate: CalendarDate;
  /** The day from which the landlord demands the higher rent. */
  statedEffectiveDate?: CalendarDate;
  usesOfficialForm?: boolean;
  hasReasons?: boolean;
  hasTerminationThreat?: boolean;
}

export interface RentIncreaseTiming extends Explanation {
  /** The dates of a void increase are those that it would have without its form defects. */
  status: 'valid' | 'void';
  earliestEffectiveDate: CalendarDate;
  /** The last day of receipt for earliestEffectiveDate. */
  latestReceiptDate: CalendarDate;
  isLate: boolean;
}

/** Returns the first day on which a rent increase can take effect (OR 269d). */
export function calculateRentIncreaseTiming(
  input: RentIncreaseTimingInput,
): RentIncreaseTiming | Refusal {
  const { receiptDate, statedEffectiveDate, propertyType = 'dwelling' } = input;
  // OR 269d and 270b cover only homes and business premises.
  if (propertyType === 'parkingSpace') return createRefusal(propertyType);
  const terms = { ...input, propertyType };
  const termsError = findLeaseTermsError(terms);
  if (termsError) return createRefusal(termsError);

  const leaseEnd = findLeaseEnd(terms, addDays(receiptDate, DAYS_BEFORE_NOTICE_PERIOD));
  const earliestEffectiveDate = addDays(leaseEnd.endDate, 1);
  const latestReceiptDate = addDays(leaseEnd.latestReceiptDate, -DAYS_BEFORE_NOTICE_PERIOD);
  const isLate = statedEffectiveDate !== undefined && statedEffectiveDate < earliestEffectiveDate;
  const formDefects = listFormDefects(input);

  const { steps, warnings, articleIds } = explainNoticePeriod(terms);
  steps.push({ code: 'increaseReceipt', values: { earliestEffectiveDate, latestReceiptDate } });
  if (isLate) warnings.push({ code: 'lateIncrease', values: { date: statedEffectiveDate } });
  return {
    status: formDefects.length > 0 ? 'void' : 'valid',
    earliestEffectiveDate,
    latestReceiptDate,
    isLate,
    steps: formDefects.length > 0 ? formDefects : steps,
    warnings: [...warnings, { code: 'contestIncrease' }],
    articleIds: ['OR 269d', 'OR 270b', ...articleIds],
  };
}

function listFormDefects({
  usesOfficialForm = true,
  hasReasons = true,
  hasTerminationThreat,
}: RentIncreaseTimingInput): Step[] {
  const defects: Step[] = [];
  if (!usesOfficialForm) defects.push({ code: 'noOfficialForm' });
  if (!hasReasons) defects.push({ code: 'noReasons' });
  if (hasTerminationThreat) defects.push({ code: 'terminationThreat' });
  return defects;
}
