import type { CalendarDate } from '../calendarDate';
import type { Deadline } from './calculateDeadline';

/** Returns recommendedDate until it has passed, so that a running deadline never reads as missed. */
export function selectDueDate(
  { recommendedDate, deadlineDate }: Pick<Deadline, 'recommendedDate' | 'deadlineDate'>,
  today: CalendarDate,
): CalendarDate {
  return today <= recommendedDate ? recommendedDate : deadlineDate;
}
