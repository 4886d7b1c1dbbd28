import fc from 'fast-check';
import { type AccessPeriod, getEntitlementStatus, resolveEntitlement } from './entitlement';
import { isActionAllowed } from './isActionAllowed';
import { PRODUCT_TYPES } from './products';

const periodArbitrary = fc.record<AccessPeriod>({
  type: fc.constantFrom(...PRODUCT_TYPES),
  expiresAt: fc.nat(20),
  renewal: fc.constantFrom('automatic', 'none', 'payment-failed'),
});

test.each(['ai', 'edit', 'export'] as const)('allows %s exactly while a period lasts', action => {
  fc.assert(
    fc.property(fc.array(periodArbitrary), fc.nat(20), (periods, timeMs) => {
      const status = getEntitlementStatus(resolveEntitlement(periods, 0), timeMs);
      const expected = periods.some(({ expiresAt }) => timeMs < expiresAt);
      expect(isActionAllowed(action, status)).toBe(expected);
    }),
  );
});

test.each([
  ['automatic', 'unconfirmed'],
  ['none', 'expired'],
] as const)('a subscription with renewal=%s is %s at expiresAt', (renewal, expected) => {
  const entitlement = resolveEntitlement([{ type: 'monthly', expiresAt: 10, renewal }], 0);
  expect(getEntitlementStatus(entitlement, 10)).toBe(expected);
});
