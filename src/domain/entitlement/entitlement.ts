import { z } from 'zod';
import {
  isPass,
  PASS_DURATIONS_MS,
  type PassType,
  PRODUCT_IDS,
  PRODUCT_TYPES,
  type ProductType,
} from './products';

export const entitlementSchema = z.object({
  productId: z.string(),
  type: z.enum(PRODUCT_TYPES),
  /** The state at the time of validation. getEntitlementStatus gives the current state. */
  active: z.boolean(),
  /** Epoch milliseconds, including any grace period. */
  expiresAt: z.number(),
  renewal: z.enum(['automatic', 'none', 'payment-failed']),
  purchasedPassIds: z.array(z.string()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The access that one paid and unrefunded purchase gives or gave. */
export type AccessPeriod = Pick<Entitlement, 'type' | 'expiresAt' | 'renewal'>;

/** `unconfirmed`: a renewing subscription has passed expiresAt and has not been validated since. */
export type EntitlementStatus = 'none' | 'active' | 'unconfirmed' | 'expired';

export function createPassPeriod(type: PassType, purchasedAt: number): AccessPeriod {
  return { type, expiresAt: purchasedAt + PASS_DURATIONS_MS[type], renewal: 'none' };
}

/** Returns the entitlement of the period that ends last, or null if periods is empty. */
export function resolveEntitlement(
  periods: readonly AccessPeriod[],
  timeMs: number,
): Entitlement | null {
  const [lastPeriod] = [...periods].sort((first, second) => second.expiresAt - first.expiresAt);
  if (!lastPeriod) return null;
  const passIds = periods.filter(({ type }) => isPass(type)).map(({ type }) => PRODUCT_IDS[type]);
  return {
    ...lastPeriod,
    productId: PRODUCT_IDS[lastPeriod.type],
    active: timeMs < lastPeriod.expiresAt,
    purchasedPassIds: [...new Set(passIds)],
  };
}

export function getEntitlementStatus(
  entitlement: Entitlement | null,
  timeMs: number,
): EntitlementStatus {
  if (!entitlement) return 'none';
  if (!entitlement.active) return 'expired';
  if (timeMs < entitlement.expiresAt) return 'active';
  return entitlement.renewal === 'none' ? 'expired' : 'unconfirmed';
}

export function isPassUsed(entitlement: Entitlement | null, type: ProductType): boolean {
  return entitlement?.purchasedPassIds.includes(PRODUCT_IDS[type]) ?? false;
}

/** Returns false for a used pass, and for every product while a subscription is active. */
export function canPurchase(entitlement: Entitlement | null, productId: string): boolean {
  if (!entitlement) return true;
  const isSubscribed = entitlement.active && !isPass(entitlement.type);
  return !isSubscribed && !entitlement.purchasedPassIds.includes(productId);
}
