import type { Device } from '../../ports/Device';
import type { DownloadRequest, DownloadResponse, FileDownloader } from '../../ports/FileDownloader';
import type { FileSystem } from '../../ports/FileSystem';
import type { ModelConfig } from '../../ports/PublisherConfig';
import { getPartialFilePath, RESPONSE_FILE_PATH } from './downloadPaths';
import { getRequiredStorageBytes } from './downloadRules';

/** An interruption discards the current range, which is 1 % of the file. */
const RANGE_COUNT = 100;
const MAX_ATTEMPT_COUNT = 3;
export const IDLE_TIMEOUT_MS = 30_000;

export type TransferFailure = 'network' | 'invalid-response' | 'storage';

interface Dependencies {
  device: Device;
  fileDownloader: FileDownloader;
  fileSystem: FileSystem;
}

interface Transfer {
  model: ModelConfig;
  signal: AbortSignal;
  onProgress: (downloadedByteCount: number) => void;
}

/** Extends the partial file to model.byteCount. Returns null once it is complete or signal aborts. */
export async function downloadMissingRanges(
  dependencies: Dependencies,
  transfer: Transfer,
): Promise<TransferFailure | null> {
  const { device, fileSystem } = dependencies;
  const { model, signal } = transfer;
  let failedAttemptCount = 0;
  let isStorageCheckDue = true;
  while (!signal.aborted) {
    const offset = (await fileSystem.getFileSize(getPartialFilePath(model))) ?? 0;
    if (offset >= model.byteCount) break;
    const requiredBytes = getRequiredStorageBytes(model.byteCount - offset);
    if (isStorageCheckDue && (await device.getFreeStorageBytes()) < requiredBytes) return 'storage';

    const failure = await downloadRange(dependencies, transfer, offset).finally(() =>
      fileSystem.removePath(RESPONSE_FILE_PATH),
    );
    failedAttemptCount = failure ? failedAttemptCount + 1 : 0;
    if (failedAttemptCount === MAX_ATTEMPT_COUNT) return failure;
    // Android reports a full disk as an interrupted download.
    isStorageCheckDue = failure !== null;
  }
  return null;
}

/** The response goes to its own file first, so that an error page never enters the partial file. */
async function downloadRange(
  { fileDownloader, fileSystem }: Dependencies,
  { model, signal, onProgress }: Transfer,
  offset: number,
): Promise<TransferFailure | null> {
  const endOffset = Math.min(offset + Math.ceil(model.byteCount / RANGE_COUNT), model.byteCount);
  const response = await downloadWithIdleTimeout(fileDownloader, {
    url: model.url,
    headers: { Range: `bytes=${offset}-${endOffset - 1}`, 'Accept-Encoding': 'identity' },
    destinationPath: RESPONSE_FILE_PATH,
    signal,
    onProgress(receivedByteCount, contentLength) {
      const isWholeFile = contentLength === model.byteCount;
      onProgress(isWholeFile ? receivedByteCount : Math.min(offset + receivedByteCount, endOffset));
    },
  });
  if (!response) return 'network';

  const partialPath = getPartialFilePath(model);
  const bodyByteCount = await fileSystem.getFileSize(RESPONSE_FILE_PATH);
  // A host or proxy that ignores Range sends the whole file.
  if (response.status === 200 && bodyByteCount === model.byteCount) {
    await fileSystem.moveFile(RESPONSE_FILE_PATH, partialPath);
    return null;
  }
  const isRequestedRange =
    response.status === 206 &&
    response.contentRange === `bytes ${offset}-${endOffset - 1}/${model.byteCount}` &&
    bodyByteCount === endOffset - offset;
  if (!isRequestedRange) return 'invalid-response';

  await fileDownloader.appendFile(RESPONSE_FILE_PATH, partialPath);
  return (await fileSystem.getFileSize(partialPath)) === endOffset ? null : 'storage';
}

/**
 * Returns null if the request fails, is aborted or receives nothing for IDLE_TIMEOUT_MS. The
 * timeout is ours because react-native-blob-util sets no read timeout for files on Android.
 */
export async function downloadWithIdleTimeout(
  fileDownloader: Pick<FileDownloader, 'downloadFile'>,
  request: DownloadRequest,
): Promise<DownloadResponse | null> {
  if (request.signal.aborted) return null;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await fileDownloader.downloadFile({
      ...request,
      signal: controller.signal,
      onProgress(receivedByteCount, contentLength) {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        request.onProgress(receivedByteCount, contentLength);
      },
    });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
