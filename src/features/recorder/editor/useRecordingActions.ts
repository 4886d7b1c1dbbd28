import { useTranslation } from 'react-i18next';
import { type MenuAction, useDocumentMenu } from '../../../common/documents/useDocumentMenu';
import { useSaveAsNote } from '../../../common/documents/useSaveAsNote';
import { useRecordingExport } from '../../../common/recording/useRecordingExport';
import { useFileExport } from '../../../common/useFileExport';
import { LANGUAGE_OPTIONS } from '../../../common/voice/languageOptions';
import type { DocumentSummary } from '../../../database/documents';
import type { AudioIndex } from '../../../formats/audio/audioIndex';
import { useNavigation } from '../../../navigation/useNavigation';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import type { RecordingEditor } from './useRecordingEditor';

export interface RecordingActions {
  isExporting: boolean;
  exportText: () => Promise<boolean>;
  openSlideDraft: () => Promise<void>;
  showMenu: () => Promise<void>;
}

export function useRecordingActions(
  document: DocumentSummary,
  audio: AudioIndex | null,
  editor: RecordingEditor,
): RecordingActions {
  const { t } = useTranslation('recorder');
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const { isExporting, exportRecordingText } = useRecordingExport();
  const { exportFile } = useFileExport();
  const saveAsNote = useSaveAsNote();
  const { title } = document;

  const exportText = () => exportRecordingText(document, editor.content);

  async function openSlideDraft() {
    if (await editor.saveChanges())
      navigation.openRoute({ name: 'presentationDraft', sourceDocumentId: document.id });
  }

  async function confirmNewTranscript() {
    const language = await dialogs.chooseOption({
      title: t('transcript.recreate'),
      message: t('transcript.recreateMessage'),
      options: LANGUAGE_OPTIONS,
      selectedValue: editor.content.language,
    });
    if (language !== null) editor.transcribeSegments('all', language);
  }

  async function confirmNewNotes() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('notes.recreate'),
      message: t('notes.recreateMessage'),
      confirmLabel: t('notes.create'),
    });
    if (isConfirmed) editor.generateNotes();
  }

  function showMenu() {
    const actions: MenuAction[] = [];
    if (editor.hasTranscript || editor.hasNotes) {
      actions.push(
        { label: t('exportText'), icon: 'file-text', value: exportText },
        { label: t('makeSlides'), icon: 'presentation', value: openSlideDraft },
      );
    }
    if (editor.hasNotes) {
      const copyNotes = () => saveAsNote({ title, markdown: editor.content.notes });
      actions.push({ label: t('notes.copy'), icon: 'notebook-pen', value: copyNotes });
    }
    if (audio) {
      const shareAudio = () =>
        exportFile(async () => ({ title, extension: 'aac', sourcePath: audio.path }));
      actions.push({ label: t('shareAudio'), icon: 'share', value: shareAudio });
    }
    if (editor.canTranscribe)
      actions.push({
        label: t('transcript.recreate'),
        icon: 'refresh-cw',
        value: confirmNewTranscript,
      });
    if (editor.hasTranscript && editor.hasNotes)
      actions.push({ label: t('notes.recreate'), icon: 'sparkles', value: confirmNewNotes });
    return showDocumentMenu(document, { actions, onDeleted: navigation.goBack });
  }

  return { isExporting, exportText, openSlideDraft, showMenu };
}
