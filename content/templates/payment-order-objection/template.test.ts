import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'payment-order-objection';

test('names the tenth day after service as the last day to post it', async () => {
  const { nextSteps } = await generateSample(TEMPLATE_ID, { deliveryDate: '5.1.27' });
  expect(nextSteps.find(step => step.deadline)?.deadline).toMatchObject({
    dueDate: '2027-01-15',
    delivery: 'post',
  });
});

test('warns when the deadline has passed', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { deliveryDate: '1.12.26' });
  expect(warnings.join()).toContain('ended on 11.12.2026');
});

test('requires the exact amount of a partial objection', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { scope: 'part' })).toEqual(['disputedAmount']);
});
