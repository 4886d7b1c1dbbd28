import { MAX_COLS, MAX_ROWS, parseA1Range, type RangeA1, toCol } from '@borgar/fx';

export const MAX_ROW_INDEX = MAX_ROWS;
export const MAX_COLUMN_INDEX = MAX_COLS;

export type Axis = 'row' | 'column';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Zero-based, inclusive bounds. */
export interface CellRange {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** Inserts count rows or columns before index or, if count is negative, deletes them from index. */
export interface Shift {
  axis: Axis;
  index: number;
  count: number;
}

export const SHEET_RANGE: CellRange = {
  top: 0,
  left: 0,
  bottom: MAX_ROW_INDEX,
  right: MAX_COLUMN_INDEX,
};

export function createRange(first: CellPosition, second = first): CellRange {
  return {
    top: Math.min(first.rowIndex, second.rowIndex),
    left: Math.min(first.columnIndex, second.columnIndex),
    bottom: Math.max(first.rowIndex, second.rowIndex),
    right: Math.max(first.columnIndex, second.columnIndex),
  };
}

export function getRowCount(range: CellRange): number {
  return range.bottom - range.top + 1;
}

export function getColumnCount(range: CellRange): number {
  return range.right - range.left + 1;
}

export function getCellCount(range: CellRange): number {
  return (range.bottom - range.top + 1) * (range.right - range.left + 1);
}

export function containsCell(range: CellRange, rowIndex: number, columnIndex: number): boolean {
  return (
    rowIndex >= range.top &&
    rowIndex <= range.bottom &&
    columnIndex >= range.left &&
    columnIndex <= range.right
  );
}

export function containsRange(outer: CellRange, inner: CellRange): boolean {
  return (
    containsCell(outer, inner.top, inner.left) && containsCell(outer, inner.bottom, inner.right)
  );
}

export function intersectRanges(first: CellRange, second: CellRange): CellRange | null {
  const top = Math.max(first.top, second.top);
  const left = Math.max(first.left, second.left);
  const bottom = Math.min(first.bottom, second.bottom);
  const right = Math.min(first.right, second.right);
  return top <= bottom && left <= right ? { top, left, bottom, right } : null;
}

export function getBoundingRange(first: CellRange, second: CellRange): CellRange {
  return {
    top: Math.min(first.top, second.top),
    left: Math.min(first.left, second.left),
    bottom: Math.max(first.bottom, second.bottom),
    right: Math.max(first.right, second.right),
  };
}

/** Returns range after shift, or null if all of it is deleted. Whole rows and columns stay whole. */
export function shiftRange(range: CellRange, { axis, index, count }: Shift): CellRange | null {
  const [start, end, maxIndex] =
    axis === 'row'
      ? [range.top, range.bottom, MAX_ROW_INDEX]
      : [range.left, range.right, MAX_COLUMN_INDEX];
  if (end < index || (start === 0 && end === maxIndex)) return range;
  const newStart = start < index ? start : Math.max(start + count, index);
  const newEnd = Math.min(Math.max(end + count, index - 1), maxIndex);
  if (newEnd < newStart) return null;
  return axis === 'row'
    ? { ...range, top: newStart, bottom: newEnd }
    : { ...range, left: newStart, right: newEnd };
}

/** Gives the open sides of A:A or 1:1 the bounds of the sheet. */
export function toCellRange({ top, left, bottom, right }: RangeA1): CellRange {
  return {
    top: top ?? 0,
    left: left ?? 0,
    bottom: bottom ?? MAX_ROW_INDEX,
    right: right ?? MAX_COLUMN_INDEX,
  };
}

export function parseRange(text: string): CellRange | null {
  const range = parseA1Range(text);
  return range ? toCellRange(range) : null;
}

export function formatColumn(columnIndex: number): string {
  return toCol(columnIndex);
}

export function formatPosition(rowIndex: number, columnIndex: number): string {
  return `${toCol(columnIndex)}${rowIndex + 1}`;
}

export function formatRange(range: CellRange): string {
  const start = formatPosition(range.top, range.left);
  return getCellCount(range) === 1
    ? start
    : `${start}:${formatPosition(range.bottom, range.right)}`;
}
