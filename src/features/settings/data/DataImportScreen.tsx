import { useTranslation } from 'react-i18next';
import { importArchive, type ImportResult } from '../../../archive/importArchive';
import { useTask } from '../../../common/useTask';
import { MIME_TYPES } from '../../../domain/fileTypes';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices } from '../../../services/useServices';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ArchiveFailureBanner } from './ArchiveFailureBanner';
import { ArchiveProgress } from './ArchiveProgress';
import { useArchiveTask } from './useArchiveTask';

/** Mail and cloud apps report a ZIP file under any of these types. */
const ZIP_MIME_TYPES = [MIME_TYPES.zip, 'application/x-zip-compressed', 'application/octet-stream'];

export function DataImportScreen() {
  const { t } = useTranslation(['data', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const pickerTask = useTask();
  const task = useArchiveTask<ImportResult>();
  const isImported = task.result?.code === 'imported';

  async function startImport() {
    const file = await pickerTask.runTask(() => services.systemActions.pickFile(ZIP_MIME_TYPES));
    if (!file) return;
    await task.runTask(async options => {
      try {
        return await importArchive(services, file.path, options);
      } finally {
        await services.fileSystem.removePath(file.path);
      }
    });
  }

  function renderFooter() {
    if (task.isRunning) return <ArchiveProgress label={t('import.progress')} task={task} />;
    if (isImported) return <Button label={t('common:done')} onPress={navigation.goBack} />;
    return (
      <Button label={t('import.action')} isBusy={pickerTask.isRunning} onPress={startImport} />
    );
  }

  return (
    <Screen title={t('import.title')} footer={renderFooter()}>
      {task.result && <ImportResultBanner result={task.result} />}
      {!isImported && <Text>{t('import.text')}</Text>}
    </Screen>
  );
}

function ImportResultBanner({ result }: { result: ImportResult }) {
  const { t } = useTranslation('data');
  if (result.code !== 'imported') {
    return <ArchiveFailureBanner title={t('import.refused')} failure={result} />;
  }
  const { addedCount, skippedCount } = result;
  const summary = t('import.summary', { addedCount, skippedCount });
  return <Banner tone="success" title={t('import.done')} text={summary} />;
}
