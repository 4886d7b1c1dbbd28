import { useTranslation } from 'react-i18next';
import {
  deleteDocument,
  type DocumentSummary,
  setDocumentPinned,
  updateDocument,
} from '../../database/documents';
import { useServices } from '../../services/useServices';
import type { Option } from '../../ui/ChoiceRows';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { useTask } from '../useTask';

export type MenuAction = Option<() => unknown>;

export interface DocumentMenuOptions {
  /** Listed before rename, pin and delete. */
  actions?: MenuAction[];
  /** False for a screen with a title field of its own. */
  canRename?: boolean;
  onDeleted?: () => void;
}

/** Returns a function that shows the actions of a stored document and runs the chosen one. */
export function useDocumentMenu(): (
  document: DocumentSummary,
  options?: DocumentMenuOptions,
) => Promise<void> {
  const { t } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();

  async function renameDocument({ id, title: initialValue }: DocumentSummary) {
    if (!requestAccess()) return;
    const texts = { title: t('rename'), label: t('title'), confirmLabel: t('save') };
    const title = await dialogs.promptText({ ...texts, initialValue });
    if (title !== null) await updateDocument(services, id, { title });
  }

  async function confirmDeletion({ id, title }: DocumentSummary, onDeleted?: () => void) {
    const isConfirmed = await dialogs.confirmAction({
      title: t('document.deleteTitle', { title: title || t('untitled') }),
      message: t('document.deleteMessage'),
      confirmLabel: t('delete'),
    });
    if (!isConfirmed) return;
    await deleteDocument(services, id);
    onDeleted?.();
  }

  return async (document, { actions = [], canRename = true, onDeleted } = {}) => {
    const { id, title, isPinned } = document;
    const renameAction: MenuAction = {
      label: t('rename'),
      icon: 'pencil',
      value: () => renameDocument(document),
    };
    const options: MenuAction[] = [
      ...actions,
      ...(canRename ? [renameAction] : []),
      {
        label: t(isPinned ? 'document.unpin' : 'document.pin'),
        icon: isPinned ? 'pin-off' : 'pin',
        value: () => requestAccess() && setDocumentPinned(services.database, id, !isPinned),
      },
      {
        label: t('delete'),
        icon: 'trash-2',
        isDestructive: true,
        value: () => confirmDeletion(document, onDeleted),
      },
    ];
    const runAction = await dialogs.chooseOption({ title: title || t('untitled'), options });
    if (runAction) await runTask(async () => runAction());
  };
}
