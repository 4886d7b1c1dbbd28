import { useTranslation } from 'react-i18next';
import { createDocument } from '../../database/documents';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { useTask } from '../useTask';

/** Returns a function that stores text as a new note in Files. A note's body is its Markdown. */
export function useSaveAsNote(): (note: { title: string; markdown: string }) => Promise<void> {
  const { t } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  return async ({ title, markdown }) => {
    if (!requestAccess()) return;
    await runTask(async () => {
      const id = services.cryptography.createUuid();
      await createDocument(services, { id, kind: 'note', title, body: markdown });
      dialogs.showToast(t('document.savedToFiles'));
    });
  };
}
