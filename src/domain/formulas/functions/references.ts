import { stringifyA1Ref } from '@borgar/fx';
import {
  type CellRange,
  containsCell,
  containsRange,
  createRange,
  formatColumn,
  getColumnCount,
  getRowCount,
  SHEET_RANGE,
} from '../../spreadsheet/cellRange';
import { getCell, getSheet } from '../../spreadsheet/Workbook';
import { dereferenceOperand } from '../EvaluationContext';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { createMatrix, getBroadcastElement, getWidth } from '../matrix';
import { parseFormula } from '../parseFormula';
import {
  ERRORS,
  FormulaError,
  getSingleArea,
  isReference,
  type Operand,
  UNSUPPORTED,
} from '../values';

/** Returns the range of a reference, or the bounds of an array counted from zero. */
function getBounds(operand: Operand): CellRange {
  if (isReference(operand) || operand instanceof FormulaError) return getSingleArea(operand);
  const matrix = Array.isArray(operand) ? operand : [[operand]];
  return { top: 0, left: 0, bottom: matrix.length - 1, right: getWidth(matrix) - 1 };
}

/** rowNumber and columnNumber are one-based; 0 selects all rows or columns. */
export function selectByIndex(source: Operand, rowNumber: number, columnNumber: number): Operand {
  const bounds = getBounds(source);
  if (rowNumber < 0 || columnNumber < 0) throw ERRORS.value;
  if (rowNumber > getRowCount(bounds) || columnNumber > getColumnCount(bounds))
    throw ERRORS.reference;
  const top = bounds.top + Math.max(rowNumber - 1, 0);
  const left = bounds.left + Math.max(columnNumber - 1, 0);
  const bottom = rowNumber === 0 ? bounds.bottom : top;
  const right = columnNumber === 0 ? bounds.right : left;
  if (isReference(source))
    return { areas: [{ ...getSingleArea(source), top, left, bottom, right }] };
  return Array.isArray(source)
    ? source.slice(top, bottom + 1).map(row => row.slice(left, right + 1))
    : source;
}

function getIndexSource(call: FunctionCall): Operand {
  const operand = call.getOperand(0, true);
  if (!isReference(operand)) return operand;
  const area = operand.areas[call.getInteger(3, 1) - 1];
  if (!area) throw ERRORS.reference;
  return { areas: [area] };
}

function getRangeOrOwnCell(call: FunctionCall): CellRange {
  const { reader, address } = call.context;
  return call.hasArgument(0) ? reader.clipArea(call.getArea(0)) : createRange(address);
}

function formatAddress(call: FunctionCall): string {
  const rowNumber = call.getInteger(0);
  const columnNumber = call.getInteger(1);
  const mode = call.getInteger(2, 1);
  if (!containsCell(SHEET_RANGE, rowNumber - 1, columnNumber - 1) || mode < 1 || mode > 4)
    throw ERRORS.value;
  const isRowAbsolute = mode <= 2;
  const isColumnAbsolute = mode % 2 === 1;
  const isA1Style = !call.hasArgument(3) || call.getBoolean(3);
  const address = isA1Style
    ? `${isColumnAbsolute ? '$' : ''}${formatColumn(columnNumber - 1)}${isRowAbsolute ? '$' : ''}${rowNumber}`
    : `R${isRowAbsolute ? rowNumber : `[${rowNumber}]`}C${isColumnAbsolute ? columnNumber : `[${columnNumber}]`}`;
  return call.hasArgument(4)
    ? stringifyA1Ref({ context: [call.getText(4)], name: address })
    : address;
}

export const REFERENCE_FUNCTIONS: FunctionTable = {
  INDEX(call) {
    const source = getIndexSource(call);
    const selectsColumn = !call.hasArgument(2) && getRowCount(getBounds(source)) === 1;
    return selectsColumn
      ? selectByIndex(source, 0, call.getInteger(1))
      : selectByIndex(source, call.getInteger(1), call.getInteger(2, 0));
  },
  OFFSET(call) {
    const start = call.getArea(0);
    const rowIndex = start.top + call.getInteger(1);
    const columnIndex = start.left + call.getInteger(2);
    const height = call.getInteger(3, getRowCount(start));
    const width = call.getInteger(4, getColumnCount(start));
    const range = createRange(
      { rowIndex, columnIndex },
      {
        rowIndex: rowIndex + height - Math.sign(height),
        columnIndex: columnIndex + width - Math.sign(width),
      },
    );
    if (height === 0 || width === 0 || !containsRange(SHEET_RANGE, range)) return ERRORS.reference;
    return { areas: [{ ...start, ...range }] };
  },
  INDIRECT(call) {
    const isA1Style = call.getBoolean(1, true);
    const expression = parseFormula(call.getText(0));
    if (!isA1Style || expression?.type === 'unsupported') throw UNSUPPORTED;
    if (!expression || !['range', 'name', 'table'].includes(expression.type))
      return ERRORS.reference;
    const operand = call.evaluateExpression(expression, call.context, true);
    return isReference(operand) ? operand : ERRORS.reference;
  },
  ROW(call) {
    const range = getRangeOrOwnCell(call);
    return call.isArrayMode
      ? createMatrix(getRowCount(range), 1, offset => range.top + offset + 1)
      : range.top + 1;
  },
  COLUMN(call) {
    const range = getRangeOrOwnCell(call);
    return call.isArrayMode
      ? createMatrix(1, getColumnCount(range), (_, offset) => range.left + offset + 1)
      : range.left + 1;
  },
  ROWS: call => getRowCount(getBounds(call.getOperand(0, true))),
  COLUMNS: call => getColumnCount(getBounds(call.getOperand(0, true))),
  ADDRESS: formatAddress,
  ISFORMULA(call) {
    const { sheetIndex, top, left } = call.getArea(0);
    // Records the dependency.
    call.context.reader.readCell(sheetIndex, top, left);
    return getCell(getSheet(call.context.workbook, sheetIndex), top, left)?.formula !== undefined;
  },
  /** The app shows the label and never opens the link. */
  HYPERLINK: call => call.getScalar(call.hasArgument(1) ? 1 : 0),
  /** How XLSX stores the @ operator. */
  SINGLE(call) {
    const value = dereferenceOperand(call.getOperand(0), call.context, false);
    return Array.isArray(value) ? getBroadcastElement(value, 0, 0) : value;
  },
  /** How XLSX stores the # operator. */
  ANCHORARRAY(call) {
    const area = call.getArea(0);
    const { arrayRanges } = getSheet(call.context.workbook, area.sheetIndex);
    return { areas: [{ ...area, ...arrayRanges.find(range => containsRange(range, area)) }] };
  },
};
