import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { extractCitations } from '../../domain/citations/extractCitations';
import { formatArticleId } from '../../domain/law/articleId';
import { useNavigation } from '../../navigation/useNavigation';
import { FixedScreen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { LawCatalog } from './LawCatalog';
import { SearchResults } from './SearchResults';

/** One or two letters match nothing yet, while a digit can be an article number. */
const SEARCHABLE_QUERY_PATTERN = /\d|.{3}/;

export function LawBrowserScreen({ initialQuery = '' }: { initialQuery?: string }) {
  const { t } = useTranslation('law');
  const navigation = useNavigation();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query.trim());

  function openCitedArticle() {
    const citations = extractCitations(query).filter(citation => citation.act !== null);
    const [entryId, ...otherIds] = new Set(citations.map(formatArticleId));
    if (entryId && otherIds.length === 0) navigation.openRoute({ name: 'lawEntry', entryId });
  }

  return (
    <FixedScreen
      title={t('browser.title')}
      toolbar={
        <SearchField
          label={t('browser.search')}
          value={query}
          onChangeText={setQuery}
          onSubmit={openCitedArticle}
        />
      }
    >
      {SEARCHABLE_QUERY_PATTERN.test(deferredQuery) ? (
        <SearchResults query={deferredQuery} />
      ) : (
        <LawCatalog />
      )}
    </FixedScreen>
  );
}
