import { ERRORS, type Matrix, type Scalar, UNSUPPORTED } from './values';

/** Bounds the memory and time that one formula can take. */
const MAX_ELEMENT_COUNT = 2_000_000;

export function createMatrix(
  rowCount: number,
  columnCount: number,
  getValue: (rowIndex: number, columnIndex: number) => Scalar,
): Matrix {
  if (rowCount < 1 || columnCount < 1) throw ERRORS.emptyArray;
  if (rowCount * columnCount > MAX_ELEMENT_COUNT) throw UNSUPPORTED;
  const matrix: Matrix = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row: Scalar[] = [];
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++)
      row.push(getValue(rowIndex, columnIndex));
    matrix.push(row);
  }
  return matrix;
}

export function getWidth(matrix: Matrix): number {
  return matrix[0]?.length ?? 0;
}

/** Returns an element, repeating a single row or column as Excel's array formulas do. */
export function getBroadcastElement(matrix: Matrix, rowIndex: number, columnIndex: number): Scalar {
  const row = matrix[matrix.length === 1 ? 0 : rowIndex];
  const value = row?.[row.length === 1 ? 0 : columnIndex];
  return value === undefined ? ERRORS.notAvailable : value;
}

// Many lookups and conditional sums read the same cached range.
const transposedMatrices = new WeakMap<Matrix, Matrix>();
const flattenedMatrices = new WeakMap<Matrix, readonly Scalar[]>();

export function transposeMatrix(matrix: Matrix): Matrix {
  const transposed =
    transposedMatrices.get(matrix) ??
    createMatrix(
      getWidth(matrix),
      matrix.length,
      (rowIndex, columnIndex) => matrix[columnIndex]?.[rowIndex] ?? null,
    );
  transposedMatrices.set(matrix, transposed);
  return transposed;
}

export function flattenMatrix(matrix: Matrix): readonly Scalar[] {
  if (matrix.length === 1) return matrix[0] ?? [];
  const values = flattenedMatrices.get(matrix) ?? matrix.flat();
  flattenedMatrices.set(matrix, values);
  return values;
}
