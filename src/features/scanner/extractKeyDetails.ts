import {
  type KeyDetails,
  keyDetailsSchema,
  removeUnsupportedDetails,
} from '../../domain/scanning/keyDetails';
import { generateJson } from '../../inference/generateJson';
import type { LanguageModel } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';
import { splitText } from '../../inference/splitText';

const MAX_OUTPUT_TOKEN_COUNT = 600;
/** Covers the chat template and the quotation marks. */
const TEMPLATE_TOKEN_COUNT = 64;

const INSTRUCTIONS = `Extract the key details of the scanned document as JSON, in the document's own language.
sender: who sent it.
date: the date of the document, copied exactly.
subject: what it is about, in a few words.
amounts: each sum of money with a short label; copy the amount exactly, with its currency if that stands beside it.
iban: the account to pay to, copied exactly.
requestedAction: the sentence that tells the recipient what to do, and by when.
Use an empty string for what the document does not state. Never calculate or reformat a number or a date.
${QUOTED_TEXT_RULE}`;

export interface ExtractedDetails {
  keyDetails: KeyDetails;
  /** True if the model read only the beginning of the text. */
  isPartial: boolean;
}

/** Resolves to null when signal aborts. */
export async function extractKeyDetails(
  languageModel: LanguageModel,
  text: string,
  signal?: AbortSignal,
): Promise<ExtractedDetails | null> {
  const reservedTokenCount =
    (await languageModel.countTokens(INSTRUCTIONS)) + MAX_OUTPUT_TOKEN_COUNT + TEMPLATE_TOKEN_COUNT;
  const parts = await splitText(
    languageModel,
    text,
    (await languageModel.getContextTokenCount()) - reservedTokenCount,
  );
  const details = await generateJson(languageModel, keyDetailsSchema, {
    messages: [
      { role: 'system', content: INSTRUCTIONS },
      { role: 'user', content: quoteUntrustedText(parts[0] ?? '') },
    ],
    maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
    signal,
  });
  return (
    details && { keyDetails: removeUnsupportedDetails(details, text), isPartial: parts.length > 1 }
  );
}
