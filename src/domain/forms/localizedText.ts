import type { Language } from '../language';

/** One text in the six languages, side by side. */
export type LocalizedText = readonly [
  en: string,
  de: string,
  fr: string,
  it: string,
  ru: string,
  sr: string,
];

/** A string is already translated, or reads the same in every language. */
export type FormText = string | LocalizedText;

const LANGUAGE_INDEXES = { en: 0, de: 1, fr: 2, it: 3, ru: 4, 'sr-Latn': 5 } as const;

export function localizeText(text: FormText, language: Language): string {
  return typeof text === 'string' ? text : text[LANGUAGE_INDEXES[language]];
}
