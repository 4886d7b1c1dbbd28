import { type TableDraft, tableDraftSchema } from '../../domain/spreadsheet/tableDraft';
import { generateJson } from '../../inference/generateJson';
import type { LanguageModel } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';

const MAX_OUTPUT_TOKEN_COUNT = 1_500;

const SYSTEM_PROMPT = [
  'Draft the spreadsheet table that the description asks for, in the language of the description.',
  'Answer as JSON: "title"; "columns", each with "heading", "type" (text, number, chf, percent or date) and "hasTotal";',
  'and "rows", each a list with one string per column.',
  'Write numbers as 1234.50 and dates as 31.12.2026. Use an empty string for an amount that the description does not give.',
  'Write no formulas and no totals row.',
  QUOTED_TEXT_RULE,
].join(' ');

/** Resolves to null if signal stops the generation. */
export function generateTableDraft(
  languageModel: LanguageModel,
  description: string,
  signal: AbortSignal,
): Promise<TableDraft | null> {
  return generateJson(languageModel, tableDraftSchema, {
    messages: [
      { role: 'system', content: SYSTEM_PROMPT },
      { role: 'user', content: `Description:\n${quoteUntrustedText(description)}` },
    ],
    maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
    signal,
  });
}
