import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'rent-reduction-request';

test('requests the calculated rent from the day after the next termination date', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('to CHF\u00a01’886.80 from 01.10.2027');
});

test('dates the arrival and the conciliation after silence', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID);
  expect(nextSteps.flatMap(step => step.deadline?.dueDate ?? [])).toEqual([
    '2027-06-30',
    '2027-03-09',
  ]);
});

test('warns when the flat cost rate would raise the rent', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { lastFixingDate: '1.4.18' });
  expect(warnings.join()).toContain('could prompt an increase');
});

test.each([
  ['an unchanged rate', 'newReferenceRate', { oldReferenceRate: '1.25' }],
  ['a gain that inflation cancels', 'netRent', { oldPriceIndex: '90', newPriceIndex: '107' }],
  ['an indexed rent', 'rentType', { rentType: 'indexedRent' }],
  [
    'a rent fixed before the first reference rate',
    'oldReferenceRate',
    { lastFixingDate: '1.4.2005' },
  ],
  ['a parking space', 'propertyType', { propertyType: 'parkingSpace' }],
])('rejects %s at %s', async (_description, path, changes) => {
  expect(await listErrorPaths(TEMPLATE_ID, changes)).toContain(path);
});
