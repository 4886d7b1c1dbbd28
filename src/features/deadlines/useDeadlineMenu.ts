import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useAddToCalendar } from '../../common/deadlines/useAddToCalendar';
import { getDocumentRoute } from '../../common/documents/getDocumentRoute';
import { useTask } from '../../common/useTask';
import { deleteDeadline, type SavedDeadline, setDeadlineDone } from '../../database/deadlines';
import { documentsTable } from '../../database/documents';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import type { Option } from '../../ui/ChoiceRows';
import { useDialogs } from '../../ui/dialogs/useDialogs';

type Action = Option<() => unknown>;

/** Returns a function that shows the actions for a saved deadline and runs the chosen one. */
export function useDeadlineMenu(): (deadline: SavedDeadline) => void {
  const { t } = useTranslation(['deadlines', 'common']);
  const { database } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const addToCalendar = useAddToCalendar();

  async function confirmDeletion({ id, title }: SavedDeadline) {
    const isConfirmed = await dialogs.confirmAction({
      title: t('common:document.deleteTitle', { title }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) await deleteDeadline(database, id);
  }

  async function listDocumentActions({ documentId }: SavedDeadline): Promise<Action[]> {
    const document =
      documentId === null ? null : await database.findRow(documentsTable, documentId);
    if (!document) return [];
    return [
      {
        icon: 'file-text',
        label: t('openDocument'),
        value: () => navigation.openRoute(getDocumentRoute(document)),
      },
    ];
  }

  async function showMenu(deadline: SavedDeadline) {
    const { id, title, isDone } = deadline;
    const options: Action[] = [
      ...(await listDocumentActions(deadline)),
      {
        icon: isDone ? 'undo-2' : 'check',
        label: isDone ? t('markOpen') : t('markDone'),
        value: () => requestAccess() && setDeadlineDone(database, id, !isDone),
      },
      { icon: 'calendar-plus', label: t('addToCalendar'), value: () => addToCalendar(deadline) },
      {
        icon: 'pencil',
        label: t('common:edit'),
        value: () => requestAccess() && navigation.openRoute({ name: 'deadlineEditor', deadline }),
      },
      {
        icon: 'trash-2',
        label: t('common:delete'),
        isDestructive: true,
        value: () => confirmDeletion(deadline),
      },
    ];
    const runAction = await dialogs.chooseOption({ title, options });
    await runAction?.();
  }

  return deadline => void runTask(() => showMenu(deadline));
}
