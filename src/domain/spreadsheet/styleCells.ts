import { type CellRange, getCellCount, SHEET_RANGE } from './cellRange';
import { MAX_CELL_COUNT } from './limits';
import { countCells, setCells } from './setCells';
import {
  type CellStyle,
  type Column,
  DEFAULT_STYLE,
  type EditResult,
  getCell,
  getSheet,
  type Sheet,
  updateSheet,
  type Workbook,
} from './Workbook';
import { clipSelection } from './writeCells';

export type StyleChange = Partial<Pick<CellStyle, 'isBold' | 'numberFormat'>>;

/** In characters, as in XLSX. */
export const DEFAULT_COLUMN_WIDTH = 14;
const MIN_COLUMN_WIDTH = 3;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING_WIDTH = 3;

/** A cell that is not stored has the style of its column. */
export function getStyleIndex(sheet: Sheet, rowIndex: number, columnIndex: number): number {
  return (getCell(sheet, rowIndex, columnIndex) ?? sheet.columns[columnIndex])?.styleIndex ?? 0;
}

export function getCellStyle(
  workbook: Workbook,
  sheetIndex: number,
  rowIndex: number,
  columnIndex: number,
): CellStyle {
  return (
    workbook.styles[getStyleIndex(getSheet(workbook, sheetIndex), rowIndex, columnIndex)] ??
    DEFAULT_STYLE
  );
}

/** Returns the index of styles[baseIndex] with change applied, and appends that style if it is new. */
export function findOrAddStyle(
  styles: CellStyle[],
  baseIndex: number,
  change: StyleChange,
): number {
  const style = { ...(styles[baseIndex] ?? DEFAULT_STYLE), ...change };
  const index = styles.findIndex(
    other =>
      other.sourceIndex === style.sourceIndex &&
      other.isBold === style.isBold &&
      other.numberFormat === style.numberFormat,
  );
  return index >= 0 ? index : styles.push(style) - 1;
}

function updateColumns(
  workbook: Workbook,
  sheetIndex: number,
  range: CellRange,
  getFields: (columnIndex: number) => Column,
): Workbook {
  const columns = getSheet(workbook, sheetIndex).columns.slice();
  for (let index = range.left; index <= range.right; index++)
    columns[index] = { ...columns[index], ...getFields(index) };
  return updateSheet(workbook, sheetIndex, { columns });
}

export function styleCells(
  workbook: Workbook,
  sheetIndex: number,
  selection: CellRange,
  change: StyleChange,
): EditResult {
  const sheet = getSheet(workbook, sheetIndex);
  const range = clipSelection(sheet, selection);
  if (getCellCount(range) > MAX_CELL_COUNT) return { error: 'too-many-cells' };
  const styles = [...workbook.styles];
  let result = setCells(workbook, sheetIndex, range, (cell, rowIndex, columnIndex) => ({
    ...cell,
    styleIndex: findOrAddStyle(styles, getStyleIndex(sheet, rowIndex, columnIndex), change),
  }));
  if (selection.bottom === SHEET_RANGE.bottom) {
    result = updateColumns(result, sheetIndex, range, index => ({
      styleIndex: findOrAddStyle(styles, sheet.columns[index]?.styleIndex ?? 0, change),
    }));
  }
  return countCells(result) > MAX_CELL_COUNT ? { error: 'too-many-cells' } : { ...result, styles };
}

/** Returns the column width that shows the longest of texts. */
export function getWidthForTexts(texts: readonly string[], minWidth = MIN_COLUMN_WIDTH): number {
  const width = texts.reduce(
    (max, text) => Math.max(max, text.length + COLUMN_PADDING_WIDTH),
    minWidth,
  );
  return Math.min(width, MAX_COLUMN_WIDTH);
}

export function setColumnWidths(
  workbook: Workbook,
  sheetIndex: number,
  selection: CellRange,
  getWidth: (columnIndex: number) => number,
): Workbook {
  const range = clipSelection(getSheet(workbook, sheetIndex), selection);
  return updateColumns(workbook, sheetIndex, range, index => ({
    width: Math.min(Math.max(getWidth(index), MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH),
  }));
}
