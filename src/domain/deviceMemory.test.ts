import { hasMemoryForModel } from './deviceMemory';

test.each([5e9, 5.9e9, 7.9e9])('accepts a device that reports %d bytes', totalMemoryBytes => {
  expect(hasMemoryForModel(totalMemoryBytes)).toBe(true);
});

test('rejects a 4 GB device', () => {
  expect(hasMemoryForModel(3.9e9)).toBe(false);
});
