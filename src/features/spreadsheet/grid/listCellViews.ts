import type { CalculatedWorkbook } from '../../../domain/formulas/createCalculator';
import { type CellResult, FormulaError, Uncalculated } from '../../../domain/formulas/values';
import {
  type CellRange,
  containsCell,
  createRange,
  formatPosition,
  intersectRanges,
} from '../../../domain/spreadsheet/cellRange';
import type { CellColors } from '../../../domain/spreadsheet/colors';
import { formatResult, isNumericText } from '../../../domain/spreadsheet/formatResult';
import { getCellStyle } from '../../../domain/spreadsheet/styleCells';
import { getCell, getSheet, hasContent } from '../../../domain/spreadsheet/Workbook';
import { type Frame, getFrame, type GridLayout, listVisibleIndexes } from './gridLayout';

/** Holds only primitives, so that an unchanged cell does not render again. */
export interface CellView extends Frame, CellColors {
  address: string;
  rowIndex: number;
  columnIndex: number;
  text: string;
  /** Exceeds width where text runs on into empty cells. */
  textWidth: number;
  kind: 'text' | 'number' | 'error' | 'uncalculated';
  alignment: 'left' | 'center' | 'right';
  isBold: boolean;
  isNumericText: boolean;
}

const MAX_OVERFLOW_COLUMN_COUNT = 4;

function getKind(result: CellResult): CellView['kind'] {
  if (result instanceof Uncalculated) return 'uncalculated';
  if (result instanceof FormulaError) return 'error';
  return typeof result === 'number' ? 'number' : 'text';
}

/** Returns one view per visible cell or merged range in renderedRange. */
export function listCellViews(
  { workbook, getResult }: CalculatedWorkbook,
  sheetIndex: number,
  layout: GridLayout,
  renderedRange: CellRange,
): CellView[] {
  const sheet = getSheet(workbook, sheetIndex);
  const mergedRanges = sheet.mergedRanges.filter(range => intersectRanges(range, renderedRange));
  const isMerged = (rowIndex: number, columnIndex: number) =>
    mergedRanges.some(range => containsCell(range, rowIndex, columnIndex));

  function getOverflowWidth(range: CellRange): number {
    if (isMerged(range.top, range.left)) return getFrame(layout, range).width;
    const isFree = (columnIndex: number) =>
      !hasContent(getCell(sheet, range.top, columnIndex)) && !isMerged(range.top, columnIndex);
    let { right } = range;
    while (right < range.right + MAX_OVERFLOW_COLUMN_COUNT && isFree(right + 1)) right += 1;
    return getFrame(layout, { ...range, right }).width;
  }

  function createView(range: CellRange): CellView {
    const { top: rowIndex, left: columnIndex } = range;
    const result = getResult(sheetIndex, rowIndex, columnIndex);
    const style = getCellStyle(workbook, sheetIndex, rowIndex, columnIndex);
    const alignment = style.alignment ?? (typeof result === 'string' ? 'left' : 'right');
    const frame = getFrame(layout, range);
    return {
      ...frame,
      address: formatPosition(rowIndex, columnIndex),
      rowIndex,
      columnIndex,
      text: formatResult(result, style.numberFormat, workbook),
      textWidth:
        typeof result === 'string' && alignment === 'left' ? getOverflowWidth(range) : frame.width,
      kind: getKind(result),
      alignment,
      isBold: style.isBold,
      fillColor: style.fillColor,
      fontColor: style.fontColor,
      isNumericText: isNumericText(getCell(sheet, rowIndex, columnIndex)),
    };
  }

  const columnIndexes = listVisibleIndexes(
    layout.columnOffsets,
    renderedRange.left,
    renderedRange.right,
  );
  return listVisibleIndexes(layout.rowOffsets, renderedRange.top, renderedRange.bottom)
    .flatMap(rowIndex =>
      columnIndexes
        .filter(columnIndex => !isMerged(rowIndex, columnIndex))
        .map(columnIndex => createRange({ rowIndex, columnIndex })),
    )
    .concat(mergedRanges)
    .map(createView)
    .filter(view => view.width > 0 && view.height > 0);
}
