import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'curriculum-vitae';

test.each(['756.1234.5678.97', '7561234567897'])('rejects the AHV number %s', async ahvNumber => {
  expect(await listErrorPaths(TEMPLATE_ID, { permit: `C, ${ahvNumber}` })).toEqual(['permit']);
});

test('reports an AHV number at the field of a group item', async () => {
  const jobs = [
    { period: '2020', jobTitle: 'Cook', employer: 'Krone', duties: '756.1234.5678.97' },
  ];
  expect(await listErrorPaths(TEMPLATE_ID, { jobs })).toEqual(['jobs.0.duties']);
});

test('omits the heading of an empty section', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { jobs: [] });
  expect(text).not.toContain('Work experience');
});

test('prints language levels in the document language', async () => {
  const { text } = await generateSample(TEMPLATE_ID, {}, 'fr');
  expect(text).toContain('Courant (C1)');
});

test('puts the photo beside the contact details', async () => {
  const { model } = await generateSample(TEMPLATE_ID, {
    photo: { jpegBase64: '/9j/', aspectRatio: 0.75 },
  });
  const photoBlock = model.blocks.find(block => block.type === 'image');
  expect(photoBlock?.adjacentRows).toContainEqual({ label: 'E-mail', value: 'milica@example.com' });
});
