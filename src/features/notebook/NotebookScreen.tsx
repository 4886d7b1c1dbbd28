import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { DocumentList } from '../../common/documents/DocumentList';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FixedScreen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';

const DOCUMENT_KINDS = ['note'] as const;

export function NotebookScreen() {
  const { t } = useTranslation('notebook');
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const [searchText, setSearchText] = useState('');
  const emptyKey = searchText === '' ? 'empty' : 'noMatch';

  function openNewNote() {
    if (requestAccess()) navigation.openRoute({ name: 'newNote' });
  }

  return (
    <FixedScreen
      title={t('title')}
      toolbar={<SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />}
      footer={<Button icon="plus" label={t('create')} onPress={openNewNote} />}
    >
      <DocumentList
        kinds={DOCUMENT_KINDS}
        searchText={searchText}
        emptyState={
          <EmptyState
            icon="notebook-pen"
            title={t(`${emptyKey}.title`)}
            text={t(`${emptyKey}.text`)}
          />
        }
      />
    </FixedScreen>
  );
}
