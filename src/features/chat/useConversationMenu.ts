import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import {
  type Conversation,
  deleteConversation,
  renameConversation,
} from '../../database/conversations';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that offers to rename or delete a conversation. */
export function useConversationMenu(): (conversation: Conversation) => Promise<void> {
  const { t } = useTranslation('common');
  const services = useServices();
  const { promptText, confirmAction, chooseOption } = useDialogs();
  const editAccess = useAccess('edit');
  const { runTask } = useTask();

  async function promptForTitle({ id, title }: Conversation) {
    if (!editAccess.requestAccess()) return;
    const newTitle = await promptText({
      title: t('rename'),
      label: t('title'),
      confirmLabel: t('save'),
      initialValue: title,
    });
    if (newTitle !== null) await renameConversation(services.database, id, newTitle);
  }

  async function confirmDeletion({ id, title }: Conversation) {
    const texts = {
      title: t('document.deleteTitle', { title }),
      message: t('document.deleteMessage'),
    };
    if (!(await confirmAction({ ...texts, confirmLabel: t('delete') }))) return;
    const { stopConversationAnswer } = await import('./answering/openChatSession');
    stopConversationAnswer(services, id);
    await deleteConversation(services.database, id);
    await services.languageModel.clearCache();
  }

  return async conversation => {
    const options: MenuAction[] = [
      { label: t('rename'), icon: 'pencil', value: () => promptForTitle(conversation) },
      {
        label: t('delete'),
        icon: 'trash-2',
        isDestructive: true,
        value: () => confirmDeletion(conversation),
      },
    ];
    const runAction = await chooseOption({ title: conversation.title, options });
    if (runAction) await runTask(async () => runAction());
  };
}
