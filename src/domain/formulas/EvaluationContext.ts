import { type CellPosition, containsCell } from '../spreadsheet/cellRange';
import type { Workbook } from '../spreadsheet/Workbook';
import { type Area, ERRORS, isReference, type Matrix, type Operand, type Scalar } from './values';

export interface CellAddress extends CellPosition {
  sheetIndex: number;
}

/** Reading or summing records a dependency, and throws Uncalculated for a cell without a value. */
export interface CellReader {
  readCell(sheetIndex: number, rowIndex: number, columnIndex: number): Scalar;
  /** Returns the values of clipArea(area). */
  readArea(area: Area): Matrix;
  /** Returns the sum of the numbers in area, or throws its first error value. */
  sumArea(area: Area): number;
  /** Shortens whole rows and columns to the part that can hold values. */
  clipArea(area: Area): Area;
}

export interface EvaluationContext {
  workbook: Workbook;
  reader: CellReader;
  /** The cell whose formula is evaluated. */
  address: CellAddress;
  nowSerial: number;
  /** The variables of enclosing LET calls. */
  variables?: ReadonlyMap<string, Operand>;
  /** The defined names that are being expanded, for cycle detection. */
  expandedNames?: readonly string[];
}

/**
 * Replaces a reference by its values. Outside array mode a range yields its one cell in the
 * formula's own row or column, which Excel calls implicit intersection.
 */
export function dereferenceOperand(
  operand: Operand,
  { reader, address }: EvaluationContext,
  isArrayMode: boolean,
): Scalar | Matrix {
  if (!isReference(operand)) return operand;
  const area = operand.areas[0];
  if (!area || operand.areas.length > 1) return ERRORS.value;
  const isSingleRow = area.top === area.bottom;
  const isSingleColumn = area.left === area.right;
  if (isSingleRow && isSingleColumn) return reader.readCell(area.sheetIndex, area.top, area.left);
  if (isArrayMode) return reader.readArea(area);
  const rowIndex = isSingleRow ? area.top : address.rowIndex;
  const columnIndex = isSingleColumn ? area.left : address.columnIndex;
  if (!containsCell(area, rowIndex, columnIndex)) return ERRORS.value;
  return reader.readCell(area.sheetIndex, rowIndex, columnIndex);
}
