// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const invoiceLinesTable = defineTable({
  name: 'invoice_lines',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), documentId: z.string() }),
});
