import { splitQueryWords, splitTerms } from './tokenizeText';

test('drops stop words', () => {
  expect(splitQueryWords('Wie hoch ist die Kaution?', 'de')).toEqual(['hoch', 'kaution']);
});

test('reads Serbian Cyrillic as Latin', () => {
  expect(splitQueryWords('Порођај', 'sr-Latn')).toEqual(splitQueryWords('porodjaj', 'sr-Latn'));
});

test('standardizes the words of a Swiss German question', () => {
  expect(splitQueryWords('Isch mini Chündigung e Betriibig?', 'de')).toEqual(
    expect.arrayContaining(['kundigung', 'betreibung']),
  );
});

test('leaves the words of a Standard German question unchanged', () => {
  expect(splitQueryWords('Ist das gültig?', 'de')).toEqual(['gultig']);
});

test('splits a word into its stem and its 4-grams', () => {
  expect(splitTerms('mieter')).toEqual(['#miete', '_mie', 'miet', 'iete', 'eter', 'ter_']);
});
