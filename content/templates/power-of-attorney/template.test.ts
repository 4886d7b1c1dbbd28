import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'power-of-attorney';

test('grants a special power that is checked', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { coversGifts: true });
  expect(text).toMatch(/expressly grant.*Make gifts.*are not granted/s);
});

test('excludes an unchecked special power even from a general power of attorney', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { scope: 'general', coversGifts: false });
  expect(text).toMatch(/are not granted.*Make gifts/s);
});

test('ends with incapacity and death by default', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('capacity to act, the power of attorney ends. On my death, it ends');
});

test('recommends an incapacity mandate when it survives incapacity', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { survivesIncapacity: true });
  expect(warnings.join()).toContain('incapacity mandate');
});

test('rejects an expiry before the signing date', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { expiryDate: '7.1.27' })).toEqual(['expiryDate']);
});

test('revokes the power of attorney of the given date', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    purpose: 'revocation',
    grantDate: '12.5.25',
  });
  expect(text).toContain('that I gave you on 12.05.2025');
});

test('revokes all powers when no date is given', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { purpose: 'revocation' });
  expect(text).toContain('all powers of attorney that I have given you');
});
