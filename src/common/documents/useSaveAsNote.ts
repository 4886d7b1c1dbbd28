import { useTranslation } from 'react-i18next';
import { createDocument } from '../../database/documents';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useAccess } from '../access/useAccess';
import { useTask } from '../useTask';

/** Returns a function that stores Markdown as a new note in Files and resolves to its success. */
export function useSaveAsNote(): (note: { title: string; markdown: string }) => Promise<boolean> {
  const { t } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  return async ({ title, markdown }) => {
    if (!requestAccess()) return false;
    const isSaved = await runTask(async () => {
      const id = services.cryptography.createUuid();
      await createDocument(services, { id, kind: 'note', title, body: markdown });
      dialogs.showToast(t('document.savedToFiles'));
      return true;
    });
    return isSaved ?? false;
  };
}
