import type { Scalar } from '../formulas/values';
import type { CellRange, Shift } from './cellRange';
import type { CellColors } from './colors';

/** XLSX attributes that the app does not edit and writes back unchanged. */
export type SourceAttributes = Readonly<Record<string, string | null>>;

/** A cell never holds the result of its formula, so no result can become stale. */
export interface Cell {
  value?: Scalar;
  /** In the syntax of the file: no leading "=", English names, commas between arguments. */
  formula?: string;
  /** An index into Workbook.styles. */
  styleIndex?: number;
  isArrayFormula?: boolean;
  /** The cell shows one element of the array formula of an entry in Sheet.arrayRanges. */
  isArrayMember?: boolean;
  /** The formatted runs of a text value. */
  richTextXml?: string;
  attributes?: SourceAttributes;
  /** Present on the first cell of a what-if data table. */
  dataTableAttributes?: SourceAttributes;
}

export interface Row {
  cells: readonly (Cell | undefined)[];
  isHidden?: boolean;
  attributes?: SourceAttributes;
}

export interface Column {
  /** In characters, as in XLSX. */
  width?: number;
  styleIndex?: number;
  isHidden?: boolean;
  attributes?: SourceAttributes;
}

export interface TableColumn {
  name: string;
  /** The column's index in the source file. A column that was inserted since has none. */
  sourceIndex?: number;
}

export interface Table {
  name: string;
  partPath: string;
  range: CellRange;
  headerRowCount: number;
  totalsRowCount: number;
  columns: readonly TableColumn[];
}

export interface Sheet {
  name: string;
  /** The sheet's part in the source file. A sheet that was added since has none. */
  partPath?: string;
  /** True for hidden worksheets and for chart sheets, which have no grid. */
  isHidden?: boolean;
  hasActiveFilter?: boolean;
  /** The sheet has charts or pictures, which the grid does not show. */
  hasDrawings?: boolean;
  rows: readonly (Row | undefined)[];
  columns: readonly (Column | undefined)[];
  mergedRanges: readonly CellRange[];
  /** The ranges of array formulas with more than one cell. The first cell holds the formula. */
  arrayRanges: readonly CellRange[];
  tables: readonly Table[];
}

export interface DefinedName {
  name: string;
  formula: string;
  /** Limits the name to one sheet. */
  sheetIndex?: number;
  attributes?: SourceAttributes;
}

export interface CellStyle extends CellColors {
  /** The style in the source file that supplies borders and everything else. */
  sourceIndex: number;
  numberFormat: string;
  isBold: boolean;
  alignment?: 'left' | 'center' | 'right';
}

/** An edit that references must follow. A newName of null means deletion. */
export type ReferenceChange =
  | ({ type: 'shift'; sheetName: string } & Shift)
  | { type: 'sheet'; sheetName: string; newName: string | null }
  /** A table whose data was dataRange has gained a row at its end. */
  | { type: 'tableRow'; sheetName: string; dataRange: CellRange }
  | { type: 'tableColumn'; tableName: string; columnName: string; newName: string | null };

/** Immutable. An edit copies only the rows that it changes. */
export interface Workbook {
  sheets: readonly Sheet[];
  names: readonly DefinedName[];
  styles: readonly CellStyle[];
  usesEpoch1904: boolean;
  /** Every change since the source file was read. Saving applies them to charts and other parts. */
  referenceChanges: readonly ReferenceChange[];
}

export interface EditRefusal {
  error:
    | 'ambiguous-number'
    | 'array-formula'
    | 'invalid-formula'
    | 'merged-cells'
    | 'table-structure'
    | 'too-many-cells';
}

export type EditResult = Workbook | EditRefusal;

export const DEFAULT_STYLE: CellStyle = { sourceIndex: 0, numberFormat: 'General', isBold: false };

export function createSheet(name: string): Sheet {
  return { name, rows: [], columns: [], mergedRanges: [], arrayRanges: [], tables: [] };
}

export function createWorkbook(sheetName: string): Workbook {
  return {
    sheets: [createSheet(sheetName)],
    names: [],
    styles: [DEFAULT_STYLE],
    usesEpoch1904: false,
    referenceChanges: [],
  };
}

export function getSheet(workbook: Workbook, sheetIndex: number): Sheet {
  const sheet = workbook.sheets[sheetIndex];
  if (!sheet) throw new RangeError(`The workbook has no sheet at sheetIndex=${sheetIndex}`);
  return sheet;
}

export function updateSheet(
  workbook: Workbook,
  sheetIndex: number,
  fields: Partial<Sheet>,
): Workbook {
  const sheets = workbook.sheets.map((sheet, index) =>
    index === sheetIndex ? { ...sheet, ...fields } : sheet,
  );
  return { ...workbook, sheets };
}

export function getCell(sheet: Sheet, rowIndex: number, columnIndex: number): Cell | undefined {
  return sheet.rows[rowIndex]?.cells[columnIndex];
}

export function hasContent(cell: Cell | undefined): boolean {
  if (!cell) return false;
  return (cell.value ?? null) !== null || cell.formula !== undefined || cell.isArrayMember === true;
}

export function hasContentInRange(sheet: Sheet, range: CellRange): boolean {
  for (let rowIndex = range.top; rowIndex <= range.bottom; rowIndex++) {
    for (let columnIndex = range.left; columnIndex <= range.right; columnIndex++) {
      if (hasContent(getCell(sheet, rowIndex, columnIndex))) return true;
    }
  }
  return false;
}

export function forEachCell(
  sheet: Sheet,
  visitCell: (cell: Cell, rowIndex: number, columnIndex: number) => void,
): void {
  sheet.rows.forEach((row, rowIndex) => {
    row?.cells.forEach((cell, columnIndex) => {
      if (cell) visitCell(cell, rowIndex, columnIndex);
    });
  });
}

/** Returns the range from A1 to the last stored row and column. */
export function getUsedRange({ rows }: Sheet): CellRange {
  const columnCount = rows.reduce((count, row) => Math.max(count, row?.cells.length ?? 0), 1);
  return { top: 0, left: 0, bottom: Math.max(rows.length - 1, 0), right: columnCount - 1 };
}

/** Names of sheets, tables, table columns and ranges are case-insensitive. */
export function isSameName(first: string, second: string): boolean {
  return first === second || first.toLowerCase() === second.toLowerCase();
}

/** Returns baseName followed by the lowest number that makes it differ from existingNames. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  let suffix = 1;
  while (existingNames.some(name => isSameName(name, `${baseName}${suffix}`))) suffix += 1;
  return `${baseName}${suffix}`;
}
