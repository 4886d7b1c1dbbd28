import fc from 'fast-check';
import { LANGUAGES } from '../language';
import { ACTS } from '../law/acts';
import { formatArticleId } from '../law/articleId';
import { formatCitation } from '../law/formatCitation';
import { extractCitations } from './extractCitations';

/** Returns "OR 336c/1" for paragraph 1 of Art. 336c OR. */
function describeCitations(text: string): string {
  return extractCitations(text)
    .map(
      citation => formatArticleId(citation) + (citation.paragraph ? `/${citation.paragraph}` : ''),
    )
    .join(', ');
}

test.each([
  ['Artikel 999 OR', 'OR 999'],
  ['ART. 336C ABS. 1 OR', 'OR 336c/1'],
  ['Art 336c OR', 'OR 336c'],
  ['Art.336cAbs.1OR', 'OR 336c/1'],
  ['nach art. 336c or ist das nichtig', 'OR 336c'],
  ['Art.\u00a0269*d*\u202fOR', 'OR 269d'],
  ['art. 8 c.c.', 'ZGB 8'],
  ['ст.ст. 271, 272 OR', 'OR 271, OR 272'],
  ['према члану 335c OR', 'OR 335c'],
  ['član 335c. stav 1. OR', 'OR 335c/1'],
  ['prema čl. 8 ZGB-a', 'ZGB 8'],
])('reads the spelling of "%s"', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  ['Art. 336 c OR', 'OR 336c'],
  ['Art. 179 bis StGB', 'StGB 179bis'],
  ['Art. 179ᵇⁱˢ StGB', 'StGB 179bis'],
  ['Art. 179quater StGB', 'StGB 179quater'],
  ['Art. 179ter StGB', 'StGB 179ter'],
  ['Art. 329gbis OR', 'OR 329gbis'],
  ['Art. 269ff. OR', 'OR 269'],
  ['Art. 269f. OR', 'OR 269'],
  ['Art. 40a-f OR', 'OR 40a, OR 40f'],
  ['в статье 8-й ZGB', 'ZGB 8'],
  ['Art. 269 f. OR', 'OR 269'],
  ['art. 253ss CO', 'OR 253'],
  ['ст. 271а OR', 'OR 271a'],
  ['ст. 335б OR', 'OR 335b'],
])('reads the suffix in "%s"', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  ['Art. 41 I OR', 'OR 41/1'],
  ['art. 6 § 1 CEDH', 'CEDH 6/1'],
  ['OR 97 II', 'OR 97/2'],
  ['art. 336c, al. 1, let. b, CO', 'OR 336c/1'],
  ['art. 8, 2e alinéa, Cst.', 'BV 8/2'],
  ['art. 335c, primo comma, CO', 'OR 335c/1'],
  ['art. 336 cpv. 1 lett. d) CO', 'OR 336/1'],
  ['Art. 336 Abs. 1 lit. a und b OR', 'OR 336/1'],
  ['Art. 336 Abs. 1 lit. a und Abs. 2 OR', 'OR 336/1, OR 336/2'],
  ['Art. 24 Abs. 1 Ziff. 4 Satz 2 OR', 'OR 24/1'],
  ['Art. 335c Abs. 1–3 OR', 'OR 335c/1, OR 335c/3'],
  ['Article 335c(1) and (2) CO', 'OR 335c/1, OR 335c/2'],
  ['paragraph 2 of Article 336c CO', 'OR 336c/2'],
  ['п. 2 ч. 1 ст. 24 OR', 'OR 24/1'],
  ['čl. 336 st. 1 tač. a OR', 'OR 336/1'],
])('reads the paragraphs of "%s"', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  ['Art. 271 Abs. 1 und 271a OR', 'OR 271/1, OR 271a'],
  ['art. 2 al. 1 et 3 al. 2 CC', 'ZGB 2/1, ZGB 3/2'],
  ['Art. 97 i.V.m. Art. 101 OR', 'OR 97, OR 101'],
  ["l'art. 271 et l'art. 272 CO", 'OR 271, OR 272'],
  ['articles 457 à 460 du Code civil suisse', 'ZGB 457, ZGB 460'],
  ["dall'art. 457 all'art. 460 CC", 'ZGB 457, ZGB 460'],
  ['Art. 41 OR, 28 ZGB', 'OR 41, ZGB 28'],
  ['art. 8 CC et 42 al. 2 CO', 'ZGB 8, OR 42/2'],
  ['OR Art. 335, ZGB Art. 8', 'OR 335, ZGB 8'],
  ['art. 29 Cst. et 6 par. 1 CEDH', 'BV 29, CEDH 6/1'],
  ['articoli da 457 a 460 CC', 'ZGB 457, ZGB 460'],
  ['OR 271 und ZGB 8', 'OR 271, ZGB 8'],
  ['Nach Art. 273 OR 30 Tage', 'OR 273'],
  ['- Art. 271 OR\n- Art. 8 ZGB\n3. Schritt', 'OR 271, ZGB 8'],
  ['Sie können nach Art. 270 OR anfechten.', 'OR 270'],
])('assigns each article of "%s" to its act', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  ['Art. 1 des Schweizerischen Obligationenrechts', 'OR 1'],
  ['Art. 25 des Bundesgesetzes über den Datenschutz', 'DSG 25'],
  ['im Obligationenrecht (Art. 335c)', 'OR 335c'],
  ['art. 9 de la loi fédérale sur le travail', 'ArG 9'],
  ['Article 8 of the Constitution', 'BV 8'],
  ['статья 8 Конституции Швейцарии', 'BV 8'],
  ['ст. 139 Уголовного кодекса', 'StGB 139'],
  ['član 335 Zakona o obligacionim odnosima', 'OR 335'],
  ['Article 8 of the Federal Act on Health Insurance (KVG)', 'KVG 8'],
  ['Art. 60 ArGV1', 'ArGV 1 60'],
  ['Art. 10 of the VAT Act', 'MWSTG 10'],
])('recognizes the act in "%s"', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  ['Art. 7 BVV 3', 'BVV 3 7'],
  ['Art. 26 ArGV 3', 'ArGV 3 26'],
  ['Art. 1 SchlT ZGB', 'SchlT ZGB 1'],
  ["art. 3 de la loi sur l'asile", "loi sur l'asile 3"],
  ['art. 354 CPP', 'CPP 354'],
  ['Art. 3 Mieterschutzgesetz', 'Mieterschutzgesetz 3'],
  ['Article 5 of the German Civil Code', 'German Civil Code 5'],
  ['article 9 du Code civil français', 'Code civil français 9'],
  ['ст. 10 ГК РФ', 'ГК РФ 10'],
])('keeps the other act of "%s" as written', (text, expected) => {
  expect(describeCitations(text)).toBe(expected);
});

