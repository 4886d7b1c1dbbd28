import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { disableLock } from '../../common/lock/password';
import { useBiometricsEnrolment } from '../../common/lock/useBiometricsEnrolment';
import { usePasswordConfirmation } from '../../common/lock/usePasswordConfirmation';
import { useTask } from '../../common/useTask';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { SwitchRow } from '../../ui/ChoiceRows';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function LockSettingsScreen() {
  const { t } = useTranslation('lock');
  const services = useServices();
  const navigation = useNavigation();
  const lockEnabled = useSetting('lockEnabled');
  const biometricsEnabled = useSetting('biometricsEnabled');
  const confirmPassword = usePasswordConfirmation();
  const enableBiometrics = useBiometricsEnrolment();
  const { runTask } = useTask();

  async function openPasswordSetup() {
    if (await confirmPassword()) {
      navigation.openRoute({ name: 'newPassword', isFirstPassword: !lockEnabled });
    }
  }

  async function setLockEnabled(isEnabled: boolean) {
    if (isEnabled) await openPasswordSetup();
    else if (await confirmPassword()) await disableLock(services);
  }

  async function setBiometricsEnabled(isEnabled: boolean) {
    if (!isEnabled) await services.settings.updateSettings({ biometricsEnabled: false });
    else if (await confirmPassword()) await enableBiometrics();
  }

  return (
    <Screen title={t('title')}>
      <View>
        <SwitchRow
          title={t('requirePassword')}
          subtitle={t('explanation')}
          value={lockEnabled}
          onChange={isEnabled => runTask(() => setLockEnabled(isEnabled))}
        />
        {lockEnabled && (biometricsEnabled || services.biometrics.isAvailable()) && (
          <SwitchRow
            title={t('biometrics.label')}
            value={biometricsEnabled}
            onChange={isEnabled => runTask(() => setBiometricsEnabled(isEnabled))}
          />
        )}
        {lockEnabled && <ListRow title={t('changePassword')} onPress={openPasswordSetup} />}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('limit')}
      </Text>
    </Screen>
  );
}
