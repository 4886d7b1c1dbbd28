import fc from 'fast-check';
import { dateArbitrary, requireValid } from '../../../test/support/calculators';
import { addDays } from '../calendarDate';
import { calculateDefaultInterest, type DefaultInterestInput } from './calculateDefaultInterest';

const ONE_YEAR = { principal: 1000, defaultDate: '2026-01-01', endDate: '2027-01-01' };

test('interest equals exact integer arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), fc.nat(4000), (principalCents, dayCount) => {
      const expectedCents = (BigInt(principalCents) * 5n * BigInt(dayCount) + 18_250n) / 36_500n;
      const result = calculateDefaultInterest({
        ...ONE_YEAR,
        principal: principalCents / 100,
        endDate: addDays(ONE_YEAR.defaultDate, dayCount),
      });
      expect(result).toMatchObject({ totalInterest: Number(expectedCents) / 100 });
    }),
  );
});

test('the outstanding total is principal plus interest minus payments', () => {
  const paymentArbitrary = fc.record({ date: dateArbitrary, amount: fc.nat(1000) });
  fc.assert(
    fc.property(fc.array(paymentArbitrary, { maxLength: 10 }), payments => {
      const result = requireValid(
        calculateDefaultInterest({
          principal: 10_000,
          defaultDate: '2021-01-01',
          endDate: '2031-01-01',
          payments,
        }),
      );
      const paidAmount = payments.reduce((sum, payment) => sum + payment.amount, 0);
      expect(result.outstandingTotal).toBeCloseTo(10_000 + result.totalInterest - paidAmount, 6);
    }),
  );
});

test.each<[string, Partial<DefaultInterestInput>, object]>([
  ['an agreed rate replaces 5 %', { ratePercent: 8 }, { totalInterest: 80 }],
  [
    'interest that a payment leaves unpaid earns no interest',
    { payments: [{ date: '2026-03-15', amount: 1 }] },
    { totalInterest: 50, outstandingPrincipal: 1000 },
  ],
  [
    'an overpayment leaves nothing outstanding',
    { payments: [{ date: '2026-03-15', amount: 2000 }] },
    { totalInterest: 10, outstandingTotal: 0 },
  ],
  [
    'a payment after endDate is not counted',
    { payments: [{ date: '2027-01-02', amount: 500 }] },
    { outstandingTotal: 1050 },
  ],
  ['an endDate before defaultDate is refused', { endDate: '2025-12-31' }, { reason: 'dateOrder' }],
])('%s', (_name, overrides, expected) => {
  expect(calculateDefaultInterest({ ...ONE_YEAR, ...overrides })).toMatchObject(expected);
});
