import type { FileSystem } from '../../ports/FileSystem';
import type { ModelConfig } from '../../ports/PublisherConfig';
import { MODEL_FILE_PATH } from '../modelPath';
import type { TransferFailure } from './downloadMissingRanges';
import { getPartialFilePath } from './downloadPaths';

export type DownloadFailure = TransferFailure | 'wifi-lost' | 'checksum';

export type DownloadActivity =
  | { phase: 'transferring'; remainingMs: number | null }
  | { phase: 'verifying'; verifiedByteCount: number };

export interface ModelDownloadState {
  /** `downloading` includes a paused download. */
  modelState: 'absent' | 'downloading' | 'ready' | 'corrupt';
  downloadedByteCount: number;
  /** null while nothing runs. */
  activity: DownloadActivity | null;
  /** Why the last attempt stopped, unless the user stopped it. */
  failure: DownloadFailure | null;
}

/** Derives the state from the files, since a stored flag could disagree with them after a kill. */
export async function readIdleState(
  fileSystem: FileSystem,
  model: ModelConfig | null,
  failure: DownloadFailure | null = null,
): Promise<ModelDownloadState> {
  const modelByteCount = await fileSystem.getFileSize(MODEL_FILE_PATH);
  if (modelByteCount !== null) {
    return {
      modelState: 'ready',
      downloadedByteCount: modelByteCount,
      activity: null,
      failure: null,
    };
  }
  const partialByteCount = model && (await fileSystem.getFileSize(getPartialFilePath(model)));
  if (partialByteCount !== null) {
    return {
      modelState: 'downloading',
      downloadedByteCount: partialByteCount,
      activity: null,
      failure,
    };
  }
  const modelState = failure === 'checksum' ? 'corrupt' : 'absent';
  return { modelState, downloadedByteCount: 0, activity: null, failure };
}
