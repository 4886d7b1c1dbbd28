import { defaultInterestForm } from '../../../../content/calculators/defaultInterestForm';
import { calculateDefaultInterest } from '../../../domain/calculators/calculateDefaultInterest';
import { formatFrancs } from '../../../domain/calculators/decimals';
import { formatDate } from '../../../domain/calendarDate';
import { defineCalculator } from '../Calculator';

export const defaultInterest = defineCalculator({
  form: defaultInterestForm,
  getOutcome(values, t) {
    const result = calculateDefaultInterest({
      ...values,
      principal: values.principal / 100,
      payments: values.payments.map(({ date, amount }) => ({ date, amount: amount / 100 })),
    });
    if (result.status === 'unsupported') return result;
    return {
      status: 'summary',
      headline: {
        label: t('figures.outstandingTotal', { date: formatDate(values.endDate) }),
        value: formatFrancs(result.outstandingTotal),
      },
      details: [
        { label: t('figures.totalInterest'), value: formatFrancs(result.totalInterest) },
        {
          label: t('figures.outstandingPrincipal'),
          value: formatFrancs(result.outstandingPrincipal),
        },
      ],
      explanation: result,
      template: result.outstandingTotal > 0 ? { templateId: 'payment-reminder' } : undefined,
    };
  },
});
