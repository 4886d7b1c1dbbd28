import { useTranslation } from 'react-i18next';
import type { TemplateOutput } from '../../domain/templates/templateDraft';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that resolves to true if output may be replaced. It asks if edits would be lost. */
export function useRegenerationConfirmation(): (output: TemplateOutput | null) => Promise<boolean> {
  const { t } = useTranslation('templates');
  const dialogs = useDialogs();
  return async output =>
    !output?.isEdited ||
    dialogs.confirmAction({
      title: t('regenerate.title'),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
    });
}
