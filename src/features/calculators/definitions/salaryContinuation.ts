import { salaryContinuationForm } from '../../../../content/calculators/salaryContinuationForm';
import {
  calculateSalaryContinuation,
  type SalaryContinuation,
} from '../../../domain/calculators/calculateSalaryContinuation';
import { formatDate } from '../../../domain/calendarDate';
import { defineCalculator, type Summary, type Translate } from '../Calculator';

export const salaryContinuation = defineCalculator({
  form: salaryContinuationForm,
  getOutcome({ scale, ...values }, t) {
    if (scale !== 'bernOrZurich') {
      const result = calculateSalaryContinuation({ ...values, scale });
      return result.status === 'unsupported' ? result : createSummary(result, t);
    }

    // The sources disagree on the scale of ZG and GR: show both, and lead with the shorter one.
    const bern = calculateSalaryContinuation({ ...values, scale: 'bern' });
    const zurich = calculateSalaryContinuation({ ...values, scale: 'zurich' });
    if (bern.status === 'unsupported') return bern;
    if (zurich.status === 'unsupported') return zurich;
    return {
      ...createSummary(bern.lastPaidDate <= zurich.lastPaidDate ? bern : zurich, t),
      details: [
        { label: t('figures.bernScale'), value: formatDate(bern.lastPaidDate) },
        { label: t('figures.zurichScale'), value: formatDate(zurich.lastPaidDate) },
      ],
    };
  },
});

function createSummary(result: SalaryContinuation, t: Translate): Summary {
  return {
    status: 'summary',
    headline: { label: t('figures.lastPaidDay'), value: formatDate(result.lastPaidDate) },
    explanation: result,
  };
}
