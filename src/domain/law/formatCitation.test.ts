import { formatCitation } from './formatCitation';

test.each([
  ['OR 336c', 'de', 'Art. 336c OR'],
  ['OR 336c', 'fr', 'art. 336c CO'],
  ['OR 336c', 'ru', 'ст. 336c OR'],
  ['ArGV 1 60', 'it', 'art. 60 OLL 1'],
  ['StPO 354', 'fr', 'art. 354 CPP'],
] as const)('formats %s in %s as "%s"', (articleId, language, expected) => {
  expect(formatCitation(articleId, language)).toBe(expected);
});

test('keeps an unknown act as written', () => {
  expect(formatCitation('MietG 12', 'fr')).toBe('art. 12 MietG');
});

test('formats an article without an act', () => {
  expect(formatCitation('336c', 'de')).toBe('Art. 336c');
});
