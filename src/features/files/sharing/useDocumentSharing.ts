import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import { getDocumentRoute } from '../../../common/documents/getDocumentRoute';
import { useDocumentExport } from '../../../common/documents/useDocumentExport';
import { useNoteExport } from '../../../common/documents/useNoteExport';
import { useRecordingExport } from '../../../common/recording/useRecordingExport';
import { useFileExport } from '../../../common/useFileExport';
import { useTask } from '../../../common/useTask';
import { getDocumentDirectory, type StoredDocument } from '../../../database/documents';
import { toCalendarDate } from '../../../domain/calendarDate';
import type { FileExtension } from '../../../domain/fileTypes';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices, useSetting } from '../../../services/useServices';
import { useDialogs } from '../../../ui/dialogs/useDialogs';

export interface DocumentSharing {
  isSharing: boolean;
  shareDocument: (document: StoredDocument) => Promise<unknown>;
}

/** Shares a stored document of any kind as its editor would. Each kind's code loads on demand. */
export function useDocumentSharing(): DocumentSharing {
  const { t, i18n } = useTranslation(['files', 'common', 'recorder']);
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const language = useSetting('uiLanguage');
  const { requestAccess } = useAccess('export');
  const { isRunning, runTask } = useTask();
  const { exportFile } = useFileExport();
  const { exportDocument } = useDocumentExport();
  const { exportNote } = useNoteExport();
  const { exportRecordingText } = useRecordingExport();

  async function offerToOpen(document: StoredDocument, reason: 'unfinished' | 'unprepared') {
    const isConfirmed = await dialogs.confirmAction({
      title: t(`share.${reason}Title`),
      message: t(`share.${reason}Message`),
      confirmLabel: t('share.open'),
    });
    if (isConfirmed) navigation.openRoute(getDocumentRoute(document));
  }

  function shareStoredFile(document: StoredDocument, extension: FileExtension) {
    const { title, filePath: sourcePath } = document;
    if (sourcePath === '') return offerToOpen(document, 'unprepared');
    return exportFile(async () => ({ title, extension, sourcePath }));
  }

  async function prepareFormDocument(document: StoredDocument, templateId: string) {
    const uiContext = { language, today: toCalendarDate(services.clock.getTimeMs()) };
    if (getDocumentRoute(document).name === 'invoice') {
      const { prepareInvoice } = await import('./prepareInvoice');
      return prepareInvoice(services, document.id, uiContext);
    }
    const { prepareTemplateDocument } = await import('./prepareTemplateDocument');
    return prepareTemplateDocument(templateId, document.formData, uiContext, i18n);
  }

  async function shareFormDocument(document: StoredDocument, templateId: string) {
    const preparedDocument = await prepareFormDocument(document, templateId);
    if (!preparedDocument) return offerToOpen(document, 'unfinished');
    const { model, format, warnings, onShared } = preparedDocument;
    const isConfirmed =
      warnings.length === 0 ||
      (await dialogs.confirmAction({
        title: t('share.warningTitle'),
        message: warnings.join('\n\n'),
        confirmLabel: t('share.anyway'),
      }));
    if (isConfirmed && (await exportDocument(model, format))) await onShared?.();
  }

  async function shareRecording(document: StoredDocument) {
    if (document.body === '') return shareStoredFile(document, 'aac');
    const choice = await dialogs.chooseOption({
      title: t('common:share'),
      options: [
        { value: 'text', label: t('recorder:exportText'), icon: 'file-text' },
        { value: 'audio', label: t('recorder:shareAudio'), icon: 'mic' },
      ],
    });
    if (choice === null) return false;
    if (choice === 'audio') return shareStoredFile(document, 'aac');
    const { openRecording } = await import('../../../common/recording/recordingStorage');
    const { content } = await openRecording(services, document.id, document.formData);
    return exportRecordingText(document, content);
  }

  function shareByKind(document: StoredDocument): Promise<unknown> {
    const { title, templateId } = document;
    if (templateId !== null) return shareFormDocument(document, templateId);
    switch (document.kind) {
      case 'pdf':
        return shareStoredFile(document, 'pdf');
      case 'scan':
        return exportFile(async () => {
          const { ensureScanPdf } = await import('../../../common/pdf/scanStorage');
          return {
            title,
            extension: 'pdf',
            sourcePath: await ensureScanPdf(services, document.id),
          };
        });
      case 'docx':
        return shareStoredFile(document, 'docx');
      case 'note':
        return exportNote(document);
      case 'transcript':
        return shareRecording(document);
      case 'xlsx':
        return exportFile(async () => {
          const { exportStoredXlsx } = await import('../../../formats/xlsx/storedXlsx');
          return { title, extension: 'xlsx', bytes: await exportStoredXlsx(services, document) };
        });
      case 'pptx':
        return exportFile(async () => {
          const { exportStoredPptx } = await import('../../../formats/pptx/storedPptx');
          const bytes = await exportStoredPptx(
            services,
            document,
            getDocumentDirectory(document.id),
          );
          return { title, extension: 'pptx', bytes };
        });
    }
  }

  return {
    isSharing: isRunning,
    shareDocument: async document => requestAccess() && runTask(() => shareByKind(document)),
  };
}
