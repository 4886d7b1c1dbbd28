import { z } from 'zod';
import type { FormInputs } from '../forms/FormDefinition';
import { LANGUAGES } from '../language';

export const INVOICE_TEMPLATE_IDS = ['invoice', 'quote'] as const;
export const MAX_LINE_COUNT = 1000;

export type DocumentType = (typeof INVOICE_TEMPLATE_IDS)[number];

/** qty, unitPrice and vatRate are decimal text as typed, so that a draft loses no input. */
export type InvoiceLine = {
  id: string;
  description: string;
  qty: string;
  unitPrice: string;
  vatRate: string;
};

const headerSchema = z.object({
  /** The inputs of INVOICE_FIELDS. */
  inputs: z.record(z.string(), z.unknown()),
  /** A closed invoice is paid, and a closed quote is accepted. */
  status: z.enum(['draft', 'open', 'closed']),
  /** Null selects the language of the customer's region. */
  language: z.enum(LANGUAGES).nullable(),
  /** A copy for lists, which load no lines. A document always computes its own total. */
  totalCents: z.number(),
});

/** The formData of a stored invoice or quote. */
export type InvoiceHeader = z.infer<typeof headerSchema>;

export interface InvoiceSummary extends InvoiceHeader {
  id: string;
}

/** An invoice or a quote. */
export interface Invoice extends Omit<InvoiceSummary, 'totalCents'> {
  lines: readonly InvoiceLine[];
}

export function readHeader(formData: unknown): InvoiceHeader {
  return (
    headerSchema.safeParse(formData).data ?? {
      inputs: {},
      status: 'draft',
      language: null,
      totalCents: 0,
    }
  );
}

export function getDocumentType({ inputs }: { inputs: FormInputs }): DocumentType {
  return inputs.documentType === 'quote' ? 'quote' : 'invoice';
}
