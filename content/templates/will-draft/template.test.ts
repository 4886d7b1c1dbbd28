import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'will-draft';

test('has no signature line', async () => {
  const { model } = await generateSample(TEMPLATE_ID);
  expect(model.blocks.map(block => block.type)).not.toContain('signatures');
});

test('rejects a testator on the day before the 18th birthday', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { birthDate: '9.1.2009' })).toEqual(['birthDate']);
});

test('rejects shares that do not total 1', async () => {
  const heirs = [{ name: 'Petar', relation: 'spouse', share: '90 %' }];
  expect(await listErrorPaths(TEMPLATE_ID, { heirs })).toEqual(['heirs']);
});

test('reports an ambiguous share at its field', async () => {
  const heirs = [{ name: 'Petar', relation: 'spouse', share: '100' }];
  expect(await listErrorPaths(TEMPLATE_ID, { heirs })).toEqual(['heirs.0.share']);
});

test('warns when children are left out', async () => {
  const heirs = [{ name: 'Petar', relation: 'spouse', share: '1' }];
  const { warnings } = await generateSample(TEMPLATE_ID, { heirs });
  expect(warnings.join()).toContain('child gets less than the compulsory portion of 1/8');
});

test('accepts shares that equal the compulsory portions', async () => {
  expect((await generateSample(TEMPLATE_ID)).warnings.join()).not.toContain('gets less');
});

test('warns when the spouse is left out', async () => {
  const heirs = [{ name: 'Sandra', relation: 'other', share: '1' }];
  const { warnings } = await generateSample(TEMPLATE_ID, { heirs });
  expect(warnings.join()).toContain('partner gets less than the compulsory portion of 1/4');
});

test('gives a spouse a portion of 3/8 beside the parental line', async () => {
  const heirs = [{ name: 'Sandra', relation: 'other', share: '1' }];
  const { warnings } = await generateSample(TEMPLATE_ID, {
    heirs,
    childCount: '0',
    hasParentalLine: true,
  });
  expect(warnings.join()).toContain('portion of 3/8');
});
