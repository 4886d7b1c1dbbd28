import { createRentChangeInput } from '../../../../content/calculators/createRentChangeInput';
import { rentCheckForm } from '../../../../content/calculators/rentCheckForm';
import type { Figure } from '../../../common/calculators/Headline';
import {
  calculateRentChange,
  type RentTotal,
} from '../../../domain/calculators/calculateRentChange';
import { formatFrancs, formatPercentChange } from '../../../domain/calculators/decimals';
import { createRefusal } from '../../../domain/calculators/explanation';
import { checkReferenceRate } from '../../../domain/calculators/referenceRate';
import { formatMoney } from '../../../domain/money';
import { defineCalculator, type Translate } from '../Calculator';

export const rentChange = defineCalculator({
  form: rentCheckForm,
  getOutcome(values, t) {
    const input = createRentChangeInput(values);
    if (!input) return createRefusal('missingReferenceRate');
    const result = calculateRentChange(input);
    if (result.status === 'unsupported') return result;

    const { demandedRent } = values;
    const { oldReferenceRate, newReferenceRate } = input;
    const details: Figure[] = [];
    if (demandedRent && result.newNetRent !== null) {
      details.push(createDemandFigure(t, demandedRent, Math.round(result.newNetRent * 100)));
    }
    if (result.withFlatCosts.totalPercent !== result.totalPercent) {
      details.push(createRentFigure(t('figures.flatCostRent'), result.withFlatCosts));
    }
    const warnings = [
      ...checkReferenceRate('newRateDiffers', newReferenceRate, values.calculationDate),
      ...checkReferenceRate('oldRateDiffers', oldReferenceRate, values.lastFixingDate),
      // The risk of asking for a reduction does not concern a tenant who already faces an increase.
      ...result.warnings.filter(({ code }) => !demandedRent || code !== 'increaseRisk'),
    ];
    // A request for a reduction does not meet the deadline for contesting an increase (OR 270b).
    const allowsReduction = !demandedRent && result.totalPercent < 0;
    return {
      status: 'summary',
      headline: createRentFigure(t('figures.newRent'), result),
      details,
      explanation: { ...result, warnings },
      template: {
        templateId: allowsReduction ? 'rent-reduction-request' : 'rent-increase-challenge',
        extraInputs: { oldReferenceRate, includesCalculation: true },
      },
    };
  },
});

function createRentFigure(label: string, { newNetRent, totalPercent }: RentTotal): Figure {
  const change = formatPercentChange(totalPercent);
  return newNetRent === null
    ? { label, value: change }
    : { label, value: formatFrancs(newNetRent), note: change };
}

function createDemandFigure(t: Translate, demandedCents: number, calculatedCents: number): Figure {
  const excessCents = demandedCents - calculatedCents;
  return {
    label: t('figures.demandedRent'),
    value: formatMoney(demandedCents),
    note:
      excessCents > 0
        ? t('figures.excessRent', { amount: formatMoney(excessCents) })
        : t('figures.noExcessRent'),
  };
}
