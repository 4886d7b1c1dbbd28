import fc from 'fast-check';
import { createOutlineSlides } from './createOutlineSlides';
import { createPresentation, presentationSchema } from './Presentation';

const createContentSlides = (body: string) => createOutlineSlides('Meeting', body).slice(1);

test('a heading becomes the title, a list the bullets and a paragraph the notes', () => {
  expect(
    createContentSlides('## Tasks\n\nAgreed today.\n\n- Call **Anna**\n  - By Friday'),
  ).toMatchObject([{ title: 'Tasks', text: 'Call Anna\n  By Friday', notes: 'Agreed today.' }]);
});

test('a long list is spread evenly over several slides', () => {
  const slides = createContentSlides(`## Tasks\n\n${'- Task\n'.repeat(8)}`);
  expect(slides.map(slide => slide.text.split('\n').length)).toEqual([4, 4]);
});

test('a section without a list shows its first sentences', () => {
  const [slide] = createContentSlides('## Summary\n\nWe met. Rent rises. We object. Nothing else.');
  expect(slide.text).toBe('We met.\nRent rises.\nWe object.');
});

test('finds headings and bullets in plain text', () => {
  expect(
    createContentSlides('Costs\n\n• Heating\n• Water\n\n2. Notice\n\nThree months.'),
  ).toMatchObject([
    { title: 'Costs', text: 'Heating\nWater' },
    { title: '2. Notice', text: 'Three months.' },
  ]);
});

test('a heading equal to the title adds no second title slide', () => {
  expect(createContentSlides('# Meeting')).toEqual([]);
});

test('any text gives a valid presentation', () => {
  const unit = fc.constantFrom(
    '# ',
    '- ',
    '1. ',
    '• ',
    '\n',
    '\n\n',
    '  ',
    '|',
    '---',
    'Word',
    '. ',
    '`',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 60 }), body => {
      const presentation = createPresentation(createOutlineSlides('Meeting', body));
      expect(presentationSchema.safeParse(presentation).success).toBe(true);
    }),
  );
});
