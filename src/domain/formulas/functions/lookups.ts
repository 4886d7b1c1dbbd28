import { compareScalars } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { flattenMatrix, getWidth, transposeMatrix } from '../matrix';
import { ERRORS, FormulaError, type Matrix, type Operand, type Scalar } from '../values';
import { createEqualityPredicate } from './criteria';
import { selectByIndex } from './references';

function getLookupValue(call: FunctionCall): Scalar {
  const value = call.getScalar(0);
  if (value instanceof FormulaError) throw value;
  return value;
}

function getVector(matrix: Matrix, error: FormulaError): readonly Scalar[] {
  if (matrix.length > 1 && getWidth(matrix) > 1) throw error;
  return flattenMatrix(matrix);
}

function findExactIndex(values: readonly Scalar[], expected: Scalar): number {
  return expected === null ? -1 : values.findIndex(createEqualityPredicate(expected, true));
}

/** Binary search for the last value that does not pass expected. Other types are skipped. */
function findSortedIndex(values: readonly Scalar[], expected: Scalar, direction = 1): number {
  const expectedType = typeof (expected ?? 0);
  let foundIndex = -1;
  let low = 0;
  let high = values.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    let index = middle;
    while (index <= high && typeof values[index] !== expectedType) index += 1;
    const order = index <= high ? direction * compareScalars(values[index] ?? null, expected) : 1;
    if (order === 0) {
      const isEqual = createEqualityPredicate(expected ?? 0, false);
      while (index < high && isEqual(values[index + 1] ?? null)) index += 1;
      return index;
    }
    if (order < 0) {
      foundIndex = index;
      low = index + 1;
    } else {
      high = middle - 1;
    }
  }
  return foundIndex;
}

/** Searches the first of vectors and returns from the one that the third argument numbers. */
function lookUpInVectors(call: FunctionCall, vectors: Matrix): Scalar {
  const expected = getLookupValue(call);
  const vectorNumber = call.getInteger(2);
  if (vectorNumber < 1) throw ERRORS.value;
  const keys = vectors[0] ?? [];
  const index = call.getBoolean(3, true)
    ? findSortedIndex(keys, expected)
    : findExactIndex(keys, expected);
  if (index < 0) return ERRORS.notAvailable;
  const results = vectors[vectorNumber - 1];
  return results ? (results[index] ?? null) : ERRORS.reference;
}

/** For XLOOKUP and XMATCH. matchMode is 0 (exact), -1 (or smaller), 1 (or larger) or 2 (wildcards). */
function findIndexByMode(call: FunctionCall, matchModeIndex: number): number {
  const expected = getLookupValue(call);
  const values = getVector(call.getMatrix(1), ERRORS.value);
  const matchMode = call.getInteger(matchModeIndex, 0);
  const searchMode = call.getInteger(matchModeIndex + 1, 1);
  if (Math.abs(searchMode) === 2)
    return findIndexByBinarySearch(values, expected, matchMode, Math.sign(searchMode));
  const isReversed = searchMode === -1;
  const orderedValues = isReversed ? [...values].reverse() : values;
  let index = orderedValues.findIndex(createEqualityPredicate(expected, matchMode === 2));
  if (index < 0 && Math.abs(matchMode) === 1)
    index = findNearestIndex(orderedValues, expected ?? 0, matchMode);
  return isReversed && index >= 0 ? values.length - 1 - index : index;
}

/** direction is 1 if values are sorted in ascending order, and -1 if in descending order. */
function findIndexByBinarySearch(
  values: readonly Scalar[],
  expected: Scalar,
  matchMode: number,
  direction: number,
): number {
  const index = findSortedIndex(values, expected, direction);
  if (index >= 0 && compareScalars(values[index] ?? null, expected) === 0) return index;
  if (matchMode === -direction) return index;
  return matchMode === direction && index + 1 < values.length ? index + 1 : -1;
}

function findNearestIndex(values: readonly Scalar[], expected: Scalar, direction: number): number {
  let nearestIndex = -1;
  values.forEach((value, index) => {
    if (typeof value !== typeof expected || direction * compareScalars(value, expected) < 0) return;
    if (nearestIndex < 0 || direction * compareScalars(value, values[nearestIndex] ?? null) < 0)
      nearestIndex = index;
  });
  return nearestIndex;
}

function toPosition(index: number): Operand {
  return index < 0 ? ERRORS.notAvailable : index + 1;
}

export const LOOKUP_FUNCTIONS: FunctionTable = {
  VLOOKUP: call => lookUpInVectors(call, transposeMatrix(call.getMatrix(1))),
  HLOOKUP: call => lookUpInVectors(call, call.getMatrix(1)),
  LOOKUP(call) {
    const matrix = call.getMatrix(1);
    const vectors = getWidth(matrix) > matrix.length ? matrix : transposeMatrix(matrix);
    const results = call.hasArgument(2) ? call.getValues(2) : vectors.at(-1);
    const result = results?.[findSortedIndex(vectors[0] ?? [], getLookupValue(call))];
    return result === undefined ? ERRORS.notAvailable : result;
  },
  MATCH(call) {
    const expected = getLookupValue(call);
    const values = getVector(call.getMatrix(1), ERRORS.notAvailable);
    const direction = call.argumentCount > 2 ? Math.sign(call.getNumber(2)) : 1;
    return toPosition(
      direction === 0
        ? findExactIndex(values, expected)
        : findSortedIndex(values, expected, direction),
    );
  },
  XMATCH: call => toPosition(findIndexByMode(call, 2)),
  XLOOKUP(call) {
    const index = findIndexByMode(call, 4);
    if (index < 0) return call.hasArgument(3) ? call.getOperand(3) : ERRORS.notAvailable;
    const results = call.getOperand(2, true);
    return getWidth(call.getMatrix(1)) === 1
      ? selectByIndex(results, index + 1, 0)
      : selectByIndex(results, 0, index + 1);
  },
};
