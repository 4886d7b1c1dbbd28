import { compareScalars } from '../formulas/coercion';
import type { CalculatedWorkbook } from '../formulas/createCalculator';
import { getTableDataRange } from '../formulas/resolveReferences';
import { createFormulaMover, listLocalRanges } from '../formulas/rewriteReferences';
import type { CellResult } from '../formulas/values';
import {
  type CellRange,
  containsRange,
  getColumnCount,
  getRowCount,
  intersectRanges,
} from './cellRange';
import {
  type Cell,
  type EditResult,
  getCell,
  getSheet,
  hasContent,
  hasContentInRange,
  type Sheet,
} from './Workbook';
import { clipSelection, writeCells } from './writeCells';

export type SortDirection = 'ascending' | 'descending';

/**
 * Returns the rows to sort. A selected block is taken as it is. A cell or a column stands for the
 * list around it, without its header and totals, so that rows are never torn apart.
 */
export function findSortRange(sheet: Sheet, selection: CellRange): CellRange {
  const range = clipSelection(sheet, selection);
  if (getRowCount(range) > 1 && getColumnCount(range) > 1) return range;
  const table = sheet.tables.find(candidate => intersectRanges(candidate.range, range));
  if (table) return getTableDataRange(table);

  let { top } = range;
  while (top < range.bottom && !hasContent(getCell(sheet, top, range.left))) top += 1;
  const region = findRegion(sheet, { top, bottom: top, left: range.left, right: range.left });
  const list = { ...region, top: region.top + countHeaderRows(sheet, region) };
  const totalsRowIndex = listRowIndexes(list).find(rowIndex => isTotalsRow(sheet, list, rowIndex));
  return totalsRowIndex === undefined ? list : { ...list, bottom: totalsRowIndex - 1 };
}

/** Grows start until empty rows and columns surround it. */
function findRegion(sheet: Sheet, start: CellRange): CellRange {
  const region = { ...start };
  const hasContentInRow = (index: number) =>
    hasContentInRange(sheet, { ...region, top: index, bottom: index });
  const hasContentInColumn = (index: number) =>
    hasContentInRange(sheet, { ...region, left: index, right: index });
  while (hasContentInColumn(region.left - 1)) region.left -= 1;
  while (hasContentInColumn(region.right + 1)) region.right += 1;
  while (hasContentInRow(region.top - 1)) region.top -= 1;
  while (hasContentInRow(region.bottom + 1)) region.bottom += 1;
  return containsRange(start, region) ? region : findRegion(sheet, region);
}

function listRowIndexes(range: CellRange): number[] {
  return Array.from({ length: getRowCount(range) }, (_, offset) => range.top + offset);
}

function getRowCells(sheet: Sheet, range: CellRange, rowIndex: number): (Cell | undefined)[] {
  return sheet.rows[rowIndex]?.cells.slice(range.left, range.right + 1) ?? [];
}

function isText(cell: Cell | undefined): boolean {
  return typeof cell?.value === 'string';
}

/** A header is text above a column of numbers or, in a list of texts, has its own style. */
function countHeaderRows(sheet: Sheet, region: CellRange): number {
  const rows = listRowIndexes(region).map(rowIndex => getRowCells(sheet, region, rowIndex));
  const isNumeric = (cell: Cell | undefined) => hasContent(cell) && !isText(cell);
  const numericRowOffset = rows.findIndex(cells => cells.some(isNumeric));
  if (numericRowOffset < 0)
    return Number(rows.length > 1 && rows[0]?.[0]?.styleIndex !== rows[1]?.[0]?.styleIndex);
  const isHeader = rows
    .slice(0, numericRowOffset)
    .map(cells =>
      cells.some((cell, offset) => isText(cell) && isNumeric(rows[numericRowOffset]?.[offset])),
    );
  return isHeader.indexOf(true) + 1;
}

/** A totals row has a formula that reads several rows of the list above it in its own column. */
function isTotalsRow(sheet: Sheet, list: CellRange, rowIndex: number): boolean {
  return getRowCells(sheet, list, rowIndex).some((cell, offset) => {
    if (!cell?.formula || rowIndex === list.top) return false;
    const above = {
      top: list.top,
      bottom: rowIndex - 1,
      left: list.left + offset,
      right: list.left + offset,
    };
    const readRanges = listLocalRanges(cell.formula).flatMap(
      range => intersectRanges(range, above) ?? [],
    );
    return new Set(readRanges.flatMap(range => [range.top, range.bottom])).size > 1;
  });
}

/** Errors and then empty cells come last in both directions. */
function compareResults(first: CellResult, second: CellResult, direction: SortDirection): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  if (first instanceof Error || second instanceof Error)
    return Number(first instanceof Error) - Number(second instanceof Error);
  return direction === 'ascending' ? compareScalars(first, second) : compareScalars(second, first);
}

export interface SortOptions {
  sheetIndex: number;
  range: CellRange;
  columnIndex: number;
  direction: SortDirection;
}

/** A stable sort. As in Excel, formulas move as if copied and hidden rows stay where they are. */
export function sortRows(
  { workbook, getResult }: CalculatedWorkbook,
  options: SortOptions,
): EditResult {
  const { sheetIndex, range, direction } = options;
  const sheet = getSheet(workbook, sheetIndex);
  if (sheet.mergedRanges.some(merged => intersectRanges(merged, range)))
    return { error: 'merged-cells' };
  if (sheet.arrayRanges.some(arrayRange => intersectRanges(arrayRange, range)))
    return { error: 'array-formula' };

  const rowIndexes = listRowIndexes(range).filter(rowIndex => !sheet.rows[rowIndex]?.isHidden);
  const sortedRows = rowIndexes
    .map(rowIndex => ({ rowIndex, key: getResult(sheetIndex, rowIndex, options.columnIndex) }))
    .sort(
      (first, second) =>
        compareResults(first.key, second.key, direction) || first.rowIndex - second.rowIndex,
    );
  const sourceIndexes = new Map(
    rowIndexes.map((rowIndex, offset) => [rowIndex, sortedRows[offset]?.rowIndex]),
  );
  return writeCells(workbook, sheetIndex, range, (_, rowIndex, columnIndex) => {
    const sourceIndex = sourceIndexes.get(rowIndex) ?? rowIndex;
    const cell = getCell(sheet, sourceIndex, columnIndex);
    return cell?.formula
      ? { ...cell, formula: createFormulaMover(cell.formula)(rowIndex - sourceIndex, 0) }
      : cell;
  });
}
