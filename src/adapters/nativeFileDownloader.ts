import BlobUtil from 'react-native-blob-util';
import type { FileDownloader } from '../ports/FileDownloader';
import { nativeFileSystem, prepareDestination } from './nativeFileSystem';

const PROGRESS_INTERVAL_MS = 250;

export const nativeFileDownloader: FileDownloader = {
  async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
    const path = await prepareDestination(destinationPath);
    if (signal.aborted)
      throw new Error(`The download to destinationPath=${destinationPath} was aborted`);
    const task = BlobUtil.config({ path, overwrite: true }).fetch('GET', url, headers);
    const cancelTask = () => void task.cancel();
    signal.addEventListener('abort', cancelTask);
    // blob-util 0.25.1 never removes its progress listener, so an event can follow a cancellation.
    let isSettled = false;
    void task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedByteCount, contentLength) => {
      if (!isSettled) onProgress(receivedByteCount, contentLength);
    });
    try {
      const response = (await task).info();
      return {
        status: response.status,
        contentRange: new Headers(response.headers).get('Content-Range'),
      };
    } finally {
      isSettled = true;
      signal.removeEventListener('abort', cancelTask);
    }
  },
  async appendFile(sourcePath, destinationPath) {
    const { getAbsolutePath } = nativeFileSystem;
    await BlobUtil.fs.appendFile(
      getAbsolutePath(destinationPath),
      getAbsolutePath(sourcePath),
      'uri',
    );
  },
};
