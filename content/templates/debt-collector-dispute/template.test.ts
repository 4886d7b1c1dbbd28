import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'debt-collector-dispute';

test('does not print an undisputed amount', async () => {
  expect((await generateSample(TEMPLATE_ID)).text).not.toContain('189.90');
});

test('adds up every item when the whole claim is disputed', async () => {
  expect((await generateSample(TEMPLATE_ID, { scope: 'whole' })).text).toContain('373.40');
});

test('rejects a partial dispute without a disputed item', async () => {
  expect(
    await listErrorPaths(TEMPLATE_ID, { items: [{ itemType: 'principal', amount: '100' }] }),
  ).toEqual(['items']);
});
