import { z } from 'zod';
import { entitlementSchema } from './entitlement';

export const ENTITLEMENT_PATH = '/v1/entitlements/pro';

/** One App Store transaction identifies the whole account. Play needs a token for each purchase. */
export const MAX_PROOF_COUNTS = { appStore: 1, googlePlay: 8 };

export type StoreName = keyof typeof MAX_PROOF_COUNTS;

export const validationRequestSchema = z
  .strictObject({
    store: z.enum(['appStore', 'googlePlay']),
    /** Signed App Store transactions (JWS) or Play purchase tokens. */
    proofs: z.array(z.string().min(1)),
  })
  .refine(({ store, proofs }) => proofs.length <= MAX_PROOF_COUNTS[store]);

export const validationResponseSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  serverTimeMs: z.number(),
  /** The proofs that are invalid or unpaid. Their transactions must stay unfinished. */
  rejectedProofs: z.array(z.string()),
});

export type ValidationRequest = z.infer<typeof validationRequestSchema>;
export type ValidationResponse = z.infer<typeof validationResponseSchema>;
