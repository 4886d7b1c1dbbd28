import type { CalendarDate } from '../calendarDate';
import { isConditionMet, type UnknownValues } from '../forms/condition';
import type { Fields } from '../forms/FormDefinition';
import { readItems } from '../forms/formInputs';
import type { Language } from '../language';
import type { Repeatable, Template } from './Template';

/** What the placeholders and conditions at one position of a template can refer to. */
export interface Scope {
  fields: Fields;
  values: UnknownValues;
  language: Language;
}

export interface TemplateContext {
  language: Language;
  today: CalendarDate;
}

export function createScope(
  template: Template,
  values: UnknownValues,
  { language, today }: TemplateContext,
): Scope {
  const { fields, terms, computeValues } = template;
  return { fields, language, values: { ...terms, ...values, ...computeValues?.(values, today) } };
}

/** Returns one scope for each time that node appears: none, one, or one for each item. */
export function expandScope({ forEach, when }: Repeatable, scope: Scope): Scope[] {
  const scopes = forEach === undefined ? [scope] : getItemScopes(forEach, scope);
  return scopes.filter(({ values }) => isConditionMet(when, values));
}

function getItemScopes(key: string, { fields, values, language }: Scope): Scope[] {
  if (!Array.isArray(values[key])) throw new Error(`forEach key=${key} is not a list`);
  const field = fields[key];
  const itemFields = field?.kind === 'group' ? { ...fields, ...field.fields } : fields;
  return readItems(values[key]).map(item => ({
    fields: itemFields,
    values: { ...values, ...item },
    language,
  }));
}
