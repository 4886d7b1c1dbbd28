import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import { selectLocale, SPEECH_LOCALES } from '../../domain/speech/locales';
import type { RecognitionMode } from '../../ports/VoicePorts';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { logError } from '../logError';
import { useVoiceAlerts } from './useVoiceAlerts';

/**
 * Returns the function that must precede every recognition. It shows the disclosure on first use,
 * prefers the device to servers and requests the permissions. Null means that the user declined or
 * was told why recognition cannot run.
 */
export function useRecognitionSetup(): (language: Language) => Promise<RecognitionMode | null> {
  const { t } = useTranslation('voice');
  const { clock, settings, speechRecognizer } = useServices();
  const dialogs = useDialogs();
  const { explainFailure } = useVoiceAlerts();
  const serverOption = {
    value: 'server',
    icon: 'cloud',
    label: t('allowServers.label'),
    description: t('allowServers.description'),
  } as const;

  async function confirmDisclosure(): Promise<boolean> {
    if (settings.store.getState().speechDisclosureAcceptedAt !== null) return true;
    const choice = await dialogs.chooseOption({
      title: t('disclosure.title'),
      message: t('disclosure.message'),
      options: [
        {
          value: 'device',
          icon: 'smartphone',
          label: t('deviceOnly.label'),
          description: t('deviceOnly.description'),
        },
        serverOption,
      ],
    });
    if (choice === null) return false;
    await settings.updateSettings({
      speechDisclosureAcceptedAt: clock.getTimeMs(),
      serverSpeechAllowed: choice === 'server',
    });
    return true;
  }

  async function confirmServerUse(language: Language): Promise<boolean> {
    if (settings.store.getState().serverSpeechAllowed) return true;
    const choice = await dialogs.chooseOption({
      title: t('notOnDevice.title', { language: LANGUAGE_NAMES[language] }),
      message: t('notOnDevice.message'),
      options: [
        { value: 'install', icon: 'download', label: t('notOnDevice.install') },
        serverOption,
      ],
    });
    if (choice === 'server') await settings.updateSettings({ serverSpeechAllowed: true });
    if (choice === 'install') {
      dialogs.showToast(t('notOnDevice.installing'));
      // Not awaited, because the system's download can take minutes.
      speechRecognizer
        .installLocale(SPEECH_LOCALES[language].standard)
        .catch(() => explainFailure('unavailable'));
    }
    return choice === 'server';
  }

  async function selectMode(language: Language): Promise<RecognitionMode | null> {
    const onDeviceLocales = await speechRecognizer.listOnDeviceLocales().catch((error: unknown) => {
      // Some Android services cannot answer this query. No locale is then certain to be offline.
      logError(error);
      return [];
    });
    const locale = selectLocale(onDeviceLocales, language);
    if (locale !== null) return { locale, isOnDevice: true };
    if (!(await confirmServerUse(language))) return null;
    return { locale: SPEECH_LOCALES[language].preferred, isOnDevice: false };
  }

  return async language => {
    const mode = (await confirmDisclosure()) ? await selectMode(language) : null;
    if (mode === null || (await speechRecognizer.requestPermission(mode))) return mode;
    await explainFailure('denied');
    return null;
  };
}
