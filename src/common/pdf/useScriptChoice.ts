import { useTranslation } from 'react-i18next';
import { RECOGNITION_SCRIPTS, type RecognitionScript } from '../../domain/scanning/recognizedText';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that asks for the language of a text and marks those that the device cannot read. */
export function useScriptChoice(): (
  selectedScript?: RecognitionScript,
) => Promise<RecognitionScript | null> {
  const { t } = useTranslation('scanner');
  const { textRecognizer } = useServices();
  const dialogs = useDialogs();
  return async selectedValue => {
    const supportedScripts = await textRecognizer.listScripts();
    const options = RECOGNITION_SCRIPTS.map(value => {
      const isDisabled = !supportedScripts.includes(value);
      return {
        value,
        label: t(`script.${value}`),
        isDisabled,
        description: isDisabled ? t('script.unsupported') : undefined,
      };
    });
    return dialogs.chooseOption({ title: t('script.title'), options, selectedValue });
  };
}
