import type { TFunction } from 'i18next';
import type { Delivery } from '../../domain/calculators/deadlineRules';
import { type CalendarDate, countDaysBetween, formatDate } from '../../domain/calendarDate';

/** Formats as "3 days left", "Today" or "Passed". */
export function formatDaysLeft(
  t: TFunction<'deadlines'>,
  today: CalendarDate,
  dueDate: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return t('overdue');
  return dayCount === 0 ? t('dueToday') : t('daysLeft', { count: dayCount });
}

/** Formats as "Post by 18.01.2027". */
export function formatDueDate(
  t: TFunction<'deadlines'>,
  { dueDate, delivery }: { dueDate: CalendarDate; delivery: Delivery | null },
): string {
  return delivery
    ? `${t(`delivery.${delivery}.label`)} ${formatDate(dueDate)}`
    : formatDate(dueDate);
}
