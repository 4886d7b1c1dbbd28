import fc from 'fast-check';
import {
  createRows,
  enterCells,
  getResultAt,
  TIME_MS,
  toPosition,
} from '../../../test/support/workbooks';
import { addSheet } from '../spreadsheet/editSheets';
import { type CalculatedWorkbook, calculateWorkbook, createCalculator } from './createCalculator';

test('reads a cell of another sheet', () => {
  const workbook = enterCells(
    { A1: '=Sheet1!A1*2' },
    addSheet(enterCells({ A1: '21' }), 'Sheet'),
    1,
  );
  expect(getResultAt(workbook, 'A1', 1)).toBe(42);
});

test('a chain of 10,000 cells does not overflow the stack', () => {
  const workbook = createRows(10_000, row => [
    row === 1 ? { value: 1 } : { formula: `A${row - 1}+1` },
  ]);
  expect(getResultAt(workbook, 'A10000')).toBe(10_000);
});

test('detects a cycle that is longer than the recursion limit', () => {
  expect(
    getResultAt(
      createRows(100, row => [{ formula: `A${(row % 100) + 1}` }]),
      'A1',
    ),
  ).toBe('circular');
});

test('IFERROR does not hide a cycle', () => {
  expect(getResultAt(enterCells({ A1: '=IFERROR(B1;0)', B1: '=A1' }), 'A1')).toBe('circular');
});

test('a dependant of an unsupported formula is unsupported', () => {
  const workbook = enterCells({ A1: '=WEBSERVICE("x")', A2: '=IFERROR(SUM(A1);0)' });
  expect(getResultAt(workbook, 'A2')).toBe('unsupported');
});

test('a reference to another workbook is unsupported', () => {
  expect(
    getResultAt(
      createRows(1, () => [{ formula: '[1]Sheet1!B1' }]),
      'A1',
    ),
  ).toBe('unsupported');
});

test('an edit does not recalculate an unrelated formula', () => {
  const calculate = createCalculator(TIME_MS);
  const workbook = enterCells({ A1: '=RAND()', B1: '1' });
  const before = calculate(workbook).getResult(0, 0, 0);
  expect(calculate(enterCells({ B1: '2' }, workbook)).getResult(0, 0, 0)).toBe(before);
});

test.each(['=1.1+2.2-3.3', '=0.3-0.1-0.2', '=SUM(1234.55;0.1;0.1)-1234.75'])(
  '%s is exactly zero',
  formula => {
    expect(getResultAt(enterCells({ A1: formula }), 'A1')).toBe(0);
  },
);

test('running totals follow an edit in the middle of their column', () => {
  const calculate = createCalculator(TIME_MS);
  const workbook = createRows(100, row => [{ value: 1 }, { formula: `SUM(A$1:A${row})` }]);
  const listTotals = ({ getResult }: CalculatedWorkbook) =>
    Array.from({ length: 100 }, (_, rowIndex) => getResult(0, rowIndex, 1));
  listTotals(calculate(workbook));
  expect(listTotals(calculate(enterCells({ A51: '0' }, workbook)))).toEqual(
    Array.from({ length: 100 }, (_, rowIndex) => (rowIndex < 50 ? rowIndex + 1 : rowIndex)),
  );
});

test('incremental results equal those of a full calculation after any edits', () => {
  const addresses = ['A1', 'A2', 'A3', 'B1', 'B2', 'B40', 'C1'];
  const address = fc.constantFrom(...addresses);
  const text = fc.oneof(
    fc.constantFrom(
      '',
      '0',
      '1',
      '2',
      '=SUM(B:B)',
      '=SUM(A1:A3)',
      '=SUM(B1:B39)',
      '=SUM(B1:B40)',
      '=COUNT(A1:A50)',
      '=OFFSET(A1;B1;0)',
    ),
    fc.tuple(address, address).map(([first, second]) => `=IF(${first}>1;${second};5)`),
  );
  const listResults = ({ getResult }: CalculatedWorkbook) =>
    addresses
      .map(toPosition)
      .map(({ rowIndex, columnIndex }) => getResult(0, rowIndex, columnIndex));
  fc.assert(
    fc.property(fc.array(fc.tuple(address, text), { minLength: 20, maxLength: 30 }), edits => {
      const calculate = createCalculator(TIME_MS);
      let workbook = enterCells({});
      for (const [editedAddress, editedText] of edits) {
        workbook = enterCells({ [editedAddress]: editedText }, workbook);
        expect(listResults(calculate(workbook))).toEqual(
          listResults(calculateWorkbook(workbook, TIME_MS)),
        );
      }
    }),
  );
});
