import fc from 'fast-check';
import { requireValid } from '../../../test/support/calculators';
import { calculateInheritance, type InheritanceInput } from './calculateInheritance';
import { SIBLING_KINDS } from './findInheritingLine';

const familyArbitrary = fc.record({
  hasSpouse: fc.boolean(),
  isQualifyingDivorcePending: fc.boolean(),
  children: fc.array(fc.record({ isAlive: fc.boolean(), childCount: fc.nat(4) }), { maxLength: 3 }),
  isFatherAlive: fc.boolean(),
  isMotherAlive: fc.boolean(),
  siblings: fc.array(fc.constantFrom(...SIBLING_KINDS), { maxLength: 4 }),
});

function calculateShares(family: Partial<InheritanceInput>) {
  return requireValid(calculateInheritance({ deathDate: '2023-01-01', ...family }));
}

function sumShares(shares: string[]): number {
  return shares
    .map(share => share.split('/').map(Number))
    .reduce((sum, [numerator = 0, denominator = 1]) => sum + numerator / denominator, 0);
}

test('statutory shares add up to the estate', () => {
  fc.assert(
    fc.property(familyArbitrary, family => {
      expect(
        sumShares(calculateShares(family).heirList.map(heir => heir.statutoryShare)),
      ).toBeCloseTo(1, 10);
    }),
  );
});

test('at least half of the estate is disposable', () => {
  fc.assert(
    fc.property(familyArbitrary, family => {
      expect(sumShares([calculateShares(family).disposableShare])).toBeGreaterThanOrEqual(0.5);
    }),
  );
});

test.each<[string, Partial<InheritanceInput>, string]>([
  [
    'a predeceased child without descendants has no share',
    { children: [{ isAlive: false }, { isAlive: true }] },
    'child2',
  ],
  [
    'a side without heirs passes to the other side',
    { isMotherAlive: true, siblings: ['maternalHalf'] },
    'mother',
  ],
  [
    'a spouse excludes the grandparental line',
    { hasSpouse: true, hasGrandparentalLine: true },
    'spouse',
  ],
  [
    'the grandparental line inherits without closer relatives',
    { hasGrandparentalLine: true },
    'grandparentalLine',
  ],
  ['the canton inherits without relatives', {}, 'canton'],
])('%s', (_name, family, soleHeirId) => {
  expect(calculateShares(family).heirList).toMatchObject([{ id: soleHeirId, statutoryShare: '1' }]);
});
