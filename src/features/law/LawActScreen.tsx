import { findAct, getActAbbreviation } from '../../domain/law/acts';
import { formatArticleId } from '../../domain/law/articleId';
import type { LawEntry } from '../../domain/law/LawEntry';
import { getArticleTitle } from '../../domain/law/OfficialArticle';
import type { ActText } from '../../domain/retrieval/IndexedAct';
import { useSetting } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { DownloadActButton } from './DownloadActButton';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { useDownloadedAct } from './useDownloadedAct';
import { useLawEntries } from './useLawEntries';

/** Lists the act's entries, or all its articles in force once it is downloaded. */
export function LawActScreen({ actId }: { actId: string }) {
  const uiLanguage = useSetting('uiLanguage');
  const entries = useLawEntries()?.filter(entry => entry.act === actId);
  const actText = useDownloadedAct(actId);
  return (
    <FixedScreen
      title={getActAbbreviation(actId, uiLanguage)}
      subtitle={findAct(actId)?.names[uiLanguage]}
    >
      {entries && actText !== undefined ? (
        <ScreenList
          data={listRows(entries, actText)}
          keyExtractor={row => row.entryId}
          ListHeaderComponent={actText ? null : <DownloadActButton actId={actId} />}
          renderItem={({ item }) => <EntryRow {...item} />}
        />
      ) : (
        <LoadingIndicator />
      )}
    </FixedScreen>
  );
}

function listRows(entries: readonly LawEntry[], actText: ActText | null): EntryRowProps[] {
  if (!actText) return entries.map(({ id, title }) => ({ entryId: id, title }));
  const titlesById = new Map(entries.map(({ id, title }) => [id, title]));
  return actText.articles
    .filter(article => !article.repealed)
    .map(article => {
      const entryId = formatArticleId(article);
      return { entryId, title: titlesById.get(entryId) ?? getArticleTitle(article) };
    });
}
