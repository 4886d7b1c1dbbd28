import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { useDialogs } from '../ui/dialogs/useDialogs';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { systemActions } = useServices();
  const dialogs = useDialogs();
  return async text => {
    await systemActions.copyText(text);
    dialogs.showToast(t('copied'));
  };
}
