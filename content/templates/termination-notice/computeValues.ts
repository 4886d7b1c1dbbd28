import { calculateEmploymentNotice } from '../../../src/domain/calculators/calculateEmploymentNotice';
import { getWorkingDayOnOrBefore } from '../../../src/domain/calculators/holidays';
import { findLeaseEnd } from '../../../src/domain/calculators/leaseTerms';
import {
  getLaterDate,
  getMonthEndDate,
  getTermEndDate,
  getTermStartDate,
} from '../../../src/domain/calculators/periods';
import { addDays, type CalendarDate } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import { createAbsence } from '../../calculators/absencesField';
import { createLeaseTerms } from '../../calculators/leaseTermsFields';
import type { fields } from './fields';

/** VVG 35a I. */
const MIN_POLICY_YEAR_COUNT = 3;
const POLICY_NOTICE_MONTHS = 3;

type Values = FormValues<typeof fields>;

/** A value is undefined where it does not apply to the variant or the calculator refuses the case. */
interface Notice {
  noticeEndDate: CalendarDate | undefined;
  /** The day by which the notice should arrive for noticeEndDate to hold. */
  arrivalDate: CalendarDate | undefined;
  /** The end of employment after a suspension of the notice period. */
  extendedEndDate: CalendarDate | undefined;
  /** The first safe day of receipt, if noticeReceiptDate is blocked. */
  unblockedDate: CalendarDate | undefined;
  isInProbation: boolean;
  isUncertain: boolean;
  isLate: boolean;
}

const EMPTY_NOTICE: Notice = {
  noticeEndDate: undefined,
  arrivalDate: undefined,
  extendedEndDate: undefined,
  unblockedDate: undefined,
  isInProbation: false,
  isUncertain: false,
  isLate: false,
};

export function computeValues(values: Values) {
  const { spouseName, coTenants } = values;
  return {
    ...EMPTY_NOTICE,
    ...computeNotice(values),
    hasSeparateSpouseSignature:
      spouseName !== undefined && coTenants.every(({ name }) => name !== spouseName),
  };
}

function computeNotice(values: Values): Partial<Notice> {
  const { noticeGivenBy, noticeReceiptDate } = values;
  if (!noticeReceiptDate) return {};
  switch (noticeGivenBy) {
    case 'tenant':
    case 'landlord':
      return computeLeaseNotice(values, noticeReceiptDate);
    case 'employee':
    case 'employer':
      return computeEmploymentNotice(values, noticeGivenBy, noticeReceiptDate);
    case 'policyholder':
      return computePolicyNotice(values, noticeReceiptDate);
    case 'customer':
      return computeContractNotice(values, noticeReceiptDate);
  }
}

function computeLeaseNotice(values: Values, receiptDate: CalendarDate): Partial<Notice> {
  const { propertyType, endDates, statedEndDate = receiptDate } = values;
  if (!propertyType || !endDates) return {};
  const terms = createLeaseTerms({ ...values, propertyType, endDates });
  let leaseEnd = findLeaseEnd(terms, receiptDate);
  while (leaseEnd.endDate < statedEndDate) {
    leaseEnd = findLeaseEnd(terms, addDays(leaseEnd.latestReceiptDate, 1));
  }
  return {
    noticeEndDate: leaseEnd.endDate,
    arrivalDate: selectArrivalDate(leaseEnd.latestReceiptDate, receiptDate),
  };
}

function computeEmploymentNotice(
  values: Values,
  noticeGivenBy: 'employee' | 'employer',
  receiptDate: CalendarDate,
): Partial<Notice> {
  const { employmentStartDate, statedEndDate } = values;
  if (!employmentStartDate) return {};
  const calculateNotice = (noticeReceiptDate: CalendarDate) =>
    calculateEmploymentNotice({
      ...values,
      employmentStartDate,
      noticeGivenBy,
      noticeReceiptDate,
      statedEndDate: statedEndDate && getMonthEndDate(statedEndDate),
      absences: values.absences.map(createAbsence),
    });
  const notice = calculateNotice(receiptDate);
  // Contested: the day after a blocking period may still be blocked, so it counts as blocked here.
  const voidNotice = [notice, calculateNotice(addDays(receiptDate, -1))].find(
    result => result.status === 'void',
  );
  if (voidNotice) return { unblockedDate: addDays(voidNotice.earliestNewNoticeDate, 1) };
  if (notice.status !== 'valid') return {};
  return {
    noticeEndDate: notice.ordinaryEndDate,
    // A later receipt can fall into a longer notice period or a blocking period.
    arrivalDate: receiptDate,
    extendedEndDate: notice.suspendedDayCount > 0 ? notice.endDate : undefined,
    isInProbation: notice.isInProbation,
    isUncertain: notice.warnings.some(({ code }) => code === 'quotaBeforeAnniversary'),
  };
}

function computePolicyNotice(
  { policyStartDate }: Values,
  receiptDate: CalendarDate,
): Partial<Notice> {
  if (!policyStartDate) return {};
  for (let yearCount = MIN_POLICY_YEAR_COUNT; ; yearCount += 1) {
    const notice = computeFixedEndNotice(
      getTermEndDate(policyStartDate, yearCount * 12),
      POLICY_NOTICE_MONTHS,
      receiptDate,
    );
    if (!notice.isLate) return notice;
  }
}

function computeContractNotice(
  { contractEndDate, contractNoticeMonths }: Values,
  receiptDate: CalendarDate,
): Partial<Notice> {
  if (!contractEndDate) return {};
  const notice = computeFixedEndNotice(contractEndDate, contractNoticeMonths ?? 0, receiptDate);
  return contractNoticeMonths === undefined ? { ...notice, arrivalDate: receiptDate } : notice;
}

function computeFixedEndNotice(
  endDate: CalendarDate,
  noticeMonths: number,
  receiptDate: CalendarDate,
): Partial<Notice> {
  const latestReceiptDate = addDays(getTermStartDate(endDate, noticeMonths), -1);
  return {
    noticeEndDate: endDate,
    arrivalDate: selectArrivalDate(latestReceiptDate, receiptDate),
    isLate: receiptDate > latestReceiptDate,
  };
}

/** Returns the last working day that is in time, but no day before the planned receiptDate. */
function selectArrivalDate(
  latestReceiptDate: CalendarDate,
  receiptDate: CalendarDate,
): CalendarDate {
  return getLaterDate(getWorkingDayOnOrBefore(latestReceiptDate), receiptDate);
}
