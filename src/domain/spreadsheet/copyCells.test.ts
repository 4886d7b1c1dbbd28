import {
  enterCells,
  getFormulaAt,
  getResultAt,
  requireSuccess,
  toRange,
} from '../../../test/support/workbooks';
import { copyCells, fillCells, pasteCells } from './copyCells';
import { getSheet, updateSheet, type Workbook } from './Workbook';

function copyAndPaste(workbook: Workbook, source: string, target: string) {
  return pasteCells(
    workbook,
    0,
    toRange(target),
    copyCells(getSheet(workbook, 0), toRange(source)),
  );
}

test('paste moves only the relative parts of references', () => {
  const workbook = requireSuccess(copyAndPaste(enterCells({ B2: '=A1+$A1+A$1+$A$1' }), 'B2', 'C4'));
  expect(getFormulaAt(workbook, 'C4')).toBe('B3+$A3+B$1+$A$1');
});

test('a reference that is pasted off the sheet becomes #REF!', () => {
  expect(
    getResultAt(requireSuccess(copyAndPaste(enterCells({ B2: '=A1' }), 'B2', 'B1')), 'B1'),
  ).toBe('#REF!');
});

test('paste refuses to hide a value under a merged cell', () => {
  const workbook = updateSheet(enterCells({ A1: '1', B1: '2' }), 0, {
    mergedRanges: [toRange('A2:B2')],
  });
  expect(copyAndPaste(workbook, 'A1:B1', 'A2')).toEqual({ error: 'merged-cells' });
});

test('one cell can be pasted into a merged cell', () => {
  const workbook = updateSheet(enterCells({ A1: '1' }), 0, { mergedRanges: [toRange('A2:B2')] });
  expect(getResultAt(requireSuccess(copyAndPaste(workbook, 'A1', 'A2:B2')), 'A2')).toBe(1);
});

test('paste refuses a selection past the cell limit', () => {
  expect(copyAndPaste(enterCells({ A1: '1' }), 'A1', 'A1:Z100000')).toEqual({
    error: 'too-many-cells',
  });
});

test('fill down repeats the first row of the selection', () => {
  const workbook = requireSuccess(
    fillCells(enterCells({ B1: '=A1*2' }), 0, toRange('B1:B3'), 'row'),
  );
  expect(getFormulaAt(workbook, 'B3')).toBe('A3*2');
});

test('fill right on one cell copies its left neighbour', () => {
  const workbook = requireSuccess(fillCells(enterCells({ A2: '=A1' }), 0, toRange('B2'), 'column'));
  expect(getFormulaAt(workbook, 'B2')).toBe('B1');
});
