import fc from 'fast-check';
import { listWarningCodes, requireValid } from '../../../test/support/calculators';
import { calculateRentChange, type RentChangeInput } from './calculateRentChange';
import { findReferenceRate } from './referenceRate';

const UNCHANGED_RATE = { oldReferenceRate: 1.25, newReferenceRate: 1.25 };
const rateArbitrary = fc.nat(32).map(stepCount => stepCount / 4);

function getRentFactor(oldReferenceRate: number, newReferenceRate: number) {
  return (
    1 + requireValid(calculateRentChange({ oldReferenceRate, newReferenceRate })).totalPercent / 100
  );
}

test('a change of the reference rate and its reversal cancel out', () => {
  fc.assert(
    fc.property(rateArbitrary, rateArbitrary, (firstRate, secondRate) => {
      expect(
        getRentFactor(firstRate, secondRate) * getRentFactor(secondRate, firstRate),
      ).toBeCloseTo(1, 3);
    }),
  );
});

test.each<[string, Partial<RentChangeInput>, object]>([
  [
    'steps above 6 % count 2 % each',
    { oldReferenceRate: 5.75, newReferenceRate: 6.5 },
    { referenceRatePercent: 6.5 },
  ],
  [
    'a tie rounds up to the next 5 centimes',
    { newReferenceRate: 1.5, netRent: 1017.5 },
    { newNetRent: 1048.05 },
  ],
  [
    'a negligible fall in prices is 0, not -0',
    { oldPriceIndex: 1000, newPriceIndex: 999.9 },
    { inflationPercent: 0 },
  ],
  [
    'an index on base 2025 is converted to base 2020',
    {
      oldPriceIndex: 106.9,
      newPriceIndex: 101,
      oldPriceIndexBase: '2020',
      newPriceIndexBase: '2025',
    },
    { inflationPercent: 0.4 },
  ],
  [
    'the result with flat costs stands beside the default of none',
    { netRent: 2000, costMonthCount: 24 },
    { newNetRent: 2000, withFlatCosts: { newNetRent: 2020 } },
  ],
  ['an indexed rent is refused', { rentType: 'indexedRent' }, { reason: 'indexedRent' }],
  [
    'a rate between quarter points is refused',
    { newReferenceRate: 1.3 },
    { reason: 'referenceRateStep' },
  ],
])('%s', (_name, overrides, expected) => {
  expect(calculateRentChange({ ...UNCHANGED_RATE, ...overrides })).toMatchObject(expected);
});

test('warns that a positive total can prompt an increase', () => {
  expect(
    listWarningCodes(calculateRentChange({ ...UNCHANGED_RATE, newReferenceRate: 1.5 })),
  ).toContain('increaseRisk');
});

test('a reference rate applies from its first day', () => {
  expect(['2008-09-09', '2025-09-01', '2025-09-02'].map(findReferenceRate)).toEqual([
    undefined,
    1.5,
    1.25,
  ]);
});
