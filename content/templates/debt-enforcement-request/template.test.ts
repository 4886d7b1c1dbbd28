import { generateSample } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'debt-enforcement-request';

test('claims interest from the day after the default', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { defaultDate: '30.11.26' });
  expect(text).toMatch(/5\s% from 01.12.2026/);
});

test('warns about a debtor abroad', async () => {
  const debtor = { name: 'Max Muster', postalCode: '78462', town: 'Konstanz', countryCode: 'DE' };
  expect((await generateSample(TEMPLATE_ID, { debtor })).warnings.join()).toContain(
    'A debtor abroad',
  );
});
