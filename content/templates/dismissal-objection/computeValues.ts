import { findBlockingPeriods } from '../../../src/domain/calculators/blockingPeriods';
import { calculateDeadline } from '../../../src/domain/calculators/calculateDeadline';
import { calculateEmploymentNotice } from '../../../src/domain/calculators/calculateEmploymentNotice';
import { getEarlierDate, getLaterDate, type Period } from '../../../src/domain/calculators/periods';
import { selectDueDate } from '../../../src/domain/calculators/selectDueDate';
import { addDays, type CalendarDate } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import { createAbsence } from '../../calculators/absencesField';
import { isSpecialLeaveItem } from '../common/employmentNotice';
import type { fields } from './fields';

type Values = FormValues<typeof fields>;

export function computeValues(values: Values, today: CalendarDate) {
  // The calculator refuses special leave, but the objection is due regardless of it.
  const absences = values.absences.filter(item => !isSpecialLeaveItem(item)).map(createAbsence);
  const notice = calculateEmploymentNotice({ ...values, absences, noticeGivenBy: 'employer' });
  if (notice.status === 'unsupported') return {};

  const { noticeReceiptDate, statedEndDate = notice.ordinaryEndDate } = values;
  const endDate = notice.status === 'valid' ? notice.endDate : null;
  const isVoid = notice.status === 'void';
  const isExtended = notice.status === 'valid' && notice.suspendedDayCount > 0;
  const blockingAbsences =
    isVoid || isExtended
      ? listBlockingAbsences(values, {
          startDate: noticeReceiptDate,
          endDate: endDate ?? noticeReceiptDate,
        })
      : [];
  const previousDate = addDays(noticeReceiptDate, -1);
  const previousDayAbsences = listBlockingAbsences(values, {
    startDate: previousDate,
    endDate: previousDate,
  });
  return {
    isVoid,
    isExtended,
    isTooShort: !isVoid && !isExtended && statedEndDate < notice.ordinaryEndDate,
    followsBlockingPeriod: !isVoid && !notice.isInProbation && previousDayAbsences.length > 0,
    isQuotaUncertain: notice.warnings.some(({ code }) => code === 'quotaBeforeAnniversary'),
    isProbationUncertain: notice.warnings.some(({ code }) => code === 'probationExtraDay'),
    isInProbation: notice.isInProbation,
    hasSpecialLeave: values.absences.some(isSpecialLeaveItem),
    hasBlockingIllness: blockingAbsences.some(({ type }) => type === 'illness'),
    blockingAbsences,
    employmentEndDate: endDate,
    ...calculateDeadlines(
      statedEndDate,
      notice.ordinaryEndDate,
      getLaterDate(today, values.signingDate),
    ),
  };
}

/** Returns the absences that block a day of period. The letter discloses no others. */
function listBlockingAbsences({ employmentStartDate, absences }: Values, period: Period) {
  return absences.filter(item =>
    findBlockingPeriods(employmentStartDate, [createAbsence(item)]).periods.some(
      ({ startDate, endDate }) => startDate <= period.endDate && period.startDate <= endDate,
    ),
  );
}

/** Counts from the earlier, unextended end date, which is safe whichever end date prevails. */
function calculateDeadlines(
  statedEndDate: CalendarDate,
  ordinaryEndDate: CalendarDate,
  sendingDate: CalendarDate,
) {
  const safeEndDate = getEarlierDate(statedEndDate, ordinaryEndDate);
  const objection = calculateDeadline({
    deadlineType: 'abusiveDismissalObjection',
    eventDate: sendingDate <= safeEndDate ? safeEndDate : ordinaryEndDate,
  });
  const action = calculateDeadline({
    deadlineType: 'abusiveDismissalAction',
    eventDate: safeEndDate,
  });
  return {
    objectionDate: objection.status === 'valid' ? selectDueDate(objection, sendingDate) : null,
    actionDate: action.status === 'valid' ? action.deadlineDate : null,
    isLate: sendingDate > ordinaryEndDate,
  };
}
