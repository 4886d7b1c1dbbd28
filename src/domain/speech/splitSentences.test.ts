import fc from 'fast-check';
import { LANGUAGES } from '../language';
import { MAX_SENTENCE_LENGTH, splitSentences } from './splitSentences';

test.each([
  ['de', 'Nach Art. 336c Abs. 1 lit. b OR ist sie nichtig.'],
  ['de', 'Das gilt z. B. Ende Monat bzw. Anfang Jahr, z.B. Ende Mai.'],
  ['de', 'Die Frist endet am 31. März oder am 30.06.2027.'],
  ['de', 'Der 13. Monatslohn beträgt ca. Fr. 4’200.50 brutto.'],
  ['de', '1. Schreiben Sie dem **Vermieter.**'],
  ['en', 'Ask Mr. Meier, e.g. Monday, about Art. 271 para. 2 CO!'],
  ['fr', 'Selon l’art. 271 al. 1 CO, p. ex. Mme Roth peut-elle agir ?'],
  ['it', 'Vale l’art. 271 cpv. 1 CO, ad es. Lugano.'],
  ['ru', 'См. ст. 271 ч. 1 OR, т. е. 30 дней.'],
  ['sr-Latn', 'Prema čl. 336. OR rok ističe 31. 3. 2027. godine.'],
] as const)('keeps one %s sentence whole: %s', (language, sentence) => {
  expect(splitSentences(`${sentence} Next`, language)).toEqual({
    sentences: [sentence],
    remainder: ' Next',
  });
});

test('a full stop at the end of streaming text is not a boundary yet', () => {
  expect(splitSentences('Die Miete beträgt CHF 1850.', 'de').sentences).toEqual([]);
});

test('a line end closes a heading', () => {
  expect(splitSentences('## Frist\nSie', 'de').sentences).toEqual(['## Frist\n']);
});

test('text without punctuation is split into utterances of bounded length', () => {
  const { sentences, remainder } = splitSentences('word '.repeat(2000), 'en');
  expect([...sentences, remainder].filter(text => text.length > MAX_SENTENCE_LENGTH)).toEqual([]);
});

test('splitting loses no character', () => {
  const pieces = fc.array(
    fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('. ', 'Art.', '\n', ' Der', '? ')),
  );
  fc.assert(
    fc.property(pieces, fc.constantFrom(...LANGUAGES), (textPieces, language) => {
      const { sentences, remainder } = splitSentences(textPieces.join(''), language);
      expect(sentences.join('') + remainder).toBe(textPieces.join(''));
    }),
  );
});
