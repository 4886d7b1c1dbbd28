import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'rental-defect-notice';

test('warns against withholding the rent', async () => {
  expect((await generateSample(TEMPLATE_ID)).warnings.join()).toContain('Never withhold');
});

test('limits the deposit to rent that falls due after the repair date', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { warnsOfDeposit: true });
  expect(text).toContain('by 29.01.2027, I will deposit the rent that falls due after that date');
});

test('adds the conciliation step to a deposit', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, { warnsOfDeposit: true });
  expect(nextSteps.at(-1)?.articleIds).toEqual(['OR 259h']);
});

test('rejects a repair date on the date of the letter', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { repairDate: '8.1.27' })).toEqual(['repairDate']);
});
