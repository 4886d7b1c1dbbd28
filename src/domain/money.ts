import Big from 'big.js';

const CURRENCY_PATTERN = /^(chf|s?fr\.?|eur|€)\s*|\s*(chf|s?fr\.?|franken|eur|€)$/gi;
const WHOLE_FRANCS_SUFFIX = /[.,]\s?[-–—]+$/;
const DECIMAL_PATTERN = /^(-?)(\d{1,3}(?:['’‘`´\s]\d{3})+|\d*)(?:[.,](\d+))?$/;
const COMMA_GROUPED_PATTERN = /^-?\d{1,3}(,\d{3})+\.\d+$/;
const DOT_GROUPED_PATTERN = /^-?\d{1,3}(\.\d{3})+,\d+$/;
const MAX_CENTS = 99_999_999_999;

/** Parses a typed number (1'234.50, 1234,50, 1.234,50) into a plain decimal string. */
export function parseDecimalInput(input: string): string | null {
  const match = DECIMAL_PATTERN.exec(removePunctuationGroups(input.trim().replace(/^[−–]/, '-')));
  if (!match) return null;
  const [, sign = '', integerPart = '', fractionPart] = match;
  if (integerPart === '' && fractionPart === undefined) return null;
  return new Big(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionPart ?? '0'}`).toFixed();
}

/** A comma or dot is a group separator only where the other one follows as the decimal mark. */
function removePunctuationGroups(text: string): string {
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  if (DOT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '');
  return text;
}

/**
 * Parses a typed amount (1'234.50, Fr. 20.–) into cents. Three digits after a dot or comma are
 * rejected, because 1.500 can mean CHF 1.50 or CHF 1’500.
 */
export function parseAmountInput(input: string): number | null {
  const text = input.trim().replace(CURRENCY_PATTERN, '').replace(WHOLE_FRANCS_SUFFIX, '');
  const decimal = /[.,]\d{3,}$/.test(text) ? null : parseDecimalInput(text);
  if (decimal === null) return null;
  const cents = new Big(decimal).times(100).toNumber();
  return Math.abs(cents) <= MAX_CENTS ? cents : null;
}

/** Inserts Swiss group separators into a plain decimal string: 1234.5 becomes 1’234.5. */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, '’'));
}

/** Formats cents as 1’234.50. */
export function formatAmount(cents: number): string {
  return groupDigits(new Big(cents).times('0.01').toFixed(2));
}

/** Formats cents as CHF 1’234.50, with a non-breaking space. */
export function formatMoney(cents: number, currency = 'CHF'): string {
  return `${currency}\u00a0${formatAmount(cents)}`;
}
