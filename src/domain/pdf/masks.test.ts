import fc from 'fast-check';
import { arePixelsBlack, findTextBoxes, getMaskPixels } from './masks';

const LINES = [
  ['Konto', 'CH93', '0076'],
  ['2011', 'von', 'Müller,', 'MÜLLER'],
].map((words, lineIndex) =>
  words.map((text, index) => ({
    text,
    box: { x: index / 5, y: lineIndex / 10, width: 0.15, height: 0.02 },
  })),
);

test('getMaskPixels covers the whole box and stays inside the image', () => {
  const fraction = fc.double({ min: 0.001, max: 0.5, noNaN: true });
  fc.assert(
    fc.property(fraction, fraction, (x, width) => {
      const pixels = getMaskPixels({ x, y: 0, width, height: 1 }, { width: 997, height: 10 }, 2);
      const [left, right] = pixels ? [pixels.x, pixels.x + pixels.width] : [NaN, NaN];
      return left >= 0 && left <= x * 997 && right >= (x + width) * 997 && right <= 997;
    }),
  );
});

test('arePixelsBlack rejects one grey pixel', () => {
  expect(arePixelsBlack(new Uint8Array([0, 0, 0, 255, 90, 90, 90, 255]))).toBe(false);
});

test('arePixelsBlack rejects an empty read', () => {
  expect(arePixelsBlack(new Uint8Array())).toBe(false);
});

test('findTextBoxes finds every spelling of a name', () => {
  expect(findTextBoxes(LINES, 'Mueller')).toHaveLength(2);
});

test('findTextBoxes returns one box for each line of a wrapped number', () => {
  expect(findTextBoxes(LINES, 'CH9300762011').map(box => Math.abs(Math.round(box.y * 10)))).toEqual(
    [0, 1],
  );
});

test('findTextBoxes finds nothing for punctuation alone', () => {
  expect(findTextBoxes(LINES, ', ')).toEqual([]);
});
