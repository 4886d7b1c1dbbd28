import type { CorePorts } from '../../ports/CorePorts';
import type { FileDownloader } from '../../ports/FileDownloader';
import type { ModelConfig } from '../../ports/PublisherConfig';
import { MODEL_FILE_PATH } from '../modelPath';
import { calculateFileSha256 } from './calculateFileSha256';
import { downloadMissingRanges } from './downloadMissingRanges';
import { DOWNLOAD_DIRECTORY, getPartialFilePath } from './downloadPaths';
import { estimateRemainingMs } from './downloadRules';
import type { DownloadActivity, DownloadFailure } from './modelDownloadState';

export interface DownloadPorts extends Pick<
  CorePorts,
  'clock' | 'cryptography' | 'device' | 'fileSystem'
> {
  fileDownloader: FileDownloader;
}

interface DownloadOptions {
  model: ModelConfig;
  signal: AbortSignal;
  onProgress: (progress: { downloadedByteCount: number; activity: DownloadActivity }) => void;
}

/**
 * Completes the partial file, verifies it and renames it to MODEL_FILE_PATH. Returns null on
 * success and when signal aborts. Rejects if a file operation fails.
 */
export async function downloadModel(
  ports: DownloadPorts,
  { model, signal, onProgress }: DownloadOptions,
): Promise<DownloadFailure | null> {
  const { clock, fileSystem } = ports;
  const partialPath = getPartialFilePath(model);
  const initialByteCount = (await fileSystem.getFileSize(partialPath)) ?? 0;
  const startMs = clock.getElapsedRealtimeMs();

  const failure = await downloadMissingRanges(ports, {
    model,
    signal,
    onProgress(downloadedByteCount) {
      const remainingMs = estimateRemainingMs({
        transferredByteCount: downloadedByteCount - initialByteCount,
        elapsedMs: clock.getElapsedRealtimeMs() - startMs,
        missingByteCount: model.byteCount - downloadedByteCount,
      });
      onProgress({ downloadedByteCount, activity: { phase: 'transferring', remainingMs } });
    },
  });
  if (signal.aborted) return null;
  if (failure) return failure;

  const sha256 = await calculateFileSha256(ports, {
    path: partialPath,
    signal,
    onProgress: verifiedByteCount =>
      onProgress({
        downloadedByteCount: model.byteCount,
        activity: { phase: 'verifying', verifiedByteCount },
      }),
  });
  if (signal.aborted) return null;
  if (sha256 !== model.sha256) {
    await fileSystem.removePath(DOWNLOAD_DIRECTORY);
    return 'checksum';
  }
  await fileSystem.moveFile(partialPath, MODEL_FILE_PATH);
  return null;
}
