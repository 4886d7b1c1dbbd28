import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGE_NAMES } from '../../../domain/language';
import { useSetting } from '../../../services/useServices';
import { useDialogs } from '../../../ui/dialogs/useDialogs';

/**
 * Minutes for the participants need the spoken language, and notes for oneself the UI language. The
 * returned function asks only if the two differ, and resolves to null after a cancellation.
 */
export function useNotesLanguageChoice(): (spokenLanguage: Language) => Promise<Language | null> {
  const { t } = useTranslation('recorder');
  const uiLanguage = useSetting('uiLanguage');
  const dialogs = useDialogs();

  return async function chooseNotesLanguage(spokenLanguage) {
    if (spokenLanguage === uiLanguage) return uiLanguage;
    return dialogs.chooseOption({
      title: t('notes.language.title'),
      options: [
        {
          value: spokenLanguage,
          label: LANGUAGE_NAMES[spokenLanguage],
          description: t('notes.language.spoken'),
        },
        {
          value: uiLanguage,
          label: LANGUAGE_NAMES[uiLanguage],
          description: t('notes.language.translated'),
        },
      ],
    });
  };
}
