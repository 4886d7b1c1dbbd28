import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx as readWithHucre } from 'hucre/xlsx';
import { BUDGET_PARTS, createBudgetXlsx } from '../../../test/support/createBudgetXlsx';
import {
  createRows,
  enterCells,
  getResultAt,
  requireSuccess,
  shiftColumns,
  shiftRows,
  TIME_MS,
  toPosition,
  toRange,
} from '../../../test/support/workbooks';
import { calculateWorkbook, createCalculator } from '../../domain/formulas/createCalculator';
import { enterText } from '../../domain/spreadsheet/cellInput';
import { addSheet, deleteSheet, renameSheet } from '../../domain/spreadsheet/editSheets';
import { shiftCells } from '../../domain/spreadsheet/shiftCells';
import { styleCells } from '../../domain/spreadsheet/styleCells';
import type { Workbook } from '../../domain/spreadsheet/Workbook';
import { readXlsx } from './readXlsx';
import { writeXlsx } from './writeXlsx';
import type { PackageParts } from '../officeXml/OfficePackage';

const SHEET = 'xl/worksheets/sheet1.xml';
const CHART = 'xl/charts/chart1.xml';
const TABLE = 'xl/tables/table1.xml';

let budget: Workbook;
let sourceParts: PackageParts;

beforeAll(async () => {
  ({ workbook: budget, sourceParts } = requireSuccess(await readXlsx(createBudgetXlsx())));
});

function saveParts(workbook: Workbook): Record<string, string> {
  const files = unzipSync(writeXlsx(calculateWorkbook(workbook, TIME_MS), { sourceParts }));
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

function saveAllText(workbook: Workbook): string {
  return Object.entries(saveParts(workbook)).flat().join('');
}

test('an independent parser reads the values and results of a new workbook', async () => {
  const workbook = enterCells({
    A1: 'Zürich <&>',
    B1: '2.5',
    C1: '=B1*2',
    D1: '\'=HYPERLINK("x")',
  });
  const { sheets } = await readWithHucre(writeXlsx(calculateWorkbook(workbook, TIME_MS)));
  expect(sheets[0]?.rows).toEqual([['Zürich <&>', 2.5, 5, '=HYPERLINK("x")']]);
});

test('any text survives a save, including control characters', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: 'binary-ascii' }),
        fc.constant('_x0041_ $& \r\n'),
      ),
      async value => {
        const bytes = writeXlsx(
          calculateWorkbook(
            createRows(1, () => [{ value }]),
            TIME_MS,
          ),
        );
        expect(getResultAt(requireSuccess(await readXlsx(bytes)).workbook, 'A1')).toBe(value);
      },
    ),
  );
});

test('no cached value of the source file is written again', () => {
  expect(saveAllText(budget)).not.toContain('>999<');
});

test('an unsupported formula is kept without a value', () => {
  expect(saveParts(budget)[SHEET]).toContain('<c r="D2"><f>CUBEVALUE("sales",B2)</f></c>');
});

test('an edit reaches a member of an array formula that was already calculated', () => {
  const calculate = createCalculator(TIME_MS);
  const workbook = enterCells({ D3: '=F3' }, budget);
  calculate(workbook).getResult(0, 2, 3);
  expect(calculate(enterCells({ B3: '1' }, workbook)).getResult(0, 2, 3)).toBe(12);
});

test('the cache of a chart holds the edited value', () => {
  expect(saveParts(enterCells({ B2: '2000' }, budget))[CHART]).toContain(
    '<c:pt idx="0"><c:v>2000</c:v>',
  );
});

test('unedited styles keep their exact text', () => {
  expect(saveParts(enterCells({ B2: '2000' }, budget))['xl/styles.xml']).toBe(
    BUDGET_PARTS['xl/styles.xml'],
  );
});

test('making a cell bold keeps its fill and number format', () => {
  const workbook = requireSuccess(styleCells(budget, 0, toRange('B2'), { isBold: true }));
  expect(saveParts(workbook)['xl/styles.xml']).toContain(
    '<xf numFmtId="4" fontId="1" fillId="1" applyFont="1"/>',
  );
});

