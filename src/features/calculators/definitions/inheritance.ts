import Big from 'big.js';
import { inheritanceForm } from '../../../../content/calculators/inheritanceForm';
import { calculateInheritance } from '../../../domain/calculators/calculateInheritance';
import { formatMoney } from '../../../domain/money';
import { defineCalculator } from '../Calculator';
import { createWillTemplate } from '../templateLinks';

export const inheritance = defineCalculator({
  form: inheritanceForm,
  getOutcome(values, t) {
    const family = {
      ...values,
      children: [
        ...repeatItem({ isAlive: true }, values.livingChildCount),
        ...values.predeceasedChildren,
      ],
      siblings: [
        ...repeatItem('full', values.fullSiblingCount),
        ...repeatItem('paternalHalf', values.paternalHalfSiblingCount),
        ...repeatItem('maternalHalf', values.maternalHalfSiblingCount),
      ],
    };
    const result = calculateInheritance(family);
    if (result.status === 'unsupported') return result;

    const { estateValue } = values;
    const formatShare = (share: string) =>
      estateValue ? `${share} (${formatShareAmount(share, estateValue)})` : share;
    return {
      status: 'summary',
      headline: {
        label: t('figures.disposableShare'),
        value: result.disposableShare === '1' ? t('figures.wholeEstate') : result.disposableShare,
        note: estateValue ? formatShareAmount(result.disposableShare, estateValue) : undefined,
      },
      details: result.heirList.map(
        ({ relation, position, parentPosition, statutoryShare, compulsoryPortion }) => ({
          label: t(`heirs.${relation}`, { position, parentPosition }),
          value: t('figures.statutoryShare', { share: formatShare(statutoryShare) }),
          note:
            compulsoryPortion === '0'
              ? t('figures.noCompulsoryPortion')
              : t('figures.compulsoryPortion', { share: formatShare(compulsoryPortion) }),
        }),
      ),
      explanation: result,
      template: createWillTemplate(family),
    };
  },
});

function repeatItem<const Item>(item: Item, count = 0): Item[] {
  return Array.from({ length: count }, () => item);
}

function formatShareAmount(share: string, estateCents: number): string {
  const [numerator = '0', denominator = '1'] = share.split('/');
  return formatMoney(new Big(estateCents).times(numerator).div(denominator).round().toNumber());
}
