import * as formulajs from '@formulajs/formulajs';
import { getCell, getSheet } from '../../spreadsheet/Workbook';
import { isNearlyEqual, parseNumericText, toNumber } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { flattenMatrix, getWidth } from '../matrix';
import { divideNumbers } from '../operators';
import { ERRORS, FormulaError, isReference, type Scalar } from '../values';
import {
  collectNumbers,
  filterNumbers,
  isScalarArgument,
  sumArgument,
  sumNumbers,
} from './collectNumbers';
import { callLibrary, type LibraryFunction } from './library';

/** rank is the second argument of LARGE, SMALL, PERCENTILE and QUARTILE. */
type Reducer = (numbers: number[], rank?: number) => number;

function createReducer(
  libraryFunction: LibraryFunction,
  minCount = 1,
  error = ERRORS.number,
): Reducer {
  return (numbers, rank) => {
    if (numbers.length < minCount) throw error;
    return callLibrary(libraryFunction, rank === undefined ? [numbers] : [numbers, rank]);
  };
}

function getSmallest(numbers: number[], rank = 1): number {
  const value = numbers.sort((first, second) => first - second)[Math.floor(rank) - 1];
  if (value === undefined) throw ERRORS.number;
  return value;
}

/** Among equally frequent numbers, the first one wins. */
function getMode(numbers: number[]): number {
  const counts = new Map<number, number>();
  for (const value of numbers) counts.set(value, (counts.get(value) ?? 0) + 1);
  const maxCount = REDUCERS.MAX([...counts.values()]);
  const mode = numbers.find(value => counts.get(value) === maxCount);
  if (mode === undefined || maxCount < 2) throw ERRORS.notAvailable;
  return mode;
}

export const REDUCERS = {
  AVERAGE: numbers => divideNumbers(sumNumbers(numbers), numbers.length),
  MAX: numbers => numbers.reduce((max, value) => Math.max(max, value), numbers[0] ?? 0),
  MIN: numbers => numbers.reduce((min, value) => Math.min(min, value), numbers[0] ?? 0),
  PRODUCT: numbers =>
    numbers.length === 0 ? 0 : numbers.reduce((product, value) => product * value),
  SUMSQ: numbers => sumNumbers(numbers.map(value => value * value)),
  MEDIAN: createReducer(formulajs.MEDIAN),
  MODE: getMode,
  STDEV: createReducer(formulajs.STDEV.S, 2, ERRORS.divisionByZero),
  STDEVP: createReducer(formulajs.STDEV.P, 1, ERRORS.divisionByZero),
  VAR: createReducer(formulajs.VAR.S, 2, ERRORS.divisionByZero),
  VARP: createReducer(formulajs.VAR.P, 1, ERRORS.divisionByZero),
  AVEDEV: createReducer(formulajs.AVEDEV),
  DEVSQ: createReducer(formulajs.DEVSQ),
  GEOMEAN: createReducer(formulajs.GEOMEAN),
  HARMEAN: createReducer(formulajs.HARMEAN),
  SKEW: createReducer(formulajs.SKEW, 3, ERRORS.divisionByZero),
  KURT: createReducer(formulajs.KURT, 4, ERRORS.divisionByZero),
  GCD: createReducer(formulajs.GCD),
  LCM: createReducer(formulajs.LCM),
} satisfies Record<string, Reducer>;

const RANKED_REDUCERS = {
  LARGE: (numbers, rank = 1) => getSmallest(numbers, numbers.length + 1 - Math.ceil(rank)),
  SMALL: getSmallest,
  PERCENTILE: createReducer(formulajs.PERCENTILE.INC),
  QUARTILE: (numbers, rank = 0) =>
    createReducer(formulajs.PERCENTILE.INC)(numbers, Math.trunc(rank) / 4),
  'PERCENTILE.EXC': createReducer(formulajs.PERCENTILE.EXC),
  'QUARTILE.EXC': createReducer(formulajs.QUARTILE.EXC),
} satisfies Record<string, Reducer>;