test('rich text keeps its runs', () => {
  expect(saveAllText(budget)).toContain('<r><rPr><i/></rPr><t>Fo</t></r>');
});

test('overwritten text does not stay in the file', () => {
  expect(saveAllText(enterCells({ A2: 'Flat' }, budget))).not.toContain('Rent');
});

test('the calculation chain is removed with every reference to it', () => {
  expect(saveAllText(budget)).not.toContain('calcChain');
});

test.each([
  ['chart series', CHART, '<c:f>Budget!$B$4:$B$5</c:f>'],
  ['chart position', 'xl/drawings/drawing1.xml', '<xdr:row>12</xdr:row>'],
  ['defined name', 'xl/workbook.xml', 'Budget!$D$3'],
  ['table', TABLE, 'displayName="Costs" ref="A3:B5"'],
  ['note', 'xl/comments1.xml', 'ref="B4"'],
  ['note box', 'xl/drawings/notes.vml', '<x:Row>3</x:Row>'],
  ['row height', SHEET, '<row r="3" ht="40"'],
  ['array formula', SHEET, 'ref="F4:F5"'],
  ['merged cell', SHEET, '<mergeCell ref="A8:B8"/>'],
  [
    'conditional format',
    SHEET,
    'sqref="B9:B11"><cfRule type="expression" priority="1"><formula>$B9',
  ],
  ['validation', SHEET, 'sqref="A8"><formula1>$A$4:$A$5'],
])('inserting two rows at the top moves the %s', (_, path, expected) => {
  expect(saveParts(shiftRows(budget, 1, 2))[path]).toContain(expected);
});

test('a conditional format survives the deletion of its first row', () => {
  expect(saveParts(shiftRows(budget, 7, -1))[SHEET]).toContain(
    'sqref="B7:B8"><cfRule type="expression" priority="1"><formula>$B7',
  );
});

test('deleting the only merged cell and validation leaves no empty list', () => {
  expect(saveParts(shiftRows(budget, 6, -1))[SHEET]).not.toMatch(/mergeCells|dataValidations/);
});

test('a column inserted into a table gets a name', () => {
  expect(saveParts(shiftColumns(budget, 'B', 1))[TABLE]).toMatch(/"Item".*"Column1".*"Amount"/);
});

test.each([
  [TABLE, 'name="Betrag"'],
  [SHEET, '<f>SUM(Costs[Betrag])</f><v>2400</v>'],
])('editing a table header renames the column in %s', (path, expected) => {
  expect(saveParts(enterCells({ B1: 'Betrag' }, budget))[path]).toContain(expected);
});

test.each([
  [SHEET, '<f>SUM(Costs[Amount])</f><v>2500</v>'],
  [CHART, 'Budget!$B$2:$B$4'],
])('an amount typed under a table joins it in %s', (path, expected) => {
  expect(saveParts(enterCells({ B4: '100' }, budget))[path]).toContain(expected);
});

test('the header row of a table cannot be deleted', () => {
  expect(shiftCells(budget, 0, { axis: 'row', index: 0, count: -1 })).toEqual({
    error: 'table-structure',
  });
});

test('a part of an array formula cannot be overwritten', () => {
  expect(enterText(budget, 0, toPosition('F3'), '1')).toEqual({ error: 'array-formula' });
});

test('a chart follows a sheet that is renamed and then changed', () => {
  expect(saveParts(shiftRows(renameSheet(budget, 0, 'Year 2027'), 1, 1))[CHART]).toContain(
    "'Year 2027'!$B$3:$B$4",
  );
});

test('a deleted sheet takes its chart, table and notes with it', () => {
  const paths = Object.keys(saveParts(deleteSheet(addSheet(budget, 'Sheet'), 0)));
  expect(paths.filter(path => /sheet1|chart|drawing|table|comments/.test(path))).toEqual([]);
});
