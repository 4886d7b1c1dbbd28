import { useTranslation } from 'react-i18next';
import { MIME_TYPES } from '../../domain/fileTypes';
import { formatByteCount } from '../../domain/formatByteCount';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { importTextDocument, MAX_TEXT_FILE_BYTE_COUNT } from './importTextDocument';
import { usePdfImport } from './usePdfImport';

/**
 * Returns a function that picks a PDF, DOCX or text file and stores it in Files. It resolves to the
 * document's id, or to null after a cancellation or a refusal that it has explained.
 */
export function useDocumentImport(
  pdfOptions?: Parameters<typeof usePdfImport>[0],
): () => Promise<string | null> {
  const { t } = useTranslation('chat');
  const services = useServices();
  const dialogs = useDialogs();
  const importPdf = usePdfImport(pdfOptions);
  const { requestAccess } = useAccess('edit');

  return async function importDocument() {
    if (!requestAccess()) return null;
    const { fileSystem, systemActions } = services;
    const file = await systemActions.pickFile([MIME_TYPES.pdf, MIME_TYPES.docx, MIME_TYPES.txt]);
    if (!file) return null;
    if (/\.pdf$/i.test(file.name)) return importPdf(file);
    const result = await importTextDocument(services, file).finally(() =>
      fileSystem.removePath(file.path),
    );
    if ('documentId' in result) return result.documentId;
    await dialogs.showMessage({
      title: t('picker.failureTitle'),
      message: t(`picker.failure.${result.error}`, {
        size: formatByteCount(MAX_TEXT_FILE_BYTE_COUNT),
      }),
    });
    return null;
  };
}
