import { format } from 'numfmt';
import { toText } from '../formulas/coercion';
import type { CalculatedWorkbook } from '../formulas/createCalculator';
import { type CellResult, FormulaError, Uncalculated } from '../formulas/values';
import { NUMBER_FORMATS } from './numberFormats';
import { isAmbiguousNumber, parseLiteral } from './parseLiteral';
import { getCellStyle, getWidthForTexts } from './styleCells';
import { type Cell, forEachCell, getSheet, type Workbook } from './Workbook';

/** Stands in the grid for a formula that has no value. */
const UNCALCULATED_TEXT = '?';

/** Formats a result with Swiss separators in every UI language. */
export function formatResult(result: CellResult, numberFormat: string, workbook: Workbook): string {
  if (result instanceof Uncalculated) return UNCALCULATED_TEXT;
  if (result instanceof FormulaError) return result.code;
  if (
    typeof result !== 'number' ||
    (numberFormat === NUMBER_FORMATS.general && Number.isInteger(result))
  )
    return toText(result);
  return format(numberFormat, result, {
    locale: 'de-CH',
    throws: false,
    epoch1904: workbook.usesEpoch1904,
  }).trim();
}

/** Returns true for a text that looks like a number or date but does not count in sums. */
export function isNumericText(cell: Cell | undefined): boolean {
  return (
    typeof cell?.value === 'string' &&
    (typeof parseLiteral(cell.value).value === 'number' || isAmbiguousNumber(cell.value))
  );
}

export function getDisplayText(
  { workbook, getResult }: CalculatedWorkbook,
  sheetIndex: number,
  rowIndex: number,
  columnIndex: number,
): string {
  const { numberFormat } = getCellStyle(workbook, sheetIndex, rowIndex, columnIndex);
  return formatResult(getResult(sheetIndex, rowIndex, columnIndex), numberFormat, workbook);
}

/** Returns the width, in characters, that shows the longest text of a column. */
export function measureColumnWidth(
  calculated: CalculatedWorkbook,
  sheetIndex: number,
  columnIndex: number,
): number {
  const { rows } = getSheet(calculated.workbook, sheetIndex);
  return getWidthForTexts(
    rows.map((_, rowIndex) => getDisplayText(calculated, sheetIndex, rowIndex, columnIndex)),
  );
}

/** Bounds the text that every autosave writes to the database. */
const MAX_SEARCH_TEXT_LENGTH = 500_000;

/** Returns the distinct sheet names, texts and typed numbers of a workbook, for Files search. */
export function getSearchText(workbook: Workbook): string {
  const texts = new Set<string>();
  const numbers = new Set<number>();
  for (const sheet of workbook.sheets) {
    texts.add(sheet.name);
    forEachCell(sheet, ({ value }) => {
      if (typeof value === 'string') texts.add(value);
      else if (typeof value === 'number') numbers.add(value);
    });
  }
  return [...texts, ...numbers].join('\n').slice(0, MAX_SEARCH_TEXT_LENGTH);
}
