import type { Language } from '../language';

export interface Voice {
  id: string;
  /** A BCP 47 tag. */
  locale: string;
  /** Higher is better. */
  qualityRank: number;
}

/** `preferred` suits users in Switzerland; `standard` has the most offline models. */
export const SPEECH_LOCALES: Record<Language, { preferred: string; standard: string }> = {
  de: { preferred: 'de-CH', standard: 'de-DE' },
  en: { preferred: 'en-GB', standard: 'en-US' },
  fr: { preferred: 'fr-CH', standard: 'fr-FR' },
  it: { preferred: 'it-CH', standard: 'it-IT' },
  ru: { preferred: 'ru-RU', standard: 'ru-RU' },
  'sr-Latn': { preferred: 'sr-RS', standard: 'sr-RS' },
};

/** Returns the best of availableLocales for language, or null if none has that language. */
export function selectLocale(
  availableLocales: readonly string[],
  language: Language,
): string | null {
  const { preferred, standard } = SPEECH_LOCALES[language];
  return (
    [preferred, standard].find(locale => availableLocales.includes(locale)) ??
    availableLocales.find(locale => getLanguageSubtag(locale) === getLanguageSubtag(language)) ??
    null
  );
}

export function selectVoice(voices: readonly Voice[], language: Language): Voice | null {
  const candidates = voices.filter(
    voice => getLanguageSubtag(voice.locale) === getLanguageSubtag(language),
  );
  const bestRank = Math.max(...candidates.map(voice => voice.qualityRank));
  const bestVoices = candidates.filter(voice => voice.qualityRank === bestRank);
  const locale = selectLocale(
    bestVoices.map(voice => voice.locale),
    language,
  );
  return bestVoices.find(voice => voice.locale === locale) ?? null;
}

function getLanguageSubtag(locale: string): string {
  return locale.replace(/[-_].*/, '');
}
