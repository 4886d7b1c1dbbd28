import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../navigation/useNavigation';
import { useServices } from '../services/useServices';
import { useDialogs } from '../ui/dialogs/useDialogs';
import { logError } from './logError';

const AUTOSAVE_DELAY_MS = 500;
/** Retries a failed save, and bounds how long continuous changes can postpone a save. */
const AUTOSAVE_INTERVAL_MS = 5000;

/**
 * Saves value shortly after it changes, when the app leaves the foreground and when the screen
 * closes. The first value counts as saved. A failed save is reported, and going back then asks
 * before it discards the changes. The returned function saves now and resolves to its success.
 */
export function useAutosave<Value>(
  value: Value,
  saveValue: (value: Value) => Promise<void>,
): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const { appLifecycle } = useServices();
  const dialogs = useDialogs();
  const latestRef = useRef({ value, saveValue });
  const savedValueRef = useRef(value);
  const lastSaveRef = useRef(Promise.resolve(true));

  useEffect(() => {
    latestRef.current = { value, saveValue };
  });

  const flushChanges = useCallback(() => {
    // Saves are chained, so that an older value cannot overwrite a newer one.
    lastSaveRef.current = lastSaveRef.current.then(async hasPreviousSucceeded => {
      const latest = latestRef.current;
      if (latest.value === savedValueRef.current) return true;
      try {
        await latest.saveValue(latest.value);
        savedValueRef.current = latest.value;
        return true;
      } catch (error) {
        logError(error);
        if (hasPreviousSucceeded) {
          void dialogs.showMessage({ title: t('unsaved.title'), message: t('unsaved.message') });
        }
        return false;
      }
    });
    return lastSaveRef.current;
  }, [dialogs, t]);

  useEffect(() => {
    const timer = setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, flushChanges]);

  useEffect(() => {
    const unsubscribe = appLifecycle.observeState(flushChanges);
    const timer = setInterval(flushChanges, AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
      void flushChanges();
    };
  }, [appLifecycle, flushChanges]);

  useLeaveGuard(
    async () =>
      (await flushChanges()) ||
      dialogs.confirmAction({ title: t('unsaved.leaveTitle'), confirmLabel: t('unsaved.discard') }),
  );

  return flushChanges;
}
