import { toLocalSerial } from '../spreadsheet/dateSerial';
import type { Workbook } from '../spreadsheet/Workbook';
import { Calculation } from './Calculation';
import { evaluateExpression } from './evaluateExpression';
import { FunctionCall } from './FunctionCall';
import { parseFormula } from './parseFormula';
import { type CellResult, type Scalar, Uncalculated, UNSUPPORTED } from './values';

/** A workbook with the current results of its formulas. */
export interface CalculatedWorkbook {
  workbook: Workbook;
  getResult: (sheetIndex: number, rowIndex: number, columnIndex: number) => CellResult;
  /** Evaluates a formula that belongs to no cell, such as the source of a chart series. */
  listValues: (formula: string) => readonly Scalar[] | Uncalculated;
}

/**
 * Returns a function that calculates successive versions of one workbook. Each version reuses the
 * results that its edits did not affect. timeMs is the time of TODAY and NOW.
 */
export function createCalculator(timeMs: number): (workbook: Workbook) => CalculatedWorkbook {
  let calculation: Calculation | undefined;

  function getCalculation(workbook: Workbook): Calculation {
    if (!calculation?.updateWorkbook(workbook))
      calculation = new Calculation(workbook, toLocalSerial(timeMs));
    return calculation;
  }

  return workbook => ({
    workbook,
    getResult(sheetIndex, rowIndex, columnIndex) {
      try {
        return getCalculation(workbook).readCell(sheetIndex, rowIndex, columnIndex);
      } catch (thrown) {
        return toUncalculated(thrown);
      }
    },
    listValues(formula) {
      const expression = parseFormula(formula);
      if (!expression) return UNSUPPORTED;
      const context = getCalculation(workbook).createContext({
        sheetIndex: 0,
        rowIndex: 0,
        columnIndex: 0,
      });
      try {
        return new FunctionCall([expression], context, true, evaluateExpression).getValues(0);
      } catch (thrown) {
        return toUncalculated(thrown);
      }
    },
  });
}

export function calculateWorkbook(workbook: Workbook, timeMs: number): CalculatedWorkbook {
  return createCalculator(timeMs)(workbook);
}

function toUncalculated(thrown: unknown): Uncalculated {
  if (thrown instanceof Uncalculated) return thrown;
  throw thrown;
}
