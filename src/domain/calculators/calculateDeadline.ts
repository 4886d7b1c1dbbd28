import type { CalendarDate } from '../calendarDate';
import {
  countDays,
  countDaysWithCourtHolidays,
  countDaysWithEnforcementHolidays,
  type CountedPeriod,
  countMonths,
} from './countDeadlinePeriod';
import { DEADLINE_RULES, type DeadlineType, type Delivery } from './deadlineRules';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type Step,
  type Warning,
} from './explanation';
import { findServiceDate, type Receipt } from './findServiceDate';
import { getWorkingDayOnOrAfter, getWorkingDayOnOrBefore, isWorkingDay } from './holidays';

export const MAX_COURT_DAY_COUNT = 365;

export interface DeadlineInput extends Receipt {
  deadlineType: DeadlineType;
  /** The handover of the premises, the end of employment, or the day the death became known. */
  eventDate?: CalendarDate | null;
  isOrdinaryMail?: boolean;
  /** The period that a civil court has set. */
  dayCount?: number;
  procedure?: 'summary' | 'conciliation' | 'simplified' | 'ordinary';
  /** The year in which the new health insurance premium applies. */
  premiumYear?: number;
  cantonalHolidays?: readonly CalendarDate[];
}

export interface Deadline extends Explanation {
  status: 'valid';
  /** Day 0 of the period; null for a health insurance cancellation. */
  triggerDate: CalendarDate | null;
  deadlineDate: CalendarDate;
  /** The last working day on or before deadlineDate. */
  recommendedDate: CalendarDate;
  delivery: Delivery;
  /** True if counted from letterDate: the true deadline is on this day or later. */
  isEarliest: boolean;
}

/** `notServed`: a payment order that has not been handed over starts no period. */
export type DeadlineResult = Deadline | { status: 'notServed'; articleIds: string[] } | Refusal;

interface Trigger {
  date: CalendarDate;
  steps: Step[];
  isEarliest: boolean;
}

export function calculateDeadline(input: DeadlineInput): DeadlineResult {
  const { deadlineType, eventDate, attemptDate, collectedDate, firstCollectionDate } = input;
  const rule = DEADLINE_RULES[deadlineType];
  if (rule.trigger === 'fixedDate') return calculateFixedDeadline(input);
  if (
    attemptDate &&
    [collectedDate, firstCollectionDate].some(date => date && date < attemptDate)
  ) {
    return createRefusal('dateOrder');
  }

  const trigger =
    rule.trigger === 'event' ? findEventTrigger(eventDate) : findReceiptTrigger(input);
  if (trigger) return calculateForwardDeadline(input, trigger);
  return rule.trigger === 'handover' && attemptDate
    ? { status: 'notServed', articleIds: ['SchKG 64', 'SchKG 72', 'SchKG 74'] }
    : createRefusal('missingInput');
}

function findEventTrigger(date: DeadlineInput['eventDate']): Trigger | null {
  return date ? { date, steps: [{ code: 'event', values: { date } }], isEarliest: false } : null;
}

function findReceiptTrigger(input: DeadlineInput): Trigger | null {
  const { deadlineType, isOrdinaryMail, cantonalHolidays } = input;
  const service = findServiceDate(input, DEADLINE_RULES[deadlineType].trigger);
  if (!service) return null;
  const steps: Step[] = [{ code: service.basis, values: { date: service.date } }];
  const isEarliest = service.basis === 'letterDate';

  // ZPO 142 Ibis has no counterpart in the other procedures.
  if (
    deadlineType === 'civilCourt' &&
    isOrdinaryMail &&
    !isWorkingDay(service.date, cantonalHolidays)
  ) {
    const date = getWorkingDayOnOrAfter(service.date, cantonalHolidays);
    return { date, steps: [...steps, { code: 'ordinaryMail', values: { date } }], isEarliest };
  }
  return { date: service.date, steps, isEarliest };
}

function calculateForwardDeadline(input: DeadlineInput, trigger: Trigger): DeadlineResult {
  const { delivery, articleIds } = DEADLINE_RULES[input.deadlineType];
  const period = countPeriod(input, trigger.date);
  if (!period) return createRefusal('outOfRange');

  const deadlineDate = getWorkingDayOnOrAfter(period.lastDate, input.cantonalHolidays);
  const steps = [...trigger.steps, ...period.steps];
  if (deadlineDate !== period.lastDate)
    steps.push({ code: 'nextWorkingDay', values: { date: deadlineDate } });
  const warnings = [...listServiceWarnings(input), ...period.warnings];
  if (!input.cantonalHolidays?.length) warnings.push({ code: 'cantonalHolidays' });
  return {
    status: 'valid',
    triggerDate: trigger.date,
    deadlineDate,
    recommendedDate: deadlineDate,
    delivery,
    isEarliest: trigger.isEarliest,
    steps,
    warnings,
    articleIds,
  };
}

function listServiceWarnings({ deadlineType, attemptDate }: DeadlineInput): Warning[] {
  if (deadlineType === 'paymentOrderObjection') return [{ code: 'objectToday' }];
  return deadlineType === 'penaltyOrderObjection' && attemptDate
    ? [{ code: 'serviceExpected' }]
    : [];
}

/** Returns null if the period depends on input.dayCount and that is missing or out of range. */
function countPeriod(input: DeadlineInput, triggerDate: CalendarDate): CountedPeriod | null {
  const { monthCount, dayCount = input.dayCount ?? 0, recess } = DEADLINE_RULES[input.deadlineType];
  if (monthCount) return countMonths(triggerDate, monthCount);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_COURT_DAY_COUNT) return null;
  if (recess === 'enforcement') {
    return countDaysWithEnforcementHolidays(triggerDate, dayCount, input.cantonalHolidays);
  }
  const isExemptProcedure = input.procedure === 'conciliation' || input.procedure === 'summary';
  return recess === 'court' && !isExemptProcedure
    ? countDaysWithCourtHolidays(triggerDate, dayCount)
    : countDays(triggerDate, dayCount);
}

function calculateFixedDeadline(input: DeadlineInput): DeadlineResult {
  const { deadlineType, eventDate, premiumYear, cantonalHolidays } = input;
  const isHealthInsurance = deadlineType === 'healthInsuranceCancellation';
  const date = isHealthInsurance ? premiumYear && `${premiumYear - 1}-11-30` : eventDate;
  if (!date) return createRefusal('missingInput');

  const { delivery, articleIds } = DEADLINE_RULES[deadlineType];
  const recommendedDate = getWorkingDayOnOrBefore(date, cantonalHolidays);
  const steps: Step[] = [{ code: 'arrivalDate', values: { date } }];
  if (recommendedDate !== date)
    steps.push({ code: 'previousWorkingDay', values: { date: recommendedDate } });
  return {
    status: 'valid',
    triggerDate: isHealthInsurance ? null : date,
    deadlineDate: isHealthInsurance ? recommendedDate : date,
    recommendedDate,
    delivery,
    isEarliest: false,
    steps,
    warnings: [{ code: 'postEarly' }],
    articleIds,
  };
}
