import {
  type CellPosition,
  type CellRange,
  containsCell,
  containsRange,
  createRange,
  getCellCount,
  intersectRanges,
  SHEET_RANGE,
} from './cellRange';
import { MAX_CELL_COUNT } from './limits';
import { type CellUpdater, countCells, removeContent, setCells } from './setCells';
import { extendTables, synchronizeTableHeaders } from './tables';
import {
  type EditResult,
  getSheet,
  getUsedRange,
  hasContentInRange,
  type Sheet,
  updateSheet,
  type Workbook,
} from './Workbook';

/** Limits a selection of whole rows or columns to the used range. */
export function clipSelection(sheet: Sheet, range: CellRange): CellRange {
  const usedRange = getUsedRange(sheet);
  return {
    ...range,
    bottom:
      range.bottom === SHEET_RANGE.bottom ? Math.max(usedRange.bottom, range.top) : range.bottom,
    right: range.right === SHEET_RANGE.right ? Math.max(usedRange.right, range.left) : range.right,
  };
}

/** Returns the merged range at position, or the cell itself if it is not merged. */
export function getMergedRange(sheet: Sheet, position: CellPosition): CellRange {
  return (
    sheet.mergedRanges.find(range =>
      containsCell(range, position.rowIndex, position.columnIndex),
    ) ?? createRange(position)
  );
}

/** Only the first cell of a merged range is visible, but sums would include the others. */
function hasCoveredContent(sheet: Sheet, mergedRange: CellRange, writtenRange: CellRange): boolean {
  return [
    { ...mergedRange, top: mergedRange.top + 1 },
    { ...mergedRange, left: mergedRange.left + 1 },
  ]
    .flatMap(range => intersectRanges(range, writtenRange) ?? [])
    .some(range => hasContentInRange(sheet, range));
}

/** Replaces the content of range and keeps array formulas, merged cells and tables valid. */
export function writeCells(
  workbook: Workbook,
  sheetIndex: number,
  range: CellRange,
  getNewCell: CellUpdater,
): EditResult {
  if (getCellCount(range) > MAX_CELL_COUNT || !containsRange(SHEET_RANGE, range))
    return { error: 'too-many-cells' };
  const sheet = getSheet(workbook, sheetIndex);
  const arrayRanges = sheet.arrayRanges.filter(arrayRange => !containsRange(range, arrayRange));
  if (arrayRanges.some(arrayRange => intersectRanges(range, arrayRange)))
    return { error: 'array-formula' };

  let result = setCells(workbook, sheetIndex, range, getNewCell);
  const newSheet = getSheet(result, sheetIndex);
  if (sheet.mergedRanges.some(merged => hasCoveredContent(newSheet, merged, range)))
    return { error: 'merged-cells' };
  if (arrayRanges.length < sheet.arrayRanges.length)
    result = updateSheet(result, sheetIndex, { arrayRanges });
  result = synchronizeTableHeaders(extendTables(result, sheetIndex, sheet), sheetIndex);
  return countCells(result) > MAX_CELL_COUNT ? { error: 'too-many-cells' } : result;
}

/** Hidden rows keep their content: the user cannot see that they lie within the selection. */
export function writeVisibleCells(
  workbook: Workbook,
  sheetIndex: number,
  range: CellRange,
  getNewCell: CellUpdater,
): EditResult {
  const { rows, arrayRanges } = getSheet(workbook, sheetIndex);
  return writeCells(workbook, sheetIndex, range, (cell, rowIndex, columnIndex) => {
    const isKept =
      rows[rowIndex]?.isHidden &&
      !arrayRanges.some(arrayRange => containsCell(arrayRange, rowIndex, columnIndex));
    return isKept ? cell : getNewCell(cell, rowIndex, columnIndex);
  });
}

export function clearCells(workbook: Workbook, sheetIndex: number, range: CellRange): EditResult {
  return writeVisibleCells(
    workbook,
    sheetIndex,
    clipSelection(getSheet(workbook, sheetIndex), range),
    removeContent,
  );
}
