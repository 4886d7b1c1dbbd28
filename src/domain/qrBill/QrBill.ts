import { z } from 'zod';
import { partySchema } from '../party';

/** The payment data of a Swiss QR bill (SIX Implementation Guidelines 2.4). */
export const qrBillSchema = z.object({
  iban: z.string(),
  creditor: partySchema,
  /** With two decimals; empty if the payer chooses the amount. */
  amount: z.string(),
  currency: z.string(),
  debtor: partySchema.nullable(),
  /** A QR reference, a creditor reference (ISO 11649), or empty. */
  reference: z.string(),
  message: z.string(),
});

export type QrBill = z.infer<typeof qrBillSchema>;
