import fc from 'fast-check';
import { enterCells, getResultAt } from '../../../../test/support/workbooks';
import { FUNCTIONS } from '.';

const EXPENSES = enterCells({
  ...{ A1: 'Rent', B1: '1800', C1: '15.01.2026' },
  ...{ A2: 'Food', B2: '40.5', C2: '03.02.2026' },
  ...{ A3: 'Rent', B3: '1900', C3: '15.02.2026' },
  ...{ A4: 'Total', B4: '=SUBTOTAL(9;B1:B3)' },
});

function evaluateFormula(formula: string) {
  return getResultAt(enterCells({ H9: `=${formula}` }, EXPENSES), 'H9');
}

test.each([
  ['-2^2', 4],
  ['0.1+0.2=0.3', true],
  ['0.1+0.2-0.3', 0],
  ['"rent"=A1', true],
  ['"1\'000"+1', 1001],
  ['1/0', '#DIV/0!'],
  ['A1+1', '#VALUE!'],
  ['SQRT(-1)', '#NUM!'],
  ['Missing!A1', '#REF!'],
  ['unknownName', '#NAME?'],
  ['A1:A2 B1:B2', '#NULL!'],
  ['ROUND(1.005,2)', 1.01],
  ['ROUND(-2.5,0)', -3],
  ['MROUND(1.075,0.05)', 1.1],
  ['CEILING(12.31,0.05)', 12.35],
  ['MOD(-3,2)', 1],
  ['SUM(A1:B3)', 3740.5],
  ['SUBTOTAL(9,B1:B4)', 3740.5],
  ['AGGREGATE(14,6,B1:B3/(A1:A3="Rent"),2)', 1800],
  ['SUMIF(A:A,"R*",B:B)', 3700],
  ['SUMIFS(B1:B3,A1:A3,"Rent",C1:C3,">=01.02.2026")', 1900],
  ['COUNTBLANK(A:A)', 1_048_572],
  ['SUMPRODUCT((MONTH(C1:C3)=2)*B1:B3)', 1940.5],
  ['MAX(IF(A1:A3="Food",B1:B3))', 40.5],
  ['RANK(B1,B1:B3)', 2],
  ['VLOOKUP("food",A:B,2,FALSE)', 40.5],
  ['VLOOKUP("none",A:B,2,FALSE)', '#N/A'],
  ['LOOKUP(55,{0,50,70},{"low","mid","high"})', 'mid'],
  ['INDEX(A1:A3,MATCH(40.5,B1:B3,0))', 'Food'],
  ['XLOOKUP("Rent",A1:A3,B1:B3,0,0,-1)', 1900],
  ['SUM(OFFSET(B1,1,0,2,1))', 1940.5],
  ['INDIRECT("B"&2)', 40.5],
  ['TEXTJOIN("/",TRUE,SORT(UNIQUE(A1:A3)))', 'Food/Rent'],
  ['SUM(TAKE(FILTER(B1:B3,A1:A3="Rent"),-1))', 1900],
  ['CONCAT(CHOOSECOLS(HSTACK(A1:A2,B1:B2),-1))', '180040.5'],
  ['INDEX(FREQUENCY(B1:B3,{100,1850}),2)', 1],
  ['TREND({2,4,6},{1,2,3},4)', 8],
  ['LET(net,B1,net*2)', 3600],
  ['IF(TRUE,1,CUBEVALUE(1))', 1],
  ['TEXT(C1,"TT.MM.JJJJ")', '15.01.2026'],
  ['TEXT(TODAY(),"yyyy-mm-dd")', '2027-01-08'],
  ['PROPER("hans MÜLLER")', 'Hans Müller'],
  ['DAY(EDATE(DATE(2024,1,31),1))', 29],
  ['DATEDIF(DATE(1980,5,31),C1,"Y")', 45],
  ['NETWORKDAYS(C1,C3,C2)', 21],
  ['ISOWEEKNUM(DATE(2027,1,1))', 53],
  ['ROUND(PMT(0.02/12,240,500000),2)', -2529.42],
])('=%s is %p', (formula, expected) => {
  expect(evaluateFormula(formula)).toBe(expected);
});

test('no function throws or returns a non-finite number for any arguments', () => {
  const argument = fc.constantFrom(
    '',
    '0',
    '-1',
    '2.5',
    '3',
    '1E+300',
    '""',
    '"a*"',
    'TRUE',
    '#N/A',
    'A1:C3',
    'B:B',
    'Z9',
    '{1,2}',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...FUNCTIONS.keys()),
      fc.array(argument, { maxLength: 6 }),
      (name, args) => {
        const result = evaluateFormula(`${name}(${args.join(';')})`);
        expect(typeof result !== 'number' || Number.isFinite(result)).toBe(true);
      },
    ),
    { numRuns: 3_000 },
  );
});
