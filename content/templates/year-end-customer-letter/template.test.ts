import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'year-end-customer-letter';

test('rejects an e-mail without the recipients’ permission', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { channel: 'email' })).toEqual(['hasPermission']);
});

test('ends an e-mail with a locked opt-out note', async () => {
  const { model } = await generateSample(TEMPLATE_ID, { channel: 'email', hasPermission: true });
  expect(model.blocks.at(-1)).toMatchObject({
    isLocked: true,
    text: 'You can opt out of such messages at any time, free of charge, by writing to milica@example.com.',
  });
});

test('exempts running contracts from announced changes', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('running contracts keep their agreed terms');
});

test('rejects closing days that end before they start', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { lastClosedDate: '3.1.2026' })).toEqual([
    'lastClosedDate',
  ]);
});

test.each(['10.12.2026', '8.1.2027'])('sends wishes for 2027 on %s', async signingDate => {
  const { text } = await generateSample(TEMPLATE_ID, { signingDate });
  expect(text).toContain('all the best for 2027');
});
