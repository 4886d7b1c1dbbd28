import { rentChangeForm } from '../../../../content/calculators/rentChangeForm';
import type { Figure } from '../../../common/calculators/Headline';
import {
  calculateRentChange,
  type RentTotal,
} from '../../../domain/calculators/calculateRentChange';
import { formatFrancs, formatPercentChange } from '../../../domain/calculators/decimals';
import { createRefusal } from '../../../domain/calculators/explanation';
import { countCompletedMonths } from '../../../domain/calculators/periods';
import { findReferenceRate } from '../../../domain/calculators/referenceRate';
import { defineCalculator } from '../Calculator';
import { createRentTemplate } from '../templateLinks';

const CHANGED_INDEX_BASES = { oldPriceIndexBase: '2020', newPriceIndexBase: '2025' } as const;

export const rentChange = defineCalculator({
  form: rentChangeForm,
  getOutcome(values, t) {
    const oldReferenceRate = values.oldReferenceRate ?? findReferenceRate(values.lastFixingDate);
    if (oldReferenceRate === undefined) return createRefusal('missingReferenceRate');
    const result = calculateRentChange({
      ...values,
      ...(values.hasChangedIndexBase && CHANGED_INDEX_BASES),
      oldReferenceRate,
      netRent: values.netRent / 100,
      costMonthCount: countCompletedMonths(values.lastFixingDate, values.calculationDate),
    });
    if (result.status === 'unsupported') return result;

    const { withFlatCosts, totalPercent } = result;
    return {
      status: 'summary',
      headline: createRentFigure(t('figures.newRent'), result),
      details:
        withFlatCosts.totalPercent === totalPercent
          ? []
          : [createRentFigure(t('figures.flatCostRent'), withFlatCosts)],
      explanation: result,
      template: createRentTemplate(totalPercent, oldReferenceRate),
    };
  },
});

function createRentFigure(label: string, { newNetRent, totalPercent }: RentTotal): Figure {
  const change = formatPercentChange(totalPercent);
  return newNetRent === null
    ? { label, value: change }
    : { label, value: formatFrancs(newNetRent), note: change };
}
