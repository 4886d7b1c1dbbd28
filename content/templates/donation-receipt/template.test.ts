import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'donation-receipt';

test('adds money and goods to one total', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('1’050.00');
});

test('states the federal limits for an exempt organisation', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toMatch(/at least CHF 100.*20\s% of their net income/);
});

test('does not mention tax without a confirmed exemption', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { taxStatus: 'unconfirmed' });
  expect(text).not.toMatch(/tax|deduct/);
});

test('rejects the exemption of a foreign organisation', async () => {
  const sender = {
    name: 'Lesen e. V.',
    street: 'Hauptstrasse',
    postalCode: '78462',
    town: 'Konstanz',
    countryCode: 'DE',
  };
  expect(await listErrorPaths(TEMPLATE_ID, { sender })).toEqual(['taxStatus']);
});

test('rejects a payment with consideration', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { isWithoutConsideration: false })).toEqual([
    'isWithoutConsideration',
  ]);
});

test('rejects a donation received after the signing date', async () => {
  const donations = [{ receiptDate: '9.1.2027', amount: '100' }];
  expect(await listErrorPaths(TEMPLATE_ID, { donations })).toEqual(['donations']);
});

test('rejects donations from two calendar years', async () => {
  const donations = [
    { receiptDate: '31.12.2026', amount: '100' },
    { receiptDate: '4.1.2027', amount: '100' },
  ];
  expect(await listErrorPaths(TEMPLATE_ID, { donations })).toEqual(['donations']);
});
