import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import {
  createRows,
  enterCells,
  getResultAt,
  requireSuccess,
  TIME_MS,
} from '../../../test/support/workbooks';
import { calculateWorkbook } from '../../domain/formulas/createCalculator';
import { MAX_CELL_COUNT } from '../../domain/spreadsheet/limits';
import { getSheet, type Workbook } from '../../domain/spreadsheet/Workbook';
import { readCsv } from './readCsv';
import { writeCsv } from './writeCsv';

function readText(text: string) {
  return readCsv(strToU8(text), 'Sheet1');
}

function readValues(text: string) {
  return getSheet(requireSuccess(readText(text)).workbook, 0).rows.flatMap(row =>
    row?.cells.map(cell => cell?.value),
  );
}

function writeText(workbook: Workbook): string {
  return strFromU8(writeCsv(calculateWorkbook(workbook, TIME_MS), 0).subarray(3));
}

test.each([
  ['Swiss Excel', "\ufeffMüller;1'234.50;31.12.2026;0041\r\n", ['Müller', 1234.5, 46_387, '0041']],
  ['commas', 'a,"b;c",1.5', ['a', 'b;c', 1.5]],
  ['tabs', 'a\t1,5', ['a', 1.5]],
  ['a sep= line', 'sep=|\na;b|2', ['a;b', 2]],
  ['spaces after delimiters', 'a, "b, c", 2', ['a', 'b, c', 2]],
  ['one column with decimal commas', 'Amount\n1,5\n2,25', ['Amount', 1.5, 2.25]],
  ['decimal commas and grouping points', '1.850;42,35', [1850, 42.35]],
  ['decimal points and grouping commas', '"1,850",42.35', [1850, 42.35]],
  ['month-first dates', '12/31/2026;1/2/2027', [46_387, 46_389]],
  ['a line break in a field', '"a\r\nb";1', ['a\nb', 1]],
])('reads a file with %s', (_, text, expected) => {
  expect(readValues(text)).toEqual(expected);
});

test('imported text that starts with = stays text', () => {
  expect(readValues('=1+1;x')).toEqual(['=1+1', 'x']);
});

test.each(['1,234', '01/02/2027'])('reports the ambiguous value %s with its cell', text => {
  expect(readText(`a;b\nc;${text}`)).toMatchObject({ ambiguousField: { cell: 'B2', text } });
});

test('refuses text that is not UTF-8', () => {
  expect(readCsv(strToU8('Müller;1', true), 'Sheet1')).toEqual({ error: 'wrong-encoding' });
});

test.each([
  ['Windows-1252 when that is chosen', Buffer.from('Crème', 'latin1'), 'windows-1252'],
  ['UTF-16 by its byte order mark', Buffer.from('\ufeffCrème', 'utf16le'), undefined],
])('reads %s', (_description, bytes, encoding) => {
  const { workbook } = requireSuccess(readCsv(bytes, 'Sheet1', encoding));
  expect(getSheet(workbook, 0).rows[0]?.cells[0]?.value).toBe('Crème');
});

test('names the row of an unclosed quotation mark', () => {
  expect(readText('a;b\nc;"d\ne;f')).toEqual({ error: 'unclosed-quote', rowNumber: 2 });
});

test('refuses more cells than the limit', () => {
  expect(readText('1;2\n'.repeat(MAX_CELL_COUNT / 2 + 1))).toEqual({ error: 'too-many-cells' });
});

test('never throws for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'01.,;\'"\n\t/-:%e(') }), text => {
      expect(() => readText(text)).not.toThrow();
    }),
    { numRuns: 2_000 },
  );
});

test('writes results as Swiss Excel does', () => {
  const workbook = enterCells({
    A1: 'a;b',
    B1: "1'234.50",
    C1: '31.12.2026',
    D1: '0041',
    E1: '=B1*-2',
  });
  expect(writeText(workbook)).toBe(`"a;b";1'234.50;31.12.2026;0041;-2'469.00\r\n`);
});

test('writes the digits that a format hides', () => {
  expect(writeText(enterCells({ A1: '1.23456' }, enterCells({ A1: 'CHF 1' })))).toBe('1.23456\r\n');
});

test('escapes text that another program would run as a formula', () => {
  expect(writeText(enterCells({ A1: "'=HYPERLINK(A2)" }))).toBe("'=HYPERLINK(A2)\r\n");
});

test('any text without digits survives an export and an import', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aЖ=+@\'";,\n ') }), text => {
      const value = `${text}z`;
      const csv = writeText(createRows(1, () => [{ value }, { value: 1 }]));
      expect(getResultAt(requireSuccess(readText(csv)).workbook, 'A1')).toBe(value);
    }),
  );
});
