import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';
import { getCodedPhraseWarning } from './getCodedPhraseWarning';

const TEMPLATE_ID = 'employment-reference';
const CONFIRMATION = { purpose: 'confirmation', isConfirmationRequested: true };

test('writes a final reference in the past tense even before the last day', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { endDate: '31.1.2027' }, 'de');
  expect(text).toMatch(/war vom.*gehörten.*erbrachte.*verlässt uns per 31\.01\.2027/s);
});

test('writes an interim reference in the present tense', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { purpose: 'interim' }, 'de');
  expect(text).toMatch(/ist seit.*gehören.*erbringt/s);
});

test('declines the masculine courtesy title in German', async () => {
  const { text } = await generateSample(
    TEMPLATE_ID,
    { purpose: 'interim', gender: 'masculine' },
    'de',
  );
  expect(text).toContain('Wir danken Herrn Keller für seinen');
});

test('omits the assessment from a confirmation', async () => {
  const { text } = await generateSample(TEMPLATE_ID, CONFIRMATION);
  expect(text).not.toMatch(/results|conduct/);
});

test('confirms an employment with a future end as ongoing', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    ...CONFIRMATION,
    confirmedEndDate: '31.3.2027',
  });
  expect(text).toMatch(/has been working.*ends on 31\.03\.2027/s);
});

test('rejects a confirmation that the employee did not request', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { purpose: 'confirmation' })).toEqual([
    'isConfirmationRequested',
  ]);
});

test('rejects a reference without an assessment of conduct', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { conduct: 'custom' })).toEqual(['conductDetails']);
});

test('rejects a start after the end', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { endDate: '1.1.2020' })).toEqual(['startDate']);
});

test('asks for a reply to a request within 14 days', async () => {
  const recipient = {
    name: 'Muster AG',
    street: 'Seestrasse',
    postalCode: '8002',
    town: 'Zürich',
    countryCode: 'CH',
  };
  const { text } = await generateSample(TEMPLATE_ID, {
    purpose: 'request',
    requestedType: 'final',
    recipient,
  });
  expect(text).toContain('by 22.01.2027');
});

test.each([
  'Er hat sich stets bemüht.',
  'Elle s’est efforcée.',
  'Si è sforzato.',
  'He tried hard.',
])('warns about the coded phrase in "%s"', text => {
  expect(getCodedPhraseWarning(text)).toBeDefined();
});

test('does not warn about a plain assessment', () => {
  expect(getCodedPhraseWarning('Sie arbeitete selbständig und genau.')).toBeUndefined();
});
