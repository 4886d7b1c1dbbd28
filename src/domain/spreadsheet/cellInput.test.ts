import fc from 'fast-check';
import {
  createRows,
  enterCells,
  getResultAt,
  requireSuccess,
  TIME_MS,
  toPosition,
  toRange,
} from '../../../test/support/workbooks';
import { calculateWorkbook } from '../formulas/createCalculator';
import { formatAmount } from '../money';
import { enterText, getInputText } from './cellInput';
import { getDisplayText } from './formatResult';
import { NUMBER_FORMATS } from './numberFormats';
import { styleCells } from './styleCells';
import type { Workbook } from './Workbook';

function getFirstCellText(workbook: Workbook): string {
  return getDisplayText(calculateWorkbook(workbook, TIME_MS), 0, 0, 0);
}

test.each([
  ["1'234.50", 1234.5, '1’234.50'],
  ['1234,5', 1234.5, '1234.5'],
  ['Fr. 20.–', 20, 'CHF 20.00'],
  ['20.-', 20, 'CHF 20.00'],
  ['12.50-', -12.5, '-12.50'],
  ['(12.50)', -12.5, '-12.50'],
  ['8.1 %', 0.081, '8.1%'],
  ['31.12.26', 46_387, '31.12.2026'],
  ['31. Dezember 2026', 46_387, '31.12.2026'],
  ['31 décembre 2026', 46_387, '31.12.2026'],
  ['31 Dec 2026', 46_387, '31.12.2026'],
  ['6:00', 0.25, '06:00'],
])('reads %s as %p and shows it as %s', (text, expectedValue, expectedText) => {
  const workbook = enterCells({ A1: text });
  expect([getResultAt(workbook, 'A1'), getFirstCellText(workbook)]).toEqual([
    expectedValue,
    expectedText,
  ]);
});

test.each([
  '0041',
  '+41791234567',
  '210000000003139471430009017',
  '31.02.2026',
  '756.1234.5678.97',
])('keeps %s as text', text => {
  expect(getResultAt(enterCells({ A1: text }), 'A1')).toBe(text);
});

test('refuses a comma that could mark decimals or thousands', () => {
  expect(enterText(enterCells({}), 0, toPosition('A1'), '1,234')).toEqual({
    error: 'ambiguous-number',
  });
});

test('reads a number in a percent cell as a percentage', () => {
  expect(getResultAt(enterCells({ A1: '2.6' }, enterCells({ A1: '8.1%' })), 'A1')).toBe(0.026);
});

test('shows a typed date unchanged in the 1904 date system', () => {
  expect(
    getFirstCellText(enterCells({ A1: '31.12.2026' }, { ...enterCells({}), usesEpoch1904: true })),
  ).toBe('31.12.2026');
});

test('a sum of francs is shown in francs', () => {
  expect(getFirstCellText(enterCells({ B1: 'CHF 5', A1: '=SUM(B1:B2)' }))).toBe('CHF 5.00');
});

test('a difference of dates is shown as a number', () => {
  expect(getFirstCellText(enterCells({ B1: '1.1.2027', B2: '8.1.2027', A1: '=B2-B1' }))).toBe('7');
});

test('a new cell takes the format of its column', () => {
  const styled = requireSuccess(
    styleCells(enterCells({}), 0, toRange('A:A'), { numberFormat: NUMBER_FORMATS.chf }),
  );
  expect(getDisplayText(calculateWorkbook(enterCells({ A9: '5' }, styled), TIME_MS), 0, 8, 0)).toBe(
    'CHF 5.00',
  );
});

test('reads every formatted amount exactly', () => {
  fc.assert(
    fc.property(fc.integer(), cents => {
      expect(getResultAt(enterCells({ A1: formatAmount(cents) }), 'A1')).toBe(cents / 100);
    }),
  );
});

test('entering the text of the formula bar again keeps any text value', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ minLength: 1 }), fc.constantFrom('=A1', '12', '1,234', 'TRUE', "'x")),
      value => {
        const workbook = createRows(1, () => [{ value }]);
        expect(
          getResultAt(
            enterCells({ A1: getInputText(workbook, 0, toPosition('A1')) }, workbook),
            'A1',
          ),
        ).toBe(value);
      },
    ),
  );
});
