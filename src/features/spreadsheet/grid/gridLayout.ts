import { type CellRange, SHEET_RANGE } from '../../../domain/spreadsheet/cellRange';
import { DEFAULT_COLUMN_WIDTH } from '../../../domain/spreadsheet/styleCells';
import { getUsedRange, type Sheet } from '../../../domain/spreadsheet/Workbook';

const ROW_HEIGHT = 44;
const MIN_COLUMN_WIDTH = 24;
/** Points per character of an XLSX column width. */
const CHARACTER_WIDTH = 8;
const SPARE_ROW_COUNT = 100;
const SPARE_COLUMN_COUNT = 12;
/** Cells are rendered this many points beyond each edge of the viewport. */
const OVERSCAN = 240;

/** Each list holds the start of every row or column in points, followed by the end of the last. */
export interface GridLayout {
  rowOffsets: number[];
  columnOffsets: number[];
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

function accumulateSizes(lastIndex: number, getSize: (index: number) => number): number[] {
  const offsets = [0];
  for (let index = 0, offset = 0; index <= lastIndex; index++) {
    offset += getSize(index);
    offsets.push(offset);
  }
  return offsets;
}

export function createGridLayout(sheet: Sheet, scale: number): GridLayout {
  const { bottom, right } = getUsedRange(sheet);
  return {
    rowOffsets: accumulateSizes(Math.min(bottom + SPARE_ROW_COUNT, SHEET_RANGE.bottom), index =>
      sheet.rows[index]?.isHidden ? 0 : ROW_HEIGHT * scale,
    ),
    columnOffsets: accumulateSizes(
      Math.min(right + SPARE_COLUMN_COUNT, SHEET_RANGE.right),
      index => {
        const { isHidden, width = DEFAULT_COLUMN_WIDTH } = sheet.columns[index] ?? {};
        return isHidden
          ? 0
          : Math.round(Math.max(width * CHARACTER_WIDTH, MIN_COLUMN_WIDTH) * scale);
      },
    ),
  };
}

/** Returns the part of range that lies on the grid. */
export function getFrame({ rowOffsets, columnOffsets }: GridLayout, range: CellRange): Frame {
  const left = getOffset(columnOffsets, range.left);
  const top = getOffset(rowOffsets, range.top);
  return {
    left,
    top,
    width: getOffset(columnOffsets, range.right + 1) - left,
    height: getOffset(rowOffsets, range.bottom + 1) - top,
  };
}

function getOffset(offsets: number[], index: number): number {
  return offsets[index] ?? offsets.at(-1) ?? 0;
}

/** Binary search for the row or column at position. */
function findIndexAt(offsets: number[], position: number): number {
  let low = 0;
  let high = offsets.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getOffset(offsets, middle) <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the cells to render for viewport: the visible ones and a margin around them. */
export function getRenderedRange(
  { rowOffsets, columnOffsets }: GridLayout,
  viewport: Frame,
): CellRange {
  return {
    top: findIndexAt(rowOffsets, viewport.top - OVERSCAN),
    bottom: findIndexAt(rowOffsets, viewport.top + viewport.height + OVERSCAN),
    left: findIndexAt(columnOffsets, viewport.left - OVERSCAN),
    right: findIndexAt(columnOffsets, viewport.left + viewport.width + OVERSCAN),
  };
}

/** Returns the indexes from first to last, without hidden rows or columns. */
export function listVisibleIndexes(offsets: number[], first: number, last: number): number[] {
  const indexes: number[] = [];
  for (let index = first; index <= last; index++) {
    if (offsets[index] !== offsets[index + 1]) indexes.push(index);
  }
  return indexes;
}

/** Returns the nearest scroll position at which a viewport of viewportSize shows a cell. */
export function getRevealingOffset(
  scrollOffset: number,
  viewportSize: number,
  cellOffset: number,
  cellSize: number,
): number {
  return Math.min(cellOffset, Math.max(scrollOffset, cellOffset + cellSize - viewportSize));
}
