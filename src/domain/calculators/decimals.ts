import Big from 'big.js';
import { formatMoney } from '../money';

/** Rounds to 0.01, half away from zero. */
export function roundToHundredths(value: Big): number {
  const roundedValue = value.round(2, Big.roundHalfUp);
  // Big keeps the sign of a negative value that rounds to zero.
  return roundedValue.eq(0) ? 0 : roundedValue.toNumber();
}

/** Formats francs with at most two decimals as CHF 1’234.50. */
export function formatFrancs(francs: Big | number): string {
  return formatMoney(Math.round(Number(francs) * 100));
}

/** Formats a change as +3.00 % or −2.91 %. */
export function formatPercentChange(percent: number): string {
  const sign = percent < 0 ? '−' : '+';
  return `${percent === 0 ? '' : sign}${Math.abs(percent).toFixed(2)}\u00a0%`;
}
