import * as formulajs from '@formulajs/formulajs';
import { toNumber } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { ERRORS, FormulaError, type Matrix, UNSUPPORTED } from '../values';
import { collectNumbers, filterNumbers } from './collectNumbers';

export type LibraryFunction = (...args: never[]) => unknown;

/** Calls a numeric Formula.js function with arguments that are already coerced by Excel's rules. */
export function callLibrary(libraryFunction: LibraryFunction, args: unknown[]): number {
  let result: unknown;
  try {
    result = Reflect.apply(libraryFunction, undefined, args);
  } catch {
    // Formula.js throws a TypeError on some inputs for which Excel has a result.
    throw UNSUPPORTED;
  }
  if (typeof result === 'number' && !Number.isFinite(result)) throw ERRORS.number;
  if (typeof result === 'number') return result;
  const code = result instanceof Error ? result.message : '';
  throw Object.values(ERRORS).find(error => error.code === code) ?? UNSUPPORTED;
}

function wrapFunctions(
  functions: Record<string, LibraryFunction>,
  getArguments: (call: FunctionCall) => unknown[],
): FunctionTable {
  return Object.fromEntries(
    Object.entries(functions).map(([name, libraryFunction]) => [
      name,
      (call: FunctionCall) => callLibrary(libraryFunction, getArguments(call)),
    ]),
  );
}

function getNumbersFrom(call: FunctionCall, startIndex: number): number[] {
  return call.listIndexes(startIndex).map(index => call.getNumber(index));
}

const MAX_ITERATION_COUNT = 100_000;

/** For functions that loop as often as the argument at countIndex says. */
function getBoundedNumbers(call: FunctionCall, countIndex: number): number[] {
  if (call.getNumber(countIndex) < 0) throw ERRORS.number;
  if (call.getNumber(countIndex) > MAX_ITERATION_COUNT) throw UNSUPPORTED;
  return getNumbersFrom(call, 0);
}

/** Returns two lists that hold only the pairs in which both values are numbers. */
function getNumberPairs(call: FunctionCall, startIndex: number): number[][] {
  const first = call.getValues(startIndex);
  const second = call.getValues(startIndex + 1);
  const error = [...first, ...second].find(value => value instanceof FormulaError);
  if (error) throw error;
  if (first.length !== second.length) throw ERRORS.notAvailable;
  if (!first.some((value, index) => typeof value === 'number' && typeof second[index] === 'number'))
    throw ERRORS.divisionByZero;
  return [
    filterNumbers(first.filter((_, index) => typeof second[index] === 'number')),
    filterNumbers(second.filter((_, index) => typeof first[index] === 'number')),
  ];
}

/** Supports a line with an intercept through one variable. */
function calculateTrend(call: FunctionCall): Matrix {
  if (
    !call.hasArgument(1) ||
    !call.getBoolean(3, true) ||
    call.getValues(0).length !== call.getValues(1).length
  )
    throw UNSUPPORTED;
  const pairs = getNumberPairs(call, 0);
  return call
    .getMatrix(call.hasArgument(2) ? 2 : 1)
    .map(row => row.map(x => callLibrary(formulajs.FORECAST, [toNumber(x), ...pairs])));
}

const { BINOM, COVARIANCE, NORM, PERCENTRANK, POISSON } = formulajs;

export const LIBRARY_FUNCTIONS: FunctionTable = {
  TREND: calculateTrend,

  ...wrapFunctions(
    {
      PMT: formulajs.PMT,
      IPMT: formulajs.IPMT,
      PPMT: formulajs.PPMT,
      ISPMT: formulajs.ISPMT,
      PV: formulajs.PV,
      FV: formulajs.FV,
      NPER: formulajs.NPER,
      RATE: formulajs.RATE,
      RRI: formulajs.RRI,
      PDURATION: formulajs.PDURATION,
      EFFECT: formulajs.EFFECT,
      NOMINAL: formulajs.NOMINAL,
      SLN: formulajs.SLN,
      SYD: formulajs.SYD,
      DEGREES: formulajs.DEGREES,
      RADIANS: formulajs.RADIANS,
      STANDARDIZE: formulajs.STANDARDIZE,
      NORMDIST: NORM.DIST,
      'NORM.DIST': NORM.DIST,
      NORMINV: NORM.INV,
      'NORM.INV': NORM.INV,
      'NORM.S.DIST': NORM.S.DIST,
      NORMSINV: NORM.S.INV,
      'NORM.S.INV': NORM.S.INV,
    },
    call => getNumbersFrom(call, 0),
  ),
  ...wrapFunctions({ NORMSDIST: NORM.S.DIST }, call => [call.getNumber(0), true]),
  ...wrapFunctions(
    {
      FACT: formulajs.FACT,
      COMBIN: formulajs.COMBIN,
      PERMUT: formulajs.PERMUT,
      POISSON: POISSON.DIST,
      'POISSON.DIST': POISSON.DIST,
      BINOMDIST: BINOM.DIST,
      'BINOM.DIST': BINOM.DIST,
    },
    call => getBoundedNumbers(call, 0),
  ),
  ...wrapFunctions({ DB: formulajs.DB, DDB: formulajs.DDB }, call => getBoundedNumbers(call, 3)),
  ...wrapFunctions({ CUMIPMT: formulajs.CUMIPMT, CUMPRINC: formulajs.CUMPRINC }, call =>
    getBoundedNumbers(call, 4),
  ),
  ...wrapFunctions(
    {
      IRR: formulajs.IRR,
      MIRR: formulajs.MIRR,
      TRIMMEAN: formulajs.TRIMMEAN,
      PERCENTRANK: PERCENTRANK.INC,
      'PERCENTRANK.INC': PERCENTRANK.INC,
    },
    call => [collectNumbers(call, [0]), ...getNumbersFrom(call, 1)],
  ),
  ...wrapFunctions({ NPV: formulajs.NPV, FVSCHEDULE: formulajs.FVSCHEDULE }, call => [
    call.getNumber(0),
    collectNumbers(call, call.listIndexes(1)),
  ]),
  ...wrapFunctions(
    {
      CORREL: formulajs.CORREL,
      PEARSON: formulajs.PEARSON,
      RSQ: formulajs.RSQ,
      SLOPE: formulajs.SLOPE,
      INTERCEPT: formulajs.INTERCEPT,
      COVAR: COVARIANCE.P,
      'COVARIANCE.P': COVARIANCE.P,
      'COVARIANCE.S': COVARIANCE.S,
      SUMX2MY2: formulajs.SUMX2MY2,
      SUMX2PY2: formulajs.SUMX2PY2,
      SUMXMY2: formulajs.SUMXMY2,
    },
    call => getNumberPairs(call, 0),
  ),
  ...wrapFunctions(
    { FORECAST: formulajs.FORECAST, 'FORECAST.LINEAR': formulajs.FORECAST },
    call => [call.getNumber(0), ...getNumberPairs(call, 1)],
  ),
  ...wrapFunctions({ XIRR: formulajs.XIRR }, call => [
    ...getCashFlows(call, 0),
    call.getNumber(2, 0.1),
  ]),
  ...wrapFunctions({ XNPV: formulajs.XNPV }, call => [call.getNumber(0), ...getCashFlows(call, 1)]),
};

/** Returns amounts and their dates. Formula.js counts days in the device's time zone. */
function getCashFlows(call: FunctionCall, startIndex: number): [number[], Date[]] {
  const [amounts = [], serials = []] = getNumberPairs(call, startIndex);
  return [amounts, serials.map(serial => new Date(1899, 11, 30 + Math.floor(serial)))];
}
