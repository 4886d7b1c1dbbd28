import { findFreeCenter } from './stamps';

test('a second stamp starts below the first', () => {
  const center = { x: 0.5, y: 0.5 };
  expect(findFreeCenter(center, [{ center }]).y).toBeGreaterThan(0.53);
});
