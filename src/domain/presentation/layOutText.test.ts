import { hasOverflowingText, layOutSlideText, parseParagraphs } from './layOutText';
import { createSlide, type Slide } from './Presentation';

function getFontSizes(fields: Partial<Slide>): number[] {
  return layOutSlideText(createSlide(fields), 'swiss').map(layout => layout.fontSize);
}

test.each([
  ['Rent', { text: 'Rent', level: 0, hasBullet: true }],
  ['- Rent', { text: 'Rent', level: 0, hasBullet: true }],
  [' Rent', { text: 'Rent', level: 1, hasBullet: true }],
  ['-5 %', { text: '-5 %', level: 0, hasBullet: true }],
  ['1. Rent', { text: '1. Rent', level: 0, hasBullet: false }],
])('parses the list line %j', (line, expected) => {
  expect(parseParagraphs(line, true)).toEqual([expected]);
});

test('a long list has a smaller font than a short one', () => {
  expect(getFontSizes({ text: 'Rent\n'.repeat(10) })[1]).toBeLessThan(
    getFontSizes({ text: 'Rent' })[1],
  );
});

test('two columns share one font size', () => {
  const [, leftSize, rightSize] = getFontSizes({
    layout: 'twoColumns',
    text: 'Rent\n'.repeat(10),
    rightText: 'Heating',
  });
  expect(rightSize).toBe(leftSize);
});

test('a long compound noun shrinks the title instead of breaking', () => {
  const [longSize] = getFontSizes({ layout: 'title', title: 'Arbeitslosenversicherung' });
  const [shortSize] = getFontSizes({ layout: 'title', title: 'Miete' });
  expect(longSize).toBeLessThan(shortSize);
});

test.each([
  [10, false],
  [30, true],
])('with %i bullets, hasOverflowingText is %s', (bulletCount, expected) => {
  expect(hasOverflowingText(createSlide({ text: 'Rent\n'.repeat(bulletCount) }), 'swiss')).toBe(
    expected,
  );
});
