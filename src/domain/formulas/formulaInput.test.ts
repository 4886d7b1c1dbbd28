import fc from 'fast-check';
import { formatFormulaInput, parseFormulaInput } from './formulaInput';

test.each([
  ['sum(a1;b2)', 'SUM(A1,B2)'],
  ['SUM(1,5)', 'SUM(1,5)'],
  ['RUNDEN(A1*1,081;2)', 'ROUND(A1*1.081,2)'],
  ['A1*1,5', 'A1*1.5'],
  ['SOMME(A1:A3)*8,1%', 'SUM(A1:A3)*8.1%'],
  ['zählenwenn(a1:a3;1)', 'COUNTIF(A1:A3,1)'],
  ['ANZAHL2(A1)', 'COUNTA(A1)'],
  ['сумм(a1:a3)', 'SUM(A1:A3)'],
  ["1'234.50+1’000", '1234.50+1000'],
  ['IF(A1;"a;b";“c”)', 'IF(A1,"a;b","c")'],
  ["'a;b'!a1", "'a;b'!A1"],
  ['SUM({1;2})', 'SUM({1;2})'],
  ['SUM(A1:A3', 'SUM(A1:A3)'],
  ['concat(A1)', '_xlfn.CONCAT(A1)'],
  ['LET(net;1;net)', '_xlfn.LET(_xlpm.net,1,_xlpm.net)'],
  ['[@Amount]*2', 'Costs[[#This Row],[Amount]]*2'],
])('stores =%s as %s', (input, expected) => {
  expect(parseFormulaInput(input, 'Costs')?.formula).toBe(expected);
});

test.each(['', '1+', 'SUM(1))', '"open', '=1', '@A1'])('rejects =%s', input => {
  expect(parseFormulaInput(input)).toBeNull();
});

test('shows a stored formula with semicolons and without its prefix', () => {
  expect(formatFormulaInput('_xlfn.CONCAT(A1,",")')).toBe('=CONCAT(A1;",")');
});

test('never throws for any input', () => {
  const token = fc.constantFrom(...'A1 SUM( ( ) ; , : ! \' " [ ] { } # @ $ + 1 x'.split(' '), ' ');
  fc.assert(
    fc.property(fc.array(token), tokens => {
      expect(() => parseFormulaInput(tokens.join(''))).not.toThrow();
    }),
    { numRuns: 2_000 },
  );
});
