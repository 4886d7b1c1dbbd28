import Big from 'big.js';
import { formatPercentChange, roundToHundredths } from './decimals';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type RefusalReason,
  type Step,
  type Warning,
} from './explanation';

const RATE_STEP = 0.25;
const MAX_REFERENCE_RATE = 20;
const INFLATION_SHARE_PERCENT = 40;
const COMMON_FLAT_COST_PERCENT_PER_YEAR = 0.5;
const RENT_ROUNDING_STEP = 0.05;
/** The consumer price index of December 2025 on each base, named by the year of its base month. */
const DECEMBER_2025_INDEX_BY_BASE = { '2020': 106.9, '2025': 100 };
/** A lower inflation component (an index fall above 2.5 %) suggests values on different bases. */
const MIN_PLAUSIBLE_INFLATION_PERCENT = -1;

type PriceIndexBase = keyof typeof DECEMBER_2025_INDEX_BY_BASE;

/** Rates are in percent and netRent is in francs. The old values are those of the last rent fixing. */
export interface RentChangeInput {
  /** Only `ordinary`, the default, is computed. */
  rentType?: 'ordinary' | 'indexedRent' | 'steppedRent' | 'controlledRent' | 'renovation';
  oldReferenceRate: number;
  newReferenceRate: number;
  netRent?: number;
  oldPriceIndex?: number;
  newPriceIndex?: number;
  /** Without both bases, the index values are taken to share one. */
  oldPriceIndexBase?: PriceIndexBase;
  newPriceIndexBase?: PriceIndexBase;
  costPercentPerYear?: number;
  costMonthCount?: number;
}

export interface RentTotal {
  costPercent: number;
  totalPercent: number;
  /** Null without netRent. */
  newNetRent: number | null;
}

export interface RentChange extends RentTotal, Explanation {
  status: 'valid';
  referenceRatePercent: number;
  inflationPercent: number;
  /** The result with the flat cost rate of 0.5 % a year that many conciliation authorities accept. */
  withFlatCosts: RentTotal;
}

/** Returns the permitted change of a net rent (OR 269a lit. b and e; VMWG 12, 12a, 13, 16). */
export function calculateRentChange(input: RentChangeInput): RentChange | Refusal {
  const refusalReason = findRefusalReason(input);
  if (refusalReason) return createRefusal(refusalReason);

  const { oldReferenceRate, newReferenceRate, costPercentPerYear = 0, costMonthCount = 0 } = input;
  const referenceRatePercent = calculateReferenceRatePercent(oldReferenceRate, newReferenceRate);
  const inflationPercent = calculateInflationPercent(input);
  const basePercent = new Big(referenceRatePercent).plus(inflationPercent);
  const total = calculateTotal(input, basePercent, costPercentPerYear);
  const withFlatCosts = calculateTotal(input, basePercent, COMMON_FLAT_COST_PERCENT_PER_YEAR);

  const steps: Step[] = [
    {
      code: 'referenceRate',
      values: {
        oldReferenceRate,
        newReferenceRate,
        change: formatPercentChange(referenceRatePercent),
      },
    },
    { code: 'inflation', values: { change: formatPercentChange(inflationPercent) } },
    {
      code: 'costs',
      values: {
        costPercentPerYear,
        costMonthCount,
        change: formatPercentChange(total.costPercent),
      },
    },
    { code: 'rentTotal', values: { change: formatPercentChange(total.totalPercent) } },
  ];
  const warnings: Warning[] = [];
  if (total.totalPercent > 0 || withFlatCosts.totalPercent > 0)
    warnings.push({ code: 'increaseRisk' });
  if (inflationPercent < MIN_PLAUSIBLE_INFLATION_PERCENT) warnings.push({ code: 'priceIndexBase' });
  if (input.oldPriceIndex === undefined) warnings.push({ code: 'inflationOmitted' });
  warnings.push({ code: 'flatCosts' }, { code: 'landlordDefences' });
  const articleIds = ['OR 269a', 'OR 270a', 'VMWG 12', 'VMWG 13', 'VMWG 16'];
  return {
    status: 'valid',
    referenceRatePercent,
    inflationPercent,
    ...total,
    withFlatCosts,
    steps,
    warnings,
    articleIds,
  };
}

function findRefusalReason(input: RentChangeInput): RefusalReason | null {
  const {
    rentType = 'ordinary',
    oldPriceIndex,
    newPriceIndex,
    netRent,
    costMonthCount = 0,
  } = input;
  const rates = [input.oldReferenceRate, input.newReferenceRate];
  if (rentType !== 'ordinary') return rentType;
  if (rates.some(rate => rate < 0 || rate > MAX_REFERENCE_RATE)) return 'outOfRange';
  if (rates.some(rate => !Number.isInteger(rate / RATE_STEP))) return 'referenceRateStep';
  if ((oldPriceIndex === undefined) !== (newPriceIndex === undefined)) return 'missingPriceIndex';
  if ([oldPriceIndex, newPriceIndex, netRent].some(value => value !== undefined && value <= 0))
    return 'outOfRange';
  return costMonthCount < 0 ? 'dateOrder' : null;
}

/** Returns the increase for the quarter-point step that ends at upperRate (VMWG 13 I). */
function getStepPercent(upperRate: number): number {
  if (upperRate <= 5) return 3;
  return upperRate <= 6 ? 2.5 : 2;
}

function calculateReferenceRatePercent(oldRate: number, newRate: number): number {
  let increasePercent = 0;
  // Multiples of 0.25 are exact in binary floating point.
  for (
    let rate = Math.max(oldRate, newRate);
    rate > Math.min(oldRate, newRate);
    rate -= RATE_STEP
  ) {
    increasePercent += getStepPercent(rate);
  }
  if (newRate >= oldRate) return increasePercent;
  // A fall reverses the increase over the same steps. This is practice, not ordinance text.
  return roundToHundredths(new Big(-100).times(increasePercent).div(100 + increasePercent));
}

function calculateInflationPercent(input: RentChangeInput): number {
  const { oldPriceIndex, newPriceIndex, oldPriceIndexBase, newPriceIndexBase } = input;
  if (oldPriceIndex === undefined || newPriceIndex === undefined) return 0;
  const rebasedNewIndex =
    oldPriceIndexBase && newPriceIndexBase
      ? new Big(newPriceIndex)
          .times(DECEMBER_2025_INDEX_BY_BASE[oldPriceIndexBase])
          .div(DECEMBER_2025_INDEX_BY_BASE[newPriceIndexBase])
      : new Big(newPriceIndex);
  return roundToHundredths(
    rebasedNewIndex.minus(oldPriceIndex).times(INFLATION_SHARE_PERCENT).div(oldPriceIndex),
  );
}

function calculateTotal(
  { netRent, costMonthCount = 0 }: RentChangeInput,
  basePercent: Big,
  costPercentPerYear: number,
): RentTotal {
  const costPercent = roundToHundredths(new Big(costPercentPerYear).times(costMonthCount).div(12));
  const totalPercent = roundToHundredths(basePercent.plus(costPercent));
  if (netRent === undefined) return { costPercent, totalPercent, newNetRent: null };
  const exactRent = new Big(totalPercent).plus(100).times(netRent).div(100);
  const newNetRent = exactRent
    .div(RENT_ROUNDING_STEP)
    .round(0, Big.roundHalfUp)
    .times(RENT_ROUNDING_STEP)
    .toNumber();
  return { costPercent, totalPercent, newNetRent };
}
