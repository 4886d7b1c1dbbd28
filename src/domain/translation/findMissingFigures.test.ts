import fc from 'fast-check';
import { addDays, formatDate } from '../calendarDate';
import { type Language, LANGUAGES } from '../language';
import { findMissingFigures } from './findMissingFigures';

const IBAN = 'CH93 0076 2011 6238 5295 7';
const languageArbitrary = fc.constantFrom(...LANGUAGES);

test.each<[string, string, Language]>([
  ['CHF 1’234.50', '1 234,50 CHF', 'fr'],
  ['Fr. 1’200.–', 'CHF 1,200.00', 'en'],
  ['31.03.2027', '31 March 2027', 'en'],
  ['31.3.27', 'the 31st of March 2027', 'en'],
  ['1. April 2027', 'le 1er avril 2027', 'fr'],
  ['31. марта 2027.', '31.03.2027', 'de'],
  ['01.03.2027 bis 31.05.2027', '1 March to 31 May 2027', 'en'],
  ['vom 1. bis 31. März', 'from 1 to 31 March', 'en'],
  ['innert 10 Tagen', 'within ten days', 'en'],
  ['um 14.30 Uhr', 'at 2:30 pm', 'en'],
  ['um 14:30 Uhr', 'à 14 h 30', 'fr'],
  ['eine Wohnung', 'a flat', 'en'],
  [IBAN, IBAN.replaceAll(' ', ''), 'it'],
])('accepts "%s" as "%s"', (sourceText, translatedText, language) => {
  expect(findMissingFigures(sourceText, translatedText, language)).toEqual([]);
});

test.each([
  ['CHF 1’234.50', 'CHF 1,243.50'],
  ['30 Tagen', 'soon'],
  ['31 Tage', '31 March'],
  ['31.03.2027', '31 May 2027'],
  ['31. März 2027', '31 March 2026'],
  ['03.04.2027', 'March 4, 2027'],
  [IBAN, 'CH93 0076 2011 6238 5259 7'],
  ['756.1234.5678.97', '756.1234.5678.79'],
  ['210000000003139471430009017', '210000000003139471430009071'],
])('reports "%s" translated as "%s"', (sourceText, translatedText) => {
  expect(findMissingFigures(sourceText, translatedText, 'en')).toEqual([sourceText]);
});

test('accepts any amount in the notation of any language', () => {
  fc.assert(
    fc.property(fc.nat(), languageArbitrary, (cents, language) => {
      const formatAmount = (locale: string) =>
        `CHF ${(cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })}`;
      expect(findMissingFigures(formatAmount('de-CH'), formatAmount(language), language)).toEqual(
        [],
      );
    }),
  );
});

test('accepts any date in the long form of any language', () => {
  fc.assert(
    fc.property(fc.nat(3650), languageArbitrary, (dayCount, language) => {
      const date = addDays('2020-01-01', dayCount);
      const longDate = new Date(date).toLocaleDateString(language, {
        dateStyle: 'long',
        timeZone: 'UTC',
      });
      expect(findMissingFigures(formatDate(date), longDate, language)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('reports nothing for a text that was copied unchanged', () => {
  const unit = fc.constantFrom(
    '1',
    '31',
    '2027',
    '000',
    '.',
    ',',
    ':',
    '’',
    ' ',
    '\n',
    'Mai',
    'CHF',
    IBAN,
  );
  fc.assert(
    fc.property(fc.string({ unit }), languageArbitrary, (text, language) => {
      expect(findMissingFigures(text, text, language)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
