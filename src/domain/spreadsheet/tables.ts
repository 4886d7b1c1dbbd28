import { getTableDataRange } from '../formulas/resolveReferences';
import { createFormulaMover } from '../formulas/rewriteReferences';
import { type CellRange, intersectRanges, type Shift, shiftRange } from './cellRange';
import { recordReferenceChange, removeContent, setCells } from './setCells';
import {
  type Cell,
  createUniqueName,
  getCell,
  getSheet,
  hasContent,
  hasContentInRange,
  isSameName,
  type Sheet,
  type Table,
  updateSheet,
  type Workbook,
} from './Workbook';

function replaceTable(workbook: Workbook, sheetIndex: number, table: Table): Workbook {
  const tables = getSheet(workbook, sheetIndex).tables.map(other =>
    other.partPath === table.partPath ? table : other,
  );
  return updateSheet(workbook, sheetIndex, { tables });
}

/** Returns table after shift, or null if it would lose its header or all of its data. */
export function shiftTable(table: Table, shift: Shift): Table | null {
  const range = shiftRange(table.range, shift);
  const dataRange = shiftRange(getTableDataRange(table), shift);
  if (!range || !dataRange || dataRange.top - range.top < table.headerRowCount) return null;
  if (shift.axis === 'row')
    return {
      ...table,
      range,
      totalsRowCount: Math.min(table.totalsRowCount, range.bottom - dataRange.bottom),
    };

  const columns = Array.from({ length: range.right - range.left + 1 }, () => ({ name: '' }));
  table.columns.forEach((column, offset) => {
    const columnIndex = table.range.left + offset;
    const columnRange = shiftRange(
      { ...table.range, left: columnIndex, right: columnIndex },
      shift,
    );
    if (columnRange) columns[columnRange.left - range.left] = column;
  });
  return { ...table, range, columns };
}

/**
 * Makes each table's column names equal to its header cells, which must be unique texts. Excel
 * reports a file as damaged if they differ.
 */
export function synchronizeTableHeaders(workbook: Workbook, sheetIndex: number): Workbook {
  return getSheet(workbook, sheetIndex).tables.reduce(
    (current, table) => synchronizeHeader(current, sheetIndex, table),
    workbook,
  );
}

function getColumnNames(sheet: Sheet, table: Table): string[] {
  const names = table.columns.map(column => column.name);
  table.columns.forEach(({ name }, offset) => {
    const text =
      table.headerRowCount > 0
        ? String(getCell(sheet, table.range.top, table.range.left + offset)?.value ?? '')
        : name;
    const otherNames = names.filter((_, index) => index !== offset);
    const isUsable = text !== '' && !otherNames.some(other => isSameName(other, text));
    names[offset] = isUsable ? text : createUniqueName(text || 'Column', otherNames);
  });
  return names;
}

function synchronizeHeader(workbook: Workbook, sheetIndex: number, table: Table): Workbook {
  const names = getColumnNames(getSheet(workbook, sheetIndex), table);
  let result = workbook;
  if (table.headerRowCount > 0) {
    result = setCells(
      result,
      sheetIndex,
      { ...table.range, bottom: table.range.top },
      (cell, _, columnIndex) => {
        const value = names[columnIndex - table.range.left];
        return cell?.value === value ? cell : { styleIndex: cell?.styleIndex, value };
      },
    );
  }
  if (table.columns.every((column, offset) => column.name === names[offset])) return result;

  const columns = table.columns.map((column, offset) => ({ ...column, name: names[offset] ?? '' }));
  table.columns.forEach(({ name: columnName }, offset) => {
    const newName = names[offset] ?? '';
    if (columnName === '' || columnName === newName) return;
    result = recordReferenceChange(result, {
      type: 'tableColumn',
      tableName: table.name,
      columnName,
      newName,
    });
  });
  return replaceTable(result, sheetIndex, { ...table, columns });
}

/** Gives the empty cells of new table rows the formulas and styles of the row at sourceRowIndex. */
export function fillTableRows(
  workbook: Workbook,
  sheetIndex: number,
  range: CellRange,
  sourceRowIndex: number,
): Workbook {
  const sheet = getSheet(workbook, sheetIndex);
  return setCells(workbook, sheetIndex, range, (cell, rowIndex, columnIndex): Cell | undefined => {
    const source = getCell(sheet, sourceRowIndex, columnIndex);
    if (hasContent(cell)) return { ...cell, styleIndex: source?.styleIndex ?? cell?.styleIndex };
    if (source?.formula === undefined) return removeContent(source);
    return { ...source, formula: createFormulaMover(source.formula)(rowIndex - sourceRowIndex, 0) };
  });
}

/** As in Excel, an entry in the empty row under a table without a totals row joins the table. */
export function extendTables(
  workbook: Workbook,
  sheetIndex: number,
  previousSheet: Sheet,
): Workbook {
  return previousSheet.tables.reduce((current, table) => {
    const sheet = getSheet(current, sheetIndex);
    const nextRow = { ...table.range, top: table.range.bottom + 1, bottom: table.range.bottom + 1 };
    const isExtended =
      table.totalsRowCount === 0 &&
      hasContentInRange(sheet, nextRow) &&
      !hasContentInRange(previousSheet, nextRow) &&
      !sheet.mergedRanges.some(range => intersectRanges(range, nextRow));
    if (!isExtended) return current;
    const rewritten = recordReferenceChange(current, {
      type: 'tableRow',
      sheetName: sheet.name,
      dataRange: getTableDataRange(table),
    });
    const filled = fillTableRows(rewritten, sheetIndex, nextRow, table.range.bottom);
    return replaceTable(filled, sheetIndex, {
      ...table,
      range: { ...table.range, bottom: nextRow.bottom },
    });
  }, workbook);
}
