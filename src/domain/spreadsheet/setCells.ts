import { applyReferenceChange } from '../formulas/rewriteReferences';
import type { CellRange } from './cellRange';
import {
  type Cell,
  getSheet,
  type ReferenceChange,
  type Row,
  updateSheet,
  type Workbook,
} from './Workbook';

export type CellUpdater = (
  cell: Cell | undefined,
  rowIndex: number,
  columnIndex: number,
) => Cell | undefined;

/** Replaces the cells of range without any check. Edits by the user go through writeCells. */
export function setCells(
  workbook: Workbook,
  sheetIndex: number,
  range: CellRange,
  getNewCell: CellUpdater,
): Workbook {
  const rows = getSheet(workbook, sheetIndex).rows.slice();
  for (let rowIndex = range.top; rowIndex <= range.bottom; rowIndex++) {
    const oldCells = rows[rowIndex]?.cells ?? [];
    let cells: (Cell | undefined)[] | undefined;
    for (let columnIndex = range.left; columnIndex <= range.right; columnIndex++) {
      const cell = getNewCell(oldCells[columnIndex], rowIndex, columnIndex);
      if (cell === oldCells[columnIndex]) continue;
      cells ??= oldCells.slice();
      cells[columnIndex] = cell;
    }
    if (cells) rows[rowIndex] = { ...rows[rowIndex], cells };
  }
  return updateSheet(workbook, sheetIndex, { rows });
}

export function removeContent(cell: Cell | undefined): Cell | undefined {
  return cell?.styleIndex ? { styleIndex: cell.styleIndex } : undefined;
}

export function countCells(workbook: Workbook): number {
  let cellCount = 0;
  for (const sheet of workbook.sheets) {
    sheet.rows.forEach(row => {
      cellCount += row?.cells.filter(Boolean).length ?? 0;
    });
  }
  return cellCount;
}

/** Rewrites every formula and defined name to follow change, and records change for saving. */
export function recordReferenceChange(workbook: Workbook, change: ReferenceChange): Workbook {
  return {
    ...workbook,
    sheets: workbook.sheets.map(sheet => ({
      ...sheet,
      rows: sheet.rows.map(row => row && rewriteRow(row, sheet.name, change)),
    })),
    names: workbook.names.map(name => ({
      ...name,
      formula: applyReferenceChange(name.formula, undefined, change),
    })),
    referenceChanges: [...workbook.referenceChanges, change],
  };
}

function rewriteRow(row: Row, sheetName: string, change: ReferenceChange): Row {
  const cells = row.cells.map(cell => {
    if (cell?.dataTableAttributes) {
      const { r1, r2 } = cell.dataTableAttributes;
      const [newR1 = null, newR2 = null] = [r1, r2].map(
        inputCell => inputCell && applyReferenceChange(inputCell, sheetName, change),
      );
      return {
        ...cell,
        dataTableAttributes: { ...cell.dataTableAttributes, r1: newR1, r2: newR2 },
      };
    }
    if (cell?.formula === undefined) return cell;
    const formula = applyReferenceChange(cell.formula, sheetName, change);
    return formula === cell.formula ? cell : { ...cell, formula };
  });
  return cells.every((cell, index) => cell === row.cells[index]) ? row : { ...row, cells };
}
