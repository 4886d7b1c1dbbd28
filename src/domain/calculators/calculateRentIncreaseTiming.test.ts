import { calculateRentIncreaseTiming } from './calculateRentIncreaseTiming';

const INCREASE = { receiptDate: '2026-12-22', terminationMonths: [3, 9] };

test('an increase received on 22 December is late for 1 April', () => {
  expect(
    calculateRentIncreaseTiming({ ...INCREASE, statedEffectiveDate: '2027-04-01' }),
  ).toMatchObject({ isLate: true, earliestEffectiveDate: '2027-10-01' });
});

test.each([{ usesOfficialForm: false }, { hasReasons: false }, { hasTerminationThreat: true }])(
  'an increase with %j is void',
  defect => {
    expect(calculateRentIncreaseTiming({ ...INCREASE, ...defect }).status).toBe('void');
  },
);

test('a separately let parking space is refused', () => {
  expect(calculateRentIncreaseTiming({ ...INCREASE, propertyType: 'parkingSpace' }).status).toBe(
    'unsupported',
  );
});
