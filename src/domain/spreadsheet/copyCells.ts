import { createFormulaMover } from '../formulas/rewriteReferences';
import {
  type Axis,
  type CellRange,
  containsRange,
  createRange,
  getColumnCount,
  getRowCount,
  intersectRanges,
} from './cellRange';
import { type EditResult, getCell, getSheet, type Sheet, type Workbook } from './Workbook';
import { clipSelection, getMergedRange, writeCells, writeVisibleCells } from './writeCells';

/** A range of a sheet as it was when it was copied. */
export interface CopiedCells {
  sheet: Sheet;
  range: CellRange;
}

export function copyCells(sheet: Sheet, range: CellRange): CopiedCells {
  return { sheet, range: clipSelection(sheet, range) };
}

/** Pastes with relative references moved, and repeats the cells as often as they fit in selection. */
export function pasteCells(
  workbook: Workbook,
  sheetIndex: number,
  selection: CellRange,
  { sheet, range }: CopiedCells,
): EditResult {
  if (sheet.arrayRanges.some(arrayRange => intersectRanges(arrayRange, range)))
    return { error: 'array-formula' };
  const rowCount = getRowCount(range);
  const columnCount = getColumnCount(range);
  const targetSheet = getSheet(workbook, sheetIndex);
  const firstCell = { rowIndex: selection.top, columnIndex: selection.left };
  const isOneCell = containsRange(getMergedRange(targetSheet, firstCell), selection);
  const start = isOneCell ? createRange(firstCell) : clipSelection(targetSheet, selection);
  const target = {
    ...start,
    bottom: start.top + Math.max(Math.floor(getRowCount(start) / rowCount), 1) * rowCount - 1,
    right:
      start.left + Math.max(Math.floor(getColumnCount(start) / columnCount), 1) * columnCount - 1,
  };
  // Skipping hidden rows would drop rows of a copied block, but not of a single repeated row.
  const writeTarget = rowCount === 1 ? writeVisibleCells : writeCells;
  return writeTarget(workbook, sheetIndex, target, (_, rowIndex, columnIndex) => {
    const sourceRowIndex = range.top + ((rowIndex - target.top) % rowCount);
    const sourceColumnIndex = range.left + ((columnIndex - target.left) % columnCount);
    const source = getCell(sheet, sourceRowIndex, sourceColumnIndex);
    if (!source) return undefined;
    // An undo since the copy may have removed the cell's style.
    const styleIndex = workbook.styles[source.styleIndex ?? 0] && source.styleIndex;
    const formula =
      source.formula &&
      createFormulaMover(source.formula)(
        rowIndex - sourceRowIndex,
        columnIndex - sourceColumnIndex,
      );
    return { ...source, styleIndex, formula };
  });
}

/** Copies the first row or column of selection into the others, or the preceding one into a single one. */
export function fillCells(
  workbook: Workbook,
  sheetIndex: number,
  selection: CellRange,
  axis: Axis,
): EditResult {
  const sheet = getSheet(workbook, sheetIndex);
  const range = clipSelection(sheet, selection);
  const [startSide, endSide] =
    axis === 'row' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const sourceIndex = range[startSide] === range[endSide] ? range[startSide] - 1 : range[startSide];
  if (sourceIndex < 0) return workbook;
  return pasteCells(workbook, sheetIndex, range, {
    sheet,
    range: { ...range, [startSide]: sourceIndex, [endSide]: sourceIndex },
  });
}
