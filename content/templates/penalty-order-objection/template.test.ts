import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'penalty-order-objection';

test.each([
  ['the handover', { deliveryDate: '5.1.27' }, '2027-01-15'],
  [
    'the seventh day after a collection slip',
    { receiptMethod: 'collectionSlip', attemptDate: '28.12.26', collectedDate: '7.1.27' },
    '2027-01-14',
  ],
  ['the date of the order if the receipt is unknown', { receiptMethod: 'unknown' }, '2027-01-07'],
])('counts 10 days from %s', async (_trigger, changes, dueDate) => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, changes);
  expect(nextSteps.find(step => step.deadline)?.deadline).toMatchObject({
    dueDate,
    delivery: 'post',
  });
});

test('states no receipt date for an order that was not collected', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    receiptMethod: 'collectionSlip',
    attemptDate: '29.12.26',
  });
  expect(text).not.toContain('Received on');
});

test('points to restoration when the deadline has passed', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { deliveryDate: '28.12.26' });
  expect(warnings.join()).toMatch(/ended on 07\.01\.2027.*Art\.\s94 CrimPC/);
});

test('rejects a delivery before the date of the order', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { deliveryDate: '5.1.26' })).toEqual(['deliveryDate']);
});

test('requests no interpreter without a language', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { interpreterLanguage: '' });
  expect(text).not.toContain('interpreter');
});
