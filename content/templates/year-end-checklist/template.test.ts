import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'year-end-checklist';

test('allows simple accounts for a sole trader below CHF 500,000', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('simple accounts are enough');
});

test.each([{ hasHighTurnover: true }, { legalForm: 'company' }])(
  'requires full accounts for %j',
  async changes => {
    const { text } = await generateSample(TEMPLATE_ID, changes);
    expect(text).toContain('balance sheet');
    expect(text).not.toContain('simple accounts');
  },
);

test('gives a household no business tasks', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { legalForm: 'household' });
  expect(text).not.toMatch(/VAT|Annual accounts/);
});

test('offers a reminder for each deadline that has not passed', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID);
  expect(nextSteps.flatMap(step => step.deadline?.dueDate ?? []).sort()).toEqual([
    '2027-01-30',
    '2027-02-28',
    '2027-03-31',
    '2027-06-29',
  ]);
});

test('sets 31 March for a source tax request', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { isTaxedAtSource: true });
  expect(text).toContain('ordinary assessment by 31.03.2027');
});

test('moves the health insurance deadline back from a Sunday', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { year: '2025' });
  expect(text).toContain('reach the insurer by 28.11.2025');
});

test('prints the pillar 3a limit of the selected year', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toMatch(/limit for 2026: CHF\s7’258/);
});

test('refers to the bank for a year without a known pillar 3a limit', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { year: '2040', taxReturnDate: '' });
  expect(text).toContain('Ask your bank or insurer');
});

test('rejects a filing deadline within the tax year', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { taxReturnDate: '31.3.2026' })).toEqual([
    'taxReturnDate',
  ]);
});

test('warns when a listed deadline has passed', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID);
  expect(warnings.join()).toContain('have passed');
});

test('does not warn about a passed deadline of a task that does not apply', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { legalForm: 'company' });
  expect(warnings).toEqual([]);
});
