import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { useDownloadStatus } from './useActDownloads';

/** Says why the act's last download failed, if it did. */
export function DownloadFailure({ actId }: { actId: string }) {
  const { t } = useTranslation('acts');
  const status = useDownloadStatus(actId);
  switch (status) {
    case undefined:
    case 'downloading':
    case 'up-to-date':
    case 'cancelled':
      return null;
    case 'offline':
    case 'research-off':
    case 'rate-limited':
    case 'storage-failed':
      return <Banner tone="error" text={t(`failures.${status}`)} />;
    default:
      return <Banner tone="error" text={t('failures.failed')} />;
  }
}
