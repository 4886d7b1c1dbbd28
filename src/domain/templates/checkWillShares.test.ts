import fc from 'fast-check';
import { createFraction } from '../calculators/fraction';
import { parseShare } from './checkWillShares';

test.each(['1/8', ' 2 / 16 ', '⅛', '12.5 %', '12,50%'])('parses %s as one eighth', input => {
  expect(parseShare(input)).toEqual(createFraction(1, 8));
});

test.each(['50', '1/0', 'half', '-1/2'])('rejects %s', input => {
  expect(parseShare(input)).toBeNull();
});

test('never returns a fraction without a positive denominator', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0129/%., ') });
  fc.assert(fc.property(text, input => (parseShare(input)?.denominator ?? 1) > 0));
});
