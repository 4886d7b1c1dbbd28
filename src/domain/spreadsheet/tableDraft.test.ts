import { getResultAt } from '../../../test/support/workbooks';
import { createDraftedWorkbook } from './tableDraft';

const WORKBOOK = createDraftedWorkbook(
  {
    title: 'Budget',
    columns: [
      { heading: 'Item', type: 'text', hasTotal: false },
      { heading: 'Amount', type: 'chf', hasTotal: true },
    ],
    rows: [['Rent', "1'800"], ['Food', '=1+1'], ['Tram', '85.50'], ['Other']],
  },
  { sheetName: 'Sheet1', total: 'Total' },
);

test('generated text that starts with = stays text', () => {
  expect(getResultAt(WORKBOOK, 'B3')).toBe('=1+1');
});

test('the total is a formula over the drafted amounts', () => {
  expect(getResultAt(WORKBOOK, 'B6')).toBe(1885.5);
});
