import fc from 'fast-check';
import { getNextNumber } from './getNextNumber';

test.each([
  ['', '2027', '2027-001'],
  ['2027-009', '2027', '2027-010'],
  ['RE-999', '2027', 'RE-1000'],
  ['14/2027', '2027', '15/2027'],
  ['R2026-041', '2026', 'R2027-001'],
  ['1041', '2026', '1042'],
])('follows "%s" of %s with %s', (lastNumber, lastYear, expected) => {
  expect(getNextNumber({ lastNumber, lastYear, currentYear: '2027', usedNumbers: new Set() })).toBe(
    expected,
  );
});

test('never returns a used number', () => {
  fc.assert(
    fc.property(fc.string(), lastNumber => {
      const input = {
        lastNumber,
        lastYear: '2026',
        currentYear: '2027',
        usedNumbers: new Set([lastNumber]),
      };
      input.usedNumbers.add(getNextNumber(input));
      return !input.usedNumbers.has(getNextNumber(input));
    }),
  );
});
