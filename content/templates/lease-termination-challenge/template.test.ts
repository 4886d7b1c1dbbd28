import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'lease-termination-challenge';

test('counts 30 days from the first collection day, not from the collection', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, {
    attemptDate: '21.12.26',
    collectedDate: '28.12.26',
  });
  expect(nextSteps.flatMap(step => step.deadline?.dueDate ?? [])).toEqual(['2027-01-21']);
});

test('requests nullity, then annulment, then an extension', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    isFamilyHome: true,
    isSpouseIncluded: false,
  });
  expect(text).toMatch(/declared void[^]*annulled[^]*extended by 48 months/);
});

test('requests no extension after arrears', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { noticeType: 'arrears' });
  expect(text).not.toContain('extended');
});

test.each([
  ['dwelling', ['extensionMonths']],
  ['businessPremises', []],
])('limits an extension of 60 months for propertyType=%s', async (propertyType, expectedPaths) => {
  expect(await listErrorPaths(TEMPLATE_ID, { propertyType, extensionMonths: '60' })).toEqual(
    expectedPaths,
  );
});
