import { z } from 'zod';

const sourceSchema = z.enum([
  'fedlex',
  'companies',
  'rates',
  'holidays',
  'encyclopedia',
  'weather',
]);

export type ResearchSourceId = z.infer<typeof sourceSchema>;

/** A remark under an answer. It is stored with the message and translated when shown. */
export const researchNoteSchema = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['source-failed', 'rate-limited', 'no-result']), source: sourceSchema }),
  z.object({
    code: z.literal('needs-online-research'),
    source: sourceSchema,
    reason: z.enum(['research-off', 'offline']),
  }),
  /** The figure that code calculated, so that it does not depend on the model's wording. */
  z.object({ code: z.literal('exchange-rate'), equation: z.string(), date: z.iso.date() }),
  z.object({
    code: z.enum([
      'act-loading',
      'personal-data',
      'unofficial-holidays',
      'bank-rates-differ',
      'ambiguous-amount',
      'invalid-uid',
      'place-missing',
    ]),
  }),
]);

export type ResearchNote = z.infer<typeof researchNoteSchema>;

export interface SourceLink {
  title: string;
  url: string;
}
