import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'lease-agreement';
const FIRST_STEP = { stepDate: '1.4.28', increase: '40' };
const STEPPED_RENT = {
  rentType: 'steppedRent',
  minimumTermEndDate: '31.3.30',
  rentSteps: [FIRST_STEP],
};

test('adds the service charges to the monthly total', async () => {
  expect((await generateSample(TEMPLATE_ID)).text).toContain('CHF\u00a02’050.00');
});

test('accumulates the steps of a stepped rent', async () => {
  const rentSteps = [FIRST_STEP, { stepDate: '1.4.29', increase: '50' }];
  expect((await generateSample(TEMPLATE_ID, { ...STEPPED_RENT, rentSteps })).text).toContain(
    'CHF\u00a01’940.00',
  );
});

test('makes a sublease without consent conditional on it', async () => {
  expect((await generateSample(TEMPLATE_ID, { isSublease: true })).text).toContain(
    'takes effect only once',
  );
});

test.each([
  ['accepts a deposit of 3 monthly rents', { deposit: '6150' }, []],
  ['rejects a higher deposit', { deposit: '6150.05' }, ['deposit']],
  ['rejects 2 months of notice for a dwelling', { noticeMonths: '2' }, ['noticeMonths']],
  [
    'accepts 1 month of notice for a furnished room',
    { propertyType: 'furnishedRoom', noticeMonths: '1' },
    [],
  ],
  ['accepts an indexed rent for 5 years', { rentType: 'indexedRent', fixedEndDate: '31.3.32' }, []],
  [
    'rejects an indexed rent for a day less',
    { rentType: 'indexedRent', fixedEndDate: '30.3.32' },
    ['rentType'],
  ],
  [
    'rejects a stepped rent without a minimum term',
    { ...STEPPED_RENT, minimumTermEndDate: '' },
    ['rentType'],
  ],
  [
    'rejects two steps within a year',
    { ...STEPPED_RENT, rentSteps: [FIRST_STEP, { stepDate: '1.10.28', increase: '40' }] },
    ['rentSteps.1.stepDate'],
  ],
  ['rejects an end before the start', { fixedEndDate: '31.3.27' }, ['fixedEndDate']],
])('%s', async (_description, changes, expectedPaths) => {
  expect(await listErrorPaths(TEMPLATE_ID, changes)).toEqual(expectedPaths);
});