/** By the function numbers of SUBTOTAL and AGGREGATE. */
const NUMBERED_REDUCERS: Record<number, Reducer> = {
  1: REDUCERS.AVERAGE,
  4: REDUCERS.MAX,
  5: REDUCERS.MIN,
  6: REDUCERS.PRODUCT,
  7: REDUCERS.STDEV,
  8: REDUCERS.STDEVP,
  9: sumNumbers,
  10: REDUCERS.VAR,
  11: REDUCERS.VARP,
  12: REDUCERS.MEDIAN,
  13: REDUCERS.MODE,
  14: RANKED_REDUCERS.LARGE,
  15: RANKED_REDUCERS.SMALL,
  16: RANKED_REDUCERS.PERCENTILE,
  17: RANKED_REDUCERS.QUARTILE,
  18: RANKED_REDUCERS['PERCENTILE.EXC'],
  19: RANKED_REDUCERS['QUARTILE.EXC'],
};
const COUNT_FUNCTION_NUMBER = 2;
const COUNTA_FUNCTION_NUMBER = 3;
const FIRST_RANKED_FUNCTION_NUMBER = 14;

function reduceByNumber(functionNumber: number, values: Scalar[], rank?: number): number {
  if (functionNumber === COUNT_FUNCTION_NUMBER)
    return values.filter(value => typeof value === 'number').length;
  if (functionNumber === COUNTA_FUNCTION_NUMBER)
    return values.filter(value => value !== null).length;
  const reduceNumbers = NUMBERED_REDUCERS[functionNumber];
  if (!reduceNumbers) throw ERRORS.value;
  return reduceNumbers(filterNumbers(values), rank);
}

interface SubtotalOptions {
  skipsHiddenRows: boolean;
  skipsSubtotals: boolean;
}

