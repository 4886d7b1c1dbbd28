import type { Sheet, Workbook } from '../spreadsheet/Workbook';
import type { CellAddress } from './EvaluationContext';

/** Returns the cells that differ, or null if the workbooks also differ in their structure. */
export function findChangedCells(previous: Workbook, current: Workbook): CellAddress[] | null {
  if (
    previous.names !== current.names ||
    previous.referenceChanges !== current.referenceChanges ||
    previous.sheets.length !== current.sheets.length
  ) {
    return null;
  }
  let addresses: CellAddress[] = [];
  for (const [sheetIndex, sheet] of current.sheets.entries()) {
    const previousSheet = previous.sheets[sheetIndex];
    if (previousSheet === sheet) continue;
    if (previousSheet?.tables !== sheet.tables || previousSheet.arrayRanges !== sheet.arrayRanges)
      return null;
    addresses = addresses.concat(compareSheets(previousSheet, sheet, sheetIndex));
  }
  return addresses;
}

function compareSheets(previous: Sheet, current: Sheet, sheetIndex: number): CellAddress[] {
  const addresses: CellAddress[] = [];
  const rowCount = Math.max(previous.rows.length, current.rows.length);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (previous.rows[rowIndex] === current.rows[rowIndex]) continue;
    const previousCells = previous.rows[rowIndex]?.cells ?? [];
    const cells = current.rows[rowIndex]?.cells ?? [];
    const columnCount = Math.max(previousCells.length, cells.length);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      if (previousCells[columnIndex] !== cells[columnIndex])
        addresses.push({ sheetIndex, rowIndex, columnIndex });
    }
  }
  return addresses;
}
