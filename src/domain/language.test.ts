import { selectLanguage } from './language';

test('selects the first supported locale', () => {
  expect(selectLanguage(['pt-PT', 'fr-CH', 'de-CH'])).toBe('fr');
});

test('selects Latin-script Serbian for a Cyrillic Serbian locale', () => {
  expect(selectLanguage(['sr-Cyrl-RS'])).toBe('sr-Latn');
});

test('selects English when no locale is supported', () => {
  expect(selectLanguage(['ja-JP'])).toBe('en');
});
