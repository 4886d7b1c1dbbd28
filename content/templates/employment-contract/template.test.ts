import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'employment-contract';

test.each([
  ['probationMonths', '4'],
  ['noticeMonths', '0'],
  ['holidayWeeks', '3'],
  ['nonCompeteMonths', '37'],
])('rejects %s=%s, which is outside the statutory limit', async (key, input) => {
  expect(await listErrorPaths(TEMPLATE_ID, { [key]: input })).toEqual([key]);
});

test('requires five weeks of holiday under the age of 20', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { birthDate: '2.3.2007', holidayWeeks: '4' })).toEqual([
    'holidayWeeks',
  ]);
});

test('adds 8.33 % holiday pay to an hourly wage with four weeks', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { payPeriod: 'hour', holidayWeeks: '4' });
  expect(text).toMatch(/Holiday pay of 8\.33\s%/);
});

test('numbers the clauses without a gap when one is omitted', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { hasNonCompete: false });
  expect(text).toContain('15. End of the employment');
});

test('uses no feminine term for a masculine employee', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { gender: 'masculine' }, 'de');
  expect(text).not.toContain('Arbeitnehmerin');
});
