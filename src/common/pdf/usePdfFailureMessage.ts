import { useTranslation } from 'react-i18next';
import { formatByteCount } from '../../domain/formatByteCount';
import { MAX_PDF_BYTE_COUNT, type PdfFailure } from '../../domain/pdf/pdfLimits';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that explains a failure in a dialog. */
export function usePdfFailureMessage(): (failure: PdfFailure) => Promise<void> {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const dialogs = useDialogs();
  return ({ error, ...details }) => {
    const values = { maxSize: formatByteCount(MAX_PDF_BYTE_COUNT), ...details };
    return dialogs.showMessage({
      title: tCommon('error.title'),
      message: t(`failure.${error}`, values),
    });
  };
}
