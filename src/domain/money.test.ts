import fc from 'fast-check';
import { formatAmount, formatMoney, parseAmountInput, parseDecimalInput } from './money';

test.each(["1'234.50", '1’234.50', '1234,50', '1 234,5', '1.234,50', '1,234.50', 'CHF 1234.50'])(
  'parses "%s" as CHF 1234.50',
  input => {
    expect(parseAmountInput(input)).toBe(123_450);
  },
);

test.each(['Fr. 20.–', '20.-', '20.-- CHF'])('parses "%s" as whole francs', input => {
  expect(parseAmountInput(input)).toBe(2_000);
});

test.each(['1.500', '1,500'])('rejects the ambiguous amount "%s"', input => {
  expect(parseAmountInput(input)).toBeNull();
});

test.each(['', '-', 'abc', '1e5', '12 34', '1.2.3'])('rejects the non-amount "%s"', input => {
  expect(parseAmountInput(input)).toBeNull();
});

test('keeps three decimals of a quantity', () => {
  expect(parseDecimalInput('0,125')).toBe('0.125');
});

test('formats with Swiss group separators', () => {
  expect(formatAmount(-123_456_705)).toBe('-1’234’567.05');
});

test('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(fc.integer(), cents => {
      expect(parseAmountInput(formatMoney(cents))).toBe(cents);
    }),
  );
});
