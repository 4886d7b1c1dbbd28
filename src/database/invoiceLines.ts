import { z } from 'zod';
import { defineTable } from './defineTable';

/** The decimals are text, because a SQLite number is a binary float. */
export const invoiceLinesTable = defineTable({
  name: 'invoice_lines',
  scope: 'user',
  rowSchema: z.object({
    id: z.string(),
    documentId: z.string(),
    lineIndex: z.number(),
    description: z.string(),
    qty: z.string(),
    unitPrice: z.string(),
    vatRate: z.string(),
  }),
  indexedFields: ['documentId'],
});
