import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/**
 * Returns a function that shows the consent dialog if research is off, and resolves to whether
 * research is on afterwards. It rejects if the setting cannot be stored, so call it in runTask.
 */
export function useResearchConsent(): () => Promise<boolean> {
  const { t } = useTranslation('research');
  const { clock, researchClient, settings } = useServices();
  const dialogs = useDialogs();

  return async function requestConsent() {
    if (researchClient.getBlocker() !== 'research-off') return true;
    const hasConsented = await dialogs.confirmAction({
      title: t('consent.title'),
      message: [t('consent.sent'), t('consent.recipients'), t('consent.notSent')].join('\n\n'),
      confirmLabel: t('consent.confirm'),
    });
    if (hasConsented) {
      await settings.updateSettings({
        researchEnabled: true,
        researchConsentAt: clock.getTimeMs(),
      });
    }
    return hasConsented;
  };
}
