import { z } from 'zod';
import { blockSchema } from '../document/blockSchema';
import type { FormInputs } from '../forms/FormDefinition';
import { LANGUAGES } from '../language';

const inputsSchema = z.record(z.string(), z.unknown());

/** The text is stored, so that a new version of the template does not change a saved document. */
const outputSchema = z.object({
  /** The inputs from which blocks was generated. */
  inputs: inputsSchema,
  /** The value of `today` for the computed values. */
  generatedDate: z.string(),
  language: z.enum(LANGUAGES),
  blocks: z.array(blockSchema).readonly(),
  isEdited: z.boolean(),
});

const draftSchema = z.object({
  inputs: inputsSchema,
  output: outputSchema.nullable().catch(null),
  /** The user's choice, or the language of the incoming letter. It overrides the default. */
  requestedLanguage: z.string().optional(),
});

export type TemplateOutput = z.infer<typeof outputSchema>;
/** The formData of a stored document that was made from a template. */
export type TemplateDraft = z.infer<typeof draftSchema>;

export function readDraft(formData: unknown): TemplateDraft {
  return draftSchema.safeParse(formData).data ?? { inputs: {}, output: null };
}

export function isGeneratedFrom(output: TemplateOutput | null, inputs: FormInputs): boolean {
  return JSON.stringify(output?.inputs) === JSON.stringify(inputs);
}
