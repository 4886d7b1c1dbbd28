import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { BUDGET_PARTS, createBudgetXlsx } from '../../../test/support/createBudgetXlsx';
import {
  getFormulaAt,
  getResultAt,
  requireSuccess,
  TIME_MS,
} from '../../../test/support/workbooks';
import { calculateWorkbook } from '../../domain/formulas/createCalculator';
import { readXlsx } from './readXlsx';
import { writeXlsx } from './writeXlsx';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const COMPOUND_FILE_HEADER = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];

async function readBudget(replacedParts?: Record<string, string>) {
  return requireSuccess(await readXlsx(createBudgetXlsx(replacedParts))).workbook;
}

test('ignores the cached result of a formula', async () => {
  expect(getResultAt(await readBudget(), 'D1')).toBe(2400);
});

test('ignores the cached result of an array member', async () => {
  expect(getResultAt(await readBudget(), 'F3')).toBe(7200);
});

test('expands a shared formula', async () => {
  expect(getFormulaAt(await readBudget(), 'E3')).toBe('B3/Total');
});

test('joins the runs of rich text', async () => {
  expect(getResultAt(await readBudget(), 'A3')).toBe('Food');
});

test('reads a worksheet whose elements have a namespace prefix', async () => {
  const xml = BUDGET_PARTS[SHEET_PATH].replace(/<(\/?)/g, '<$1x:').replace('xmlns=', 'xmlns:x=');
  expect(getResultAt(await readBudget({ [SHEET_PATH]: xml }), 'D1')).toBe(2400);
});

test('refuses a password-protected file', async () => {
  const bytes = Uint8Array.from([
    ...COMPOUND_FILE_HEADER,
    ...Buffer.from('EncryptedPackage', 'utf16le'),
  ]);
  expect(await readXlsx(bytes)).toEqual({ error: 'password-protected' });
});

test('refuses the XLS format', async () => {
  expect(await readXlsx(Uint8Array.from(COMPOUND_FILE_HEADER))).toEqual({
    error: 'unsupported-format',
  });
});

test('refuses a ZIP file that is no workbook', async () => {
  expect(await readXlsx(zipSync({ 'content.xml': strToU8('<a/>') }))).toEqual({
    error: 'unsupported-format',
  });
});

test('refuses a truncated file', async () => {
  expect(await readXlsx(createBudgetXlsx().subarray(0, 2_000))).toEqual({ error: 'damaged' });
});

test('refuses a truncated worksheet rather than dropping its last rows', async () => {
  const [xml = ''] = BUDGET_PARTS[SHEET_PATH].split('<row r="3"');
  expect(await readXlsx(createBudgetXlsx({ [SHEET_PATH]: xml }))).toEqual({ error: 'damaged' });
});

test.each([
  ['too-many-cells', { cellCount: 5, uncompressedByteCount: Infinity }],
  ['too-large', { cellCount: Infinity, uncompressedByteCount: 1_000 }],
])('refuses a file past a limit as %s', async (error, limits) => {
  expect(await readXlsx(createBudgetXlsx(), { limits })).toEqual({ error });
});

test('a file with one changed byte is refused or has the same total', async () => {
  const bytes = createBudgetXlsx();
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async changedIndex => {
      const content = await readXlsx(
        bytes.map((byte, index) => (index === changedIndex ? 255 - byte : byte)),
      );
      expect('error' in content || getResultAt(content.workbook, 'D1') === 2400).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('a file with text cut out of a part is refused or can be saved', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.entries(BUDGET_PARTS)),
      fc.nat(),
      fc.nat(20),
      async ([path, xml], seed, length) => {
        const index = seed % xml.length;
        const content = await readXlsx(
          createBudgetXlsx({ [path]: xml.slice(0, index) + xml.slice(index + length) }),
        );
        if ('error' in content) return;
        expect(() =>
          writeXlsx(calculateWorkbook(content.workbook, TIME_MS), content),
        ).not.toThrow();
      },
    ),
    { numRuns: 500 },
  );
});
