import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { storePdfDocument } from '../../common/pdf/storePdfDocument';
import { usePageTask } from '../../common/pdf/usePageTask';
import { usePdfFailureMessage } from '../../common/pdf/usePdfFailureMessage';
import type { ReportProgress } from '../../domain/pdf/pdfLimits';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { PdfCopy } from './operations/editPdf';

type CreateCopy = (reportProgress: ReportProgress) => Promise<PdfCopy>;

/** Returns a function that adds a tool's result to Files and passes its id to onSaved. */
export function useSaveCopy(
  onSaved: (documentId: string) => void,
): (title: string, createCopy: CreateCopy) => Promise<void> {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const runPageTask = usePageTask();
  const showFailure = usePdfFailureMessage();

  return async (title, createCopy) => {
    if (!requestAccess()) return;
    const result = await runPageTask(t('savingCopy'), async reportProgress => {
      const copy = await createCopy(reportProgress);
      if ('error' in copy) return copy;
      await reportProgress(copy.pageTexts.length, copy.pageTexts.length);
      return storePdfDocument(services, title, copy);
    });
    if (typeof result === 'string') {
      dialogs.showToast(tCommon('document.savedToFiles'));
      onSaved(result);
    } else if (result) {
      await showFailure(result);
    }
  };
}
