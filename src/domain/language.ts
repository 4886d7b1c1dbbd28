export const LANGUAGES = ['de', 'en', 'fr', 'it', 'ru', 'sr-Latn'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that its speakers find it under any UI language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  ru: 'Русский',
  'sr-Latn': 'Srpski',
};

/** The locale whose spelling an office program checks in an exported file. */
export const PROOFING_LOCALES: Record<Language, string> = {
  de: 'de-CH',
  en: 'en-GB',
  fr: 'fr-CH',
  it: 'it-CH',
  ru: 'ru-RU',
  'sr-Latn': 'sr-Latn-RS',
};

const LANGUAGE_BY_SUBTAG: Record<string, Language> = {
  de: 'de',
  gsw: 'de',
  rm: 'de',
  en: 'en',
  fr: 'fr',
  it: 'it',
  ru: 'ru',
  sr: 'sr-Latn',
};

/** Returns the first supported language among BCP 47 localeTags, or English. */
export function selectLanguage(localeTags: readonly string[]): Language {
  const languages = localeTags.map(tag => LANGUAGE_BY_SUBTAG[tag.split('-')[0] ?? '']);
  return languages.find(language => language !== undefined) ?? 'en';
}
