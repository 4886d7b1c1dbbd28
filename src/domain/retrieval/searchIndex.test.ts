import fc from 'fast-check';
import { buildSearchIndex, scoreDocuments } from './searchIndex';

function scoreTerms(documents: Record<string, number>[], terms: string[]): number[] {
  const index = buildSearchIndex(
    documents.map(frequencies => new Map(Object.entries(frequencies))),
  );
  const storedIndex = JSON.parse(JSON.stringify(index));
  return [...scoreDocuments(storedIndex, new Map(terms.map(term => [term, 1]))).scores];
}

test('scores a frequent term above a single occurrence', () => {
  const [singleScore = 0, frequentScore] = scoreTerms([{ rent: 1 }, { rent: 3 }, {}], ['rent']);
  expect(frequentScore).toBeGreaterThan(singleScore);
});

test('scores a rare term above a common one', () => {
  const [rareScore, commonScore = 0] = scoreTerms(
    [{ mould: 1 }, { rent: 1 }, { rent: 1 }],
    ['mould', 'rent'],
  );
  expect(rareScore).toBeGreaterThan(commonScore);
});

test('finds a document whose index exceeds the ASCII range', () => {
  const documents = [...Array.from({ length: 7000 }, () => ({})), { rent: 1 }];
  expect(scoreTerms(documents, ['rent']).findIndex(score => score > 0)).toBe(7000);
});

test('scores exactly the documents that have the term', () => {
  const terms = fc.constantFrom('a', 'b', '_c', '#d', 'é', 'ж');
  fc.assert(
    fc.property(
      fc.array(fc.dictionary(terms, fc.integer({ min: 1, max: 500 }))),
      terms,
      (documents, term) => {
        expect(scoreTerms(documents, [term]).map(score => score > 0)).toEqual(
          documents.map(frequencies => term in frequencies),
        );
      },
    ),
  );
});
