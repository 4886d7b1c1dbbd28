import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useDocumentExport } from '../../common/documents/useDocumentExport';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import {
  type Conversation,
  deleteConversation,
  queryMessages,
  renameConversation,
} from '../../database/conversations';
import { useServices, useSetting } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that offers to rename, export or delete a conversation. */
export function useConversationMenu(): (conversation: Conversation) => Promise<void> {
  const { t, i18n } = useTranslation(['common', 'chat']);
  const uiLanguage = useSetting('uiLanguage');
  const { exportDocument } = useDocumentExport();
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

  async function exportPdf(conversation: Conversation) {
    const { createConversationDocument } = await import('./createConversationDocument');
    const messages = await queryMessages(
      services.database,
      conversation.id,
      Number.MAX_SAFE_INTEGER,
    );
    await exportDocument(
      createConversationDocument(conversation, messages, i18n, uiLanguage),
      'pdf',
    );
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
      { label: t('chat:exportPdf'), icon: 'share', value: () => exportPdf(conversation) },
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
