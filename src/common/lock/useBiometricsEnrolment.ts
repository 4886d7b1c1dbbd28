import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that enables biometric unlocking, or tells the user that it stays off. */
export function useBiometricsEnrolment(): () => Promise<void> {
  const { t } = useTranslation('lock');
  const { biometrics, settings } = useServices();
  const dialogs = useDialogs();
  return async () => {
    if (await biometrics.createKey(t('biometrics.prompt'))) {
      await settings.updateSettings({ biometricsEnabled: true });
    } else {
      await dialogs.showMessage({ title: t('title'), message: t('biometrics.unavailable') });
    }
  };
}
