import { findCalculatorsForArticles } from './catalog';

test('returns each calculator once, in the order of the articles', () => {
  expect(findCalculatorsForArticles(['OR 324a', 'OR 336c', 'OR 335c'])).toEqual([
    'salaryContinuation',
    'employmentNotice',
  ]);
});

test('returns none for an unrelated article', () => {
  expect(findCalculatorsForArticles(['DSG 25'])).toEqual([]);
});
