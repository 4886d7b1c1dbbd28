import { createInputs } from '../../../src/domain/forms/formInputs';
import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';
import { fields } from './fields';

const TEMPLATE_ID = 'advance-directive';
const MEDICAL_CHOICE_KEYS = ['resuscitation', 'lifeSupport', 'painRelief', 'organDonation'];

test.each(MEDICAL_CHOICE_KEYS)('preselects no answer for %s', key => {
  expect(createInputs(fields, { today: '2027-01-08' })[key]).toBe('');
});

test.each(MEDICAL_CHOICE_KEYS)('requires an answer for %s', async key => {
  expect(await listErrorPaths(TEMPLATE_ID, { [key]: '' })).toEqual([key]);
});

test('ends with a locked date and a signature line', async () => {
  const { model } = await generateSample(TEMPLATE_ID);
  expect(model.blocks.slice(-2)).toMatchObject([
    { text: 'Zürich, 08.01.2027', isLocked: true },
    { type: 'signatures' },
  ]);
});

test('warns about accepting resuscitation while refusing life support', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, {
    resuscitation: 'accepted',
    lifeSupport: 'refused',
  });
  expect(warnings.join()).toContain('Discuss this conflict');
});

test('gives no consent to preparatory measures when donation is refused', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { organDonation: 'refused' });
  expect(text).not.toContain('preparatory');
});

test('points to the statutory order when no representative is named', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { representativeName: '' });
  expect(warnings.join()).toMatch(/Art\.\s378 CC/);
});
