import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DownloadFailure } from '../../common/law/DownloadFailure';
import { useActDownloads, useActVersions } from '../../common/law/useActDownloads';
import { useDownloadRequests } from '../../common/law/useDownloadRequests';
import { useTask } from '../../common/useTask';
import { type Act, ACTS } from '../../domain/law/acts';
import { selectVersion } from '../../domain/law/ActVersion';
import { useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { LoadingIndicator, ProgressBar } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ActRow } from './ActRow';

export function ActDownloadsScreen() {
  const { t } = useTranslation('acts');
  const uiLanguage = useSetting('uiLanguage');
  const versions = useActVersions();
  if (!versions) {
    return (
      <Screen title={t('title')}>
        <LoadingIndicator />
      </Screen>
    );
  }

  const storedActs = ACTS.filter(act => versions.some(version => version.actId === act.id));
  return (
    <Screen
      title={t('title')}
      actions={storedActs.length > 0 && <StoredActsMenu acts={storedActs} />}
      footer={<BatchControls isComplete={storedActs.length === ACTS.length} />}
    >
      <Text color="secondaryText">{t('introduction')}</Text>
      <Section
        title={t('downloadedCount', { completedCount: storedActs.length, totalCount: ACTS.length })}
      >
        {ACTS.map(act => (
          <Fragment key={act.id}>
            <ActRow act={act} version={selectVersion(versions, act, [uiLanguage])} />
            <DownloadFailure actId={act.id} />
          </Fragment>
        ))}
      </Section>
    </Screen>
  );
}

function BatchControls({ isComplete }: { isComplete: boolean }) {
  const { t } = useTranslation(['acts', 'common']);
  const actDownloads = useActDownloads();
  const batch = useStore(actDownloads.store, state => state.batch);
  const { requestActs } = useDownloadRequests();
  if (!batch) {
    return (
      <Button
        label={t(isComplete ? 'updateAll' : 'downloadAll')}
        icon={isComplete ? 'refresh-cw' : 'download'}
        onPress={() => requestActs(ACTS)}
      />
    );
  }
  const progressText = t('progress', batch);
  return (
    <>
      <Text variant="label">{progressText}</Text>
      <ProgressBar label={progressText} fraction={batch.completedCount / batch.totalCount} />
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={() => actDownloads.cancelDownloads()}
      />
    </>
  );
}

function StoredActsMenu({ acts }: { acts: readonly Act[] }) {
  const { t } = useTranslation(['acts', 'common']);
  const actDownloads = useActDownloads();
  const dialogs = useDialogs();
  const { requestActs } = useDownloadRequests();
  const { runTask } = useTask();

  async function removeActs() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('removeAllTitle'),
      message: t('removeAllMessage'),
      confirmLabel: t('common:remove'),
    });
    if (!isConfirmed) return;
    actDownloads.cancelDownloads();
    for (const act of ACTS) await actDownloads.removeAct(act.id);
  }

  async function showMenu() {
    const action = await dialogs.chooseOption({
      title: t('title'),
      options: [
        { value: 'update', label: t('updateAll'), icon: 'refresh-cw' },
        { value: 'remove', label: t('removeAll'), icon: 'trash-2', isDestructive: true },
      ],
    });
    if (action === 'update') requestActs(acts);
    if (action === 'remove') await removeActs();
  }

  return <IconButton icon="ellipsis" label={t('common:more')} onPress={() => runTask(showMenu)} />;
}
