import {
  type CellRange,
  containsCell,
  createRange,
  formatPosition,
  getBoundingRange,
  getCellCount,
  getColumnCount,
  getRowCount,
} from '../spreadsheet/cellRange';
import { type Cell, getCell, getSheet, getUsedRange, type Workbook } from '../spreadsheet/Workbook';
import { type AreaEntry, DependencyGraph, getCellKey } from './DependencyGraph';
import { evaluateToValue } from './evaluateExpression';
import type { CellAddress, CellReader, EvaluationContext } from './EvaluationContext';
import { findChangedCells } from './findChangedCells';
import { filterNumbers, sumNumbers } from './functions/collectNumbers';
import { createMatrix, getBroadcastElement, getWidth } from './matrix';
import { addNumbers } from './operators';
import { type Expression, parseFormula } from './parseFormula';
import { type Area, CIRCULAR, type Matrix, type Scalar, Uncalculated, UNSUPPORTED } from './values';

/** Formulas evaluate their precedents recursively up to this depth, and in a loop beyond it. */
const MAX_RECURSION_DEPTH = 16;
const RECURSION_LIMIT = new Error(`Evaluation exceeded MAX_RECURSION_DEPTH=${MAX_RECURSION_DEPTH}`);
/** An area up to this size is tracked cell by cell, which keeps the list of areas short. */
const MAX_SMALL_AREA_CELL_COUNT = 32;
const MAX_UNCLIPPED_ROW_COUNT = 20_000;
const MAX_UNCLIPPED_COLUMN_COUNT = 1_000;

interface FormulaNode extends CellAddress {
  cell: Cell;
  expression: Expression;
  isPending: boolean;
  /** Undefined until evaluated and after a precedent has changed. */
  result: Scalar | Matrix | Uncalculated | undefined;
}

/**
 * Evaluates formulas on demand and caches their results. Dependencies are recorded as cells are
 * read, so they are also right for OFFSET, INDIRECT and defined names.
 */
export class Calculation implements CellReader {
  private readonly nodes = new Map<number, FormulaNode>();
  private readonly graph = new DependencyGraph<FormulaNode>();
  /** Each node waits for the result of the next one. */
  private readonly pendingNodes: FormulaNode[] = [];
  /** Covers the used range of every sheet, so that whole columns of two sheets have one size. */
  private readonly extent: CellRange;
  private recursionDepth = 0;

  constructor(
    private workbook: Workbook,
    private readonly nowSerial: number,
  ) {
    this.extent = workbook.sheets.map(getUsedRange).reduce(getBoundingRange);
  }

  /** Discards the results that an edit affects. Returns false if it needs a new Calculation. */
  updateWorkbook(workbook: Workbook): boolean {
    if (workbook === this.workbook) return true;
    const staleCells = findChangedCells(this.workbook, workbook);
    if (!staleCells?.every(cell => containsCell(this.extent, cell.rowIndex, cell.columnIndex)))
      return false;
    this.workbook = workbook;
    for (const cell of staleCells)
      this.nodes.delete(getCellKey(cell.sheetIndex, cell.rowIndex, cell.columnIndex));
    for (let cell = staleCells.pop(); cell; cell = staleCells.pop()) {
      for (const node of this.graph.takeDependants(cell)) {
        if (node.result !== undefined) staleCells.push(node);
        node.result = undefined;
      }
    }
    return true;
  }

  createContext(address: CellAddress): EvaluationContext {
    return { workbook: this.workbook, reader: this, address, nowSerial: this.nowSerial };
  }

  readCell(sheetIndex: number, rowIndex: number, columnIndex: number): Scalar {
    const dependant = this.pendingNodes.at(-1);
    if (dependant)
      this.graph.addCellDependency(getCellKey(sheetIndex, rowIndex, columnIndex), dependant);
    return this.getValue(sheetIndex, rowIndex, columnIndex);
  }

  readArea(unclippedArea: Area): Matrix {
    const area = this.clipArea(unclippedArea);
    const { sheetIndex, top, left } = area;
    if (getCellCount(area) <= MAX_SMALL_AREA_CELL_COUNT) {
      return createMatrix(getRowCount(area), getColumnCount(area), (rowOffset, columnOffset) =>
        this.readCell(sheetIndex, top + rowOffset, left + columnOffset),
      );
    }
    const entry = this.addAreaDependency(area);
    entry.values ??= this.getValues(area);
    return entry.values;
  }

  sumArea(unclippedArea: Area): number {
    const area = this.clipArea(unclippedArea);
    if (getCellCount(area) <= MAX_SMALL_AREA_CELL_COUNT)
      return sumNumbers(filterNumbers(this.readArea(area).flat()));
    const entry = this.addAreaDependency(area);
    if (entry.sum === undefined) {
      // A running total such as SUM(A$1:A9) adds one row to the sum of the formula above it.
      const previousSum = this.graph.findAreaSum({ ...area, bottom: area.bottom - 1 });
      const remainingArea = previousSum === undefined ? area : { ...area, top: area.bottom };
      entry.sum = filterNumbers(this.getValues(remainingArea).flat()).reduce(
        addNumbers,
        previousSum ?? 0,
      );
    }
    return entry.sum;
  }

