import { useTranslation } from 'react-i18next';
import { MIME_TYPES } from '../../domain/fileTypes';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import type { PickedFile } from '../../ports/SystemActions';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { useTask } from '../useTask';
import type { PickedPdfOptions } from './readPickedPdf';
import { usePageTask } from './usePageTask';
import { usePdfFailureMessage } from './usePdfFailureMessage';

type PdfWork<Result> = (
  file: PickedFile,
  options: PickedPdfOptions,
) => Promise<Result | PdfFailure>;

/**
 * Returns a function that runs work on pickedFile, or on a PDF from the document picker. It asks
 * for the password, explains a failure and removes the picked copy; it resolves to null without
 * a result.
 */
export function usePickedPdfTask() {
  const { t } = useTranslation('pdf');
  const { fileSystem, systemActions } = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const runPageTask = usePageTask();
  const showFailure = usePdfFailureMessage();

  async function runWithPassword<Result extends { wasEncrypted: boolean }>(
    work: PdfWork<Result>,
    file: PickedFile,
    password: string,
  ): Promise<Result | null> {
    const result = await runPageTask(t('import.progress'), reportProgress =>
      work(file, { password, reportProgress }),
    );
    if (!result) return null;
    if (!('error' in result)) {
      // A typed password came with this notice already.
      if (result.wasEncrypted && password === '') {
        await dialogs.showMessage({
          title: t('password.removedTitle'),
          message: t('password.notice'),
        });
      }
      return result;
    }
    if (result.error !== 'password-required') {
      await showFailure(result);
      return null;
    }
    const newPassword = await dialogs.promptText({
      title: t(password === '' ? 'failure.password-required' : 'password.wrong'),
      message: t('password.notice'),
      label: t('password.label'),
      keyboard: 'password',
      confirmLabel: t('password.confirm'),
    });
    return newPassword === null ? null : runWithPassword(work, file, newPassword);
  }

  return async <Result extends { wasEncrypted: boolean }>(
    work: PdfWork<Result>,
    pickedFile?: PickedFile,
  ): Promise<Result | null> => {
    if (!requestAccess()) return null;
    const result = await runTask(async () => {
      const file = pickedFile ?? (await systemActions.pickFile([MIME_TYPES.pdf]));
      return (
        file && runWithPassword(work, file, '').finally(() => fileSystem.removePath(file.path))
      );
    });
    return result ?? null;
  };
}
