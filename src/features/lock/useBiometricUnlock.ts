import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetFailedUnlocks } from '../../common/lock/password';
import { useTask } from '../../common/useTask';
import { useServices } from '../../services/useServices';

/** Shows the biometric prompt on mount if it is enabled, and again on promptBiometrics. */
export function useBiometricUnlock(onUnlock: () => void) {
  const { t } = useTranslation('lock');
  const services = useServices();
  const { biometrics, settings } = services;
  const { runTask } = useTask();
  const [failure, setFailure] = useState<'changed' | 'unavailable' | null>(null);

  function promptBiometrics() {
    void runTask(async () => {
      const result = await biometrics.verifyUser(t('biometrics.prompt'));
      if (result === 'rejected') return;
      if (result === 'verified') {
        await resetFailedUnlocks(services);
        onUnlock();
        return;
      }
      // The added face or fingerprint may be someone else's. Enabling again needs the password.
      if (result === 'changed') await settings.updateSettings({ biometricsEnabled: false });
      setFailure(result);
    });
  }

  const promptIfEnabled = useEffectEvent(() => {
    if (settings.store.getState().biometricsEnabled) promptBiometrics();
  });
  useEffect(() => promptIfEnabled(), []);

  return { failure, promptBiometrics };
}
