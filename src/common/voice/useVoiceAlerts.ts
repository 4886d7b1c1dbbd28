import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import type { RecognitionFailure } from '../../ports/VoicePorts';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export interface VoiceAlerts {
  explainFailure: (failure: RecognitionFailure) => Promise<void>;
  explainMissingVoice: (language: Language) => Promise<void>;
}

/** Explains why speech does not work, with a link to the system settings where they can help. */
export function useVoiceAlerts(): VoiceAlerts {
  const { t } = useTranslation(['voice', 'common']);
  const { speechSynthesizer, systemActions } = useServices();
  const dialogs = useDialogs();
  const confirmLabel = t('common:openSettings');

  async function offerAppSettings(title: string, message: string) {
    if (await dialogs.confirmAction({ title, message, confirmLabel }))
      await systemActions.openAppSettings();
  }

  return {
    async explainFailure(failure) {
      switch (failure) {
        case 'denied':
          return offerAppSettings(t('permission.title'), t('permission.message'));
        case 'unavailable':
          return offerAppSettings(t('failure.title'), t('failure.unavailable'));
        case 'no-speech':
          return dialogs.showToast(t('failure.no-speech'));
        default:
          return dialogs.showMessage({
            title: t('failure.title'),
            message: t(`failure.${failure}`),
          });
      }
    },
    async explainMissingVoice(language) {
      const title = t('missingVoice.title', { language: LANGUAGE_NAMES[language] });
      if (
        await dialogs.confirmAction({ title, message: t('missingVoice.message'), confirmLabel })
      ) {
        await speechSynthesizer.openVoiceSettings();
      }
    },
  };
}
