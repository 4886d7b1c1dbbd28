import fc from 'fast-check';
import { dateArbitrary, requireValid } from '../../../test/support/calculators';
import {
  calculateLimitation,
  CLAIM_TYPES,
  LIMITATION_EVENT_TYPES,
  type LimitationInput,
} from './calculateLimitation';

function calculateEnd(overrides: Partial<LimitationInput>) {
  return requireValid(
    calculateLimitation({
      claimType: 'periodic',
      startDate: '2019-06-03',
      knowledgeDate: '2019-07-01',
      ...overrides,
    }),
  );
}

test('no event shortens the period', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(...LIMITATION_EVENT_TYPES),
    date: dateArbitrary,
  });
  fc.assert(
    fc.property(fc.constantFrom(...CLAIM_TYPES), fc.array(eventArbitrary), (claimType, events) => {
      expect(
        calculateEnd({ claimType, events }).lastDate >= calculateEnd({ claimType }).lastDate,
      ).toBe(true);
    }),
  );
});

test.each<[string, Partial<LimitationInput>, object]>([
  [
    'a partial payment restarts the same period',
    { events: [{ type: 'partialPayment', date: '2022-03-01' }] },
    { nominalEndDate: '2027-03-01' },
  ],
  [
    'a restart after a judgment is ten years',
    {
      events: [
        { type: 'debtEnforcement', date: '2025-03-01' },
        { type: 'judgment', date: '2022-03-01' },
      ],
    },
    { nominalEndDate: '2035-03-01' },
  ],
  [
    'an event after the end restarts nothing',
    { events: [{ type: 'debtEnforcement', date: '2024-06-04' }] },
    { nominalEndDate: '2024-06-03' },
  ],
  [
    'a debtor is shown ten years where five could be disputed',
    {},
    { lastDate: '2024-06-03', debtorLastDate: '2029-06-04' },
  ],
  [
    'a warranty for a building lasts five years',
    { claimType: 'saleWarranty', isBuilding: true },
    { nominalEndDate: '2024-06-03' },
  ],
  [
    'personal injury ends after twenty years at the latest',
    { claimType: 'personalInjury', knowledgeDate: '2038-01-01' },
    { nominalEndDate: '2039-06-03' },
  ],
])('%s', (_name, overrides, expected) => {
  expect(calculateEnd(overrides)).toMatchObject(expected);
});
