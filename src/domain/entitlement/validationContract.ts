import { z } from 'zod';
import { entitlementSchema } from './entitlement';

export const ENTITLEMENT_PATH = '/v1/entitlements/pro';

/** One App Store transaction identifies the whole account. Play needs a token for each purchase. */
export const MAX_RECEIPT_COUNTS = { appStore: 1, googlePlay: 8 };

export type StoreName = keyof typeof MAX_RECEIPT_COUNTS;

const receiptSchema = z.strictObject({
  /** Selects the store's endpoint. The product that is granted comes from the store's response. */
  productId: z.string(),
  /** A signed App Store transaction (JWS) or a Play purchase token. */
  proof: z.string().min(1),
});

export const validationRequestSchema = z
  .strictObject({
    store: z.enum(['appStore', 'googlePlay']),
    receipts: z.array(receiptSchema),
  })
  .refine(({ store, receipts }) => receipts.length <= MAX_RECEIPT_COUNTS[store]);

export const validationResponseSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  serverTimeMs: z.number(),
  /** The proofs that are invalid or unpaid. Their transactions must stay unfinished. */
  rejectedProofs: z.array(z.string()),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type ValidationRequest = z.infer<typeof validationRequestSchema>;
export type ValidationResponse = z.infer<typeof validationResponseSchema>;
