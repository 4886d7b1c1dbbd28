import { createLeaseTerms } from '../../../../content/calculators/leaseTermsFields';
import { rentIncreaseTimingForm } from '../../../../content/calculators/rentIncreaseTimingForm';
import { calculateRentIncreaseTiming } from '../../../domain/calculators/calculateRentIncreaseTiming';
import { formatDate } from '../../../domain/calendarDate';
import { defineCalculator } from '../Calculator';
import { createChallengeTemplate } from '../templateLinks';
import { findFollowUpDeadline } from './findFollowUpDeadline';

export const rentIncreaseTiming = defineCalculator({
  form: rentIncreaseTimingForm,
  getOutcome(values, t) {
    const result = calculateRentIncreaseTiming({ ...values, ...createLeaseTerms(values) });
    if (result.status === 'unsupported') return result;
    return {
      status: 'summary',
      headline:
        result.status === 'valid'
          ? { label: t('figures.increaseStart'), value: formatDate(result.earliestEffectiveDate) }
          : { label: t('figures.increase'), value: t('figures.void') },
      explanation: result,
      deadline: findFollowUpDeadline({
        deadlineType: 'rentIncreaseChallenge',
        deliveryDate: values.receiptDate,
      }),
      template: createChallengeTemplate('rent-increase-challenge', values.receiptDate, {
        includesTiming: true,
      }),
    };
  },
});
