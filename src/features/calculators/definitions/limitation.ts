import { limitationForm } from '../../../../content/calculators/limitationForm';
import { calculateLimitation } from '../../../domain/calculators/calculateLimitation';
import { getWorkingDayOnOrBefore } from '../../../domain/calculators/holidays';
import { addDays, formatDate } from '../../../domain/calendarDate';
import { defineCalculator } from '../Calculator';

export const limitation = defineCalculator({
  form: limitationForm,
  getOutcome(values, t) {
    const result = calculateLimitation(values);
    if (result.status === 'unsupported') return result;

    const { nominalEndDate, lastDate, debtorLastDate } = result;
    if (values.role === 'debtor') {
      return {
        status: 'summary',
        headline: { label: t('figures.timeBarredAfter'), value: formatDate(debtorLastDate) },
        details:
          lastDate === debtorLastDate
            ? []
            : [{ label: t('figures.fiveYearEnd'), value: formatDate(lastDate) }],
        explanation: result,
        template: { templateId: 'debt-collector-dispute' },
      };
    }
    return {
      status: 'summary',
      headline: { label: t('figures.actBefore'), value: formatDate(nominalEndDate) },
      explanation: result,
      deadline: {
        title: t('figures.limitationDeadline'),
        recommendedDate: getWorkingDayOnOrBefore(addDays(nominalEndDate, -1)),
        deadlineDate: lastDate,
        delivery: null,
      },
      template: { templateId: 'debt-enforcement-request' },
    };
  },
});
