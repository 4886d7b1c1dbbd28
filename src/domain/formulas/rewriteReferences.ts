import {
  isRange,
  parseA1Ref,
  parseStructRef,
  type RangeA1,
  stringifyA1Ref,
  stringifyStructRef,
  type Token,
  tokenize,
  tokenTypes,
  translateFormulaToA1,
  translateFormulaToR1C1,
} from '@borgar/fx';
import {
  type CellPosition,
  type CellRange,
  formatPosition,
  MAX_COLUMN_INDEX,
  MAX_ROW_INDEX,
  shiftRange,
  toCellRange,
} from '../spreadsheet/cellRange';
import { isSameName, type ReferenceChange } from '../spreadsheet/Workbook';
import { ERRORS } from './values';

type ChangeOf<Type extends ReferenceChange['type']> = Extract<ReferenceChange, { type: Type }>;

const DELETED_REFERENCE = ERRORS.reference.code;

export function replaceTokens(formula: string, getReplacement: (token: Token) => string): string {
  return tokenize(formula).map(getReplacement).join('');
}

/** Rewrites each A1 reference. mapRange returns its argument to keep it, or null for #REF!. */
export function replaceRanges(
  formula: string,
  mapRange: (
    range: CellRange,
    sheetName: string | undefined,
    notation: RangeA1,
  ) => CellRange | null,
): string {
  return replaceTokens(formula, token => {
    const reference = parseRangeToken(token);
    if (!reference || token.value.includes('[')) return token.value;
    const range = toCellRange(reference.range);
    const newRange = mapRange(range, reference.context?.[0], reference.range);
    if (newRange === range) return token.value;
    if (!newRange) return DELETED_REFERENCE;
    const rows = reference.range.top === null ? {} : { top: newRange.top, bottom: newRange.bottom };
    const columns =
      reference.range.left === null ? {} : { left: newRange.left, right: newRange.right };
    return stringifyA1Ref({ ...reference, range: { ...reference.range, ...rows, ...columns } });
  });
}

/** Returns the ranges that formula reads on its own sheet. */
export function listLocalRanges(formula: string): CellRange[] {
  return tokenize(formula)
    .map(parseRangeToken)
    .flatMap(reference =>
      reference && !reference.context?.length ? toCellRange(reference.range) : [],
    );
}

function parseRangeToken(token: Token) {
  const reference = isRange(token) ? parseA1Ref(token.value) : undefined;
  return reference && 'range' in reference ? reference : undefined;
}

/** Returns a function that moves the relative references of formula, as copying the cell does. */
export function createFormulaMover(
  formula: string,
): (rowOffset: number, columnOffset: number) => string {
  const segments = tokenize(formula).map(token => parseRangeToken(token) ?? token.value);
  return (rowOffset, columnOffset) =>
    segments
      .map(segment => {
        if (typeof segment === 'string') return segment;
        const range = moveRange(segment.range, rowOffset, columnOffset);
        return range ? stringifyA1Ref({ context: segment.context, range }) : DELETED_REFERENCE;
      })
      .join('');
}

function moveRange(range: RangeA1, rowOffset: number, columnOffset: number): RangeA1 | null {
  const top = moveBound(range.top, range.$top ? 0 : rowOffset);
  const bottom = moveBound(range.bottom, range.$bottom ? 0 : rowOffset);
  const left = moveBound(range.left, range.$left ? 0 : columnOffset);
  const right = moveBound(range.right, range.$right ? 0 : columnOffset);
  const isOnSheet =
    isWithin(top, MAX_ROW_INDEX) &&
    isWithin(bottom, MAX_ROW_INDEX) &&
    isWithin(left, MAX_COLUMN_INDEX) &&
    isWithin(right, MAX_COLUMN_INDEX);
  return isOnSheet ? { ...range, top, bottom, left, right } : null;
}

function moveBound(bound: number | null | undefined, offset: number): number | null {
  return typeof bound === 'number' ? bound + offset : null;
}

function isWithin(bound: number | null, maxIndex: number): boolean {
  return bound === null || (bound >= 0 && bound <= maxIndex);
}

/** The relative references of a defined name are stored as seen from A1 and wrap at the edges. */
export function anchorDefinedName(
  formula: string,
  { rowIndex, columnIndex }: CellPosition,
): string {
  return translateFormulaToA1(
    translateFormulaToR1C1(formula, 'A1'),
    formatPosition(rowIndex, columnIndex),
  );
}

/** Rewrites formula, whose unqualified references point to ownSheetName, to follow change. */
export function applyReferenceChange(
  formula: string,
  ownSheetName: string | undefined,
  change: ReferenceChange,
): string {
  switch (change.type) {
    case 'shift':
      return replaceRanges(formula, (range, sheetName = ownSheetName) =>
        isSameName(sheetName ?? '', change.sheetName) ? shiftRange(range, change) : range,
      );
    case 'tableRow':
      return replaceRanges(formula, (range, sheetName = ownSheetName, notation) => {
        // A running total such as B$2:B9 must keep ending in its own row.
        const isExtensible = range.top < range.bottom && notation.$top === notation.$bottom;
        return isExtensible && isSameName(sheetName ?? '', change.sheetName)
          ? extendTableRange(range, change.dataRange)
          : range;
      });
    case 'sheet':
      return formula.includes('!')
        ? replaceTokens(formula, token => renameSheet(token, change))
        : formula;
    case 'tableColumn':
      return formula.includes('[')
        ? replaceTokens(formula, token => renameTableColumn(token, change))
        : formula;
  }
}

/** Adds a row to range if it covers whole columns of the table data dataRange. */
export function extendTableRange(range: CellRange, dataRange: CellRange): CellRange {
  const coversColumns =
    range.top <= dataRange.top &&
    range.bottom === dataRange.bottom &&
    range.left >= dataRange.left &&
    range.right <= dataRange.right;
  return coversColumns ? { ...range, bottom: range.bottom + 1 } : range;
}

function renameSheet(token: Token, { sheetName, newName }: ChangeOf<'sheet'>): string {
  const isLocalReference =
    (isRange(token) || token.type === tokenTypes.REF_NAMED) && !token.value.includes('[');
  const reference = isLocalReference ? parseA1Ref(token.value) : undefined;
  const sheetNames = reference?.context?.[0]?.split(':') ?? [];
  if (!reference || !sheetNames.some(name => isSameName(name, sheetName))) return token.value;
  if (newName === null) return DELETED_REFERENCE;
  const newNames = sheetNames.map(name => (isSameName(name, sheetName) ? newName : name));
  return stringifyA1Ref({ ...reference, context: [newNames.join(':')] });
}

function renameTableColumn(
  token: Token,
  { tableName, columnName, newName }: ChangeOf<'tableColumn'>,
): string {
  const reference = token.type === tokenTypes.REF_STRUCT ? parseStructRef(token.value) : undefined;
  if (!reference?.columns?.some(name => isSameName(name, columnName))) return token.value;
  if (!isSameName(reference.table ?? '', tableName)) return token.value;
  if (newName === null) return DELETED_REFERENCE;
  const columns = reference.columns.map(name => (isSameName(name, columnName) ? newName : name));
  return stringifyStructRef({ ...reference, columns }, { thisRow: true });
}
