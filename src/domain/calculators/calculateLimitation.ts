import type { CalendarDate } from '../calendarDate';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type Step,
  type Warning,
} from './explanation';
import { getWorkingDayOnOrAfter } from './holidays';
import { addYears, getEarlierDate, sortByDate } from './periods';

const GENERAL_YEAR_COUNT = 10;
const BUILDING_WARRANTY_YEAR_COUNT = 5;

export const CLAIM_TYPES = [
  'general',
  'periodic',
  'employeeWage',
  'craftsmanWork',
  'retailSale',
  'professionalFee',
  'tort',
  'unjustEnrichment',
  'personalInjury',
  'saleWarranty',
  'workWarranty',
  'lossCertificate',
] as const;
export type ClaimType = (typeof CLAIM_TYPES)[number];

export const LIMITATION_EVENT_TYPES = [
  'reminder',
  'partialPayment',
  'acknowledgement',
  'signedAcknowledgement',
  'debtEnforcement',
  'conciliationRequest',
  'judgment',
] as const;

interface ClaimRule {
  /** Counted from startDate. */
  yearCount: number;
  /** Counted from knowledgeDate. The earlier end applies. */
  knowledgeYearCount?: number;
  isWarranty?: boolean;
  articleIds: string[];
}

const FIVE_YEAR_RULE: ClaimRule = { yearCount: 5, articleIds: ['OR 128', 'OR 130'] };

export const CLAIM_RULES: Record<ClaimType, ClaimRule> = {
  general: { yearCount: GENERAL_YEAR_COUNT, articleIds: ['OR 127', 'OR 130'] },
  periodic: FIVE_YEAR_RULE,
  employeeWage: FIVE_YEAR_RULE,
  craftsmanWork: FIVE_YEAR_RULE,
  retailSale: FIVE_YEAR_RULE,
  professionalFee: FIVE_YEAR_RULE,
  tort: { yearCount: 10, knowledgeYearCount: 3, articleIds: ['OR 60'] },
  unjustEnrichment: { yearCount: 10, knowledgeYearCount: 3, articleIds: ['OR 67'] },
  personalInjury: { yearCount: 20, knowledgeYearCount: 3, articleIds: ['OR 60', 'OR 128a'] },
  saleWarranty: { yearCount: 2, isWarranty: true, articleIds: ['OR 210', 'OR 201'] },
  workWarranty: { yearCount: 2, isWarranty: true, articleIds: ['OR 371', 'OR 367'] },
  lossCertificate: { yearCount: 20, articleIds: ['SchKG 149a'] },
};

export interface LimitationInput {
  claimType: ClaimType;
  /** The due date, the harmful act, the delivery, or the issue of the loss certificate. */
  startDate: CalendarDate;
  knowledgeDate?: CalendarDate;
  /** A warranty for a building or for goods built into one. */
  isBuilding?: boolean;
  events?: readonly { type: (typeof LIMITATION_EVENT_TYPES)[number]; date: CalendarDate }[];
  cantonalHolidays?: readonly CalendarDate[];
}

export interface Limitation extends Explanation {
  status: 'valid';
  /** A creditor acts before this day. */
  nominalEndDate: CalendarDate;
  /** nominalEndDate moved to a working day (OR 132, 78). */
  lastDate: CalendarDate;
  /** The day a debtor can rely on: lastDate, but on ten years where OR 128 could be disputed. */
  debtorLastDate: CalendarDate;
}

/** Returns the last day before a claim is time-barred. */
export function calculateLimitation(input: LimitationInput): Limitation | Refusal {
  const { claimType, startDate, knowledgeDate, events = [] } = input;
  const laterDates = [knowledgeDate ?? startDate, ...events.map(event => event.date)];
  if (laterDates.some(date => date < startDate)) return createRefusal('dateOrder');

  const rule = CLAIM_RULES[claimType];
  const yearCount =
    rule.isWarranty && input.isBuilding ? BUILDING_WARRANTY_YEAR_COUNT : rule.yearCount;
  const period = countPeriod(input, { ...rule, yearCount });
  const isContested = rule === FIVE_YEAR_RULE;
  const debtorLastDate = isContested
    ? countPeriod(input, CLAIM_RULES.general).lastDate
    : period.lastDate;

  const warnings: Warning[] = [];
  if (debtorLastDate !== period.lastDate)
    warnings.push({ code: 'shortPeriodContested', values: { date: debtorLastDate } });
  if (rule.knowledgeYearCount && !knowledgeDate) warnings.push({ code: 'knowledgeUnknown' });
  if (rule.isWarranty) warnings.push({ code: 'reportDefects' });
  warnings.push({ code: 'mustPlead' });
  return {
    status: 'valid',
    ...period,
    debtorLastDate,
    warnings,
    articleIds: [...rule.articleIds, 'OR 132', 'OR 135', 'OR 137', 'OR 142'],
  };
}

function countPeriod(input: LimitationInput, { yearCount, knowledgeYearCount }: ClaimRule) {
  const { startDate, knowledgeDate, events = [], cantonalHolidays } = input;
  let endDate = addYears(startDate, yearCount);
  const steps: Step[] = [
    { code: 'limitationPeriod', values: { count: yearCount, startDate, endDate } },
  ];
  if (knowledgeYearCount && knowledgeDate) {
    const knowledgeEndDate = addYears(knowledgeDate, knowledgeYearCount);
    endDate = getEarlierDate(endDate, knowledgeEndDate);
    steps.push({ code: 'knowledgePeriod', values: { endDate: knowledgeEndDate } });
  }

  let restartYearCount = knowledgeYearCount ?? yearCount;
  for (const { type, date } of sortByDate(events, event => event.date)) {
    if (type === 'reminder') {
      steps.push({ code: 'reminder', values: { date } });
    } else if (date > getWorkingDayOnOrAfter(endDate, cantonalHolidays)) {
      steps.push({ code: 'lateInterruption', values: { date } });
    } else {
      // OR 137 II. It does not shorten the twenty years of a loss certificate.
      if (type === 'signedAcknowledgement' || type === 'judgment') {
        restartYearCount = Math.max(restartYearCount, GENERAL_YEAR_COUNT);
      }
      endDate = addYears(date, restartYearCount);
      steps.push({ code: 'interruption', values: { date, endDate } });
    }
  }

  const lastDate = getWorkingDayOnOrAfter(endDate, cantonalHolidays);
  if (lastDate !== endDate) steps.push({ code: 'nextWorkingDay', values: { date: lastDate } });
  return { nominalEndDate: endDate, lastDate, steps };
}
