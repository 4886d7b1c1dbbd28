import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../navigation/useNavigation';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Asks before going back discards changes. */
export function useUnsavedChangesGuard(hasChanges: boolean): void {
  const { t } = useTranslation('common');
  const dialogs = useDialogs();
  useLeaveGuard(
    hasChanges
      ? () =>
          dialogs.confirmAction({
            title: t('unsaved.leaveTitle'),
            confirmLabel: t('unsaved.discard'),
          })
      : null,
  );
}
