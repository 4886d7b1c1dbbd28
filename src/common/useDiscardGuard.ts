import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../navigation/useNavigation';
import { useDialogs } from '../ui/dialogs/useDialogs';

/** Asks before a screen with a Save button closes while hasUnsavedChanges. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation('common');
  const dialogs = useDialogs();
  const confirmDiscard = () =>
    dialogs.confirmAction({ title: t('unsaved.leaveTitle'), confirmLabel: t('unsaved.discard') });
  useLeaveGuard(hasUnsavedChanges ? confirmDiscard : null);
}
