import {
  type CellRange,
  containsCell,
  getBoundingRange,
  intersectRanges,
} from '../spreadsheet/cellRange';
import { isSameName, type Table, type Workbook } from '../spreadsheet/Workbook';
import type { EvaluationContext } from './EvaluationContext';
import type { Expression } from './parseFormula';
import {
  type Area,
  ERRORS,
  getSingleArea,
  isReference,
  type Operand,
  type Reference,
} from './values';

type TableExpression = Extract<Expression, { type: 'table' }>;

export function findSheetIndex(workbook: Workbook, sheetName: string): number {
  const sheetIndex = workbook.sheets.findIndex(sheet => isSameName(sheet.name, sheetName));
  if (sheetIndex < 0) throw ERRORS.reference;
  return sheetIndex;
}

function createArea(sheetIndex: number, { top, left, bottom, right }: CellRange): Area {
  return { sheetIndex, top, left, bottom, right };
}

export function resolveRange(
  range: CellRange,
  sheetName: string | undefined,
  { workbook, address }: EvaluationContext,
): Reference {
  if (sheetName === undefined) return { areas: [createArea(address.sheetIndex, range)] };
  const sheetIndexes = sheetName.split(':').map(name => findSheetIndex(workbook, name));
  const areas: Area[] = [];
  for (let index = Math.min(...sheetIndexes); index <= Math.max(...sheetIndexes); index++) {
    areas.push(createArea(index, range));
  }
  return { areas };
}

/** Applies the range (colon), intersection (space) or union (comma) operator. */
export function combineReferences(
  operator: ':' | ' ' | ',',
  left: Operand,
  right: Operand,
): Reference {
  if (operator === ',' && isReference(left) && isReference(right))
    return { areas: [...left.areas, ...right.areas] };
  const first = getSingleArea(left);
  const second = getSingleArea(right);
  if (first.sheetIndex !== second.sheetIndex) throw ERRORS.value;
  const range = operator === ':' ? getBoundingRange(first, second) : intersectRanges(first, second);
  if (!range) throw ERRORS.null;
  return { areas: [createArea(first.sheetIndex, range)] };
}

export function resolveTableReference(
  expression: TableExpression,
  { workbook, address }: EvaluationContext,
): Reference {
  for (const [sheetIndex, sheet] of workbook.sheets.entries()) {
    const table = sheet.tables.find(({ name, range }) =>
      expression.tableName === ''
        ? sheetIndex === address.sheetIndex &&
          containsCell(range, address.rowIndex, address.columnIndex)
        : isSameName(name, expression.tableName),
    );
    if (table)
      return {
        areas: [createArea(sheetIndex, getTableRange(table, expression, address.rowIndex))],
      };
  }
  throw ERRORS.reference;
}

export function getTableDataRange({ range, headerRowCount, totalsRowCount }: Table): CellRange {
  return { ...range, top: range.top + headerRowCount, bottom: range.bottom - totalsRowCount };
}

function getTableRange(
  table: Table,
  { columnNames, sections }: TableExpression,
  rowIndex: number,
): CellRange {
  const range = (sections.length > 0 ? sections : ['data'])
    .flatMap(section => getSectionRange(table, section, rowIndex) ?? [])
    .reduce<CellRange | null>((bounds, next) => getBoundingRange(bounds ?? next, next), null);
  const offsets = columnNames.map(name =>
    table.columns.findIndex(column => isSameName(column.name, name)),
  );
  if (!range || offsets.includes(-1)) throw ERRORS.reference;
  if (offsets.length === 0) return range;
  return {
    ...range,
    left: range.left + Math.min(...offsets),
    right: range.left + Math.max(...offsets),
  };
}

function getSectionRange(table: Table, section: string, rowIndex: number): CellRange | null {
  const { range } = table;
  switch (section) {
    case 'all':
      return range;
    case 'headers':
      return table.headerRowCount > 0 ? { ...range, bottom: range.top } : null;
    case 'totals':
      return table.totalsRowCount > 0 ? { ...range, top: range.bottom } : null;
    case 'this row':
      if (!containsCell(getTableDataRange(table), rowIndex, range.left)) throw ERRORS.value;
      return { ...range, top: rowIndex, bottom: rowIndex };
    default:
      return getTableDataRange(table);
  }
}
