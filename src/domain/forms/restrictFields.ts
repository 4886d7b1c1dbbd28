import { type Condition, isConditionMet, type UnknownValues } from './condition';
import type { Fields } from './FormDefinition';

type RestrictedFields<F extends Fields> = {
  [Key in keyof F]: Omit<F[Key], 'when'> & { when: Condition };
};

/** Returns copies of fields that show only while both condition and their own `when` hold. */
export function restrictFields<const F extends Fields>(
  condition: Condition,
  fields: F,
): RestrictedFields<F> {
  const entries = Object.entries(fields).map(([key, field]) => {
    const when = (values: UnknownValues) =>
      isConditionMet(condition, values) && isConditionMet(field.when, values);
    return [key, { ...field, when }];
  });
  return Object.fromEntries(entries) as RestrictedFields<F>;
}
