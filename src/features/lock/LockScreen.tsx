import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { deleteAllData } from '../../archive/deleteAllData';
import { PasswordCheckForm } from '../../common/lock/PasswordCheckForm';
import { useTask } from '../../common/useTask';
import { createDefaultSettings } from '../../database/settings';
import { isDeletionConfirmed } from '../../domain/isDeletionConfirmed';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useBackPress } from '../../ui/useBackPress';
import { useBiometricUnlock } from './useBiometricUnlock';

interface LockScreenProps {
  onUnlock: () => void;
  /** Runs before the data is erased for a forgotten password. */
  onEraseStart: () => void;
}

export function LockScreen({ onUnlock, onEraseStart }: LockScreenProps) {
  const { t } = useTranslation(['lock', 'common', 'data']);
  const services = useServices();
  const dialogs = useDialogs();
  const uiLanguage = useSetting('uiLanguage');
  const biometricsEnabled = useSetting('biometricsEnabled');
  const { failure, promptBiometrics } = useBiometricUnlock(onUnlock);
  const { isRunning: isErasing, runTask } = useTask();
  // Without this handler, Android's Back would dismiss a sheet under the lock screen.
  useBackPress(() => BackHandler.exitApp());

  async function offerErasure() {
    const confirmation = await dialogs.promptText({
      title: t('forgotten.link'),
      message: t('forgotten.message'),
      label: t('data:deletion.confirmLabel'),
      confirmLabel: t('forgotten.erase'),
      keyboard: 'code',
      validateText: text => (isDeletionConfirmed(text) ? undefined : t('data:deletion.wrongWord')),
    });
    if (confirmation === null) return;
    onEraseStart();
    await runTask(async () => {
      // The lock is removed last, so that an interrupted erasure exposes nothing.
      await deleteAllData(services);
      await services.settings.updateSettings(createDefaultSettings(uiLanguage));
      onUnlock();
    });
  }

  if (isErasing) return <LoadingIndicator />;
  return (
    <Screen title={t('common:appName')}>
      <Row>
        <Icon name="lock" />
        <Text role="heading" variant="title">
          {t('locked')}
        </Text>
      </Row>
      {failure && <Banner text={t(`biometrics.${failure}`)} />}
      <Column>
        <PasswordCheckForm
          submitLabel={t('unlock')}
          autoFocus={!biometricsEnabled}
          onVerified={onUnlock}
        />
        {biometricsEnabled && (
          <Button variant="secondary" label={t('biometrics.label')} onPress={promptBiometrics} />
        )}
        <Button variant="link" label={t('forgotten.link')} onPress={offerErasure} />
      </Column>
    </Screen>
  );
}
