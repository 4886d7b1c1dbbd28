import { z } from 'zod';
import { LANGUAGES } from '../domain/language';
import { defineTable } from './defineTable';

const recordingSchema = z.object({
  /** Also the id of the recording's document of kind `transcript`. */
  id: z.string(),
  /** Empty until the recorded parts have been joined. */
  filePath: z.string(),
  durationSec: z.number().int(),
  /** Plain text. The document's formData holds the same text with its times. */
  transcript: z.string(),
  /** Markdown. */
  notes: z.string(),
  /** The spoken language. */
  language: z.enum(LANGUAGES),
});

export type Recording = z.infer<typeof recordingSchema>;

export const recordingsTable = defineTable({
  name: 'recordings',
  scope: 'user',
  rowSchema: recordingSchema,
});
