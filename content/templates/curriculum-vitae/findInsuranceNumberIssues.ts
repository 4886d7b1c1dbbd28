import type { UnknownValues } from '../../../src/domain/forms/condition';
import type { Fields, RuleIssue } from '../../../src/domain/forms/FormDefinition';
import { readItems } from '../../../src/domain/forms/formInputs';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';

const AHV_NUMBER_PATTERN = /\b756[.\s-]?\d{4}[.\s-]?\d{4}[.\s-]?\d{2}\b/;

const MESSAGE: LocalizedText = [
  'Remove your social insurance (AHV) number. An employer needs it only once you are hired.',
  'Entfernen Sie Ihre AHV-Nummer. Der Arbeitgeber braucht sie erst bei der Anstellung.',
  'Retirez votre numéro AVS. L’employeur n’en a besoin qu’à l’engagement.',
  'Tolga il Suo numero AVS. Al datore di lavoro serve solo all’assunzione.',
  'Удалите номер социального страхования (AHV). Он нужен работодателю только при приёме на работу.',
  'Uklonite broj socijalnog osiguranja (AHV). Poslodavcu treba tek pri zapošljavanju.',
];

/** Returns an error for each text field, those of group items included, that holds an AHV number. */
export function findInsuranceNumberIssues(
  fields: Fields,
  values: UnknownValues,
  pathPrefix = '',
): RuleIssue[] {
  return Object.entries(fields).flatMap(([key, field]): RuleIssue[] => {
    const path = pathPrefix + key;
    if (field.kind === 'group') {
      return readItems(values[key]).flatMap((item, index) =>
        findInsuranceNumberIssues(field.fields, item, `${path}.${index}.`),
      );
    }
    const value = values[key];
    const hasNumber = typeof value === 'string' && AHV_NUMBER_PATTERN.test(value);
    return hasNumber ? [{ path, severity: 'error', message: MESSAGE }] : [];
  });
}
