import { type CalendarDate, formatDate } from '../calendarDate';
import type { RuleIssue } from '../forms/FormDefinition';

/** Returns an error for the field at path if its date is before minimumDate. */
export function checkDateOrder(
  path: string,
  date?: CalendarDate,
  minimumDate?: CalendarDate,
): RuleIssue[] {
  if (!date || !minimumDate || date >= minimumDate) return [];
  const minimum = formatDate(minimumDate);
  const message = [
    `This date cannot be before ${minimum}.`,
    `Dieses Datum kann nicht vor dem ${minimum} liegen.`,
    `Cette date ne peut pas précéder le ${minimum}.`,
    `Questa data non può precedere il ${minimum}.`,
    `Эта дата не может быть раньше ${minimum}.`,
    `Ovaj datum ne može biti pre ${minimum}.`,
  ] as const;
  return [{ path, severity: 'error', message }];
}
