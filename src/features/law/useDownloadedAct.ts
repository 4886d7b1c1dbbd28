import { useCallback } from 'react';
import { useActQuery } from '../../common/law/useActDownloads';
import { findAct } from '../../domain/law/acts';
import type { ActText } from '../../domain/retrieval/IndexedAct';
import type { ActStorage } from '../../law/ActStorage';
import { useSetting } from '../../services/useServices';

/** Returns the act's text, null if it is not downloaded, or undefined while it loads. */
export function useDownloadedAct(actId: string | null): ActText | null | undefined {
  const uiLanguage = useSetting('uiLanguage');
  return useActQuery(
    useCallback(
      async (actStorage: ActStorage) => {
        const act = findAct(actId);
        return act ? actStorage.loadAct(act, [uiLanguage]) : null;
      },
      [actId, uiLanguage],
    ),
  );
}
