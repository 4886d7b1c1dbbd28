import fc from 'fast-check';
import { evaluateExpression } from './evaluateExpression';

function getResult(expression: string): string {
  const evaluation = evaluateExpression(expression);
  return 'value' in evaluation ? evaluation.value.toFixed() : evaluation.errorCode;
}

test.each([
  ['adds decimals exactly', '0.1+0.2', '0.3'],
  ['multiplies before adding', '2+3*4', '14'],
  ['evaluates equal operators from the left', '8/4/2-1-1', '-1'],
  ['evaluates parentheses first', '(2+3)*4', '20'],
  ['closes open parentheses', '2*(3+4', '14'],
  ['negates a factor', '2*-3', '-6'],
  ['adds a percentage of the preceding sum', '150+50+10%', '220'],
  ['multiplies by a percentage', '200*10%', '20'],
  ['hides the residue of a periodic fraction', '1/3*3', '1'],
  ['shows no negative zero', '-0*5', '0'],
  ['reports a division by zero', '1/(2-2)', 'division-by-zero'],
  ['reports a trailing operator', '1+', 'incomplete'],
  ['reports a result of 16 digits', '999999999*999999999', 'overflow'],
])('%s', (_behaviour, expression, expected) => {
  expect(getResult(expression)).toBe(expected);
});

test('agrees with BigInt on integers', () => {
  const operand = fc.bigInt({ min: -99_999n, max: 99_999n });
  fc.assert(
    fc.property(operand, operand, operand, operand, (a, b, c, d) => {
      expect(getResult(`${a}-${b}*(${c}+${d})`)).toBe(`${a - b * (c + d)}`);
    }),
  );
});

test('returns a number or an error code for any input', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.+-*/()% x') }), expression => {
      expect(getResult(expression)).toMatch(
        /^(-?\d+(\.\d+)?|incomplete|division-by-zero|overflow)$/,
      );
    }),
  );
});
