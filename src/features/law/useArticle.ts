import { useCallback } from 'react';
import { useAsyncValue } from '../../common/useAsyncValue';
import { parseArticleId } from '../../domain/law/articleId';
import {
  differsFromSummary,
  type DownloadedArticle,
  findDownloadedArticle,
} from '../../domain/law/DownloadedArticle';
import type { LawEntry } from '../../domain/law/LawEntry';
import { useServices } from '../../services/useServices';
import { useDownloadedAct } from './useDownloadedAct';
import { useLawEntries } from './useLawEntries';

export interface ArticleContent {
  entry: LawEntry | null;
  relatedEntries: LawEntry[];
  article: DownloadedArticle | null;
  isActDownloaded: boolean;
  hasChanged: boolean;
}

/** Returns what the app has about an article, or undefined while it loads. */
export function useArticle(articleId: string): ArticleContent | undefined {
  const { lawLibrary } = useServices();
  const entries = useLawEntries();
  const actText = useDownloadedAct(parseArticleId(articleId).act);
  const checkedHashes = useAsyncValue(
    useCallback(() => lawLibrary.getOfficialTextHashes(articleId), [lawLibrary, articleId]),
  );
  if (!entries || actText === undefined || checkedHashes === undefined) return undefined;

  const findEntry = (entryId: string) => entries.find(({ id }) => id === entryId) ?? null;
  const entry = findEntry(articleId);
  const article = actText && findDownloadedArticle([actText], articleId);
  return {
    entry,
    relatedEntries: entry?.relatedEntryIds.flatMap(id => findEntry(id) ?? []) ?? [],
    article,
    isActDownloaded: actText !== null,
    hasChanged:
      entry !== null && article !== null && differsFromSummary(article, entry, checkedHashes),
  };
}
