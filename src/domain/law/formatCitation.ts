import type { Language } from '../language';
import { getActAbbreviation } from './acts';
import { parseArticleId } from './articleId';

const ARTICLE_MARKERS: Record<Language, string> = {
  de: 'Art.',
  en: 'Art.',
  fr: 'art.',
  it: 'art.',
  ru: 'ст.',
  'sr-Latn': 'čl.',
};

/** Formats "OR 336c" as "Art. 336c OR" or "art. 336c CO". An unknown act stays as written. */
export function formatCitation(articleId: string, language: Language): string {
  const { act, article } = parseArticleId(articleId);
  const citation = `${ARTICLE_MARKERS[language]} ${article}`;
  return act === null ? citation : `${citation} ${getActAbbreviation(act, language)}`;
}
