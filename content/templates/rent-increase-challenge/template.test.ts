import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'rent-increase-challenge';
const CALCULATION = { includesCalculation: true, lastFixingDate: '1.4.24' };

test('counts 30 days from the seventh day after an uncollected slip', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, {
    receiptMethod: 'collectionSlip',
    attemptDate: '21.12.26',
  });
  expect(nextSteps.flatMap(step => step.deadline?.dueDate ?? [])).toEqual(['2027-01-27']);
});

test('states no day of service when only the date of the letter is known', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    receiptMethod: 'unknown',
    letterDate: '4.1.27',
  });
  expect(text).not.toContain('served on');
});

test('does not claim to be in time after the deadline', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { deliveryDate: '2.11.26' });
  expect(text).not.toContain('period is observed');
});

test.each([{ usesOfficialForm: false }, { hasReasons: false }, { hasTerminationThreat: true }])(
  'pleads nullity first for %j',
  async changes => {
    const { text } = await generateSample(TEMPLATE_ID, changes);
    expect(text).toMatch(/declared void[^]*Alternatively/);
  },
);

test('adds a reduction when the reference rate has fallen', async () => {
  const { text } = await generateSample(TEMPLATE_ID, CALCULATION);
  expect(text).toContain('reduced to CHF\u00a01’886.80');
});

test('omits a calculation that supports the increase', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { ...CALCULATION, newReferenceRate: '2.5' });
  expect(text).not.toContain('Resulting net rent');
});

test('postpones a late increase to the next termination date', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    includesTiming: true,
    endDates: 'marchSeptember',
    statedEffectiveDate: '1.4.27',
  });
  expect(text).toContain('on 01.10.2027 at the earliest');
});

test('rejects a new rent that is not higher', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { demandedRent: '140' })).toEqual(['demandedRent']);
});
