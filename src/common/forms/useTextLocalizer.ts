import { type FormText, localizeText } from '../../domain/forms/localizedText';
import { useSetting } from '../../services/useServices';

/** Returns a function that selects the UI language of a text. */
export function useTextLocalizer(): (text: FormText) => string {
  const language = useSetting('uiLanguage');
  return text => localizeText(text, language);
}
