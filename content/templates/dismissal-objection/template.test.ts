import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'dismissal-objection';
const ILLNESS_AT_RECEIPT = { type: 'illness', startDate: '28.12.26', endDate: '15.1.27' };
const ILLNESS_IN_NOTICE_PERIOD = { type: 'illness', startDate: '1.3.27', endDate: '5.3.27' };

async function listDueDates(changes: Record<string, unknown>): Promise<string[]> {
  const { nextSteps } = await generateSample(TEMPLATE_ID, changes);
  return nextSteps.flatMap(step => step.deadline?.dueDate ?? []);
}

test('objects and offers to work even when it pleads nullity', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { absences: [ILLNESS_AT_RECEIPT] });
  expect(text).toMatch(/notice is void[^]*hereby object[^]*offer to continue working/);
});

test('states the end date after a suspension', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { absences: [ILLNESS_IN_NOTICE_PERIOD] });
  expect(text).toContain('on 30.04.2027 at the earliest');
});

test('counts the objection and the action from the unextended end', async () => {
  expect(await listDueDates({ absences: [ILLNESS_IN_NOTICE_PERIOD] })).toEqual([
    '2027-03-31',
    '2027-09-27',
  ]);
});

test('corrects a stated end that is too early', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { statedEndDate: '31.1.27' });
  expect(text).toContain('on 31.03.2027 at the earliest');
});

test('is due on the last working day before a stated end that is too early', async () => {
  expect((await listDueDates({ statedEndDate: '31.1.27' }))[0]).toBe('2027-01-29');
});

test('discloses no absence that has no effect', async () => {
  const earlierIllness = { type: 'illness', startDate: '2.6.26', endDate: '9.6.26' };
  const { text } = await generateSample(TEMPLATE_ID, {
    absences: [earlierIllness, ILLNESS_AT_RECEIPT],
  });
  expect(text).not.toContain('02.06.2026');
});

test('keeps the deadline for a leave that the calculator refuses', async () => {
  expect((await listDueDates({ absences: [{ type: 'careLeave' }] }))[0]).toBe('2027-03-31');
});

test.each([
  ['employmentType', { employmentType: 'summaryDismissal' }],
  ['noticeReceiptDate', { employmentStartDate: '1.2.27' }],
  ['absences.0.endDate', { absences: [{ ...ILLNESS_AT_RECEIPT, endDate: '1.12.26' }] }],
])('reports an error at %s for %j', async (path, changes) => {
  expect(await listErrorPaths(TEMPLATE_ID, changes)).toEqual([path]);
});
