import { compareScalars, toBoolean, toNumber } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { createMatrix, flattenMatrix, getWidth, transposeMatrix } from '../matrix';
import { ERRORS, type Matrix, type Operand, type Scalar } from '../values';
import { collectNumbers, sumNumbers } from './collectNumbers';

interface SortKey {
  values: readonly Scalar[];
  direction: number;
}

function transposeIf(isByColumn: boolean, matrix: Matrix): Matrix {
  return isByColumn ? transposeMatrix(matrix) : matrix;
}

function sortRows(rows: Matrix, keys: SortKey[]): Matrix {
  if (keys.some(key => key.values.length !== rows.length)) throw ERRORS.value;
  const compareIndexes = (first: number, second: number) =>
    keys.reduce(
      (order, { values, direction }) =>
        order || direction * compareScalars(values[first] ?? null, values[second] ?? null),
      0,
    );
  return [...rows.keys()]
    .sort((first, second) => compareIndexes(first, second) || first - second)
    .map(index => rows[index] ?? []);
}

function filterRows(call: FunctionCall): Operand {
  const mask = call.getMatrix(1);
  const isByColumn = getWidth(mask) > 1;
  const rows = transposeIf(isByColumn, call.getMatrix(0));
  const conditions = flattenMatrix(mask).map(toBoolean);
  if (conditions.length !== rows.length) return ERRORS.value;
  const keptRows = rows.filter((_, index) => conditions[index]);
  if (keptRows.length > 0) return transposeIf(isByColumn, keptRows);
  return call.hasArgument(2) ? call.getOperand(2) : ERRORS.emptyArray;
}

function getUniqueRows(call: FunctionCall): Operand {
  const isByColumn = call.getBoolean(1, false);
  const requiresSingleOccurrence = call.getBoolean(2, false);
  const groups = new Map<string, { row: Scalar[]; count: number }>();
  for (const row of transposeIf(isByColumn, call.getMatrix(0))) {
    const key = JSON.stringify(row).toLowerCase();
    const group = groups.get(key) ?? { row, count: 0 };
    groups.set(key, { row: group.row, count: group.count + 1 });
  }
  const rows = [...groups.values()]
    .filter(group => !requiresSingleOccurrence || group.count === 1)
    .map(group => group.row);
  return rows.length === 0 ? ERRORS.emptyArray : transposeIf(isByColumn, rows);
}

/** For TAKE and DROP. A negative count counts from the end. */
function sliceMatrix(
  call: FunctionCall,
  sliceItems: <Item>(items: Item[], count: number) => Item[],
): Operand {
  const matrix = call.getMatrix(0);
  const rows = call.hasArgument(1) ? sliceItems(matrix, call.getInteger(1)) : matrix;
  const result = call.hasArgument(2) ? rows.map(row => sliceItems(row, call.getInteger(2))) : rows;
  return getWidth(result) === 0 ? ERRORS.emptyArray : result;
}

function chooseRows(call: FunctionCall, isByColumn: boolean): Matrix {
  const rows = transposeIf(isByColumn, call.getMatrix(0));
  const chosenRows = collectNumbers(call, call.listIndexes(1)).map(position => {
    const row = rows[position < 0 ? rows.length + position : position - 1];
    if (!row) throw ERRORS.value;
    return row;
  });
  return transposeIf(isByColumn, chosenRows);
}

function stackRows(call: FunctionCall, isByColumn: boolean): Matrix {
  const matrices = call.listIndexes().map(index => transposeIf(isByColumn, call.getMatrix(index)));
  const width = Math.max(...matrices.map(getWidth));
  const rows = matrices
    .flat()
    .map(row => row.concat(Array(width - row.length).fill(ERRORS.notAvailable)));
  return transposeIf(isByColumn, rows);
}

function countFrequencies(call: FunctionCall): Matrix {
  const numbers = collectNumbers(call, [0]);
  const upperBounds = [...collectNumbers(call, [1]), Infinity];
  return upperBounds.map((upperBound, index) => {
    if (upperBounds.indexOf(upperBound) < index) return [0];
    const lowerBound = Math.max(...upperBounds.filter(bound => bound < upperBound));
    return [numbers.filter(value => value > lowerBound && value <= upperBound).length];
  });
}

export const ARRAY_FUNCTIONS: FunctionTable = {
  TRANSPOSE: call => transposeMatrix(call.getMatrix(0)),
  FILTER: filterRows,
  UNIQUE: getUniqueRows,
  FREQUENCY: countFrequencies,
  TAKE: call =>
    sliceMatrix(call, (items, count) => (count < 0 ? items.slice(count) : items.slice(0, count))),
  DROP: call =>
    sliceMatrix(call, (items, count) => (count < 0 ? items.slice(0, count) : items.slice(count))),
  CHOOSEROWS: call => chooseRows(call, false),
  CHOOSECOLS: call => chooseRows(call, true),
  VSTACK: call => stackRows(call, false),
  HSTACK: call => stackRows(call, true),
  SORT(call) {
    const isByColumn = call.getBoolean(3, false);
    const rows = transposeIf(isByColumn, call.getMatrix(0));
    const values = transposeMatrix(rows)[call.getInteger(1, 1) - 1] ?? [];
    return transposeIf(isByColumn, sortRows(rows, [{ values, direction: call.getInteger(2, 1) }]));
  },
  SORTBY(call) {
    const isByColumn = getWidth(call.getMatrix(1)) > 1;
    const keys = call
      .listIndexes(1, 2)
      .map(index => ({ values: call.getValues(index), direction: call.getInteger(index + 1, 1) }));
    return transposeIf(isByColumn, sortRows(transposeIf(isByColumn, call.getMatrix(0)), keys));
  },
  SEQUENCE(call) {
    const columnCount = call.getInteger(1, 1);
    const start = call.getNumber(2, 1);
    const step = call.getNumber(3, 1);
    return createMatrix(
      call.getInteger(0, 1),
      columnCount,
      (rowIndex, columnIndex) => start + step * (rowIndex * columnCount + columnIndex),
    );
  },
  MMULT(call) {
    const left = call.getMatrix(0);
    const right = call.getMatrix(1);
    if (getWidth(left) !== right.length) return ERRORS.value;
    return createMatrix(left.length, getWidth(right), (rowIndex, columnIndex) =>
      sumNumbers(
        right.map(
          (row, index) =>
            toNumber(left[rowIndex]?.[index] ?? null) * toNumber(row[columnIndex] ?? null),
        ),
      ),
    );
  },
};
