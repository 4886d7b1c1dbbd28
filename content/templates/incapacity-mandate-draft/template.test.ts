import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'incapacity-mandate-draft';

test('carries the draft header', async () => {
  const { model } = await generateSample(TEMPLATE_ID);
  expect(model.pageHeader).toBe('DRAFT – must be copied by hand, dated and signed');
});

test('has no signature line', async () => {
  const { model } = await generateSample(TEMPLATE_ID);
  expect(model.blocks.map(block => block.type)).not.toContain('signatures');
});

test('rejects a principal on the day before the 18th birthday', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { birthDate: '9.1.2009' })).toEqual(['birthDate']);
});

test('accepts a principal on the 18th birthday', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { birthDate: '8.1.2009' })).toEqual([]);
});

test('requires at least one task', async () => {
  const changes = { coversPersonalCare: false, coversAssets: false, coversRepresentation: false };
  expect(await listErrorPaths(TEMPLATE_ID, changes)).toEqual(['coversPersonalCare']);
});

test('grants no power over real estate without asset management', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {
    coversAssets: false,
    coversRealEstate: true,
  });
  expect(text).not.toContain('Real estate');
});
