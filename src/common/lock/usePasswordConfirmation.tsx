import { useTranslation } from 'react-i18next';
import { useSetting } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { PasswordCheckForm } from './PasswordCheckForm';

/**
 * Returns a function that asks for the password before a sensitive action. It resolves to true
 * if the password is correct or the lock is disabled.
 */
export function usePasswordConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation(['lock', 'common']);
  const dialogs = useDialogs();
  const lockEnabled = useSetting('lockEnabled');
  return async () => {
    if (!lockEnabled) return true;
    const isVerified = await dialogs.showSheet<boolean>({
      title: t('confirmTitle'),
      renderContent: closeSheet => (
        <PasswordCheckForm
          autoFocus
          submitLabel={t('common:continue')}
          onVerified={() => closeSheet(true)}
        />
      ),
    });
    return isVerified === true;
  };
}
