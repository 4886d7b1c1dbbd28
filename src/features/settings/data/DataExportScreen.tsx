import { useTranslation } from 'react-i18next';
import { exportArchive, type ExportResult } from '../../../archive/exportArchive';
import type { TranscriptLabels } from '../../../archive/writeReadableTexts';
import { listAnswerNotices } from '../../../common/chat/listAnswerNotices';
import { usePasswordConfirmation } from '../../../common/lock/usePasswordConfirmation';
import { useErrorReporter } from '../../../common/useErrorReporter';
import { MIME_TYPES } from '../../../domain/fileTypes';
import { formatByteCount } from '../../../domain/formatByteCount';
import { useServices, useSetting } from '../../../services/useServices';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ArchiveFailureBanner } from './ArchiveFailureBanner';
import { ArchiveProgress } from './ArchiveProgress';
import { useArchiveTask } from './useArchiveTask';

/**
 * Needs no entitlement, so it does not use useFileExport. Sharing takes a second tap: a long export
 * can end while the app is locked, and the share sheet would open above the lock screen.
 */
export function DataExportScreen() {
  const { t, i18n } = useTranslation('data');
  const services = useServices();
  const uiLanguage = useSetting('uiLanguage');
  const confirmPassword = usePasswordConfirmation();
  const reportError = useErrorReporter();
  const task = useArchiveTask<ExportResult>();
  const { result } = task;

  async function startExport() {
    if (!(await confirmPassword())) return;
    const labels: TranscriptLabels = {
      user: t('transcript.user'),
      assistant: t('transcript.assistant'),
      listNotices: message => listAnswerNotices(message, i18n, uiLanguage),
    };
    await task.runTask(options => exportArchive(services, labels, options));
  }

  function shareArchive(path: string) {
    services.systemActions.shareFile(path, MIME_TYPES.zip).catch(reportError);
  }

  function renderFooter() {
    if (task.isRunning) return <ArchiveProgress label={t('export.progress')} task={task} />;
    if (result?.code === 'exported') {
      return (
        <Button icon="share" label={t('export.share')} onPress={() => shareArchive(result.path)} />
      );
    }
    return <Button label={t('export.action')} onPress={startExport} />;
  }

  return (
    <Screen title={t('export.title')} footer={renderFooter()}>
      {result && <ExportResultBanner result={result} />}
      <Text>{t('export.text')}</Text>
      <Text color="secondaryText">{t('export.noBackup')}</Text>
      <Banner tone="warning" text={t('export.unencrypted')} />
    </Screen>
  );
}

function ExportResultBanner({ result }: { result: ExportResult }) {
  const { t } = useTranslation('data');
  if (result.code !== 'exported') return <ArchiveFailureBanner failure={result} />;
  const size = formatByteCount(result.byteCount);
  return <Banner tone="success" text={t('export.ready', { size })} />;
}
