import {
  enterCells,
  getResultAt,
  requireSuccess,
  TIME_MS,
  toRange,
} from '../../../test/support/workbooks';
import { calculateWorkbook } from '../formulas/createCalculator';
import { findSortRange, type SortDirection, sortRows } from './sortRows';
import { getSheet } from './Workbook';

const LIST = enterCells({
  ...{ A1: 'Name', B1: 'Amount', C1: 'Double' },
  ...{ A2: 'Zürcher', B2: '10', C2: '=B2*2' },
  ...{ A3: 'Äbi', C3: '=B3*2' },
  ...{ A4: 'meier', B4: '30', C4: '=B4*2' },
  ...{ A5: 'Total', B5: '=SUM(B2:B4)' },
});

function getSortedColumn(columnIndex: number, direction: SortDirection, columnName: string) {
  const options = { sheetIndex: 0, range: toRange('A2:C4'), columnIndex, direction };
  const workbook = requireSuccess(sortRows(calculateWorkbook(LIST, TIME_MS), options));
  return [2, 3, 4].map(rowNumber => getResultAt(workbook, `${columnName}${rowNumber}`));
}

test.each(['B3', 'B:B'])('the selection %s sorts its list without header and total', selection => {
  expect(findSortRange(getSheet(LIST, 0), toRange(selection))).toEqual(toRange('A2:C4'));
});

test('a total that adds single cells is not sorted', () => {
  const sheet = getSheet(enterCells({ B5: '=B2+B3+B4' }, LIST), 0);
  expect(findSortRange(sheet, toRange('B3'))).toEqual(toRange('A2:C4'));
});

test('sorts text regardless of case and accents', () => {
  expect(getSortedColumn(0, 'ascending', 'A')).toEqual(['Äbi', 'meier', 'Zürcher']);
});

test('empty cells come last in descending order too', () => {
  expect(getSortedColumn(1, 'descending', 'B')).toEqual([30, 10, null]);
});

test('a formula keeps referring to its own row', () => {
  expect(getSortedColumn(1, 'descending', 'C')).toEqual([60, 20, 0]);
});
