import type { Figure } from '../../common/calculators/Headline';
import { formatDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Field, Fields, FormInputs } from '../../domain/forms/FormDefinition';
import { readItems, readText } from '../../domain/forms/formInputs';
import type { FormText } from '../../domain/forms/localizedText';
import { formatAmount, formatMoney } from '../../domain/money';

/** Reverses parseForm: returns values as a user would type them, without those of hidden fields. */
export function convertValuesToInputs(fields: Fields, values: UnknownValues): FormInputs {
  const entries = Object.entries(fields)
    .filter(([key]) => values[key] !== undefined)
    .map(([key, field]) => [key, convertValueToInput(field, values[key])] as const);
  return Object.fromEntries(entries);
}

function convertValueToInput(field: Field, value: unknown): unknown {
  switch (field.kind) {
    case 'group':
      return readItems(value).map(item => convertValuesToInputs(field.fields, item));
    case 'boolean':
      return value;
    case 'date':
      return formatDate(readText(value));
    case 'money':
      return formatAmount(Number(value));
    default:
      return readText(value);
  }
}

interface AnswerTexts {
  localizeText: (text: FormText) => string;
  /** The value shown for a checked box. */
  yesText: string;
}

/** Returns a label and a readable value for each field that is filled in or checked. */
export function listAnswers(fields: Fields, values: UnknownValues, texts: AnswerTexts): Figure[] {
  return Object.entries(fields).flatMap(([key, field]) => {
    const value = values[key];
    if (value === undefined || value === false) return [];
    if (field.kind !== 'group')
      return { label: texts.localizeText(field.label), value: formatAnswer(field, value, texts) };
    return readItems(value).map((item, index) => ({
      label: `${texts.localizeText(field.itemLabel)} ${index + 1}`,
      value: listAnswers(field.fields, item, texts)
        .map(answer => `${answer.label}: ${answer.value}`)
        .join('\n'),
    }));
  });
}

function formatAnswer(
  field: Field,
  value: unknown,
  { localizeText, yesText }: AnswerTexts,
): string {
  if (field.kind === 'boolean') return yesText;
  if (field.kind === 'money') return formatMoney(Number(value));
  if (field.kind === 'select') return localizeText(field.options[readText(value)] ?? '');
  return readText(convertValueToInput(field, value));
}
