import fc from 'fast-check';
import {
  addVat,
  createOperation,
  type Operation,
  removeVat,
  roundAmount,
} from './amountOperations';
import type { CalculationResult } from './evaluateExpression';

function getResult({ evaluation }: Operation): CalculationResult {
  if ('errorCode' in evaluation) throw new Error(`Unexpected errorCode=${evaluation.errorCode}`);
  return evaluation;
}

const createAmount = (expression: string) => getResult(createOperation(expression));
const formatResult = (operation: Operation) => getResult(operation).value.toFixed();

const amountArbitrary = fc.integer().map(cents => createAmount(`${cents}/100`));
const rateArbitrary = fc.constantFrom('8.1', '2.6', '3.8');

test('adds 8.1 % VAT to 200', () => {
  expect(formatResult(addVat(createAmount('200'), '8.1'))).toBe('216.2');
});

test('removing VAT reverses adding it', () => {
  fc.assert(
    fc.property(amountArbitrary, rateArbitrary, (netAmount, ratePercent) => {
      const grossAmount = getResult(addVat(netAmount, ratePercent));
      expect(formatResult(removeVat(grossAmount, ratePercent))).toBe(netAmount.value.toFixed());
    }),
  );
});

test('adding VAT reverses removing it', () => {
  fc.assert(
    fc.property(amountArbitrary, rateArbitrary, (grossAmount, ratePercent) => {
      const netAmount = getResult(removeVat(grossAmount, ratePercent));
      expect(formatResult(addVat(netAmount, ratePercent))).toBe(grossAmount.value.toFixed());
    }),
  );
});

test.each([
  ['2.025', '2.05'],
  ['2.0249', '2'],
  ['-1.075', '-1.1'],
])('rounds %s to %s', (amount, expected) => {
  expect(formatResult(roundAmount(createAmount(amount)))).toBe(expected);
});
