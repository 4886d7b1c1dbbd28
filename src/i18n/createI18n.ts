import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import type { Language } from '../domain/language';
import type * as englishMessages from './messages/en';

export type Messages = typeof englishMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Messages;
  }
}

/** Only the selected language's module is evaluated. The type rejects a missing message. */
export const MESSAGE_LOADERS: Record<Language, () => Promise<Messages>> = {
  de: () => import('./messages/de'),
  en: () => import('./messages/en'),
  fr: () => import('./messages/fr'),
  it: () => import('./messages/it'),
  ru: () => import('./messages/ru'),
  'sr-Latn': () => import('./messages/sr-Latn'),
};

async function loadNamespace(language: Language, namespace: keyof Messages) {
  return (await MESSAGE_LOADERS[language]())[namespace];
}

/** Another language becomes available to getFixedT after `await i18n.loadLanguages(language)`. */
export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance().use(resourcesToBackend(loadNamespace));
  await instance.init({
    lng: language,
    load: 'currentOnly',
    fallbackLng: false,
    ns: Object.keys(await MESSAGE_LOADERS[language]()),
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return instance;
}
