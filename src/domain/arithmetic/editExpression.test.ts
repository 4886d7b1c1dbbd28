import { appendKey, formatExpression } from './editExpression';

test.each([
  ['starts a fraction with zero', '. 5', '0.5'],
  ['ignores a second decimal point', '1 . 2 . 3', '1.23'],
  ['drops a leading zero', '0 0 7', '7'],
  ['replaces an operator with the next', '1 + * 2', '1*2'],
  ['allows a negative factor', '1 * - 2', '1*-2'],
  ['ignores a leading multiplication', '* 2', '2'],
  ['closes an open parenthesis', '() 1 + 2 ()', '(1+2)'],
  ['multiplies by a parenthesis that follows a number', '2 () 3', '2*(3'],
])('%s', (_behaviour, keys, expected) => {
  expect(keys.split(' ').reduce(appendKey, '')).toBe(expected);
});

test('formats digit groups and operator symbols', () => {
  expect(formatExpression('1200.12345*-3')).toBe('1’200.12345 × −3');
});
