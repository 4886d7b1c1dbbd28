import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../../common/useConnectionStatus';
import { useErrorReporter } from '../../common/useErrorReporter';
import { formatByteCount } from '../../domain/formatByteCount';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns the actions that need a confirmation because they cost data or discard it. */
export function useModelActions() {
  const { t } = useTranslation('model');
  const { modelDownload } = useServices();
  const dialogs = useDialogs();
  const reportError = useErrorReporter();
  const isCellular = useConnectionStatus() === 'cellular';

  return {
    async startDownload(missingByteCount: number) {
      if (isCellular) {
        const isConfirmed = await dialogs.confirmAction({
          title: t('cellular.title'),
          message: t('cellular.message', { size: formatByteCount(missingByteCount) }),
          confirmLabel: t('cellular.action'),
        });
        if (!isConfirmed) return;
      }
      await modelDownload.startDownload({ isCellularAllowed: isCellular });
    },
    async cancelDownload() {
      const isConfirmed = await dialogs.confirmAction({
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
      });
      if (isConfirmed) await modelDownload.cancelDownload().catch(reportError);
    },
    async deleteModel() {
      const isConfirmed = await dialogs.confirmAction({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('delete.confirm'),
      });
      if (isConfirmed) await modelDownload.deleteModel().catch(reportError);
    },
  };
}
