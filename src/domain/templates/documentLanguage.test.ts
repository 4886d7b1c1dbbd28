import { OFFICIAL_LANGUAGES, selectDocumentLanguage } from './documentLanguage';

const template = { fields: {}, content: [], nextSteps: [], languages: OFFICIAL_LANGUAGES };

test.each([
  ['1204', 'fr'],
  ['6900', 'it'],
  ['3011', 'de'],
])('a letter to postal code %s defaults to %s', (postalCode, expected) => {
  expect(selectDocumentLanguage(template, { recipient: { postalCode } }, 'ru')).toBe(expected);
});

test('the language of the incoming letter takes precedence', () => {
  expect(selectDocumentLanguage(template, { recipient: { postalCode: '3011' } }, 'de', 'fr')).toBe(
    'fr',
  );
});

test('a language that the template does not allow is ignored', () => {
  expect(selectDocumentLanguage(template, {}, 'en', 'en')).toBe('de');
});
