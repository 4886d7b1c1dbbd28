import { limitResult, roundToPrecision, toBoolean, toNumber, toText } from './coercion';
import { dereferenceOperand, type EvaluationContext } from './EvaluationContext';
import { createMatrix, flattenMatrix, getBroadcastElement, getWidth } from './matrix';
import type { Expression } from './parseFormula';
import {
  type Area,
  ERRORS,
  FormulaError,
  getSingleArea,
  isReference,
  type Matrix,
  type Operand,
  type Scalar,
  toErrorValue,
} from './values';

/** May throw a FormulaError instead of returning it. */
export type FormulaFunction = (call: FunctionCall) => Operand;
export type FunctionTable = Record<string, FormulaFunction>;

type EvaluateExpression = (
  expression: Expression,
  context: EvaluationContext,
  isArrayMode: boolean,
) => Operand;

/**
 * The arguments of one call. Each is evaluated when it is first read, so IF skips its other branch.
 * If a function reads an array as a scalar, runFunction repeats it for every element.
 */
export class FunctionCall {
  private readonly operands: (Operand | undefined)[] = [];
  private rowCount = 1;
  private columnCount = 1;
  private rowIndex = 0;
  private columnIndex = 0;

  constructor(
    private readonly args: readonly Expression[],
    readonly context: EvaluationContext,
    readonly isArrayMode: boolean,
    readonly evaluateExpression: EvaluateExpression,
  ) {}

  get argumentCount(): number {
    return this.args.length;
  }

  runFunction(implementation: FormulaFunction): Operand {
    let result = this.runOnce(implementation);
    let elementCount = 1;
    // A branch that only a later element takes can enlarge the result.
    while (elementCount !== this.rowCount * this.columnCount) {
      elementCount = this.rowCount * this.columnCount;
      result = createMatrix(this.rowCount, this.columnCount, (rowIndex, columnIndex) => {
        this.rowIndex = rowIndex;
        this.columnIndex = columnIndex;
        return this.selectElement(this.runOnce(implementation));
      });
    }
    return result;
  }

  /** Returns the argument indexes from startIndex on. */
  listIndexes(startIndex = 0, step = 1): number[] {
    const indexes: number[] = [];
    for (let index = startIndex; index < this.args.length; index += step) indexes.push(index);
    return indexes;
  }

  hasArgument(index: number): boolean {
    return (this.args[index]?.type ?? 'omitted') !== 'omitted';
  }

  getOperand(index: number, isArrayMode = this.isArrayMode): Operand {
    const cachedOperand = this.operands[index];
    if (cachedOperand !== undefined) return cachedOperand;
    const expression = this.args[index];
    if (!expression) throw ERRORS.value;
    const operand = this.evaluateExpression(expression, this.context, isArrayMode);
    this.operands[index] = operand;
    return operand;
  }

  /** Returns an error value without throwing it. */
  getScalar(index: number): Scalar {
    return this.selectElement(this.getOperand(index));
  }

  getNumber(index: number, defaultValue?: number): number {
    if (defaultValue !== undefined && !this.hasArgument(index)) return defaultValue;
    return toNumber(this.getScalar(index));
  }

  getInteger(index: number, defaultValue?: number): number {
    return Math.trunc(roundToPrecision(this.getNumber(index, defaultValue)));
  }

  getText(index: number): string {
    return toText(this.getScalar(index));
  }

  /** An empty argument, as in VLOOKUP(A1,B:C,2,), is FALSE rather than defaultValue. */
  getBoolean(index: number, defaultValue?: boolean): boolean {
    if (defaultValue !== undefined && index >= this.args.length) return defaultValue;
    return toBoolean(this.getScalar(index));
  }

  getArea(index: number): Area {
    return getSingleArea(this.getOperand(index, true));
  }

  getMatrix(index: number): Matrix {
    const operand = this.getOperand(index, true);
    if (operand instanceof FormulaError) throw operand;
    const value = dereferenceOperand(operand, this.context, true);
    return Array.isArray(value) ? value : [[value]];
  }

  /** Returns all values of an argument, row by row and area by area. */
  getValues(index: number): readonly Scalar[] {
    const operand = this.getOperand(index, true);
    if (!isReference(operand)) return Array.isArray(operand) ? flattenMatrix(operand) : [operand];
    const lists = operand.areas.map(area => flattenMatrix(this.context.reader.readArea(area)));
    return lists.length === 1 && lists[0] ? lists[0] : lists.flat();
  }

  private runOnce(implementation: FormulaFunction): Operand {
    try {
      return limitResult(implementation(this));
    } catch (thrown) {
      return toErrorValue(thrown);
    }
  }

  private selectElement(operand: Operand): Scalar {
    const value = dereferenceOperand(operand, this.context, this.isArrayMode);
    if (!Array.isArray(value)) return value;
    this.rowCount = Math.max(this.rowCount, value.length);
    this.columnCount = Math.max(this.columnCount, getWidth(value));
    return getBroadcastElement(value, this.rowIndex, this.columnIndex);
  }
}
