import fc from 'fast-check';
import { getDisplayMatrix, getDisplaySize, normalizeUserRectangle } from './pageGeometry';

const visibleBox = { x: 50, y: 100, width: 200, height: 400 };

test.each([
  [0, { x: 0, y: 0.75, width: 0.5, height: 0.25 }],
  [90, { x: 0, y: 0, width: 0.25, height: 0.5 }],
  [180, { x: 0.5, y: 0, width: 0.5, height: 0.25 }],
  [270, { x: 0.75, y: 0.5, width: 0.25, height: 0.5 }],
] as const)(
  'locates the bottom-left corner of a cropped page rotated by %i degrees',
  (rotationDegrees, expected) => {
    expect(
      normalizeUserRectangle(
        { x: 50, y: 100, width: 100, height: 100 },
        { visibleBox, rotationDegrees },
      ),
    ).toEqual(expected);
  },
);

test('normalizeUserRectangle inverts getDisplayMatrix', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0, 90, 180, 270),
      fc.nat(200),
      fc.nat(200),
      (rotationDegrees, x, y) => {
        const geometry = { visibleBox, rotationDegrees };
        const [a, b, c, d, e, f] = getDisplayMatrix(geometry);
        const { width, height } = getDisplaySize(geometry);
        const box = normalizeUserRectangle(
          { x: a * x + c * y + e, y: b * x + d * y + f, width: 0, height: 0 },
          geometry,
        );
        expect(box).toMatchObject({
          x: expect.closeTo(x / width),
          y: expect.closeTo(1 - y / height),
        });
      },
    ),
  );
});
