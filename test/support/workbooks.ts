import { calculateWorkbook } from '../../src/domain/formulas/createCalculator';
import { type CellResult, FormulaError, Uncalculated } from '../../src/domain/formulas/values';
import { enterText } from '../../src/domain/spreadsheet/cellInput';
import {
  type CellPosition,
  type CellRange,
  parseRange,
} from '../../src/domain/spreadsheet/cellRange';
import { shiftCells } from '../../src/domain/spreadsheet/shiftCells';
import {
  type Cell,
  createWorkbook,
  getCell,
  getSheet,
  updateSheet,
  type Workbook,
} from '../../src/domain/spreadsheet/Workbook';

/** Noon on 8 January 2027 in the local time zone. */
export const TIME_MS = new Date(2027, 0, 8, 12).getTime();

export function requireSuccess<Result extends object>(
  result: Result,
): Exclude<Result, { error: string }> {
  if ('error' in result) throw new Error(`Unexpected error=${result.error}`);
  return result as Exclude<Result, { error: string }>;
}

export function toRange(text: string): CellRange {
  const range = parseRange(text);
  if (!range) throw new Error(`Invalid range text=${text}`);
  return range;
}

export function toPosition(address: string): CellPosition {
  const { top, left } = toRange(address);
  return { rowIndex: top, columnIndex: left };
}

/** Types each text into the cell at its address. */
export function enterCells(
  textsByAddress: Record<string, string>,
  workbook = createWorkbook('Sheet1'),
  sheetIndex = 0,
): Workbook {
  return Object.entries(textsByAddress).reduce(
    (current, [address, text]) =>
      requireSuccess(enterText(current, sheetIndex, toPosition(address), text)),
    workbook,
  );
}

export function createRows(rowCount: number, getCells: (rowNumber: number) => Cell[]): Workbook {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ cells: getCells(index + 1) }));
  return updateSheet(createWorkbook('Sheet1'), 0, { rows });
}

/** Inserts count rows above rowNumber in the first sheet, or deletes from it if count is negative. */
export function shiftRows(workbook: Workbook, rowNumber: number, count: number): Workbook {
  return requireSuccess(shiftCells(workbook, 0, { axis: 'row', index: rowNumber - 1, count }));
}

export function shiftColumns(workbook: Workbook, columnName: string, count: number): Workbook {
  return requireSuccess(
    shiftCells(workbook, 0, {
      axis: 'column',
      index: toPosition(`${columnName}1`).columnIndex,
      count,
    }),
  );
}

/** Returns the code of an error, and the reason of an uncalculated formula. */
function simplifyResult(result: CellResult) {
  if (result instanceof Uncalculated) return result.reason;
  return result instanceof FormulaError ? result.code : result;
}

export function getResultAt(workbook: Workbook, address: string, sheetIndex = 0) {
  const { rowIndex, columnIndex } = toPosition(address);
  return simplifyResult(
    calculateWorkbook(workbook, TIME_MS).getResult(sheetIndex, rowIndex, columnIndex),
  );
}

export function getFormulaAt(workbook: Workbook, address: string, sheetIndex = 0) {
  const { rowIndex, columnIndex } = toPosition(address);
  return getCell(getSheet(workbook, sheetIndex), rowIndex, columnIndex)?.formula;
}