function getSubtotalValues(
  call: FunctionCall,
  index: number,
  options: SubtotalOptions,
): readonly Scalar[] {
  const operand = call.getOperand(index, true);
  if (!isReference(operand)) return call.getValues(index);
  return operand.areas.flatMap(area => {
    const sheet = getSheet(call.context.workbook, area.sheetIndex);
    return call.context.reader.readArea(area).flatMap((values, rowOffset) => {
      const rowIndex = area.top + rowOffset;
      if (sheet.rows[rowIndex]?.isHidden && (options.skipsHiddenRows || sheet.hasActiveFilter))
        return [];
      if (!options.skipsSubtotals) return values;
      return values.filter(
        (_, offset) =>
          !/(SUBTOTAL|AGGREGATE)\(/i.test(
            getCell(sheet, rowIndex, area.left + offset)?.formula ?? '',
          ),
      );
    });
  });
}

function calculateSubtotal(call: FunctionCall): number {
  const functionNumber = call.getInteger(0);
  const options = { skipsHiddenRows: functionNumber > 100, skipsSubtotals: true };
  const values = call.listIndexes(1).flatMap(index => getSubtotalValues(call, index, options));
  return reduceByNumber(functionNumber % 100, values);
}

function calculateAggregate(call: FunctionCall): number {
  const functionNumber = call.getInteger(0);
  const optionNumber = call.getInteger(1);
  const options = { skipsHiddenRows: optionNumber % 2 === 1, skipsSubtotals: optionNumber < 4 };
  const skipsErrors = optionNumber % 4 >= 2;
  const isRanked = functionNumber >= FIRST_RANKED_FUNCTION_NUMBER;
  const values = (isRanked ? [2] : call.listIndexes(2))
    .flatMap(index => getSubtotalValues(call, index, options))
    .filter(value => !(skipsErrors && value instanceof FormulaError));
  return reduceByNumber(functionNumber, values, isRanked ? call.getNumber(3) : undefined);
}

/** As in AVERAGEA: text in a range counts as 0, and booleans as 0 or 1. */
function collectAllAsNumbers(call: FunctionCall): number[] {
  return call.listIndexes().flatMap(index => {
    const values = call.getValues(index).filter(value => value !== null);
    return values.map(value =>
      typeof value === 'string' && !isScalarArgument(call, index) ? 0 : toNumber(value),
    );
  });
}

function countNumbers(call: FunctionCall, index: number): number {
  if (!isScalarArgument(call, index))
    return call.getValues(index).filter(value => typeof value === 'number').length;
  const value = call.getScalar(index);
  return Number(
    typeof value === 'string' ? parseNumericText(value) !== null : !(value instanceof FormulaError),
  );
}

function sumProducts(call: FunctionCall): number {
  const first = call.getMatrix(0);
  const products = flattenMatrix(first).map(() => 1);
  for (const argumentIndex of call.listIndexes()) {
    const matrix = call.getMatrix(argumentIndex);
    if (matrix.length !== first.length || getWidth(matrix) !== getWidth(first)) throw ERRORS.value;
    flattenMatrix(matrix).forEach((value, index) => {
      if (value instanceof FormulaError) throw value;
      products[index] = typeof value === 'number' ? (products[index] ?? 0) * value : 0;
    });
  }
  return sumNumbers(products);
}

function getRank(call: FunctionCall, ties: 'best' | 'average'): number {
  const value = call.getNumber(0);
  const numbers = collectNumbers(call, [1]);
  const isAscending = call.getBoolean(2, false);
  const others = numbers.filter(other => !isNearlyEqual(other, value));
  const tieCount = numbers.length - others.length;
  if (tieCount === 0) throw ERRORS.notAvailable;
  const betterCount = others.filter(other => (isAscending ? other < value : other > value)).length;
  return betterCount + (ties === 'best' ? 1 : (tieCount + 1) / 2);
}

function wrapReducers(
  reducers: Record<string, Reducer>,
  applyReducer: (reducer: Reducer, call: FunctionCall) => number,
): FunctionTable {
  return Object.fromEntries(
    Object.entries(reducers).map(([name, reducer]) => [
      name,
      (call: FunctionCall) => applyReducer(reducer, call),
    ]),
  );
}

export const AGGREGATE_FUNCTIONS: FunctionTable = {
  ...wrapReducers(
    {
      ...REDUCERS,
      'MODE.SNGL': REDUCERS.MODE,
      'STDEV.S': REDUCERS.STDEV,
      'STDEV.P': REDUCERS.STDEVP,
      'VAR.S': REDUCERS.VAR,
      'VAR.P': REDUCERS.VARP,
    },
    (reduceNumbers, call) => reduceNumbers(collectNumbers(call)),
  ),
  ...wrapReducers(
    {
      ...RANKED_REDUCERS,
      'PERCENTILE.INC': RANKED_REDUCERS.PERCENTILE,
      'QUARTILE.INC': RANKED_REDUCERS.QUARTILE,
    },
    (reduceNumbers, call) => reduceNumbers(collectNumbers(call, [0]), call.getNumber(1)),
  ),
  SUM: call => sumNumbers(call.listIndexes().map(index => sumArgument(call, index))),
  AVERAGEA: call => REDUCERS.AVERAGE(collectAllAsNumbers(call)),
  MAXA: call => REDUCERS.MAX(collectAllAsNumbers(call)),
  MINA: call => REDUCERS.MIN(collectAllAsNumbers(call)),
  COUNT: call => sumNumbers(call.listIndexes().map(index => countNumbers(call, index))),
  COUNTA: call =>
    call
      .listIndexes()
      .flatMap(index => call.getValues(index))
      .filter(value => value !== null).length,
  SUBTOTAL: calculateSubtotal,
  AGGREGATE: calculateAggregate,
  SUMPRODUCT: sumProducts,
  RANK: call => getRank(call, 'best'),
  'RANK.EQ': call => getRank(call, 'best'),
  'RANK.AVG': call => getRank(call, 'average'),
};
