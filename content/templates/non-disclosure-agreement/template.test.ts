import { generateSample } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'non-disclosure-agreement';

test.each([
  ['outgoing', 'Beispiel Software AG'],
  ['incoming', 'Milica Marjanović'],
])('with direction %s, binds %s', async (direction, expectedName) => {
  const { text } = await generateSample(TEMPLATE_ID, { direction });
  expect(text).toContain(`${expectedName} (“receiving party”)`);
});

test('states that the penalty does not replace performance', async () => {
  const { text } = await generateSample(TEMPLATE_ID);
  expect(text).toContain('performance may be demanded in addition to the penalty');
});

test('warns that a court reduces an excessive penalty', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID);
  expect(warnings.join()).toMatch(/Art\.\s163/);
});

test.each(['', '0'])('mentions no penalty for the input "%s"', async penalty => {
  const { text } = await generateSample(TEMPLATE_ID, { penalty });
  expect(text).not.toContain('penalty');
});

test('agrees no exclusive venue with an employee', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { isEmployment: true });
  expect(text).not.toContain('exclusive place of jurisdiction');
});

test('warns that an employee’s non-compete needs its own clause', async () => {
  const { warnings } = await generateSample(TEMPLATE_ID, { isEmployment: true });
  expect(warnings.join()).toMatch(/Art\.\s340 and 340a/);
});
