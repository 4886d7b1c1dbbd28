import type { TFunction } from 'i18next';
import type { Step, Warning } from '../../domain/calculators/explanation';
import { formatDate } from '../../domain/calendarDate';

export function formatStep(t: TFunction<'calculators'>, { code, values }: Step): string {
  return t(`steps.${code}`, formatDates(values));
}

export function formatWarning(t: TFunction<'calculators'>, { code, values }: Warning): string {
  return t(`warnings.${code}`, formatDates(values));
}

function formatDates(values: Step['values'] = {}): Record<string, string | number> {
  const entries = Object.entries(values).map(([name, value]) => {
    const isDate = name === 'date' || name.endsWith('Date');
    return [name, isDate ? formatDate(String(value)) : value] as const;
  });
  return Object.fromEntries(entries);
}
