import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import {
  type Absence,
  type BlockingPeriods,
  findBlockingPeriods,
  hasReversedDates,
  isIncapacity,
  isSpecialLeave,
} from './blockingPeriods';
import { countSuspendedDays } from './countSuspendedDays';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type RefusalReason,
  type Step,
  type Warning,
} from './explanation';
import { extendProbation } from './extendProbation';
import {
  containsDate,
  getEarlierDate,
  getLaterDate,
  getMonthEndDate,
  getServiceYear,
  getTermEndDate,
  getTermStartDate,
  type Period,
} from './periods';

const DEFAULT_PROBATION_MONTHS = 1;
const MAX_PROBATION_MONTHS = 3;
const PROBATION_NOTICE_DAY_COUNT = 7;

export interface EmploymentNoticeInput {
  /** Only `openEnded`, the default, is computed. */
  employmentType?:
    'openEnded' | 'fixedTerm' | 'apprenticeship' | 'publicEmployment' | 'summaryDismissal';
  employmentStartDate: CalendarDate;
  noticeReceiptDate: CalendarDate;
  noticeGivenBy: 'employer' | 'employee';
  probationMonths?: number;
  isContractSignedOnStartDate?: boolean;
  contractualNoticeMonths?: number;
  statedEndDate?: CalendarDate;
  absences?: readonly Absence[];
}

interface NoticeFacts extends Explanation {
  serviceYear: number;
  isInProbation: boolean;
  /** Null if the contract excludes probation. */
  probationEndDate: CalendarDate | null;
  /** The end date without any suspension. An objection under OR 336b should arrive before it. */
  ordinaryEndDate: CalendarDate;
}

export interface ValidEmploymentNotice extends NoticeFacts {
  status: 'valid';
  /** Null in probation, where the period is 7 days. */
  noticeMonths: number | null;
  suspendedDayCount: number;
  endDate: CalendarDate;
}

export interface VoidEmploymentNotice extends NoticeFacts {
  status: 'void';
  blockingPeriodEndDate: CalendarDate;
  earliestNewNoticeDate: CalendarDate;
}

export type EmploymentNoticeResult = ValidEmploymentNotice | VoidEmploymentNotice | Refusal;

/** Returns the end of an open-ended private-law employment (OR 335b, 335c, 336c). */
export function calculateEmploymentNotice(input: EmploymentNoticeInput): EmploymentNoticeResult {
  const refusalReason = findRefusalReason(input);
  if (refusalReason) return createRefusal(refusalReason);

  const notice = calculateOrdinaryNotice(input);
  if (input.noticeGivenBy === 'employee') return notice;

  const { ordinaryEndDate } = notice;
  const objectionWarning: Warning = {
    code: 'abusiveDismissal',
    values: { date: getEarlierDate(ordinaryEndDate, input.statedEndDate ?? ordinaryEndDate) },
  };
  const dismissal = {
    ...notice,
    warnings: [objectionWarning, ...notice.warnings],
    articleIds: [...notice.articleIds, 'OR 336b', 'OR 336c'],
  };
  if (dismissal.noticeMonths === null) return dismissal;

  const noticePeriod = {
    startDate: getTermStartDate(dismissal.endDate, dismissal.noticeMonths),
    endDate: dismissal.endDate,
  };
  return applyBlockingPeriods(input, dismissal, noticePeriod);
}

function findRefusalReason(input: EmploymentNoticeInput): RefusalReason | null {
  const { employmentType = 'openEnded', probationMonths = 0, contractualNoticeMonths = 1 } = input;
  if (employmentType !== 'openEnded') return employmentType;
  if (input.noticeReceiptDate < input.employmentStartDate) return 'dateOrder';
  if (input.absences?.some(hasReversedDates)) return 'dateOrder';
  if (!Number.isInteger(probationMonths) || probationMonths < 0) return 'outOfRange';
  if (!Number.isInteger(contractualNoticeMonths) || contractualNoticeMonths < 1)
    return 'shortNotice';
  return null;
}

function findProbationEndDate(input: EmploymentNoticeInput): CalendarDate | null {
  const {
    employmentStartDate: startDate,
    probationMonths = DEFAULT_PROBATION_MONTHS,
    absences = [],
  } = input;
  if (probationMonths === 0) return null;
  const termEndDate = getTermEndDate(startDate, Math.min(probationMonths, MAX_PROBATION_MONTHS));
  // The day on which the contract is made does not count (BGE 144 III 152).
  const endDate = input.isContractSignedOnStartDate ? addDays(termEndDate, 1) : termEndDate;
  return extendProbation({ startDate, endDate }, absences);
}

function listProbationWarnings(
  input: EmploymentNoticeInput,
  probationEndDate: CalendarDate,
): Warning[] {
  const warnings: Warning[] = [];
  if ((input.probationMonths ?? 0) > MAX_PROBATION_MONTHS)
    warnings.push({ code: 'probationCapped' });
  if (
    !input.isContractSignedOnStartDate &&
    input.noticeReceiptDate === addDays(probationEndDate, 1)
  ) {
    warnings.push({ code: 'probationExtraDay' });
  }
  return warnings;
}

