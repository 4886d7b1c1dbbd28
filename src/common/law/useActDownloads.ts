import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ActVersion } from '../../domain/law/ActVersion';
import type { ActDownloads } from '../../law/ActDownloads';
import type { ActStorage } from '../../law/ActStorage';
import { useServices } from '../../services/useServices';
import { useAsyncValue } from '../useAsyncValue';

export function useActDownloads(): ActDownloads {
  return useServices().lawLibrary.getActDownloads();
}

export function useDownloadStatus(actId: string) {
  return useStore(useActDownloads().store, state => state.statusByActId[actId]);
}

/** Returns the result of runQuery, again after each download or removal. Memoize runQuery. */
export function useActQuery<Result>(
  runQuery: (actStorage: ActStorage) => Promise<Result>,
): Result | undefined {
  const { actStorage } = useActDownloads();
  return useAsyncValue(
    useCallback(() => runQuery(actStorage), [runQuery, actStorage]),
    useCallback(
      (listener: () => void) => {
        listener();
        return actStorage.versionStore.subscribe(listener);
      },
      [actStorage],
    ),
  );
}

/** Returns the downloaded versions, or undefined while they first load. */
export function useActVersions(): ActVersion[] | undefined {
  return useActQuery(useCallback((actStorage: ActStorage) => actStorage.listVersions(), []));
}