  clipArea(area: Area): Area {
    const isTall = getRowCount(area) > MAX_UNCLIPPED_ROW_COUNT;
    const isWide = getColumnCount(area) > MAX_UNCLIPPED_COLUMN_COUNT;
    if (!isTall && !isWide) return area;
    return {
      ...area,
      bottom: isTall ? Math.min(area.bottom, area.top + this.extent.bottom + 1) : area.bottom,
      right: isWide ? Math.min(area.right, area.left + this.extent.right + 1) : area.right,
    };
  }

  private addAreaDependency(area: Area): AreaEntry<FormulaNode> {
    const entry = this.graph.getAreaEntry(area);
    const dependant = this.pendingNodes.at(-1);
    if (dependant) entry.dependants.add(dependant);
    return entry;
  }

  private getValues(area: Area): Matrix {
    return createMatrix(getRowCount(area), getColumnCount(area), (rowOffset, columnOffset) =>
      this.getValue(area.sheetIndex, area.top + rowOffset, area.left + columnOffset),
    );
  }

  private getValue(sheetIndex: number, rowIndex: number, columnIndex: number): Scalar {
    const cell = this.workbook.sheets[sheetIndex]?.rows[rowIndex]?.cells[columnIndex];
    if (!cell) return null;
    if (cell.isArrayMember) return this.getArrayMemberValue(sheetIndex, rowIndex, columnIndex);
    if (cell.formula === undefined) return cell.value ?? null;
    const result = this.getFormulaResult(cell, sheetIndex, rowIndex, columnIndex);
    return (Array.isArray(result) ? getBroadcastElement(result, 0, 0) : result) ?? 0;
  }

  private getArrayMemberValue(sheetIndex: number, rowIndex: number, columnIndex: number): Scalar {
    const sheet = getSheet(this.workbook, sheetIndex);
    const range = sheet.arrayRanges.find(candidate =>
      containsCell(candidate, rowIndex, columnIndex),
    );
    const firstCell = range && getCell(sheet, range.top, range.left);
    if (!range || !firstCell) throw UNSUPPORTED;
    // A node that reads the first cell passes its invalidation on to the member's dependants.
    this.getFormulaResult(
      { formula: formatPosition(range.top, range.left) },
      sheetIndex,
      rowIndex,
      columnIndex,
    );
    const result = this.getFormulaResult(firstCell, sheetIndex, range.top, range.left);
    const matrix = Array.isArray(result) ? result : [[result]];
    const rowOffset = rowIndex - range.top;
    const columnOffset = columnIndex - range.left;
    if (isDynamicArray(firstCell) && matrix[rowOffset]?.[columnOffset] === undefined) return null;
    return getBroadcastElement(matrix, rowOffset, columnOffset) ?? 0;
  }

  private getFormulaResult(
    cell: Cell,
    sheetIndex: number,
    rowIndex: number,
    columnIndex: number,
  ): Scalar | Matrix {
    const cellKey = getCellKey(sheetIndex, rowIndex, columnIndex);
    let node = this.nodes.get(cellKey);
    if (!node) {
      const expression = parseFormula(cell.formula ?? '') ?? { type: 'unsupported' };
      node = {
        sheetIndex,
        rowIndex,
        columnIndex,
        cell,
        expression,
        isPending: false,
        result: undefined,
      };
      this.nodes.set(cellKey, node);
    }
    if (node.result === undefined) this.calculateNode(node);
    if (node.result instanceof Uncalculated) throw node.result;
    return node.result ?? null;
  }

  private calculateNode(node: FormulaNode): void {
    if (node.isPending) throw CIRCULAR;
    node.isPending = true;
    this.pendingNodes.push(node);
    if (this.recursionDepth === MAX_RECURSION_DEPTH) throw RECURSION_LIMIT;
    if (this.recursionDepth > 0) return this.evaluateNode(node);

    // RECURSION_LIMIT unwinds the call stack but leaves pendingNodes, which this loop completes.
    for (let next = this.pendingNodes.at(-1); next; next = this.pendingNodes.at(-1)) {
      try {
        this.evaluateNode(next);
      } catch (thrown) {
        if (thrown !== RECURSION_LIMIT) throw thrown;
      }
    }
  }

  private evaluateNode(node: FormulaNode): void {
    this.recursionDepth += 1;
    try {
      const value = evaluateToValue(
        node.expression,
        this.createContext(node),
        node.cell.isArrayFormula === true,
      );
      node.result =
        Array.isArray(value) && this.exceedsSpillRange(node, value) ? UNSUPPORTED : value;
    } catch (thrown) {
      // The engine throws a RangeError if one formula exhausts the stack or the string length.
      const result = thrown instanceof RangeError ? UNSUPPORTED : thrown;
      if (!(result instanceof Uncalculated)) throw result;
      node.result = result;
    } finally {
      this.recursionDepth -= 1;
    }
    node.isPending = false;
    this.pendingNodes.pop();
  }

  /** The app does not enlarge the range of a dynamic array, and must not show a truncated one. */
  private exceedsSpillRange(node: FormulaNode, matrix: Matrix): boolean {
    if (!isDynamicArray(node.cell)) return false;
    const { arrayRanges } = getSheet(this.workbook, node.sheetIndex);
    const range =
      arrayRanges.find(candidate => containsCell(candidate, node.rowIndex, node.columnIndex)) ??
      createRange(node);
    return matrix.length > getRowCount(range) || getWidth(matrix) > getColumnCount(range);
  }
}

/** XLSX marks a dynamic array with a cell metadata index. */
function isDynamicArray(cell: Cell): boolean {
  return cell.attributes?.cm !== undefined;
}
