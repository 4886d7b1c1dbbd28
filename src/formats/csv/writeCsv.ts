import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { isNearlyEqual } from '../../domain/formulas/coercion';
import type { CalculatedWorkbook } from '../../domain/formulas/createCalculator';
import { ERRORS, Uncalculated } from '../../domain/formulas/values';
import { formatNumberInput } from '../../domain/spreadsheet/cellInput';
import { formatResult } from '../../domain/spreadsheet/formatResult';
import { parseLiteral } from '../../domain/spreadsheet/parseLiteral';
import { getCellStyle } from '../../domain/spreadsheet/styleCells';
import { forEachCell, getSheet, hasContent } from '../../domain/spreadsheet/Workbook';
import { escapeFormulaText } from './formulaText';

/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** One stray cell far from the others must not pad the file to billions of empty fields. */
const MAX_PADDED_FIELD_COUNT = 2_000_000;

/** Writes the values of one sheet as Swiss Excel does: semicolons, 1'234.50 and 31.12.2026. */
export function writeCsv(calculated: CalculatedWorkbook, sheetIndex: number): Uint8Array {
  const sparseRecords: (string[] | undefined)[] = [];
  let columnCount = 0;
  forEachCell(getSheet(calculated.workbook, sheetIndex), (cell, rowIndex, columnIndex) => {
    if (!hasContent(cell)) return;
    const record = sparseRecords[rowIndex] ?? [];
    record[columnIndex] = formatField(calculated, sheetIndex, rowIndex, columnIndex);
    sparseRecords[rowIndex] = record;
    columnCount = Math.max(columnCount, columnIndex + 1);
  });
  const paddedLength = Math.min(columnCount, MAX_PADDED_FIELD_COUNT / sparseRecords.length);
  const records = Array.from(sparseRecords, record =>
    Array.from(
      { length: Math.max(paddedLength, record?.length ?? 0) },
      (_, index) => record?.[index] ?? '',
    ),
  );
  return strToU8(
    `${BYTE_ORDER_MARK}${Papa.unparse(records, { delimiter: ';', newline: '\r\n' })}\r\n`,
  );
}

function formatField(
  { workbook, getResult }: CalculatedWorkbook,
  sheetIndex: number,
  rowIndex: number,
  columnIndex: number,
): string {
  const result = getResult(sheetIndex, rowIndex, columnIndex);
  if (result instanceof Uncalculated) return ERRORS.notAvailable.code;
  if (typeof result === 'string') return escapeFormulaText(result);
  const { numberFormat } = getCellStyle(workbook, sheetIndex, rowIndex, columnIndex);
  const displayText = formatResult(result, numberFormat, workbook).replace(/’/g, "'");
  if (typeof result !== 'number') return displayText;
  // A format may round or abbreviate. The file must not lose what the display hides.
  const displayedValue = /^\d+$/.test(displayText)
    ? Number(displayText)
    : parseLiteral(displayText).value;
  const isLossless = typeof displayedValue === 'number' && isNearlyEqual(displayedValue, result);
  return isLossless ? displayText : formatNumberInput(result, numberFormat, workbook);
}
