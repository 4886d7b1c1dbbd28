import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentList } from '../../common/documents/DocumentList';
import type { DocumentKind } from '../../database/documents';
import { Button } from '../../ui/Button';
import { ChipSelector } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { FixedScreen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';

type KindFilter = DocumentKind | 'all';

const KIND_FILTERS: KindFilter[] = [
  'all',
  'docx',
  'scan',
  'note',
  'pdf',
  'transcript',
  'xlsx',
  'pptx',
];

export function FilesScreen() {
  const { t } = useTranslation(['files', 'common']);
  const [searchText, setSearchText] = useState('');
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const kinds = useMemo(() => (kindFilter === 'all' ? undefined : [kindFilter]), [kindFilter]);
  const isFiltered = searchText !== '' || kindFilter !== 'all';

  function resetFilters() {
    setSearchText('');
    setKindFilter('all');
  }

  return (
    <FixedScreen
      title={t('common:tabs.files')}
      toolbar={
        <>
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          <ChipSelector
            label={t('filter.label')}
            options={KIND_FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
            value={kindFilter}
            onChange={setKindFilter}
          />
        </>
      }
    >
      <DocumentList
        searchText={searchText}
        kinds={kinds}
        emptyState={
          isFiltered ? (
            <EmptyState icon="search" title={t('noMatch.title')} text={t('noMatch.text')}>
              <Button variant="link" label={t('noMatch.reset')} onPress={resetFilters} />
            </EmptyState>
          ) : (
            <EmptyState icon="folder" title={t('empty.title')} text={t('empty.text')} />
          )
        }
      />
    </FixedScreen>
  );
}
