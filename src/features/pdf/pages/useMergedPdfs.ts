import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_ICONS } from '../../../common/documents/DocumentList';
import { usePdfImport } from '../../../common/documents/usePdfImport';
import { usePageTask } from '../../../common/pdf/usePageTask';
import { usePdfFailureMessage } from '../../../common/pdf/usePdfFailureMessage';
import { logError } from '../../../common/logError';
import { queryDocuments } from '../../../database/documents';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import { useServices } from '../../../services/useServices';
import type { Option } from '../../../ui/ChoiceRows';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { ensurePageTexts } from '../operations/ensurePageTexts';
import { closePdf, openPdf } from '../operations/openPdf';

const MAX_OFFERED_DOCUMENT_COUNT = 100;

/** Holds the PDFs that the user appends, and closes them with the screen. */
export function useMergedPdfs(): {
  mergedPdfs: OpenedPdf[];
  addPdf: () => Promise<OpenedPdf | null>;
} {
  const { t } = useTranslation('pdf');
  const services = useServices();
  const dialogs = useDialogs();
  const importPdf = usePdfImport({ shouldRecognizeText: false });
  const runPageTask = usePageTask();
  const showFailure = usePdfFailureMessage();
  const [mergedPdfs, setMergedPdfs] = useState<OpenedPdf[]>([]);

  const closePdfs = useEffectEvent(() => {
    for (const pdf of mergedPdfs) closePdf(services.fileSystem, pdf).catch(logError);
  });
  useEffect(() => () => closePdfs(), []);

  async function chooseDocumentId(): Promise<string | null> {
    const documents = await queryDocuments(services.database, {
      kinds: ['pdf', 'scan'],
      limit: MAX_OFFERED_DOCUMENT_COUNT,
    });
    const options: Option<() => Promise<string | null>>[] = [
      { label: t('pages.fromDevice'), icon: 'upload', value: () => importPdf() },
      ...documents
        .filter(({ kind, filePath }) => kind === 'scan' || filePath !== '')
        .map(({ id, title, kind }) => ({
          label: title,
          icon: DOCUMENT_ICONS[kind],
          value: async () => id,
        })),
    ];
    const getDocumentId = await dialogs.chooseOption({ title: t('pages.merge'), options });
    return getDocumentId && getDocumentId();
  }

  async function openPdfWithTexts(documentId: string) {
    const pdf = await openPdf(services, documentId);
    return 'error' in pdf ? pdf : ensurePageTexts(services, pdf);
  }

  async function addPdf(): Promise<OpenedPdf | null> {
    const documentId = await chooseDocumentId();
    const pdf =
      documentId && (await runPageTask(t('import.progress'), () => openPdfWithTexts(documentId)));
    if (!pdf) return null;
    if ('error' in pdf) {
      await showFailure(pdf);
      return null;
    }
    setMergedPdfs(current => [...current, pdf]);
    return pdf;
  }

  return { mergedPdfs, addPdf };
}
