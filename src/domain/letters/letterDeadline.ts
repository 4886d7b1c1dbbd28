import {
  calculateDeadline,
  type DeadlineInput,
  type DeadlineResult,
} from '../calculators/calculateDeadline';
import { addMonths, type CalendarDate } from '../calendarDate';
import type { LetterAnalysis } from './analyzeLetter';
import { estimateEmploymentEndDate } from './findEffectiveDates';
import type { SpecialCase } from './findSpecialCase';

/** Six months to a month's end. A later date is more likely misread than agreed. */
const MAX_NOTICE_MONTH_COUNT = 7;
const BILL_OF_EXCHANGE_DAY_COUNT = 5;

/** Returns the earliest end of employment that the text of a dismissal allows. */
export function getEmploymentEndDate({
  letter,
  details,
}: LetterAnalysis): CalendarDate | undefined {
  const noticeDate = details.letterDate ?? details.serviceDate;
  if (details.hasImmediateEffect) return noticeDate;
  const { statedEndDate } = details;
  if (!noticeDate) return statedEndDate;
  const isPlausible =
    statedEndDate !== undefined && statedEndDate <= addMonths(noticeDate, MAX_NOTICE_MONTH_COUNT);
  return isPlausible ? statedEndDate : estimateEmploymentEndDate(letter, noticeDate);
}

export function calculateLetterDeadline(
  input: DeadlineInput,
  specialCase?: SpecialCase,
): DeadlineResult {
  if (specialCase !== 'billOfExchange') return calculateDeadline(input);
  // SchKG 179 allows five days, counted as in the ZPO (SchKG 31) and without holidays (SchKG 56).
  const result = calculateDeadline({
    ...input,
    deadlineType: 'civilCourt',
    procedure: 'summary',
    dayCount: BILL_OF_EXCHANGE_DAY_COUNT,
    isOrdinaryMail: false,
  });
  return result.status === 'valid' ? { ...result, articleIds: ['SchKG 179', 'SchKG 31'] } : result;
}
