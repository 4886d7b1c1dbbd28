import { createExcerpt, MAX_EXCERPT_LENGTH } from './createExcerpt';
import { weighQueryTerms } from './tokenizeText';

const LONG_TEXT = 'other words '.repeat(100);

function excerptTexts(...texts: string[]): string {
  const paragraphs = texts.map((text, index) => ({ number: String(index + 1), text }));
  const article = { act: 'OR', article: '1', heading: [], division: [], repealed: false };
  return createExcerpt({ ...article, paragraphs }, weighQueryTerms(['zeppelin']));
}

test('keeps a short article whole', () => {
  expect(excerptTexts('One.', 'Two.')).toBe('(1) One.\n(2) Two.');
});

test('keeps the matching paragraph of a long article and marks the omissions', () => {
  expect(excerptTexts(LONG_TEXT, LONG_TEXT, 'A zeppelin.')).toBe('[…]\n(3) A zeppelin.');
});

test('keeps the introduction of a matching list item', () => {
  expect(excerptTexts(`Exempt are:\na. ${LONG_TEXT}\nb. zeppelins.`)).toBe(
    '(1) Exempt are:\n[…]\nb. zeppelins.',
  );
});

test('truncates a single long paragraph', () => {
  expect(excerptTexts(LONG_TEXT).replace(' […]', '').length).toBeLessThan(MAX_EXCERPT_LENGTH);
});
