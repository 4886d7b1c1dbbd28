import { ArticleTools } from '../../common/law/ArticleTools';
import type { Message } from '../../database/conversations';

/** An uncited article of a lower rank is too often beside the point. */
const TOP_ARTICLE_COUNT = 3;

/** Offers the template and the calculator that best fit the articles retrieved for answer. */
export function RelatedTools({ answer }: { answer: Message }) {
  // A request outside the law can retrieve articles, which its answer then does not cite.
  const ignoresLaw = answer.status === 'done' && answer.citations.length === 0;
  if (answer.isWeakMatch || ignoresLaw) return null;
  const articleIds = answer.retrievedArticleIds.filter(
    (articleId, index) => index < TOP_ARTICLE_COUNT || answer.citations.includes(articleId),
  );
  return <ArticleTools articleIds={articleIds} limitPerKind={1} />;
}
