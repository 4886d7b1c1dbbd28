import { z } from 'zod';
import { InferenceError } from './InferenceError';
import type { GenerationRequest, LanguageModel } from './LanguageModel';

/**
 * Generates a value of schema, which must be representable as JSON Schema. Resolves to null when
 * the request is stopped. Throws InferenceError `invalid-output` if the output was cut off or
 * breaks a rule that the grammar cannot express.
 */
export async function generateJson<Value>(
  languageModel: LanguageModel,
  schema: z.ZodType<Value>,
  request: Omit<GenerationRequest, 'jsonSchema'>,
): Promise<Value | null> {
  const jsonSchema = z.toJSONSchema(schema);
  const { text, finishReason } = await languageModel.generateText({ ...request, jsonSchema });
  if (finishReason === 'stopped') return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The parser's own message quotes the output, which must not reach a log.
    throw new InferenceError(
      'invalid-output',
      `The output does not match the schema; finishReason=${finishReason}`,
    );
  }
}
