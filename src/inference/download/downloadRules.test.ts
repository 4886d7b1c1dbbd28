import { estimateRemainingMs, getRequiredStorageBytes } from './downloadRules';

test('a 2.3 GB download requires 3 GB of free storage', () => {
  expect(getRequiredStorageBytes(2.3e9)).toBe(3e9);
});

test('a complete download requires no storage for its verification', () => {
  expect(getRequiredStorageBytes(0)).toBe(0);
});

test('extrapolates the remaining time from the mean rate', () => {
  expect(
    estimateRemainingMs({ transferredByteCount: 1e8, elapsedMs: 10_000, missingByteCount: 6e8 }),
  ).toBe(60_000);
});

test('gives no estimate in the first two seconds', () => {
  expect(
    estimateRemainingMs({ transferredByteCount: 1e6, elapsedMs: 500, missingByteCount: 6e8 }),
  ).toBeNull();
});

test('gives no estimate before the first byte', () => {
  expect(
    estimateRemainingMs({ transferredByteCount: 0, elapsedMs: 9_000, missingByteCount: 6e8 }),
  ).toBeNull();
});
