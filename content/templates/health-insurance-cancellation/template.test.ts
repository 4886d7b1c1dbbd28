import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'health-insurance-cancellation';
const MID_YEAR = { endOfCover: 'midYear', model: 'standard' };

test.each([
  ['30 November for the end of the year', {}, '2027-11-30'],
  ['the Friday before a 30 November that is a Saturday', { premiumYear: '2031' }, '2030-11-29'],
  ['31 March for 30 June', MID_YEAR, '2027-03-31'],
  [
    'the next 31 March once 30 June has passed',
    { ...MID_YEAR, signingDate: '1.7.27' },
    '2028-03-31',
  ],
])('must arrive by %s', async (_description, changes, dueDate) => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, changes);
  expect(nextSteps.find(step => step.deadline)?.deadline).toMatchObject({
    dueDate,
    delivery: 'arrive',
  });
});

test.each(['higherDeductible', 'alternative'])('rejects 30 June for model=%s', async model => {
  expect(await listErrorPaths(TEMPLATE_ID, { ...MID_YEAR, model })).toEqual(['model']);
});

test('rejects an end date in the past', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { premiumYear: '2027' })).toEqual(['premiumYear']);
});

test('warns about a letter dated after the deadline', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { signingDate: '1.12.27' });
  expect(warnings.join()).toContain('had to arrive by 30.11.2027');
});

test('warns that arrears block the change', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { hasArrears: true });
  expect(warnings.join()).toMatch(/Art\.\s64a/);
});

test('keeps supplementary insurance by default', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('Any supplementary insurance continues unchanged');
});

test('has a signature line for each adult and none for a minor', async () => {
  const { model } = await generateSample(TEMPLATE_ID);
  expect(model.blocks.at(-1)).toMatchObject({
    captions: ['Milica Marjanović', 'Nikola Marjanović'],
  });
});

test('has the sender sign when only a minor changes insurer', async () => {
  const insuredPersons = [{ name: 'Ana Marjanović', policyNumber: '3', isMinor: true }];
  const { model } = await generateSample(TEMPLATE_ID, { insuredPersons });
  expect(model.blocks.at(-1)).toMatchObject({ captions: ['Milica Marjanović'] });
});
