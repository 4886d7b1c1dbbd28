import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  documentsTable,
  getDocument,
  queryDocuments,
  type StoredDocument,
} from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useLiveQuery } from '../useLiveQuery';
import { useTask } from '../useTask';
import { DOCUMENT_ICONS } from './DocumentList';
import { useDocumentImport } from './useDocumentImport';

/** The sheet is not virtualized. Its search finds the other documents. */
const MAX_LISTED_DOCUMENT_COUNT = 20;

type PickerChoice = 'scan' | 'import' | { documentId: string };

interface PickerOptions {
  /** Adds the choice to scan a document, which calls onScan and resolves to null. */
  onScan?: () => void;
}

/**
 * Returns pickDocument, which lets the user choose a document from Files, or import a PDF, DOCX or
 * text file into Files. It resolves to a document that has text, or to null after a cancellation or
 * a failure that it has explained.
 */
export function useDocumentPicker({
  onScan,
}: PickerOptions = {}): () => Promise<StoredDocument | null> {
  const { t } = useTranslation('chat');
  const { database } = useServices();
  const dialogs = useDialogs();
  const importDocument = useDocumentImport();
  const { runTask } = useTask();

  async function loadDocument(documentId: string | null): Promise<StoredDocument | null> {
    const document = documentId === null ? null : await getDocument(database, documentId);
    if (document?.body.trim() !== '') return document;
    await dialogs.showMessage({
      title: t('picker.failureTitle'),
      message: t('picker.failure.no-text'),
    });
    return null;
  }

  return async function pickDocument() {
    const choice = await dialogs.showSheet<PickerChoice>({
      title: t('picker.title'),
      renderContent: closeSheet => (
        <PickerChoices canScan={onScan !== undefined} onChoose={closeSheet} />
      ),
    });
    if (choice === 'scan') onScan?.();
    if (choice === null || choice === 'scan') return null;
    const document = await runTask(async () =>
      loadDocument(choice === 'import' ? await importDocument() : choice.documentId),
    );
    return document ?? null;
  };
}

interface PickerChoicesProps {
  canScan: boolean;
  onChoose: (choice: PickerChoice) => void;
}

function PickerChoices({ canScan, onChoose }: PickerChoicesProps) {
  const { t } = useTranslation(['chat', 'common']);
  const [searchText, setSearchText] = useState('');
  const documents = useLiveQuery(
    documentsTable,
    useCallback(
      database => queryDocuments(database, { searchText, limit: MAX_LISTED_DOCUMENT_COUNT }),
      [searchText],
    ),
  );
  const isSearching = searchText !== '';

  return (
    <>
      <View>
        {canScan && (
          <ListRow icon="camera" title={t('picker.scan')} onPress={() => onChoose('scan')} />
        )}
        <ListRow
          icon="upload"
          title={t('picker.import')}
          subtitle={t('picker.importHint')}
          onPress={() => onChoose('import')}
        />
      </View>
      {(isSearching || Boolean(documents?.length)) && (
        <SearchField label={t('picker.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {isSearching && documents?.length === 0 && (
        <Text color="secondaryText">{t('picker.noMatch')}</Text>
      )}
      <View>
        {documents?.map(({ id, kind, title, updatedAt }) => (
          <ListRow
            key={id}
            icon={DOCUMENT_ICONS[kind]}
            title={title || t('common:untitled')}
            subtitle={`${t(`common:document.kinds.${kind}`)} · ${formatDateTime(updatedAt)}`}
            maxLineCount={2}
            onPress={() => onChoose({ documentId: id })}
          />
        ))}
      </View>
    </>
  );
}
