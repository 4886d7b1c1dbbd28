import {
  calculateDeadline,
  type DeadlineInput,
  type DeadlineResult,
} from '../calculators/calculateDeadline';
import { addMonths, type CalendarDate } from '../calendarDate';
import type { LetterAnalysis } from './analyzeLetter';
import { estimateEmploymentEndDate } from './findEffectiveDates';
import type { SpecialCase } from './findSpecialCase';
import { compilePattern } from './normalizeOcrText';
import type { LetterText } from './parseLetterText';

/** Six months to a month's end. A later date is more likely misread than agreed. */
const MAX_NOTICE_MONTH_COUNT = 7;
const BILL_OF_EXCHANGE_DAY_COUNT = 5;
const STATED_PERIOD_PATTERN = compilePattern(
  /(?:innert|innerhalb von|binnen|frist von|dans les|délai de|entro|termine di) (\d\d?) (?:tage|jours|giorni)/,
);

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

/** Returns null for a preliminary decision that states no period. */
export function calculateLetterDeadline(
  letter: LetterText,
  input: DeadlineInput,
  specialCase?: SpecialCase,
): DeadlineResult | null {
  switch (specialCase) {
    case 'billOfExchange':
      // Counted as in the ZPO (SchKG 31) and without enforcement holidays (SchKG 56).
      return countWithoutRecess(input, BILL_OF_EXCHANGE_DAY_COUNT, ['SchKG 179', 'SchKG 31']);
    case 'preliminaryDecision': {
      // The period depends on the office and on acts that the app lacks, so only the letter's own counts.
      const dayCount = findStatedDayCount(letter);
      return dayCount ? countWithoutRecess(input, dayCount, ['BV 29']) : null;
    }
    case 'courtAppeal':
      return replaceArticleIds(
        calculateDeadline(input),
        input.deadlineType === 'taxAssessmentObjection'
          ? ['DBG 140', 'DBG 133']
          : ['ATSG 56', 'ATSG 60', 'ATSG 38', 'ATSG 39'],
      );
    default:
      return calculateDeadline(input);
  }
}

function findStatedDayCount({ sentences }: LetterText): number | undefined {
  const dayCounts = sentences
    .flatMap(({ foldedText }) => STATED_PERIOD_PATTERN.exec(foldedText)?.[1] ?? [])
    .map(Number);
  return dayCounts.length > 0 ? Math.min(...dayCounts) : undefined;
}

function countWithoutRecess(
  input: DeadlineInput,
  dayCount: number,
  articleIds: string[],
): DeadlineResult {
  const result = calculateDeadline({
    ...input,
    deadlineType: 'civilCourt',
    procedure: 'summary',
    dayCount,
    isOrdinaryMail: false,
  });
  return replaceArticleIds(result, articleIds);
}

function replaceArticleIds(result: DeadlineResult, articleIds: string[]): DeadlineResult {
  return result.status === 'valid' ? { ...result, articleIds } : result;
}
