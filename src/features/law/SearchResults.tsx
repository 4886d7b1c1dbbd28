import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../common/useAsyncValue';
import { getActAbbreviation } from '../../domain/law/acts';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingIndicator } from '../../ui/Progress';
import { ScreenList } from '../../ui/Screen';
import { ActDownloadsLink } from './ActDownloadsLink';
import { EntryRow } from './EntryRow';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('law');
  const { lawLibrary } = useServices();
  const uiLanguage = useSetting('uiLanguage');
  const result = useAsyncValue(
    useCallback(() => lawLibrary.searchEntries(query, uiLanguage), [lawLibrary, query, uiLanguage]),
  );
  if (!result) return <LoadingIndicator />;

  const { matches, missingArticleIds, isWeakMatch } = result;
  return (
    <ScreenList
      data={matches}
      keyExtractor={match => match.id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {isWeakMatch && matches.length > 0 && (
            <Banner text={t('browser.weakMatch')}>
              <ActDownloadsLink />
            </Banner>
          )}
          {missingArticleIds.map(articleId => (
            <EntryRow key={articleId} entryId={articleId} title={t('entry.missing.title')} />
          ))}
        </>
      }
      ListEmptyComponent={
        missingArticleIds.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('browser.noResults.title')}
            text={t('browser.noResults.text', {
              example: `336c ${getActAbbreviation('OR', uiLanguage)}`,
            })}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <EntryRow entryId={item.id} title={item.title} isRepealed={item.article?.repealed} />
      )}
    />
  );
}
