import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { formatPosition, MAX_COLUMN_INDEX } from '../../domain/spreadsheet/cellRange';
import {
  type ImportFailure,
  MAX_CELL_COUNT,
  MAX_TEXT_LENGTH,
} from '../../domain/spreadsheet/limits';
import { parseLiteral } from '../../domain/spreadsheet/parseLiteral';
import {
  DEFAULT_COLUMN_WIDTH,
  findOrAddStyle,
  getWidthForTexts,
} from '../../domain/spreadsheet/styleCells';
import {
  type Cell,
  createSheet,
  createWorkbook,
  DEFAULT_STYLE,
  type Workbook,
} from '../../domain/spreadsheet/Workbook';
import { createFieldNormalizer } from './fieldConventions';
import { unescapeFormulaText } from './formulaText';

export interface CsvContent {
  workbook: Workbook;
  /** The first field that could be two different numbers or dates. All such fields stay text. */
  ambiguousField?: { cell: string; text: string };
}

/** In order of preference. */
const DELIMITERS = [';', '\t', '|', ','];
/** Excel reads a first line such as "sep=;" as the delimiter. */
const DELIMITER_LINE = /^"?sep=(.)"?\n/i;
const SAMPLE_LENGTH = 20_000;
const WIDTH_SAMPLE_ROW_COUNT = 200;

/** Papa Parse's own guess prefers the comma in files with decimal commas, and is slow. */
function findDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '""')
    .split('\n');
  const lineCounts = DELIMITERS.map(candidate => {
    const splitLines = lines.filter(line => line.includes(candidate));
    const isColumnOfDecimals =
      splitLines[0] !== lines[0] && splitLines.every(line => /^-?[\d'’.]+,\d+$/.test(line));
    return isColumnOfDecimals ? 0 : splitLines.length;
  });
  // Titles and notes make a preferred delimiter occur in fewer lines than the comma.
  const minLineCount = Math.max(...lineCounts) / 2;
  const delimiter = DELIMITERS[lineCounts.findIndex(count => count > minLineCount)] ?? ';';
  // In a typed file, a space follows every delimiter.
  const isPadded = !new RegExp(`[${delimiter}](?! )`).test(text);
  return isPadded ? `${delimiter} ` : delimiter;
}

/** Reads CSV. A byte order mark overrides encoding. No field becomes a formula. */
export function readCsv(
  bytes: Uint8Array,
  sheetName: string,
  encoding = 'utf-8',
): CsvContent | ImportFailure {
  const fileText = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (fileText.includes('\ufffd') || fileText.includes('\0')) return { error: 'wrong-encoding' };
  const text = fileText.replace(DELIMITER_LINE, '');
  const delimiter = DELIMITER_LINE.exec(fileText)?.[1] ?? findDelimiter(text);
  const {
    data: records,
    errors,
    meta,
  } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_CELL_COUNT + 2 });
  const [quoteError] = errors;
  if (quoteError) return { error: 'unclosed-quote', rowNumber: (quoteError.row ?? 0) + 1 };

  const fields = records.flat().filter(Boolean);
  if (
    meta.truncated ||
    fields.length > MAX_CELL_COUNT ||
    records.some(record => record.length > MAX_COLUMN_INDEX + 1)
  ) {
    return { error: 'too-many-cells' };
  }
  const longRowIndex = records.findIndex(record =>
    record.some(field => field.length > MAX_TEXT_LENGTH),
  );
  if (longRowIndex >= 0) return { error: 'text-too-long', rowNumber: longRowIndex + 1 };
  while (records.at(-1)?.every(field => field.trim() === '')) records.pop();
  return convertRecords(records, createFieldNormalizer(fields), sheetName);
}

function convertRecords(
  records: string[][],
  normalizeField: (field: string) => string | null,
  sheetName: string,
): CsvContent {
  const styles = [DEFAULT_STYLE];
  let ambiguousField: CsvContent['ambiguousField'];

  function convertField(text: string, rowIndex: number, columnIndex: number): Cell | undefined {
    const normalizedText = normalizeField(text);
    if (normalizedText === null) {
      ambiguousField ??= { cell: formatPosition(rowIndex, columnIndex), text };
      return { value: text };
    }
    const { value, numberFormat } = parseLiteral(normalizedText);
    if (value === null) return undefined;
    if (typeof value === 'string') return { value: unescapeFormulaText(text) };
    return numberFormat
      ? { value, styleIndex: findOrAddStyle(styles, 0, { numberFormat }) }
      : { value };
  }

  const rows = records.map((record, rowIndex) => ({
    cells: record.map((text, columnIndex) => convertField(text, rowIndex, columnIndex)),
  }));
  const sample = records.slice(0, WIDTH_SAMPLE_ROW_COUNT);
  const columnCount = Math.max(0, ...sample.map(record => record.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    width: getWidthForTexts(
      sample.map(record => record[index] ?? ''),
      DEFAULT_COLUMN_WIDTH,
    ),
  }));
  return {
    workbook: {
      ...createWorkbook(sheetName),
      sheets: [{ ...createSheet(sheetName), rows, columns }],
      styles,
    },
    ambiguousField,
  };
}
