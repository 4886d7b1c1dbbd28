import { z } from 'zod';
import { type AccessPeriod, createPassPeriod } from '../../../src/domain/entitlement/entitlement';
import { findProductType, isPass } from '../../../src/domain/entitlement/products';

/** CANCELED only turns the renewal off; the paid period continues. */
const GRANTED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const PAYMENT_FAILED_STATES = ['IN_GRACE_PERIOD', 'ON_HOLD'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

const timestampSchema = z.iso.datetime({ offset: true }).transform(text => Date.parse(text));

const subscriptionSchema = z.object({
  subscriptionState: z.string().transform(state => state.replace('SUBSCRIPTION_STATE_', '')),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampSchema.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const productPurchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  purchaseCompletionTime: timestampSchema.optional(),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ refundableQuantity: z.number().optional() }).optional(),
    }),
  ),
});

/** Parses a SubscriptionPurchaseV2. Returns null if it is unpaid. */
export function parseSubscriptionPeriods(body: unknown, timeMs: number): AccessPeriod[] | null {
  const { subscriptionState: state, lineItems } = subscriptionSchema.parse(body);
  if (UNPAID_STATES.includes(state)) return null;
  return lineItems.flatMap(({ productId, expiryTime, autoRenewingPlan }): AccessPeriod[] => {
    const type = findProductType(productId);
    if (!type || expiryTime === undefined) return [];
    const expiresAt = GRANTED_STATES.includes(state) ? expiryTime : Math.min(expiryTime, timeMs);
    if (PAYMENT_FAILED_STATES.includes(state)) {
      return [{ type, expiresAt, renewal: 'payment-failed' }];
    }
    return [
      { type, expiresAt, renewal: autoRenewingPlan?.autoRenewEnabled ? 'automatic' : 'none' },
    ];
  });
}

/** Parses a ProductPurchaseV2. Returns null if it is pending or cancelled. */
export function parsePassPeriods(body: unknown): AccessPeriod[] | null {
  const { purchaseStateContext, purchaseCompletionTime, productLineItem } =
    productPurchaseSchema.parse(body);
  if (purchaseStateContext.purchaseState !== 'PURCHASED' || !purchaseCompletionTime) return null;
  return productLineItem.flatMap(({ productId, productOfferDetails }) => {
    const type = findProductType(productId);
    const isRefunded = productOfferDetails?.refundableQuantity === 0;
    if (!type || !isPass(type) || isRefunded) return [];
    return [createPassPeriod(type, purchaseCompletionTime)];
  });
}
