import { type Language, LANGUAGES } from '../domain/language';
import { MESSAGE_LOADERS } from './createI18n';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

async function loadMessages(language: Language): Promise<Map<string, string>> {
  return new Map(flattenMessages(await MESSAGE_LOADERS[language]()));
}

function getPlaceholders(text = ''): string {
  return [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();
}

describe.each(LANGUAGES)('messages in %s', language => {
  test('have the English keys, with every plural form of the language', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...(await loadMessages('en')).keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect([...(await loadMessages(language)).keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('use the English placeholders', async () => {
    const english = await loadMessages('en');
    const mismatches = [...(await loadMessages(language))].filter(
      ([key, text]) =>
        getPlaceholders(text) !==
        getPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );
    expect(mismatches).toEqual([]);
  });

  test('are not empty', async () => {
    expect([...(await loadMessages(language))].filter(([, text]) => text.trim() === '')).toEqual(
      [],
    );
  });
});

test('German messages use Swiss spelling', async () => {
  expect([...(await loadMessages('de'))].filter(([, text]) => text.includes('ß'))).toEqual([]);
});

test('Serbian messages use Latin script', async () => {
  const messages = [...(await loadMessages('sr-Latn'))];
  expect(messages.filter(([, text]) => /\p{Script=Cyrillic}/u.test(text))).toEqual([]);
});
