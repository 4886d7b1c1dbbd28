import { getTableDataRange } from '../formulas/resolveReferences';
import { replaceRanges } from '../formulas/rewriteReferences';
import {
  type CellRange,
  getCellCount,
  intersectRanges,
  SHEET_RANGE,
  type Shift,
  shiftRange,
} from './cellRange';
import { MAX_CELL_COUNT } from './limits';
import { countCells, recordReferenceChange, removeContent, setCells } from './setCells';
import { fillTableRows, shiftTable, synchronizeTableHeaders } from './tables';
import {
  type EditResult,
  getSheet,
  getUsedRange,
  type Row,
  type Sheet,
  type Table,
  updateSheet,
  type Workbook,
} from './Workbook';

/** Inserts or deletes whole rows or columns and adjusts everything that refers to them. */
export function shiftCells(workbook: Workbook, sheetIndex: number, shift: Shift): EditResult {
  const sheet = getSheet(workbook, sheetIndex);
  if (sheet.arrayRanges.some(range => isResized(range, shift))) return { error: 'array-formula' };
  if (exceedsSheet(sheet, shift)) return { error: 'too-many-cells' };
  const tables = sheet.tables.flatMap(table => shiftTable(table, shift) ?? []);
  if (tables.length < sheet.tables.length) return { error: 'table-structure' };

  let result = updateSheet(workbook, sheetIndex, {
    ...(shift.axis === 'row' ? shiftRows(sheet, shift) : shiftColumns(sheet, shift)),
    tables,
    mergedRanges: shiftRanges(sheet.mergedRanges, shift),
    arrayRanges: shiftRanges(sheet.arrayRanges, shift),
  });
  result = recordReferenceChange(result, { type: 'shift', sheetName: sheet.name, ...shift });
  result = recordDeletedTableColumns(result, sheet.tables, tables);
  result = synchronizeTableHeaders(result, sheetIndex);
  if (shift.axis === 'row' && shift.count > 0) {
    const insertedRange = {
      ...SHEET_RANGE,
      top: shift.index,
      bottom: shift.index + shift.count - 1,
    };
    result = extendTotals(
      fillInsertedTableRows(result, sheetIndex, insertedRange),
      sheetIndex,
      insertedRange,
    );
  }
  return countCells(result) > MAX_CELL_COUNT ? { error: 'too-many-cells' } : result;
}

function isResized(range: CellRange, shift: Shift): boolean {
  const newRange = shiftRange(range, shift);
  return newRange !== null && getCellCount(newRange) !== getCellCount(range);
}

function exceedsSheet(sheet: Sheet, { axis, count }: Shift): boolean {
  const side = axis === 'row' ? 'bottom' : 'right';
  return getUsedRange(sheet)[side] + count > SHEET_RANGE[side];
}

function shiftRanges(ranges: readonly CellRange[], shift: Shift): CellRange[] {
  return ranges
    .flatMap(range => shiftRange(range, shift) ?? [])
    .filter(range => getCellCount(range) > 1);
}

/** createItem derives each inserted item from the one before it, which supplies the formatting. */
function spliceItems<Item>(
  items: readonly (Item | undefined)[],
  { index, count }: Shift,
  createItem: (previous: Item) => Item | undefined,
): readonly (Item | undefined)[] {
  if (index > items.length) return items;
  const previous = items[index - 1];
  const insertedItems = Array.from(
    { length: Math.max(count, 0) },
    () => previous && createItem(previous),
  );
  return items.slice(0, index).concat(insertedItems, items.slice(index + Math.max(-count, 0)));
}

function shiftRows(sheet: Sheet, shift: Shift): Partial<Sheet> {
  return {
    rows: spliceItems<Row>(sheet.rows, shift, row => ({
      attributes: row.attributes,
      cells: row.cells.map(removeContent),
    })),
  };
}

function shiftColumns(sheet: Sheet, shift: Shift): Partial<Sheet> {
  const columns = spliceItems(sheet.columns, shift, column => ({ ...column, isHidden: false }));
  return {
    rows: sheet.rows.map(
      row => row && { ...row, cells: spliceItems(row.cells, shift, removeContent) },
    ),
    columns: columns.slice(0, SHEET_RANGE.right + 1),
  };
}

function recordDeletedTableColumns(
  workbook: Workbook,
  oldTables: readonly Table[],
  tables: readonly Table[],
): Workbook {
  return oldTables
    .flatMap((table, index) =>
      table.columns
        .filter(column => !tables[index]?.columns.includes(column))
        .map(
          column =>
            ({
              type: 'tableColumn',
              tableName: table.name,
              columnName: column.name,
              newName: null,
            }) as const,
        ),
    )
    .reduce(recordReferenceChange, workbook);
}

function fillInsertedTableRows(
  workbook: Workbook,
  sheetIndex: number,
  insertedRange: CellRange,
): Workbook {
  return getSheet(workbook, sheetIndex).tables.reduce((current, table) => {
    const dataRange = getTableDataRange(table);
    const range = intersectRanges(dataRange, insertedRange);
    if (!range) return current;
    return fillTableRows(
      current,
      sheetIndex,
      range,
      range.top > dataRange.top ? range.top - 1 : range.bottom + 1,
    );
  }, workbook);
}

/**
 * Rows that are inserted between a list and its total join the total's range. Excel extends the
 * range when a number is typed there; otherwise the total would silently omit the new amount.
 */
function extendTotals(workbook: Workbook, sheetIndex: number, insertedRange: CellRange): Workbook {
  const rowIndex = insertedRange.bottom + 1;
  const totalsRow = {
    ...getUsedRange(getSheet(workbook, sheetIndex)),
    top: rowIndex,
    bottom: rowIndex,
  };
  return setCells(workbook, sheetIndex, totalsRow, (cell, _, columnIndex) => {
    if (cell?.formula === undefined) return cell;
    let readsOwnColumn = false;
    // All ranges of the formula are extended, because SUMIFS and SUMPRODUCT need equal sizes.
    const formula = replaceRanges(cell.formula, (range, sheetName) => {
      if (
        sheetName !== undefined ||
        range.bottom !== insertedRange.top - 1 ||
        range.top === range.bottom
      )
        return range;
      readsOwnColumn ||= range.left <= columnIndex && columnIndex <= range.right;
      return { ...range, bottom: insertedRange.bottom };
    });
    return readsOwnColumn ? { ...cell, formula } : cell;
  });
}
