export interface ArticleReference {
  /** Null when a text cites an article without naming an act. */
  act: string | null;
  article: string;
}

/** The Latin ordinals that number inserted articles and paragraphs, as a regular expression. */
export const LATIN_ORDINALS = 'bis|ter|quater|quinquies|sexies|septies|octies|novies|nonies|decies';

/** Returns "OR 336c", or "336c" when act is null. */
export function formatArticleId({ act, article }: ArticleReference): string {
  return act === null ? article : `${act} ${article}`;
}

/** Splits at the last space, because an act's id can contain one ("ArGV 1 60"). */
export function parseArticleId(articleId: string): ArticleReference {
  const spaceIndex = articleId.lastIndexOf(' ');
  return {
    act: spaceIndex === -1 ? null : articleId.slice(0, spaceIndex),
    article: articleId.slice(spaceIndex + 1),
  };
}

/** Returns the id of reference. A missing act is that of the only candidate with its number. */
export function resolveArticleId(
  reference: ArticleReference,
  candidateIds: readonly string[],
): string {
  const [matchingId, ...otherIds] = candidateIds.filter(
    id => parseArticleId(id).article === reference.article,
  );
  return reference.act === null && matchingId && otherIds.length === 0
    ? matchingId
    : formatArticleId(reference);
}
