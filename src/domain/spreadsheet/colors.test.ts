import { getDisplayColors } from './colors';

const LIGHT_GRID = '#ffffff';
const DARK_GRID = '#111111';

test('keeps a readable font colour on a fill', () => {
  const colors = { fillColor: '#000080', fontColor: '#ffff00' };
  expect(getDisplayColors(colors, LIGHT_GRID)).toEqual(colors);
});

test('drops a black font colour in a dark grid', () => {
  expect(getDisplayColors({ fontColor: '#000000' }, DARK_GRID)).toEqual({});
});

test.each([
  ['#ffff00', '#000000'],
  ['#000080', '#ffffff'],
])('text on the fill %s defaults to %s', (fillColor, expected) => {
  expect(getDisplayColors({ fillColor }, DARK_GRID).fontColor).toBe(expected);
});

test('does not draw a white fill', () => {
  expect(getDisplayColors({ fillColor: '#ffffff' }, DARK_GRID)).toEqual({});
});
