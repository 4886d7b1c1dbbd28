import { z } from 'zod';
import { qrBillSchema } from '../qrBill/QrBill';
import type { Block } from './DocumentModel';

const flag = z.boolean().optional();
const lines = z.array(z.string());
const richText = z.union([
  z.string(),
  z.array(z.object({ text: z.string(), isBold: flag, isItalic: flag })),
]);
const labelValueRows = z.array(z.object({ label: richText, value: richText }));
const base = z.object({ isLocked: flag });

/** Validates a stored block. */
export const blockSchema: z.ZodType<Block> = z.discriminatedUnion('type', [
  base.extend({ type: z.literal('heading'), level: z.literal([1, 2, 3]), text: z.string() }),
  base.extend({ type: z.literal('paragraph'), text: richText, isNote: flag }),
  base.extend({
    type: z.literal('list'),
    style: z.enum(['bullet', 'numbered', 'check']),
    items: z.array(z.object({ text: richText, isChecked: flag })),
    startNumber: z.number().optional(),
    depth: z.number().optional(),
  }),
  base.extend({
    type: z.literal('table'),
    columns: z.array(
      z.object({
        header: z.string(),
        weight: z.number().optional(),
        alignment: z.enum(['left', 'right']).optional(),
      }),
    ),
    rows: z.array(z.array(richText)),
  }),
  base.extend({ type: z.literal('labelValues'), rows: labelValueRows, isTotals: flag }),
  base.extend({
    type: z.literal('letterHead'),
    senderLines: lines,
    recipientLines: lines,
    deliveryNote: z.string().optional(),
    dateLine: z.string(),
  }),
  base.extend({ type: z.literal('qrBill'), bill: qrBillSchema, rows: labelValueRows }),
  base.extend({ type: z.literal('signatures'), captions: lines }),
  base.extend({
    type: z.literal('image'),
    jpegBase64: z.string(),
    widthMm: z.number(),
    heightMm: z.number(),
    description: z.string(),
    adjacentRows: labelValueRows.optional(),
  }),
]);
