import { useTranslation } from 'react-i18next';
import { DownloadFailure } from '../../common/law/DownloadFailure';
import { useDownloadStatus } from '../../common/law/useActDownloads';
import { useDownloadRequests } from '../../common/law/useDownloadRequests';
import { findAct } from '../../domain/law/acts';
import { Button } from '../../ui/Button';

/** Renders nothing for an act that cannot be downloaded. */
export function DownloadActButton({
  actId,
  isUpdate,
}: {
  actId: string | null;
  isUpdate?: boolean;
}) {
  const { t } = useTranslation('acts');
  const status = useDownloadStatus(actId ?? '');
  const { requestAct } = useDownloadRequests();
  const act = findAct(actId);
  if (!act) return null;
  return (
    <>
      <Button
        label={t(isUpdate ? 'update' : 'downloadAct')}
        icon="download"
        variant="link"
        isBusy={status === 'downloading'}
        onPress={() => requestAct(act)}
      />
      <DownloadFailure actId={act.id} />
    </>
  );
}
