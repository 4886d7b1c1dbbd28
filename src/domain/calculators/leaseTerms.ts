import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import type { Explanation, RefusalReason } from './explanation';
import {
  countCompletedMonths,
  getLaterDate,
  getMonth,
  getMonthEndDate,
  getTermEndDate,
  getTermStartDate,
} from './periods';

export const PROPERTY_TYPES = [
  'dwelling',
  'businessPremises',
  'furnishedRoom',
  'parkingSpace',
] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

const SHORT_NOTICE_DAY_COUNT = 14;

/** A noticeMonths of 0 stands for SHORT_NOTICE_DAY_COUNT days. */
const STATUTORY_TERMS = {
  dwelling: { noticeMonths: 3, cycleMonths: 3, articleId: 'OR 266c' },
  businessPremises: { noticeMonths: 6, cycleMonths: 3, articleId: 'OR 266d' },
  furnishedRoom: { noticeMonths: 0, cycleMonths: 1, articleId: 'OR 266e' },
  parkingSpace: { noticeMonths: 0, cycleMonths: 1, articleId: 'OR 266e' },
};

export interface LeaseTerms {
  propertyType: PropertyType;
  /** The months (1 to 12) at whose end the contract or local custom lets the lease end. */
  terminationMonths?: readonly number[];
  /** Required without terminationMonths: the statutory cycles start on this day. */
  leaseStartDate?: CalendarDate;
  /** The agreed notice period. One below the statutory minimum is ignored. */
  noticeMonths?: number;
  /** The first day on which the contract lets the lease end. */
  minimumTermEndDate?: CalendarDate;
}

export interface LeaseEnd {
  endDate: CalendarDate;
  latestReceiptDate: CalendarDate;
}

export function findLeaseTermsError({
  terminationMonths = [],
  leaseStartDate,
  noticeMonths = 0,
}: LeaseTerms): RefusalReason | null {
  if (terminationMonths.length === 0 && !leaseStartDate) return 'missingEndDates';
  const hasInvalidMonth = terminationMonths.some(
    month => !Number.isInteger(month) || month < 1 || month > 12,
  );
  return hasInvalidMonth || !Number.isInteger(noticeMonths) ? 'outOfRange' : null;
}

/** Returns the first end date for which receipt on receiptDate is in time (OR 266a). */
export function findLeaseEnd(terms: LeaseTerms, receiptDate: CalendarDate): LeaseEnd {
  let endDate = getEndDateOnOrAfter(
    terms,
    getLaterDate(receiptDate, terms.minimumTermEndDate ?? receiptDate),
  );
  while (getLatestReceiptDate(terms, endDate) < receiptDate) {
    endDate = getEndDateOnOrAfter(terms, addDays(endDate, 1));
  }
  return { endDate, latestReceiptDate: getLatestReceiptDate(terms, endDate) };
}

export function explainNoticePeriod(terms: LeaseTerms): Explanation {
  const noticeMonths = getNoticeMonths(terms);
  const isAgreedPeriodTooShort = (terms.noticeMonths ?? noticeMonths) < noticeMonths;
  return {
    steps: [
      noticeMonths === 0
        ? { code: 'noticeDays' }
        : { code: 'noticeMonths', values: { count: noticeMonths } },
    ],
    warnings: isAgreedPeriodTooShort ? [{ code: 'shortNoticeIgnored' }] : [],
    articleIds: ['OR 266a', STATUTORY_TERMS[terms.propertyType].articleId],
  };
}

function getNoticeMonths({ propertyType, noticeMonths = 0 }: LeaseTerms): number {
  return Math.max(noticeMonths, STATUTORY_TERMS[propertyType].noticeMonths);
}

function getLatestReceiptDate(terms: LeaseTerms, endDate: CalendarDate): CalendarDate {
  const noticeMonths = getNoticeMonths(terms);
  if (noticeMonths === 0) return addDays(endDate, -SHORT_NOTICE_DAY_COUNT);
  return addDays(getTermStartDate(endDate, noticeMonths), -1);
}

function getEndDateOnOrAfter(terms: LeaseTerms, date: CalendarDate): CalendarDate {
  const { propertyType, terminationMonths = [], leaseStartDate, minimumTermEndDate } = terms;
  if (date === minimumTermEndDate) return date;

  if (terminationMonths.length === 0 && leaseStartDate) {
    const { cycleMonths } = STATUTORY_TERMS[propertyType];
    const completedMonthCount = Math.max(0, countCompletedMonths(leaseStartDate, date));
    const cycleNumber = Math.floor(completedMonthCount / cycleMonths) + 1;
    return getTermEndDate(leaseStartDate, cycleNumber * cycleMonths);
  }
  const monthOffsets = terminationMonths.map(month => (month - getMonth(date) + 12) % 12);
  return getMonthEndDate(addMonths(date, Math.min(...monthOffsets)));
}
