import { useTranslation } from 'react-i18next';
import { type MenuAction, useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useNoteExport } from '../../common/documents/useNoteExport';
import { useTextActions } from '../../common/pdf/useTextActions';
import { useTask } from '../../common/useTask';
import { documentsTable } from '../../database/documents';
import { formatNote, isNoteBlank } from '../../domain/notes/note';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { IconButton } from '../../ui/IconButton';
import { UndoButtons } from '../../ui/UndoButtons';
import type { useNoteEditor } from './useNoteEditor';

interface NoteActionsProps {
  documentId: string;
  editor: ReturnType<typeof useNoteEditor>;
}

export function NoteActions({ documentId, editor }: NoteActionsProps) {
  const { t } = useTranslation('common');
  const { database } = useServices();
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const textActions = useTextActions(documentId);
  const { isExporting, exportNote } = useNoteExport();
  const { runTask } = useTask();
  const isBlank = isNoteBlank(editor.note);

  async function showMenu() {
    const isSaved = await editor.saveChanges();
    const summary = await database.findRow(documentsTable, documentId);
    if (!summary) return;
    // These actions read the stored text.
    const actions: MenuAction[] = isSaved ? [textActions.ask, textActions.translate] : [];
    await showDocumentMenu(summary, { actions, canRename: false, onDeleted: navigation.goBack });
  }

  return (
    <>
      <UndoButtons {...editor} />
      <IconButton
        icon="share"
        label={t('export')}
        isDisabled={isBlank || isExporting}
        onPress={() => void runTask(() => exportNote(formatNote(editor.note)))}
      />
      <IconButton
        icon="ellipsis"
        label={t('more')}
        isDisabled={isBlank}
        onPress={() => void runTask(showMenu)}
      />
    </>
  );
}
