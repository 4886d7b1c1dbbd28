import { z } from 'zod';
import { entitlementSchema } from '../domain/entitlement/entitlement';
import { timeCheckpointSchema } from '../domain/entitlement/trustedTime';
import { defineTable } from './defineTable';

/** The id of the table's only row. */
export const ENTITLEMENT_ID = 'pro';

/** Caches the latest validation. Its scope keeps it out of export-all, import and delete-all. */
export const entitlementsTable = defineTable({
  name: 'entitlements',
  scope: 'device',
  rowSchema: z.object({
    id: z.string(),
    entitlement: entitlementSchema.nullable(),
    /** Server time in epoch milliseconds. */
    validatedAt: z.number(),
    checkpoint: timeCheckpointSchema,
  }),
});
