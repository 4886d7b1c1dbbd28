// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const entitlementsTable = defineTable({
  name: 'entitlements',
  scope: 'device',
  rowSchema: z.object({ id: z.string(), productId: z.string() }),
});
