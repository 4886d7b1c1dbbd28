import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { type ExportedFile, useFileExport } from '../../common/useFileExport';
import { type DocumentSummary, getDocument, getDocumentDirectory } from '../../database/documents';
import type { Presentation } from '../../domain/presentation/Presentation';
import { useServices } from '../../services/useServices';

export function usePptxExport() {
  const { t } = useTranslation('presentation');
  const services = useServices();
  const { isExporting, exportFile } = useFileExport();

  /** The editor passes presentation, which can be newer than the stored one. */
  function createExportAction(
    { id, title }: DocumentSummary,
    presentation?: Presentation,
  ): MenuAction {
    async function createFile(): Promise<ExportedFile> {
      const { exportStoredPptx } = await import('../../formats/pptx/storedPptx');
      const formData = presentation ?? (await getDocument(services.database, id))?.formData;
      const bytes = await exportStoredPptx(services, { title, formData }, getDocumentDirectory(id));
      return { title, extension: 'pptx', bytes };
    }
    return { label: t('editor.export'), icon: 'share', value: () => exportFile(createFile) };
  }

  return { isExporting, createExportAction };
}
