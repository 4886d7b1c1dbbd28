import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../common/useAsyncValue';
import { getActAbbreviation } from '../../domain/law/acts';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingIndicator } from '../../ui/Progress';
import { ScreenList } from '../../ui/Screen';
import { EntryRow } from './EntryRow';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('law');
  const { lawLibrary } = useServices();
  const uiLanguage = useSetting('uiLanguage');
  const matches = useAsyncValue(
    useCallback(() => lawLibrary.searchEntries(query, uiLanguage), [lawLibrary, query, uiLanguage]),
  );
  if (!matches) return <LoadingIndicator />;

  const { entries, missingArticleIds, isWeakMatch } = matches;
  return (
    <ScreenList
      data={entries}
      keyExtractor={entry => entry.id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {isWeakMatch && entries.length > 0 && <Banner text={t('browser.weakMatch')} />}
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
      renderItem={({ item }) => <EntryRow entryId={item.id} title={item.title} />}
    />
  );
}
