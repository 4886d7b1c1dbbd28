export type UnknownValues = Readonly<Record<string, unknown>>;

/**
 * A predicate, or expected values by key, all of which must match: true matches a value that is
 * checked or filled in, false one that is not, a string that option, and an array any of them.
 */
export type Condition<Values = UnknownValues> =
  Readonly<Record<string, boolean | string | readonly string[]>> | ((values: Values) => boolean);

export function isConditionMet(condition: Condition | undefined, values: UnknownValues): boolean {
  if (typeof condition === 'function') return condition(values);
  return Object.entries(condition ?? {}).every(([key, expected]) => {
    const value = values[key];
    if (typeof expected === 'boolean') return isFilledIn(value) === expected;
    return [expected].flat().some(option => option === value);
  });
}

export function isFilledIn(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}
