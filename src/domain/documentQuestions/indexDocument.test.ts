import fc from 'fast-check';
import { MAX_PASSAGE_LENGTH, splitPassages } from './indexDocument';

const bodyArbitrary = fc
  .array(fc.constantFrom('Miete', 'x'.repeat(333), '😀'.repeat(99), ' ', '. ', '\n\n', '\f'), {
    size: 'large',
  })
  .map(parts => parts.join(''));

test('the passages hold all visible characters in their order', () => {
  fc.assert(
    fc.property(bodyArbitrary, body => {
      const texts = splitPassages(body).map(passage => passage.text);
      expect(texts.join('').replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    }),
  );
});

test('no passage exceeds MAX_PASSAGE_LENGTH', () => {
  fc.assert(
    fc.property(bodyArbitrary, body =>
      splitPassages(body).every(passage => passage.text.length <= MAX_PASSAGE_LENGTH),
    ),
  );
});

test('an empty page keeps the later page numbers', () => {
  expect(splitPassages('One\f\fThree').map(passage => passage.pageNumber)).toEqual([1, 3]);
});

test('a text without page breaks has no page number', () => {
  expect(splitPassages('A note')).toEqual([{ pageNumber: null, text: 'A note' }]);
});
