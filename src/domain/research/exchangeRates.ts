import Big from 'big.js';
import type { CalendarDate } from '../calendarDate';
import { formatMoney, groupDigits } from '../money';

export interface ExchangeRate {
  /** ISO 4217. */
  currency: string;
  countryName: string;
  /** The number of units that chfPrice buys: 1, 100, 1000 or 10000. */
  unitCount: number;
  /** A decimal string. */
  chfPrice: string;
}

export interface RateTable {
  /** The day on which the rates apply, which follows their publication. */
  date: CalendarDate;
  rates: ExchangeRate[];
}

export const CHF_RATE: ExchangeRate = {
  currency: 'CHF',
  countryName: '',
  unitCount: 1,
  chfPrice: '1',
};

const RATE_DECIMAL_COUNT = 5;

export function findRate(table: RateTable, currency: string): ExchangeRate | undefined {
  return table.rates.find(rate => rate.currency === currency);
}

function convertAmount(amount: number, source: ExchangeRate, target: ExchangeRate): Big {
  return new Big(amount)
    .times(source.chfPrice)
    .times(target.unitCount)
    .div(new Big(target.chfPrice).times(source.unitCount));
}

/** Converts through CHF and rounds once, half up. */
export function convertCents(cents: number, source: ExchangeRate, target: ExchangeRate): number {
  return convertAmount(cents, source, target).round().toNumber();
}

/** Returns, for example, "EUR 100.00 = CHF 94.12". */
export function formatConversion(
  cents: number,
  source: ExchangeRate,
  target: ExchangeRate,
): string {
  const targetCents = convertCents(cents, source, target);
  return `${formatMoney(cents, source.currency)} = ${formatMoney(targetCents, target.currency)}`;
}

/** Returns, for example, "100 JPY = 0.5432 CHF". */
export function formatRate(source: ExchangeRate, target: ExchangeRate): string {
  const price = convertAmount(source.unitCount, source, target).round(RATE_DECIMAL_COUNT).toFixed();
  return `${groupDigits(String(source.unitCount))} ${source.currency} = ${groupDigits(price)} ${target.currency}`;
}
