import { fromCol } from '@borgar/fx';
import { createFormulaMover } from '../../domain/formulas/rewriteReferences';
import { getError, type Scalar } from '../../domain/formulas/values';
import {
  type CellRange,
  containsCell,
  getCellCount,
  parseRange,
  SHEET_RANGE,
} from '../../domain/spreadsheet/cellRange';
import { parseLiteral } from '../../domain/spreadsheet/parseLiteral';
import type { Cell, Row } from '../../domain/spreadsheet/Workbook';
import { readStringItem, type StringItem } from './sharedStrings';
import {
  decodeXstring,
  findChildren,
  getText,
  InvalidPackageError,
  isTrue,
  type XmlElement,
} from '../officeXml/xml';

/** Receives the result that the file has cached for a cell. The workbook itself never holds it. */
export type CachedResultListener = (rowIndex: number, columnIndex: number, result: Scalar) => void;

const MAX_EMPTY_ROW_INDEX = 100_000;

interface SheetReadState {
  sharedStrings: readonly StringItem[];
  /** By the group's index: returns the group's formula at a cell. */
  sharedFormulas: Map<string, (rowIndex: number, columnIndex: number) => string>;
  arrayRanges: CellRange[];
  onCachedResult?: CachedResultListener;
}

export function readRows(
  sheetData: XmlElement,
  sharedStrings: readonly StringItem[],
  onCachedResult?: CachedResultListener,
) {
  const state: SheetReadState = {
    sharedStrings,
    sharedFormulas: new Map(),
    arrayRanges: [],
    onCachedResult,
  };
  const rows: (Row | undefined)[] = [];
  for (const element of findChildren(sheetData, 'row')) {
    const { r: rowNumber, spans, hidden, ...attributes } = element.attributes;
    const rowIndex = rowNumber ? Number(rowNumber) - 1 : rows.length;
    assertOnSheet(rowIndex, 0);
    rows[rowIndex] = {
      cells: readCells(element, rowIndex, state),
      isHidden: isTrue(hidden),
      attributes,
    };
  }
  // LibreOffice writes the height of the sheet's last rows, which would make the grid endless.
  const lastRowIndex = rows.reduce(
    (last, row, index) => (row?.cells.length || index < MAX_EMPTY_ROW_INDEX ? index : last),
    -1,
  );
  rows.length = lastRowIndex + 1;
  return { rows, arrayRanges: state.arrayRanges };
}

function assertOnSheet(rowIndex: number, columnIndex: number): void {
  if (!Number.isInteger(rowIndex) || !containsCell(SHEET_RANGE, rowIndex, columnIndex)) {
    throw new InvalidPackageError(
      `rowIndex=${rowIndex}, columnIndex=${columnIndex} is outside the sheet`,
    );
  }
}

function readCells(rowElement: XmlElement, rowIndex: number, state: SheetReadState): Cell[] {
  const cells: Cell[] = [];
  const rowDigitCount = String(rowIndex + 1).length;
  for (const element of rowElement.children) {
    if (typeof element === 'string' || element.tagName !== 'c') continue;
    const address = element.attributes.r;
    const columnIndex = address ? fromCol(address.slice(0, -rowDigitCount)) : cells.length;
    assertOnSheet(rowIndex, columnIndex);
    cells[columnIndex] = readCell(element, rowIndex, columnIndex, state);
  }
  return cells;
}

function readCell(
  { attributes, children }: XmlElement,
  rowIndex: number,
  columnIndex: number,
  state: SheetReadState,
): Cell {
  let cell: Cell = {};
  let formulaElement: XmlElement | undefined;
  for (const child of children) {
    if (typeof child === 'string') continue;
    if (child.tagName === 'v') cell = readValue(getText(child), attributes.t, state);
    else if (child.tagName === 'is') cell = readStringItem(child);
    else if (child.tagName === 'f') formulaElement = child;
  }
  // Excel writes an empty <f ca="1"/> into the members of a volatile array formula.
  if (formulaElement && (formulaElement.children.length > 0 || formulaElement.attributes.t)) {
    state.onCachedResult?.(rowIndex, columnIndex, cell.value ?? null);
    cell = readFormula(formulaElement, rowIndex, columnIndex, state);
  }
  const styleIndex = Number(attributes.s);
  if (styleIndex > 0) cell.styleIndex = styleIndex;
  // cm marks a dynamic array. vm points to an image in the cell, or to a formula's cached result.
  if (attributes.cm && cell.isArrayFormula) cell.attributes = { cm: attributes.cm };
  else if (attributes.vm && !formulaElement) cell.attributes = { vm: attributes.vm };
  return cell;
}

function readValue(
  text: string,
  type: string | null | undefined,
  { sharedStrings }: SheetReadState,
): Cell {
  if (type === 'str' || type === 'inlineStr') return { value: decodeXstring(text) };
  if (text === '') return {};
  switch (type) {
    case 's': {
      const item = sharedStrings[Number(text)];
      if (!item) throw new InvalidPackageError('A cell refers to a missing shared string');
      return { ...item };
    }
    case 'b':
      return { value: isTrue(text) };
    case 'e':
      return { value: getError(text) };
    case 'd':
      return { value: parseLiteral(text.replace(/(\.\d+)?Z?$/, '')).value };
    default: {
      const value = Number(text);
      if (!Number.isFinite(value)) throw new InvalidPackageError('A numeric cell holds no number');
      return { value };
    }
  }
}

function readFormula(
  element: XmlElement,
  rowIndex: number,
  columnIndex: number,
  state: SheetReadState,
): Cell {
  const formula = decodeXstring(getText(element));
  const { t: type, si: groupIndex, ref } = element.attributes;
  if (type === 'array' || type === 'dataTable') {
    const range = parseRange(ref ?? '');
    if (range && getCellCount(range) > 1) state.arrayRanges.push(range);
    return type === 'array'
      ? { formula, isArrayFormula: true }
      : { formula, dataTableAttributes: element.attributes };
  }
  if (type !== 'shared' || !groupIndex) return { formula };
  if (formula === '') {
    const getFormula = state.sharedFormulas.get(groupIndex);
    if (!getFormula) throw new InvalidPackageError('A cell refers to a missing shared formula');
    return { formula: getFormula(rowIndex, columnIndex) };
  }
  const moveFormula = createFormulaMover(formula);
  state.sharedFormulas.set(groupIndex, (otherRowIndex, otherColumnIndex) =>
    moveFormula(otherRowIndex - rowIndex, otherColumnIndex - columnIndex),
  );
  return { formula };
}
