import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import type { PromptMessage } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';

/** Returns the prompt that words the user's notes as the text of one free-text field. */
export function createDraftingMessages(
  instruction: string,
  notes: string,
  language: Language,
): PromptMessage[] {
  const rules = [
    'You turn notes into one short passage of a formal Swiss document.',
    instruction,
    'Use only the facts in the notes. Invent no name, date, amount, rating or statute.',
    'Write plain text without a heading, a greeting, a closing or Markdown.',
    QUOTED_TEXT_RULE,
    `Write in this language: ${LANGUAGE_NAMES[language]} (${language}).`,
  ];
  return [
    { role: 'system', content: rules.join('\n') },
    { role: 'user', content: quoteUntrustedText(notes) },
  ];
}
