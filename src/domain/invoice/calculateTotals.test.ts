import fc from 'fast-check';
import { calculateLineCents, calculateTotals, type Pricing } from './calculateTotals';

const PRICING: Pricing = { currency: 'CHF', isVatRegistered: true, isVatIncluded: false };

test('rounds a tie up: 8.1 % of CHF 25 is CHF 2.05', () => {
  expect(calculateTotals([{ amountCents: 2500, vatRate: 8.1 }], PRICING).totalCents).toBe(2705);
});

test('rounds once for each rate, not for each line', () => {
  const lines = [8.1, 2.6, 8.1].map(vatRate => ({ amountCents: 100, vatRate }));
  expect(calculateTotals(lines, PRICING).vatGroups).toEqual([
    { vatRate: 8.1, baseCents: 200, vatCents: 15 },
    { vatRate: 2.6, baseCents: 100, vatCents: 5 },
  ]);
});

test('extracts included VAT without changing the total', () => {
  expect(
    calculateTotals([{ amountCents: 21_620, vatRate: 8.1 }], { ...PRICING, isVatIncluded: true }),
  ).toMatchObject({ totalCents: 21_620, vatGroups: [{ vatCents: 1620 }] });
});

test('rounds VAT in EUR to a cent', () => {
  expect(
    calculateTotals([{ amountCents: 2500, vatRate: 8.1 }], { ...PRICING, currency: 'EUR' })
      .totalCents,
  ).toBe(2703);
});

test('multiplies in decimal: 1.15 × CHF 0.50 is CHF 0.58', () => {
  expect(calculateLineCents(1.15, 50)).toBe(58);
});

test('VAT equals the BigInt result for any amount and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999_999_999 }),
      fc.integer({ min: 1, max: 10_000 }),
      (amountCents, basisPoints) => {
        const expectedVatCents =
          ((BigInt(amountCents) * BigInt(basisPoints) + 25_000n) / 50_000n) * 5n;
        const { totalCents } = calculateTotals(
          [{ amountCents, vatRate: basisPoints / 100 }],
          PRICING,
        );
        expect(totalCents - amountCents).toBe(Number(expectedVatCents));
      },
    ),
    { numRuns: 2000 },
  );
});
