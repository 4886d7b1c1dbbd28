import type { Language } from '../../domain/language';

export interface TranslationParameters {
  sourceText: string;
  /** The title of the document that sourceText came from, or empty. */
  sourceTitle: string;
  targetLanguage: Language;
}

export type TranslatorRoute =
  | { name: 'translator'; documentId?: string }
  /** Starts to translate at once. The caller checks the access to the AI. */
  | ({ name: 'translation' } & TranslationParameters);