test.each([
  'Der Artikel 4711 ist ausverkauft.',
  'Er ist član 12 godina.',
  'Das CO2-Gesetz gilt seit 2013.',
  'Das DSG 2023 ist neu (SR 235.1).',
  'Wait 2 or 3 days.',
  'Lei 3 volte ha chiamato.',
  'Der Artikel 2 Wochen nach dem Kauf',
])('finds no citation in "%s"', text => {
  expect(extractCitations(text)).toEqual([]);
});

test('reads back every citation that the app formats', () => {
  const articleIds = fc
    .tuple(
      fc.constantFrom(...ACTS),
      fc.integer({ min: 1, max: 1186 }),
      fc.constantFrom('', 'a', 'e', 'f', 'bis', 'gbis'),
    )
    .map(([act, number, suffix]) => `${act.id} ${number}${suffix}`);
  fc.assert(
    fc.property(articleIds, fc.constantFrom(...LANGUAGES), (articleId, language) => {
      expect(describeCitations(`(${formatCitation(articleId, language)})`)).toBe(articleId);
    }),
    { numRuns: 1000 },
  );
});

test('recognizes every act by its name in every language', () => {
  for (const { id, names } of ACTS) {
    for (const name of Object.values(names))
      expect(describeCitations(`Art. 7 ${name}`)).toBe(`${id} 7`);
  }
});

test('returns only well-formed article numbers for any sequence of fragments', () => {
  const fragments = fc.constantFrom(
    'Art.',
    'ст.',
    'Abs.',
    'lit.',
    'bis',
    'OR',
    'or',
    '(',
    ')',
    ',',
    '1',
    '336c',
    'II',
    'ff.',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fragments, fragments, fc.string({ unit: 'grapheme' }))),
      parts => {
        for (const { article } of extractCitations(parts.join(' ')))
          expect(article).toMatch(/^\d+[a-z]*$/);
      },
    ),
    { numRuns: 1000 },
  );
});
