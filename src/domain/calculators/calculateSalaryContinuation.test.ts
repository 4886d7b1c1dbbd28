import fc from 'fast-check';
import { requireValid } from '../../../test/support/calculators';
import {
  calculateSalaryContinuation,
  type SalaryContinuationInput,
} from './calculateSalaryContinuation';

function calculatePay(overrides: Partial<SalaryContinuationInput>) {
  return calculateSalaryContinuation({
    scale: 'bern',
    employmentStartDate: '2026-06-01',
    absenceStartDate: '2027-02-01',
    ...overrides,
  });
}

test('one more service year never shortens the pay', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('bern', 'basel', 'zurich'),
      fc.integer({ min: 1990, max: 2026 }),
      (scale, startYear) => {
        const getLastPaidDate = (year: number) =>
          requireValid(calculatePay({ scale, employmentStartDate: `${year}-06-01` })).lastPaidDate;
        expect(getLastPaidDate(startYear - 1) >= getLastPaidDate(startYear)).toBe(true);
      },
    ),
  );
});

test.each<[string, Partial<SalaryContinuationInput>, object]>([
  [
    'a fractional duration is rounded down to whole days',
    { incapacityPercent: 80 },
    { durationCount: 3.75, lastPaidDate: '2027-02-26' },
  ],
  [
    'a long-term contract has no waiting period',
    { employmentStartDate: '2027-01-01', isLongTermContract: true },
    { firstPaidDate: '2027-02-01' },
  ],
  [
    'the Bern scale stays at six months after year 25',
    { employmentStartDate: '1995-01-01' },
    { durationCount: 6 },
  ],
  [
    'daily sickness insurance is refused',
    { hasDailySicknessInsurance: true },
    { reason: 'dailySicknessInsurance' },
  ],
  ['an accident is refused', { isAccident: true }, { reason: 'accident' }],
])('%s', (_name, overrides, expected) => {
  expect(calculatePay(overrides)).toMatchObject(expected);
});
