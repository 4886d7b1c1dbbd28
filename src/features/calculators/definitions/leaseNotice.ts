import { leaseNoticeForm } from '../../../../content/calculators/leaseNoticeForm';
import { createLeaseTerms } from '../../../../content/calculators/leaseTermsFields';
import { calculateLeaseNotice } from '../../../domain/calculators/calculateLeaseNotice';
import { formatDate } from '../../../domain/calendarDate';
import { defineCalculator, type Summary } from '../Calculator';
import { createChallengeTemplate } from '../templateLinks';
import { findFollowUpDeadline } from './findFollowUpDeadline';

export const leaseNotice = defineCalculator({
  form: leaseNoticeForm,
  getOutcome(values, t) {
    const result = calculateLeaseNotice({ ...values, ...createLeaseTerms(values) });
    if (result.status === 'unsupported') return result;

    const isValid = result.status === 'valid';
    const headline = isValid
      ? { label: t('figures.leaseEnd'), value: formatDate(result.endDate) }
      : { label: t('figures.notice'), value: t('figures.void') };
    const summary: Summary = { status: 'summary', headline, explanation: result };
    if (values.noticeGivenBy === 'landlord') {
      // OR 273 covers only homes and business premises.
      if (values.propertyType === 'parkingSpace') return summary;
      return {
        ...summary,
        deadline: findFollowUpDeadline({
          deadlineType: 'leaseTerminationChallenge',
          deliveryDate: values.noticeReceiptDate,
        }),
        template: createChallengeTemplate('lease-termination-challenge', values.noticeReceiptDate),
        alternativeTemplate: { templateId: 'termination-notice' },
      };
    }
    return {
      ...summary,
      deadline: isValid
        ? {
            title: t('figures.leaseNoticeDeadline'),
            recommendedDate: result.recommendedReceiptDate,
            deadlineDate: result.latestReceiptDate,
            delivery: 'arrive',
          }
        : undefined,
      template: { templateId: 'termination-notice' },
    };
  },
});
