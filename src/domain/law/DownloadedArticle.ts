import type { ActText } from '../retrieval/IndexedAct';
import { type ActVersion, isSuperseded } from './ActVersion';
import { parseArticleId } from './articleId';
import type { LawEntry } from './LawEntry';
import type { OfficialArticle } from './OfficialArticle';
import type { OfficialTextHashes } from './officialText';

export interface DownloadedArticle extends OfficialArticle {
  version: ActVersion;
  /** The hash of the authoritative text. */
  hash: string | undefined;
}

export function findDownloadedArticle(
  acts: readonly ActText[],
  articleId: string,
): DownloadedArticle | null {
  const reference = parseArticleId(articleId);
  const act = acts.find(({ version }) => version.actId === reference.act);
  const article = act?.articles.find(candidate => candidate.article === reference.article);
  if (!act || !article) return null;
  return { ...article, version: act.version, hash: act.hashesByArticle[article.article] };
}

/**
 * Returns whether article differs from the text that entry was checked against. A download that
 * was already superseded on that day does not count, because the summary is the newer of the two.
 */
export function differsFromSummary(
  { version, hash }: Pick<DownloadedArticle, 'version' | 'hash'>,
  entry: Pick<LawEntry, 'checkedAt'>,
  checkedHashes: OfficialTextHashes | null | undefined,
): boolean {
  if (!checkedHashes || isSuperseded(version, entry.checkedAt)) return false;
  const { language } = version;
  return hash !== checkedHashes[language === 'fr' || language === 'it' ? language : 'de'];
}
