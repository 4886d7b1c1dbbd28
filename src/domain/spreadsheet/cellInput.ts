import { format, isDateFormat, isPercentFormat } from 'numfmt';
import { roundToPrecision, toText } from '../formulas/coercion';
import { formatFormulaInput, parseFormulaInput } from '../formulas/formulaInput';
import { FormulaError } from '../formulas/values';
import { type CellPosition, containsCell, createRange } from './cellRange';
import { EPOCH_1904_OFFSET_DAYS } from './dateSerial';
import { inferNumberFormat } from './inferNumberFormat';
import { NUMBER_FORMATS } from './numberFormats';
import { isAmbiguousNumber, type Literal, parseLiteral } from './parseLiteral';
import { findOrAddStyle, getCellStyle, getStyleIndex } from './styleCells';
import { type Cell, type EditResult, getCell, getSheet, type Workbook } from './Workbook';
import { writeCells } from './writeCells';

/** As in Excel, a leading apostrophe keeps the rest as text. */
const TEXT_PREFIX = /^['‘’]/;

/** Stores what the user typed into a cell: a formula if it starts with "=", otherwise a literal. */
export function enterText(
  workbook: Workbook,
  sheetIndex: number,
  position: CellPosition,
  text: string,
): EditResult {
  const { rowIndex, columnIndex } = position;
  const sheet = getSheet(workbook, sheetIndex);
  const cellFormat = getCellStyle(workbook, sheetIndex, rowIndex, columnIndex).numberFormat;
  const table = sheet.tables.find(({ range }) => containsCell(range, rowIndex, columnIndex));
  const isTableHeader = table?.headerRowCount === 1 && table.range.top === rowIndex;

  function writeCell(content: Cell, numberFormat = cellFormat): EditResult {
    const styles = [...workbook.styles];
    const styleIndex = findOrAddStyle(styles, getStyleIndex(sheet, rowIndex, columnIndex), {
      numberFormat,
    });
    return writeCells({ ...workbook, styles }, sheetIndex, createRange(position), () => ({
      ...content,
      styleIndex: styleIndex || undefined,
    }));
  }

  if (TEXT_PREFIX.test(text) || cellFormat === NUMBER_FORMATS.text || isTableHeader) {
    return writeCell({ value: text.replace(TEXT_PREFIX, '') || null });
  }
  if (text.startsWith('=')) {
    const input = parseFormulaInput(text.slice(1), table?.name);
    if (!input) return { error: 'invalid-formula' };
    const { expression, ...content } = input;
    return writeCell(
      content,
      cellFormat === NUMBER_FORMATS.general
        ? inferNumberFormat(expression, workbook, sheetIndex)
        : cellFormat,
    );
  }
  if (isAmbiguousNumber(text)) return { error: 'ambiguous-number' };
  const literal = parseLiteral(text);
  return writeCell(
    { value: getStoredValue(literal, cellFormat, workbook) },
    selectFormat(cellFormat, literal.numberFormat),
  );
}

function getStoredValue(
  { value, numberFormat = NUMBER_FORMATS.general }: Literal,
  cellFormat: string,
  workbook: Workbook,
): Literal['value'] {
  if (typeof value !== 'number') return value;
  if (numberFormat.startsWith(NUMBER_FORMATS.date))
    return workbook.usesEpoch1904 ? value - EPOCH_1904_OFFSET_DAYS : value;
  // As in Excel, 8.1 typed into a percent cell means 8.1 %.
  return isPercentFormat(cellFormat) && !isPercentFormat(numberFormat)
    ? roundToPrecision(value / 100)
    : value;
}

/** A cell keeps its format unless that would hide that a date or a percentage was typed. */
function selectFormat(cellFormat: string, typedFormat: string | undefined): string {
  if (typedFormat === undefined) return cellFormat;
  const changesKind = [isDateFormat, isPercentFormat].some(
    isKind => isKind(typedFormat) && !isKind(cellFormat),
  );
  return cellFormat === NUMBER_FORMATS.general || changesKind ? typedFormat : cellFormat;
}

/** Returns the text of the formula bar. Entering it again leaves the cell's value unchanged. */
export function getInputText(
  workbook: Workbook,
  sheetIndex: number,
  { rowIndex, columnIndex }: CellPosition,
): string {
  const { value = null, formula } =
    getCell(getSheet(workbook, sheetIndex), rowIndex, columnIndex) ?? {};
  const { numberFormat } = getCellStyle(workbook, sheetIndex, rowIndex, columnIndex);
  if (formula !== undefined) return formatFormulaInput(formula);
  if (value instanceof FormulaError) return value.code;
  if (typeof value === 'string') {
    const isReinterpreted =
      numberFormat !== NUMBER_FORMATS.text &&
      (value.startsWith('=') ||
        isAmbiguousNumber(value) ||
        (parseLiteral(value).value ?? '') !== value);
    return isReinterpreted || TEXT_PREFIX.test(value) ? `'${value}` : value;
  }
  return typeof value === 'number'
    ? formatNumberInput(value, numberFormat, workbook)
    : toText(value);
}

/** Formats value in full precision, as a date or percentage if numberFormat is one. */
export function formatNumberInput(value: number, numberFormat: string, workbook: Workbook): string {
  if (isPercentFormat(numberFormat)) return `${toText(value * 100)}%`;
  if (value < 0 || !isDateFormat(numberFormat)) return toText(value);
  return format(getDateInputFormat(value, numberFormat), value, {
    epoch1904: workbook.usesEpoch1904,
  });
}

function getDateInputFormat(serial: number, cellFormat: string): string {
  if (serial < 1 || /\[h/i.test(cellFormat)) return '[h]:mm:ss';
  return Number.isInteger(serial) ? NUMBER_FORMATS.date : `${NUMBER_FORMATS.date} hh:mm:ss`;
}
