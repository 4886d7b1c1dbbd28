import { LINE_FIELDS } from '../../../content/invoices/fields';
import { VAT_RATES } from '../../../content/vat/vatRates';
import type { CalendarDate } from '../calendarDate';
import { defineForm, type FormInputs } from '../forms/FormDefinition';
import type { LocalizedText } from '../forms/localizedText';
import { parseForm } from '../forms/parseForm';
import {
  calculateLineCents,
  calculateTotals,
  getPricing,
  MAX_AMOUNT_CENTS,
  type Totals,
} from './calculateTotals';
import type { InvoiceLine } from './Invoice';

const AMOUNT_TOO_LARGE: LocalizedText = [
  'The amount is too large.',
  'Der Betrag ist zu hoch.',
  'Le montant est trop élevé.',
  'L’importo è troppo alto.',
  'Сумма слишком велика.',
  'Iznos je prevelik.',
];

export const LINE_FORM = defineForm({
  fields: LINE_FIELDS,
  checkValues: ({ qty, unitPrice }) =>
    Math.abs(qty * unitPrice) > MAX_AMOUNT_CENTS
      ? [{ path: 'unitPrice', severity: 'error', message: AMOUNT_TOO_LARGE }]
      : [],
});

export interface PricedLine {
  description: string;
  quantity: number;
  unitPriceCents: number;
  /** In percent; 0 for an exempt line or a sender who is not registered. */
  vatRate: number;
  amountCents: number;
}

export interface PricedLines extends Totals {
  /** The totals cover only these. */
  validLines: PricedLine[];
  hasInvalidLine: boolean;
}

/** Lines are immutable, so a keystroke in a long invoice parses only the line that it changes. */
const cachedLines = new WeakMap<
  InvoiceLine,
  { isVatRegistered: boolean; pricedLine: PricedLine | null }
>();

/** Returns null for an incomplete or invalid line. */
export function priceLine(line: InvoiceLine, isVatRegistered: boolean): PricedLine | null {
  const cachedLine = cachedLines.get(line);
  if (cachedLine?.isVatRegistered === isVatRegistered) return cachedLine.pricedLine;
  const { values } = parseForm(LINE_FORM, isVatRegistered ? line : { ...line, vatRate: '0' });
  const pricedLine = values && {
    description: values.description,
    quantity: values.qty,
    unitPriceCents: values.unitPrice,
    vatRate: values.vatRate,
    amountCents: calculateLineCents(values.qty, values.unitPrice),
  };
  cachedLines.set(line, { isVatRegistered, pricedLine });
  return pricedLine;
}

export function priceLines(lines: readonly InvoiceLine[], inputs: FormInputs): PricedLines {
  const pricing = getPricing(inputs);
  const validLines = lines
    .map(line => priceLine(line, pricing.isVatRegistered))
    .filter(line => line !== null);
  return {
    ...calculateTotals(validLines, pricing),
    validLines,
    hasInvalidLine: lines.length === 0 || validLines.length < lines.length,
  };
}

/** An exempt line has the rate 0, which raises no warning. */
export function hasUnknownVatRate({ vatGroups }: Totals, date: CalendarDate): boolean {
  const knownRates = VAT_RATES.filter(rate => date <= (rate.validUntilDate ?? date)).map(rate =>
    Number(rate.percent),
  );
  return vatGroups.some(group => !knownRates.includes(group.vatRate));
}
