import fc from 'fast-check';
import {
  enterCells,
  getFormulaAt,
  getResultAt,
  shiftColumns,
  shiftRows,
} from '../../../test/support/workbooks';
import { addSheet } from './editSheets';

const LIST = enterCells({ A1: '=SUM(B2:B4)+$B$3', B2: '1', B3: '2', B4: '4', B5: '=SUM(B2:B4)' });

test('an inserted row widens a range and moves an absolute reference', () => {
  expect(getFormulaAt(shiftRows(LIST, 3, 1), 'A1')).toBe('SUM(B2:B5)+$B$4');
});

test('a deleted row narrows a range and breaks a reference to it', () => {
  expect(getFormulaAt(shiftRows(LIST, 3, -1), 'A1')).toBe('SUM(B2:B3)+#REF!');
});

test('an inserted column moves a whole-column reference', () => {
  expect(getFormulaAt(shiftColumns(enterCells({ A1: '=SUM(B:B)' }), 'B', 1), 'A1')).toBe(
    'SUM(C:C)',
  );
});

test('a row inserted directly above a total counts in the total', () => {
  expect(getResultAt(enterCells({ B5: '8' }, shiftRows(LIST, 5, 1)), 'B6')).toBe(15);
});

test('on another sheet, only references to the changed sheet move', () => {
  const workbook = enterCells({ A1: '=Sheet1!B2+B2' }, addSheet(LIST, 'Sheet'), 1);
  expect(getFormulaAt(shiftRows(workbook, 1, 1), 'A1', 1)).toBe('Sheet1!B3+B2');
});

test('text that looks like a reference stays unchanged', () => {
  expect(getFormulaAt(shiftRows(enterCells({ A1: '="B2"&B2' }), 2, 1), 'A1')).toBe('"B2"&B3');
});

test('deleting the rows that were just inserted restores every formula', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 1, max: 3 }),
      (rowNumber, count) => {
        const workbook = shiftRows(shiftRows(LIST, rowNumber, count), rowNumber, -count);
        expect([getFormulaAt(workbook, 'A1'), getFormulaAt(workbook, 'B5')]).toEqual([
          'SUM(B2:B4)+$B$3',
          'SUM(B2:B4)',
        ]);
      },
    ),
  );
});
