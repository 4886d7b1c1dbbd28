import fc from 'fast-check';
import { formatMoney } from '../money';
import { findUnsupportedFigures } from './findUnsupportedFigures';

test.each([
  ['drei Monate', '3 Monate'],
  ['eine dreimonatige Frist', '3 Monate'],
  ['eine 30-tägige Frist', 'dreissig Tagen'],
  ['hundertachtzig Tage', '180 Tage'],
  ['fünfundvierzig Stunden', '45 Stunden'],
  ['twenty-five years', '25 Jahre'],
  ['one hundred and eighty days', '180 days'],
  ['quatre-vingt-dix jours', '90 jours'],
  ['centottanta giorni', '180 giorni'],
  ['трёх месяцев', '3 месяца'],
  ['četrnaest dana', '14 dana'],
  ['zwei Wochen', '14 Tage'],
  ['12 months', 'ein Jahr'],
  ['CHF 1’500.–', '1500 Franken'],
  ['CHF 30,000', '30 000 francs'],
  ['2 Millionen Franken', "Fr. 2'000'000"],
  ['8,1 Prozent', '8.1 %'],
  ['five per cent', '5%'],
])('treats "%s" as the figure "%s"', (answer, source) => {
  const unsupportedCounts = [[], [source]].map(
    sources => findUnsupportedFigures(answer, sources).length,
  );
  expect(unsupportedCounts).toEqual([1, 0]);
});

test('lists a period, an amount and a percentage as they are written', () => {
  const answer = 'Sie haben **60** Tage Zeit und zahlen CHF 200 sowie zehn Prozent Zins.';
  expect(findUnsupportedFigures(answer, ['Die Frist beträgt 30 Tage.'])).toEqual([
    '60 Tage',
    'CHF 200',
    'zehn Prozent',
  ]);
});

test('lists a number that the source has with another unit', () => {
  expect(findUnsupportedFigures('3 Wochen', ['3 Monate'])).toEqual(['3 Wochen']);
});

test('lists a repeated figure once', () => {
  expect(findUnsupportedFigures('60 Tage, also sechzig Tage', [])).toEqual(['60 Tage']);
});

test('accepts a number whose unit the source states only once', () => {
  expect(findUnsupportedFigures('90 Tage', ['30 Tage im 1. Dienstjahr, 90 im 2. bis 5.'])).toEqual(
    [],
  );
});

test('does not take an ordinal in the source for a period', () => {
  expect(findUnsupportedFigures('2 Tage', ['30 Tage im 2. Dienstjahr'])).toEqual(['2 Tage']);
});

test('accepts an amount that the user typed without a currency', () => {
  expect(findUnsupportedFigures('CHF 1’800', ['Meine Miete ist 1800.'])).toEqual([]);
});

test('accepts one month for "a month"', () => {
  expect(findUnsupportedFigures('1 month', ['within a month'])).toEqual([]);
});

test('does not accept one month for "three months"', () => {
  expect(findUnsupportedFigures('1 month', ['within three months'])).toEqual(['1 month']);
});

test.each([
  'Art. 336c Abs. 1 OR',
  'bis 31.03.2027',
  'im 2. Dienstjahr',
  'à la fin du mois',
  'с 1 июля 2027 года',
  'Wenden Sie sich nach Art. 20 an das Amt.',
])('finds no figure in "%s"', answer => {
  expect(findUnsupportedFigures(answer, [])).toEqual([]);
});

test('reads every formatted amount as its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), cents => {
      expect(findUnsupportedFigures(formatMoney(cents), [`${cents / 100} Franken`])).toEqual([]);
    }),
  );
});

test('finds any text supported by itself', () => {
  const fragments = fc.constantFrom(
    'CHF',
    '1’500',
    '3',
    'drei',
    'hundert',
    'Monate',
    '%',
    '-',
    '.',
    'et',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(fragments, fc.string({ unit: 'grapheme' }))), parts => {
      expect(findUnsupportedFigures(parts.join(' '), [parts.join(' ')])).toEqual([]);
    }),
  );
});
