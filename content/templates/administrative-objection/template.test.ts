import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'administrative-objection';

test.each([
  ['ignores', 'taxAssessmentObjection', '2027-01-15'],
  ['applies', 'socialInsuranceObjection', '2027-02-01'],
])('%s the court holidays for %s', async (_behaviour, deadlineType, expectedDate) => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, {
    deadlineType,
    deliveryDate: '16.12.26',
  });
  expect(nextSteps.find(step => step.deadline)?.deadline?.dueDate).toBe(expectedDate);
});

test('contests the cantonal and the federal tax by default', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('Cantonal and communal taxes and direct federal tax');
});

test('warns when only one tax is contested', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { taxScope: 'federal' });
  expect(warnings.join()).toContain('contest both');
});

test('encloses the tax return against a discretionary assessment', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { isDiscretionary: true });
  expect(text).toContain('Signed tax return for 2025');
});

test('requires reasons', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { reasons: '' })).toEqual(['reasons']);
});

test('points to restoration when the deadline has passed', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, {
    letterDate: '2.11.26',
    deliveryDate: '3.11.26',
  });
  expect(warnings.join()).toMatch(/ended on 03\.12\.2026.*Art\. 133 DBG/);
});

test.each([
  ['taxAssessmentObjection', 'je forme réclamation'],
  ['socialInsuranceObjection', 'je forme opposition'],
])('uses the French statutory term for %s', async (deadlineType, expectedText) => {
  const { text } = await generateSample(TEMPLATE_ID, { deadlineType }, 'fr');
  expect(text).toContain(expectedText);
});
