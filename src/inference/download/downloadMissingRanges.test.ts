import { truncateSync } from 'node:fs';
import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { createNodeFileDownloader } from '../../../dev/node/createNodeFileDownloader';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import { generateModelBytes } from '../../../dev/server/FakeModelHost';
import { createTestDirectory } from '../../../test/support/createTestDirectory';
import { startModelHost } from '../../../test/support/startModelHost';
import type { DownloadRequest, DownloadResponse } from '../../ports/FileDownloader';
import {
  downloadMissingRanges,
  downloadWithIdleTimeout,
  IDLE_TIMEOUT_MS,
} from './downloadMissingRanges';
import { getPartialFilePath } from './downloadPaths';

const MODEL_BYTE_COUNT = 2.3e9;
const NEARLY_COMPLETE_OFFSET = MODEL_BYTE_COUNT - 1000;
const { signal } = new AbortController();

/** The partial file is sparse, so it occupies almost no storage. */
async function resumeAtOffset(offset: number, freeStorageBytes: number) {
  const { url, host } = await startModelHost(MODEL_BYTE_COUNT);
  const model = { url, byteCount: MODEL_BYTE_COUNT, sha256: 'unverified' };
  const fileSystem = createNodeFileSystem(createTestDirectory());
  const partialPath = getPartialFilePath(model);
  await fileSystem.writeFile(partialPath, '');
  truncateSync(fileSystem.getAbsolutePath(partialPath), offset);
  const device = new FakeDevice();
  device.freeStorageBytes = freeStorageBytes;
  const failure = await downloadMissingRanges(
    { device, fileSystem, fileDownloader: createNodeFileDownloader(fileSystem) },
    { model, signal, onProgress() {} },
  );
  return { failure, fileSystem, host, partialPath };
}

test('appends the correct bytes at an offset above 2^31', async () => {
  const { fileSystem, partialPath } = await resumeAtOffset(NEARLY_COMPLETE_OFFSET, 9e9);
  const appendedBytes = await fileSystem.readRange(partialPath, NEARLY_COMPLETE_OFFSET, 2000);
  expect([appendedBytes]).toEqual([
    ...generateModelBytes(NEARLY_COMPLETE_OFFSET, MODEL_BYTE_COUNT),
  ]);
});

test('refuses a new download with less than 3 GB free, before any request', async () => {
  const { failure, host } = await resumeAtOffset(0, 3e9 - 1);
  expect(failure).toBe('storage');
  expect(host.requestedOffsets).toEqual([]);
});

test('finishes a nearly complete download with 1.5 GB free', async () => {
  expect((await resumeAtOffset(NEARLY_COMPLETE_OFFSET, 1.5e9)).failure).toBeNull();
});

describe('idle timeout', () => {
  let request: DownloadRequest;

  beforeEach(() => {
    jest.useFakeTimers();
    function downloadFile(receivedRequest: DownloadRequest) {
      request = receivedRequest;
      return new Promise<DownloadResponse>(() => {});
    }
    void downloadWithIdleTimeout(
      { downloadFile },
      { url: '', headers: {}, destinationPath: '', signal, onProgress() {} },
    );
  });
  afterEach(() => jest.useRealTimers());

  test('aborts a request that receives nothing', () => {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
    expect(request.signal.aborted).toBe(true);
  });

  test('restarts with each progress event', () => {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    request.onProgress(1, 2);
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    expect(request.signal.aborted).toBe(false);
  });
});
