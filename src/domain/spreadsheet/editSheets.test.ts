import { enterCells, getFormulaAt, getResultAt } from '../../../test/support/workbooks';
import { addSheet, deleteSheet, isValidSheetName, renameSheet } from './editSheets';

const WORKBOOK = enterCells({ A1: '=Sheet1!A1' }, addSheet(enterCells({ A1: '7' }), 'Sheet'), 1);

test.each(["Jan '27 net", '2027', 'Q1', 'Übersicht', 'Лист1', 'a-b'])(
  'a reference follows the new sheet name %s',
  name => {
    expect(getResultAt(renameSheet(WORKBOOK, 0, name), 'A1', 1)).toBe(7);
  },
);

test('a reference to a deleted sheet becomes #REF!', () => {
  expect(getFormulaAt(deleteSheet(WORKBOOK, 0), 'A1')).toBe('#REF!');
});

test.each(['sheet2', 'a/b', "'a", 'x'.repeat(32)])('rejects the sheet name %s', name => {
  expect(isValidSheetName(WORKBOOK, 0, name)).toBe(false);
});
