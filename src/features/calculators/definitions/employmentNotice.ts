import { createAbsence } from '../../../../content/calculators/absencesField';
import { employmentNoticeForm } from '../../../../content/calculators/employmentNoticeForm';
import { calculateEmploymentNotice } from '../../../domain/calculators/calculateEmploymentNotice';
import { getWorkingDayOnOrBefore } from '../../../domain/calculators/holidays';
import { type CalendarDate, formatDate } from '../../../domain/calendarDate';
import { defineCalculator, type FollowUpDeadline, type Summary } from '../Calculator';
import { findFollowUpDeadline } from './findFollowUpDeadline';

export const employmentNotice = defineCalculator({
  form: employmentNoticeForm,
  getOutcome(values, t) {
    const result = calculateEmploymentNotice({
      ...values,
      absences: values.absences.map(createAbsence),
    });
    if (result.status === 'unsupported') return result;

    const figures =
      result.status === 'valid'
        ? { headline: { label: t('figures.employmentEnd'), value: formatDate(result.endDate) } }
        : {
            headline: { label: t('figures.notice'), value: t('figures.void') },
            details: [
              { label: t('figures.newNotice'), value: formatDate(result.earliestNewNoticeDate) },
            ],
          };
    const summary: Summary = { status: 'summary', ...figures, explanation: result };
    if (values.noticeGivenBy === 'employee')
      return { ...summary, template: { templateId: 'termination-notice' } };
    return {
      ...summary,
      deadline: findObjectionDeadline(result.ordinaryEndDate, values.statedEndDate),
      template: { templateId: 'dismissal-objection' },
      alternativeTemplate:
        result.status === 'valid' ? { templateId: 'termination-notice' } : undefined,
    };
  },
});

/** Recommends objecting by statedEndDate if the employer named an earlier day than the law allows. */
function findObjectionDeadline(
  ordinaryEndDate: CalendarDate,
  statedEndDate = ordinaryEndDate,
): FollowUpDeadline | undefined {
  const deadline = findFollowUpDeadline({
    deadlineType: 'abusiveDismissalObjection',
    eventDate: ordinaryEndDate,
  });
  return deadline && statedEndDate < ordinaryEndDate
    ? { ...deadline, recommendedDate: getWorkingDayOnOrBefore(statedEndDate) }
    : deadline;
}
