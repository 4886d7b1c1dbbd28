import type { Language } from '../language';
import { type CitableAct, findCitableAct } from './acts';
import { LATIN_ORDINALS, parseArticleId } from './articleId';

const ARTICLE_PART_PATTERN = new RegExp(`\\d+|(?:${LATIN_ORDINALS})$|[a-z]`, 'g');

/** Returns the language in which a reader of language gets the act's official text. */
export function getFedlexLanguage(act: CitableAct, language: Language): Language {
  if (language === 'fr' || language === 'it') return language;
  return language === 'en' && act.hasEnglishText ? 'en' : 'de';
}

/** Returns the address of the article's official text, or null for an unknown act. */
export function getFedlexUrl(articleId: string, language: Language): string | null {
  const { act: actId, article } = parseArticleId(articleId);
  const act = findCitableAct(actId);
  if (!act) return null;
  // Fedlex writes the anchor of Art. 329gbis as art_329_g_bis.
  const anchor = ['art', ...(article.match(ARTICLE_PART_PATTERN) ?? [])].join('_');
  return `https://www.fedlex.admin.ch/${act.eliPath}/${getFedlexLanguage(act, language)}#${anchor}`;
}
