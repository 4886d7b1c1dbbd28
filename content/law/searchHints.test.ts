import { readSourceEntries } from '../../scripts/law/entryFiles';
import { readSearchHints } from '../../scripts/law/readSearchHints';
import { formatArticleId } from '../../src/domain/law/articleId';

test('has hints only for articles without an entry', () => {
  const entryIds = new Set(readSourceEntries().map(formatArticleId));
  expect(readSearchHints().filter(hint => entryIds.has(hint.articleId))).toEqual([]);
});
