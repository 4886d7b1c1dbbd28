import type { CellRange } from '../spreadsheet/cellRange';

/** One of Excel's error values. Functions throw it; the evaluator turns it back into a value. */
export class FormulaError extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

/** The first seven are in the order of ERROR.TYPE. */
export const ERRORS = {
  null: new FormulaError('#NULL!'),
  divisionByZero: new FormulaError('#DIV/0!'),
  value: new FormulaError('#VALUE!'),
  reference: new FormulaError('#REF!'),
  name: new FormulaError('#NAME?'),
  number: new FormulaError('#NUM!'),
  notAvailable: new FormulaError('#N/A'),
  emptyArray: new FormulaError('#CALC!'),
};

export function getError(code: string): FormulaError {
  return Object.values(ERRORS).find(error => error.code === code) ?? new FormulaError(code);
}

/**
 * The result of a formula whose value the app cannot know. Unlike a FormulaError, IFERROR cannot
 * catch it, so every dependant is uncalculated too.
 */
export class Uncalculated extends Error {
  constructor(readonly reason: 'unsupported' | 'circular') {
    super(`The formula is ${reason}`);
  }
}

export const UNSUPPORTED = new Uncalculated('unsupported');
export const CIRCULAR = new Uncalculated('circular');

/** null is an empty cell. */
export type Scalar = number | string | boolean | FormulaError | null;
export type CellResult = Scalar | Uncalculated;
/** Rows of equal length. Matrices are cached and must not be mutated. */
export type Matrix = Scalar[][];

export interface Area extends CellRange {
  sheetIndex: number;
}

/** Has several areas if it is a union or spans sheets. */
export interface Reference {
  areas: Area[];
}

export type Operand = Scalar | Matrix | Reference;

export function isReference(operand: Operand): operand is Reference {
  return typeof operand === 'object' && operand !== null && 'areas' in operand;
}

export function getSingleArea(operand: Operand): Area {
  if (operand instanceof FormulaError) throw operand;
  const area = isReference(operand) && operand.areas.length === 1 ? operand.areas[0] : undefined;
  if (!area) throw ERRORS.value;
  return area;
}

/** Returns a thrown FormulaError as a value, and rethrows anything else. */
export function toErrorValue(thrown: unknown): FormulaError {
  if (thrown instanceof FormulaError) return thrown;
  throw thrown;
}
