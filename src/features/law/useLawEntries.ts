import { useCallback } from 'react';
import { useAsyncValue } from '../../common/useAsyncValue';
import type { LawEntry } from '../../domain/law/LawEntry';
import { useServices, useSetting } from '../../services/useServices';

/** Returns all entries in the UI language, or undefined while they load. */
export function useLawEntries(): LawEntry[] | undefined {
  const { lawLibrary } = useServices();
  const uiLanguage = useSetting('uiLanguage');
  return useAsyncValue(
    useCallback(() => lawLibrary.listEntries(uiLanguage), [lawLibrary, uiLanguage]),
  );
}
