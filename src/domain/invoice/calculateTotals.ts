import Big from 'big.js';
import type { FormInputs } from '../forms/FormDefinition';

/** The largest amount of a QR bill. */
export const MAX_AMOUNT_CENTS = 99_999_999_999;
const VAT_STEP_CENTS = { CHF: 5, EUR: 1 };

export interface Pricing {
  currency: keyof typeof VAT_STEP_CENTS;
  isVatRegistered: boolean;
  isVatIncluded: boolean;
}

export interface VatGroup {
  /** In percent. */
  vatRate: number;
  /** The sum of the lines with this rate. */
  baseCents: number;
  vatCents: number;
}

export interface Totals {
  subtotalCents: number;
  /** One for each rate above 0, the highest first. */
  vatGroups: VatGroup[];
  totalCents: number;
}

/** Reads unparsed inputs, so that totals are available while the form is incomplete. */
export function getPricing(inputs: FormInputs): Pricing {
  return {
    currency: inputs.currency === 'EUR' ? 'EUR' : 'CHF',
    isVatRegistered: inputs.isVatRegistered === true,
    isVatIncluded: inputs.isVatIncluded === true,
  };
}

/** Rounds half up to a cent, so that the printed lines add up to the printed subtotal. */
export function calculateLineCents(quantity: number, unitPriceCents: number): number {
  return new Big(quantity).times(unitPriceCents).round(0, Big.roundHalfUp).toNumber();
}

export function calculateTotals(
  lines: readonly { amountCents: number; vatRate: number }[],
  pricing: Pricing,
): Totals {
  let subtotalCents = 0;
  const baseCentsByRate = new Map<number, number>();
  for (const { amountCents, vatRate } of lines) {
    subtotalCents += amountCents;
    baseCentsByRate.set(vatRate, (baseCentsByRate.get(vatRate) ?? 0) + amountCents);
  }
  const vatGroups = [...baseCentsByRate]
    .filter(([vatRate]) => pricing.isVatRegistered && vatRate > 0)
    .map(([vatRate, baseCents]) => ({
      vatRate,
      baseCents,
      vatCents: calculateVatCents(baseCents, vatRate, pricing),
    }))
    .sort((first, second) => second.vatRate - first.vatRate);
  const vatCents = vatGroups.reduce((sum, group) => sum + group.vatCents, 0);
  return {
    subtotalCents,
    vatGroups,
    totalCents: subtotalCents + (pricing.isVatIncluded ? 0 : vatCents),
  };
}

/** Rounds half up to CHF 0.05 or EUR 0.01. */
function calculateVatCents(
  baseCents: number,
  vatRate: number,
  { currency, isVatIncluded }: Pricing,
): number {
  const stepCents = VAT_STEP_CENTS[currency];
  const basePercent = new Big(100).plus(isVatIncluded ? vatRate : 0);
  const stepCount = new Big(baseCents).times(vatRate).div(basePercent.times(stepCents));
  return stepCount.round(0, Big.roundHalfUp).times(stepCents).toNumber();
}
