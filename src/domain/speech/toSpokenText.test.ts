import fc from 'fast-check';
import { LANGUAGES } from '../language';
import { ACTS } from '../law/acts';
import { formatCitation } from '../law/formatCitation';
import { toSpokenText } from './toSpokenText';

test.each([
  ['de', 'Art. 336c Abs. 1 lit. b OR', 'Artikel 336 C Absatz 1 Buchstabe b Obligationenrecht'],
  ['de', '(Art. 179ter StGB)', '(Artikel 179 ter Strafgesetzbuch)'],
  ['de', 'Art. 457 ff. ZGB', 'Artikel 457 und folgende Zivilgesetzbuch'],
  ['en', 'Art. 271 para. 2 CO', 'Article 271 paragraph 2 of the Code of Obligations'],
  ['fr', 'l’art. 9 al. 1 let. a LTr', 'l’article 9 alinéa 1 lettre a de la Loi sur le travail'],
  ['it', 'art. 271a cpv. 1 CO', 'articolo 271 A capoverso 1 del Codice delle obbligazioni'],
  ['ru', 'Согласно ст. 271 OR', 'Согласно статье 271, Обязательственный кодекс'],
  ['sr-Latn', 'Prema čl. 271 st. 1 OR', 'Prema članu 271 stav 1, Zakon o obligacionim odnosima'],
] as const)('writes out the %s citation %s', (language, sentence, expectedText) => {
  expect(toSpokenText(sentence, language)).toBe(expectedText);
});

test.each(LANGUAGES)('names every act that the app cites in %s', language => {
  const unnamedActs = ACTS.filter(
    act =>
      !toSpokenText(formatCitation(`${act.id} 8`, language), language).includes(
        act.names[language],
      ),
  );
  expect(unnamedActs.map(act => act.id)).toEqual([]);
});

test('the Italian pronoun "Lei" is not read as the act LEI', () => {
  expect(toSpokenText('Lei ha diritto (art. 42 LEI).', 'it')).toMatch(
    /^Lei ha diritto \(articolo 42 della Legge/,
  );
});

test.each([
  ['## **Your** _options_', 'Your options'],
  ['- [ ] Read [the form](https://example.org/form).', 'Read the form.'],
  ['| Rent | 1850 |\n', 'Rent, 1850'],
  ['| --- | --- |\n', ''],
])('drops the Markdown of %j', (sentence, expectedText) => {
  expect(toSpokenText(sentence, 'en')).toBe(expectedText);
});

test('the spoken text keeps every digit in order', () => {
  const word = fc.oneof(
    fc.nat(1200).map(String),
    fc.constantFrom('Art.', 'Abs.', 'OR', 'ZGB', 'ff.', '336c', '1', '(', '**', 'lit.', 'a'),
  );
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom(...LANGUAGES), (words, language) => {
      const sentence = words.join(' ');
      expect(toSpokenText(sentence, language).match(/\d+/g)).toEqual(sentence.match(/\d+/g));
    }),
  );
});
