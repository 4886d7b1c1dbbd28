import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import { getDocumentLanguages } from '../../domain/templates/documentLanguage';
import type { Template } from '../../domain/templates/Template';
import type { Option } from '../../ui/ChoiceRows';

export function getLanguageOptions(template: Template): Option<Language>[] {
  return getDocumentLanguages(template).map(value => ({ value, label: LANGUAGE_NAMES[value] }));
}
