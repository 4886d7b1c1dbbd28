import { useTranslation } from 'react-i18next';
import type { DocumentModel } from '../../domain/document/DocumentModel';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useFileExport } from '../useFileExport';

export type DocumentFormat = 'pdf' | 'docx';

export interface DocumentExport {
  isExporting: boolean;
  /** Opens the share sheet; without format, it first asks for one. Resolves to its success. */
  exportDocument: (model: DocumentModel, format?: DocumentFormat) => Promise<boolean>;
  /** Asks for a format. Resolves to null if the user cancels. */
  chooseFormat: () => Promise<DocumentFormat | null>;
}

export function useDocumentExport(): DocumentExport {
  const { t } = useTranslation('documents');
  const dialogs = useDialogs();
  const { isExporting, exportFile } = useFileExport();

  function chooseFormat() {
    const options = (['pdf', 'docx'] as const).map(format => ({
      value: format,
      label: t(`export.${format}.label`),
      description: t(`export.${format}.description`),
    }));
    return dialogs.chooseOption({ title: t('export.title'), options });
  }

  async function exportDocument(model: DocumentModel, format?: DocumentFormat) {
    const extension = format ?? (await chooseFormat());
    if (extension === null) return false;
    return exportFile(async () => ({
      title: model.title,
      extension,
      bytes: await renderDocument(model, extension),
    }));
  }

  return { isExporting, exportDocument, chooseFormat };
}

/** Loads the library of format on first use. */
async function renderDocument(model: DocumentModel, format: DocumentFormat): Promise<Uint8Array> {
  return format === 'pdf'
    ? (await import('../../formats/pdf/renderPdf')).renderPdf(model)
    : (await import('../../formats/docx/renderDocx')).renderDocx(model);
}
