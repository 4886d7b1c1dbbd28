import type { CalculatedWorkbook } from '../formulas/createCalculator';
import { sumNumbers } from '../formulas/functions/collectNumbers';
import type { CellResult } from '../formulas/values';
import {
  type CellPosition,
  type CellRange,
  containsCell,
  formatRange,
  getCellCount,
} from './cellRange';
import { forEachCell, getSheet } from './Workbook';

/** Returns a SUM of the numbers directly above or left of a cell, or an open one if there are none. */
export function createSumInput(
  { getResult }: CalculatedWorkbook,
  sheetIndex: number,
  { rowIndex, columnIndex }: CellPosition,
): string {
  let top = rowIndex;
  while (typeof getResult(sheetIndex, top - 1, columnIndex) === 'number') top -= 1;
  if (top < rowIndex)
    return `=SUM(${formatRange({ top, bottom: rowIndex - 1, left: columnIndex, right: columnIndex })})`;
  let left = columnIndex;
  while (typeof getResult(sheetIndex, rowIndex, left - 1) === 'number') left -= 1;
  if (left < columnIndex)
    return `=SUM(${formatRange({ top: rowIndex, bottom: rowIndex, left, right: columnIndex - 1 })})`;
  return '=SUM(';
}

/** Returns the sum of the visible numbers in range, or null with fewer than two or with an error. */
export function sumSelection(
  { workbook, getResult }: CalculatedWorkbook,
  sheetIndex: number,
  range: CellRange,
): number | null {
  if (getCellCount(range) === 1) return null;
  const sheet = getSheet(workbook, sheetIndex);
  const results: CellResult[] = [];
  forEachCell(sheet, (_, rowIndex, columnIndex) => {
    if (
      !containsCell(range, rowIndex, columnIndex) ||
      sheet.rows[rowIndex]?.isHidden ||
      sheet.columns[columnIndex]?.isHidden
    )
      return;
    results.push(getResult(sheetIndex, rowIndex, columnIndex));
  });
  const numbers = results.filter(result => typeof result === 'number');
  return numbers.length < 2 || results.some(result => result instanceof Error)
    ? null
    : sumNumbers(numbers);
}
