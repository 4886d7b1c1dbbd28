import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { InferenceError } from '../inference/InferenceError';
import { useDialogs } from '../ui/dialogs/useDialogs';
import { logError } from './logError';

/** Returns a function that tells the user that an action failed and what to try. */
export function useErrorReporter(): (error: unknown) => void {
  const { t } = useTranslation('common');
  const dialogs = useDialogs();
  return useCallback(
    error => {
      logError(error);
      const message =
        error instanceof InferenceError ? t(`error.${error.code}`) : t('error.action');
      void dialogs.showMessage({ title: t('error.title'), message });
    },
    [dialogs, t],
  );
}
