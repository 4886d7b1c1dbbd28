import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { DocumentList } from '../../common/documents/DocumentList';
import type { DocumentKind } from '../../database/documents';
import { Button } from '../../ui/Button';
import { ChipSelector } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { FixedScreen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { MIN_TOUCH_SIZE, useColors } from '../../ui/theme';
import { useFileActions } from './useFileActions';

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
  const colors = useColors();
  const { isBusy, importFile, loadMenuActions } = useFileActions();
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
      actions={
        isBusy ? (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.secondaryText}
            style={{ width: MIN_TOUCH_SIZE }}
          />
        ) : (
          <IconButton icon="file-plus" label={t('import')} onPress={importFile} />
        )
      }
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
        getActions={loadMenuActions}
        emptyState={
          isFiltered ? (
            <EmptyState icon="search" title={t('noMatch.title')} text={t('noMatch.text')}>
              <Button variant="link" label={t('noMatch.reset')} onPress={resetFilters} />
            </EmptyState>
          ) : (
            <EmptyState icon="folder" title={t('empty.title')} text={t('empty.text')}>
              <Button
                variant="link"
                icon="file-plus"
                label={t('empty.action')}
                onPress={importFile}
              />
            </EmptyState>
          )
        }
      />
    </FixedScreen>
  );
}