function getStatutoryNoticeMonths(serviceYear: number): number {
  if (serviceYear === 1) return 1;
  return serviceYear <= 9 ? 2 : 3;
}

function calculateOrdinaryNotice(input: EmploymentNoticeInput): ValidEmploymentNotice {
  const { noticeReceiptDate, statedEndDate } = input;
  const serviceYear = getServiceYear(input.employmentStartDate, noticeReceiptDate);
  const probationEndDate = findProbationEndDate(input);
  const isInProbation = probationEndDate !== null && noticeReceiptDate <= probationEndDate;
  const probationSteps: Step[] = probationEndDate
    ? [{ code: 'probation', values: { date: probationEndDate } }]
    : [];
  const warnings = probationEndDate ? listProbationWarnings(input, probationEndDate) : [];
  const facts = { serviceYear, isInProbation, probationEndDate, suspendedDayCount: 0, warnings };

  if (isInProbation) {
    const endDate = addDays(noticeReceiptDate, PROBATION_NOTICE_DAY_COUNT);
    const steps: Step[] = [...probationSteps, { code: 'probationNotice', values: { endDate } }];
    return {
      status: 'valid',
      ...facts,
      noticeMonths: null,
      ordinaryEndDate: endDate,
      endDate,
      steps,
      articleIds: ['OR 335b'],
    };
  }

  const noticeMonths = input.contractualNoticeMonths ?? getStatutoryNoticeMonths(serviceYear);
  const earliestEndDate = getMonthEndDate(addMonths(noticeReceiptDate, noticeMonths));
  const endDate = getLaterDate(earliestEndDate, statedEndDate ?? earliestEndDate);
  const steps: Step[] = [
    ...(serviceYear === 1 ? probationSteps : []),
    { code: 'serviceYear', values: { date: noticeReceiptDate, serviceYear } },
    { code: 'noticeMonths', values: { count: noticeMonths } },
    { code: 'ordinaryEnd', values: { endDate } },
  ];
  return {
    status: 'valid',
    ...facts,
    noticeMonths,
    ordinaryEndDate: endDate,
    endDate,
    steps,
    articleIds: ['OR 335c'],
  };
}

/** noticePeriod is counted backward from the ordinary end date (BGE 134 III 354). */
function applyBlockingPeriods(
  input: EmploymentNoticeInput,
  dismissal: ValidEmploymentNotice,
  noticePeriod: Period,
): EmploymentNoticeResult {
  const { absences = [] } = input;
  const specialLeave = absences.find(isSpecialLeave);
  if (specialLeave) return createRefusal(specialLeave.type);

  const blocking = findBlockingPeriods(input.employmentStartDate, absences);
  const warnings = addBlockingWarnings(dismissal.warnings, absences, blocking);
  const steps = [
    ...dismissal.steps,
    ...blocking.periods.map((period): Step => ({ code: 'blockingPeriod', values: { ...period } })),
  ];

  const periodAtReceipt = blocking.periods.find(period =>
    containsDate(period, input.noticeReceiptDate),
  );
  if (periodAtReceipt) return createVoidNotice({ ...dismissal, steps, warnings }, periodAtReceipt);

  const suspendedDayCount = countSuspendedDays(noticePeriod, blocking.periods);
  if (suspendedDayCount === 0) {
    if (blocking.periods.length > 0)
      steps.push({ code: 'noSuspension', values: { ...noticePeriod } });
    return { ...dismissal, steps, warnings };
  }
  const endDate = getMonthEndDate(addDays(noticePeriod.endDate, suspendedDayCount));
  steps.push({
    code: 'suspension',
    values: { startDate: noticePeriod.startDate, suspendedDayCount, endDate },
  });
  return { ...dismissal, suspendedDayCount, endDate, steps, warnings };
}

function addBlockingWarnings(
  noticeWarnings: readonly Warning[],
  absences: readonly Absence[],
  blocking: BlockingPeriods,
): Warning[] {
  const warnings = [...noticeWarnings];
  // This one can reverse the result, so it comes first.
  if (blocking.isQuotaExhaustedBeforeAnniversary)
    warnings.unshift({ code: 'quotaBeforeAnniversary' });
  if (absences.some(isIncapacity)) warnings.push({ code: 'workplaceIncapacity' });
  return [...warnings, { code: 'payDuration' }, { code: 'otherParentLeave' }];
}

function createVoidNotice(facts: NoticeFacts, blockingPeriod: Period): VoidEmploymentNotice {
  const { serviceYear, isInProbation, probationEndDate, ordinaryEndDate, articleIds } = facts;
  const earliestNewNoticeDate = addDays(blockingPeriod.endDate, 1);
  return {
    status: 'void',
    serviceYear,
    isInProbation,
    probationEndDate,
    ordinaryEndDate,
    blockingPeriodEndDate: blockingPeriod.endDate,
    earliestNewNoticeDate,
    steps: [...facts.steps, { code: 'noticeVoid' }],
    warnings: [
      { code: 'offerWork' },
      { code: 'blockingFirstDay', values: { date: earliestNewNoticeDate } },
      ...facts.warnings,
    ],
    articleIds,
  };
}
