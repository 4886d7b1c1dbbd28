import { useTranslation } from 'react-i18next';
import type { SavedDeadline } from '../../database/deadlines';
import { useServices } from '../../services/useServices';

/** Returns a function that opens the phone's calendar dialog with a deadline as an all-day event. */
export function useAddToCalendar() {
  const { t } = useTranslation('deadlines');
  const { systemActions } = useServices();
  return ({ title, dueDate, delivery }: Pick<SavedDeadline, 'title' | 'dueDate' | 'delivery'>) =>
    systemActions.addCalendarEvent({
      title: t('calendarTitle', { title }),
      notes: delivery ? t(`delivery.${delivery}.text`) : '',
      date: dueDate,
    });
}
