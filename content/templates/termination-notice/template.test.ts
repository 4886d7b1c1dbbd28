import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'termination-notice';
const EMPLOYER = { noticeGivenBy: 'employer' };

test.each([
  ['a lease', '30.06.2027', {}],
  ['a lease with a later end', '30.09.2027', { statedEndDate: '1.8.27' }],
  ['a job in its fourth year', '31.03.2027', { noticeGivenBy: 'employee' }],
  ['a job in probation', '22.01.2027', { ...EMPLOYER, employmentStartDate: '4.1.27' }],
  [
    'a policy in its first year',
    '30.06.2029',
    { noticeGivenBy: 'policyholder', policyStartDate: '1.7.26' },
  ],
  [
    'a policy under 3 months before its renewal',
    '31.03.2028',
    { noticeGivenBy: 'policyholder', policyStartDate: '1.4.20' },
  ],
])('ends %s on %s', async (_description, expectedDate, changes) => {
  const { text } = await generateSample(TEMPLATE_ID, changes);
  expect(text).toMatch(new RegExp(`as of ${expectedDate}.*next possible date`));
});

test('must arrive on the last working day before the notice period', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, { endDates: 'everyMonth' });
  expect(nextSteps.flatMap(step => step.deadline ?? [])).toMatchObject([
    { dueDate: '2027-01-29', delivery: 'arrive' },
  ]);
});

test.each([[[]], [[{ name: 'Luca Beispiel' }]]])(
  'gives the spouse one signature line with coTenants=%j',
  async coTenants => {
    const { model } = await generateSample(TEMPLATE_ID, {
      isFamilyHome: true,
      spouseName: 'Luca Beispiel',
      coTenants,
    });
    expect(model.blocks.at(-1)).toMatchObject({ captions: ['Milica Marjanović', 'Luca Beispiel'] });
  },
);

test.each(['dwelling', 'businessPremises', 'furnishedRoom', 'parkingSpace'])(
  'gives the landlord no letter for propertyType=%s',
  async propertyType => {
    const { model } = await generateSample(TEMPLATE_ID, {
      noticeGivenBy: 'landlord',
      propertyType,
    });
    expect(
      model.blocks.filter(({ type }) => type === 'letterHead' || type === 'signatures'),
    ).toEqual([]);
  },
);

test('gives the landlord the dates of receipt and end', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { noticeGivenBy: 'landlord' });
  expect(text).toMatch(/Must arrive by\W+31\.03\.2027\W+End of the lease\W+30\.06\.2027/);
});

test('warns an employee about the loss of unemployment benefit', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { noticeGivenBy: 'employee' });
  expect(warnings.join()).toContain('31 to 60 days');
});

test.each([
  ['a family home without the spouse', 'spouseName', { isFamilyHome: true }],
  ['an early return after the ordinary end', 'earlyReturnDate', { earlyReturnDate: '31.7.27' }],
  [
    'an arrival before the date of the letter',
    'noticeReceiptDate',
    { noticeReceiptDate: '7.1.27' },
  ],
  [
    'a dismissal during an illness',
    'noticeReceiptDate',
    { ...EMPLOYER, absences: [{ type: 'illness', startDate: '4.1.27', endDate: '20.1.27' }] },
  ],
  [
    'a dismissal on the day after an illness',
    'noticeReceiptDate',
    { ...EMPLOYER, absences: [{ type: 'illness', startDate: '4.1.27', endDate: '14.1.27' }] },
  ],
  ['a dismissal during care leave', 'absences', { ...EMPLOYER, absences: [{ type: 'careLeave' }] }],
])('rejects %s at %s', async (_description, path, changes) => {
  expect(await listErrorPaths(TEMPLATE_ID, changes)).toEqual([path]);
});
