import fc from 'fast-check';
import { CHF_RATE, convertCents, formatRate } from './exchangeRates';

const EUR_RATE = { currency: 'EUR', countryName: '', unitCount: 1, chfPrice: '0.945' };
const JPY_RATE = { currency: 'JPY', countryName: '', unitCount: 100, chfPrice: '0.54' };

test('divides by the quoted number of units', () => {
  expect(convertCents(1_000_000, JPY_RATE, CHF_RATE)).toBe(5400);
});

test('rounds half a cent up', () => {
  expect(convertCents(100, EUR_RATE, CHF_RATE)).toBe(95);
});

test('derives a cross rate through CHF', () => {
  expect(formatRate(EUR_RATE, JPY_RATE)).toBe('1 EUR = 175 JPY');
});

test('a conversion into a smaller unit and back returns the amount', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999_999), cents => {
      expect(convertCents(convertCents(cents, CHF_RATE, JPY_RATE), JPY_RATE, CHF_RATE)).toBe(cents);
    }),
  );
});
