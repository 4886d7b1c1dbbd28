import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { hasMemoryForModel } from '../../domain/deviceMemory';
import { formatByteCount } from '../../domain/formatByteCount';
import { getRequiredStorageBytes } from '../../inference/download/downloadRules';
import type { ModelDownloadState } from '../../inference/download/modelDownloadState';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DownloadProgress } from './DownloadProgress';
import { ModelDetails } from './ModelDetails';
import { useModelActions } from './useModelActions';

interface SetupProps {
  /** Makes the screen a setup step, which the user may leave before the model is ready. */
  onComplete?: () => void;
}

export function ModelDownloadScreen({ onComplete }: SetupProps) {
  const { t } = useTranslation(['model', 'common']);
  const { device, modelDownload, publisherConfig } = useServices();
  const state = useStore(modelDownload.store);
  const { deleteModel } = useModelActions();
  const continueButton = onComplete && <Button label={t('common:continue')} onPress={onComplete} />;

  if (state.modelState === 'ready') {
    return (
      <Screen title={t('title')} footer={continueButton}>
        <Banner tone="success" title={t('ready.title')} text={t('ready.text')} />
        <ModelDetails byteCount={state.downloadedByteCount} isConnectionShown={false} />
        {!onComplete && (
          <Button variant="link" icon="trash-2" label={t('delete.action')} onPress={deleteModel} />
        )}
      </Screen>
    );
  }
  if (!hasMemoryForModel(device.getTotalMemoryBytes())) {
    return (
      <Screen title={t('title')} footer={continueButton}>
        <Banner
          title={t('common:access.low-memory.title')}
          text={t('common:access.low-memory.text')}
        />
      </Screen>
    );
  }
  if (!publisherConfig.model) {
    return (
      <Screen title={t('title')} footer={continueButton}>
        <Banner title={t('unconfigured.title')} text={t('unconfigured.text')} />
      </Screen>
    );
  }
  return (
    <PendingDownload
      state={state}
      totalByteCount={publisherConfig.model.byteCount}
      onComplete={onComplete}
    />
  );
}

interface PendingDownloadProps extends SetupProps {
  state: ModelDownloadState;
  totalByteCount: number;
}

function PendingDownload({ state, totalByteCount, onComplete }: PendingDownloadProps) {
  const { t } = useTranslation(['model', 'common']);
  const { modelDownload } = useServices();
  const { startDownload, cancelDownload } = useModelActions();
  const { activity, failure } = state;
  const hasStarted = state.modelState === 'downloading';
  const missingByteCount = totalByteCount - state.downloadedByteCount;
  const requiredSize = formatByteCount(getRequiredStorageBytes(missingByteCount));

  function getStartLabel(): string {
    if (hasStarted) return t('resume');
    return failure ? t('common:retry') : t('download');
  }

  const footer = (
    <>
      {activity ? (
        <Button
          variant="secondary"
          icon="pause"
          label={t('pause')}
          onPress={() => modelDownload.pauseDownload()}
        />
      ) : (
        <Button
          icon="download"
          label={getStartLabel()}
          onPress={() => startDownload(missingByteCount)}
        />
      )}
      {onComplete && (
        <Button
          variant="plain"
          label={activity ? t('continueToApp') : t('later')}
          onPress={onComplete}
        />
      )}
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {failure && (
        <Banner
          tone="error"
          title={t(`failure.${failure}.title`)}
          text={t(`failure.${failure}.text`, { requiredSize })}
        />
      )}
      {hasStarted ? (
        <DownloadProgress state={state} totalByteCount={totalByteCount} />
      ) : (
        <Text>{t('introduction')}</Text>
      )}
      <ModelDetails byteCount={totalByteCount} isConnectionShown />
      {hasStarted && <Button variant="link" label={t('cancel.action')} onPress={cancelDownload} />}
    </Screen>
  );
}
