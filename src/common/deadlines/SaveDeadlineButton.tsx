import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deadlinesTable, isDeadlineSaved, saveDeadline } from '../../database/deadlines';
import type { Delivery } from '../../domain/calculators/deadlineRules';
import type { CalendarDate } from '../../domain/calendarDate';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { useLiveQuery } from '../useLiveQuery';
import { useTask } from '../useTask';
import { useAddToCalendar } from './useAddToCalendar';

interface SaveDeadlineButtonProps {
  title: string;
  dueDate: CalendarDate;
  delivery: Delivery | null;
  documentId?: string | null;
}

/** Saves a deadline to the list. Once it is there, the button adds it to the phone's calendar. */
export function SaveDeadlineButton({
  title,
  dueDate,
  delivery,
  documentId = null,
}: SaveDeadlineButtonProps) {
  const { t } = useTranslation('deadlines');
  const { database, cryptography } = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { isRunning, runTask } = useTask();
  const addToCalendar = useAddToCalendar();
  const isSaved = useLiveQuery(
    deadlinesTable,
    useCallback(
      () => isDeadlineSaved(database, { title, dueDate, documentId }),
      [database, title, dueDate, documentId],
    ),
  );

  async function addToList() {
    if (!requestAccess()) return;
    await saveDeadline(database, {
      id: cryptography.createUuid(),
      title,
      dueDate,
      delivery,
      documentId,
      isDone: false,
    });
    dialogs.showToast(t('saved'));
  }

  return (
    <Button
      variant="secondary"
      icon={isSaved ? 'calendar-plus' : 'calendar-clock'}
      label={isSaved ? t('addToCalendar') : t('save')}
      isBusy={isRunning}
      onPress={() =>
        runTask(isSaved ? () => addToCalendar({ title, dueDate, delivery }) : addToList)
      }
    />
  );
}
