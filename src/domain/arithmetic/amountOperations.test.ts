import Big from 'big.js';
import fc from 'fast-check';
import { addVat, type Operation, removeVat, roundAmount } from './amountOperations';

function getValue({ evaluation }: Operation): Big {
  if ('errorCode' in evaluation) throw new Error(`Unexpected errorCode=${evaluation.errorCode}`);
  return evaluation.value;
}

test('adds 8.1 % VAT to 200', () => {
  expect(getValue(addVat(new Big(200), '8.1')).toFixed()).toBe('216.2');
});

test('removing VAT reverses adding it', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('8.1', '2.6', '3.8'), (cents, ratePercent) => {
      const netAmount = new Big(cents).div(100);
      const grossAmount = getValue(addVat(netAmount, ratePercent));
      expect(getValue(removeVat(grossAmount, ratePercent)).toFixed()).toBe(netAmount.toFixed());
    }),
  );
});

test.each([
  ['2.025', '2.05'],
  ['2.0249', '2'],
  ['-1.075', '-1.1'],
])('rounds %s to %s', (amount, expected) => {
  expect(getValue(roundAmount(new Big(amount))).toFixed()).toBe(expected);
});
