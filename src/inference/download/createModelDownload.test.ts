import fc from 'fast-check';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { fakePublisherConfig } from '../../../dev/fakes/fakePublisherConfig';
import { createNodeFileDownloader } from '../../../dev/node/createNodeFileDownloader';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import { nodeCryptography } from '../../../dev/node/nodeCryptography';
import { generateModelBytes, type HostFault } from '../../../dev/server/FakeModelHost';
import { createTestDirectory } from '../../../test/support/createTestDirectory';
import { startModelHost } from '../../../test/support/startModelHost';
import { MODEL_FILE_PATH } from '../modelPath';
import { createModelDownload, type ModelDownload } from './createModelDownload';
import { getPartialFilePath, RESPONSE_FILE_PATH } from './downloadPaths';
import type { ModelDownloadState } from './modelDownloadState';

/** Downloaded in ranges of 100 bytes, of which the last is shorter. */
const MODEL_BYTE_COUNT = 9_950;

async function createFixture() {
  const { host, url } = await startModelHost(MODEL_BYTE_COUNT);
  const model = host.createModelConfig(url);
  const fileSystem = createNodeFileSystem(createTestDirectory());
  const ports = {
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    cryptography: nodeCryptography,
    device: new FakeDevice(),
    fileDownloader: createNodeFileDownloader(fileSystem),
    fileSystem,
    languageModel: { releaseModel: () => Promise.resolve() },
    networkMonitor: new FakeNetworkMonitor(),
    publisherConfig: { ...fakePublisherConfig, model },
  };
  return {
    host,
    ports,
    partialPath: getPartialFilePath(model),
    download: await createModelDownload(ports),
  };
}

function waitForState(download: ModelDownload, isExpected: (state: ModelDownloadState) => boolean) {
  return new Promise<void>(resolve =>
    download.store.subscribe(state => isExpected(state) && resolve()),
  );
}

/** Returns a running download that has stored 300 bytes and waits for the fourth range. */
async function startStalledDownload() {
  const fixture = await createFixture();
  fixture.host.selectFault = requestIndex => (requestIndex === 3 ? 'stall' : null);
  const completion = fixture.download.startDownload();
  await waitForState(fixture.download, state => state.downloadedByteCount > 300);
  return { ...fixture, completion };
}

function getModelBytes(byteCount: number): Uint8Array {
  return new Uint8Array(Buffer.concat([...generateModelBytes(0, byteCount)]));
}

describe('a complete download', () => {
  test('stores the host’s bytes at MODEL_FILE_PATH', async () => {
    const { download, ports } = await createFixture();
    await download.startDownload();
    expect(await ports.fileSystem.readBytes(MODEL_FILE_PATH)).toEqual(
      getModelBytes(MODEL_BYTE_COUNT),
    );
  });

  test('is ready after a restart', async () => {
    const { download, ports } = await createFixture();
    await download.startDownload();
    expect((await createModelDownload(ports)).store.getState().modelState).toBe('ready');
  });

  test('requests each range once when started twice', async () => {
    const { download, host } = await createFixture();
    await Promise.all([download.startDownload(), download.startDownload()]);
    expect(host.requestedOffsets).toHaveLength(100);
  });

  test('is released from memory before its file is deleted', async () => {
    const { download, ports } = await createFixture();
    await download.startDownload();
    let fileSizeAtRelease: number | null = null;
    ports.languageModel.releaseModel = async () => {
      fileSizeAtRelease = await ports.fileSystem.getFileSize(MODEL_FILE_PATH);
    };
    await download.deleteModel();
    expect(fileSizeAtRelease).toBe(MODEL_BYTE_COUNT);
    expect(await ports.fileSystem.listFiles('model')).toEqual([]);
  });
});

describe('pause, cancel and restart', () => {
  test('a pause keeps the complete ranges', async () => {
    const { download } = await startStalledDownload();
    await download.pauseDownload();
    expect(download.store.getState()).toEqual({
      modelState: 'downloading',
      downloadedByteCount: 300,
      activity: null,
      failure: null,
    });
  });

  test('the screen stays awake only while the download runs', async () => {
    const { download, ports } = await startStalledDownload();
    expect(ports.device.keepAwakeCount).toBe(1);
    await download.pauseDownload();
    expect(ports.device.keepAwakeCount).toBe(0);
  });

  test('a cancellation leaves no file', async () => {
    const { download, ports } = await startStalledDownload();
    await download.cancelDownload();
    expect(await ports.fileSystem.listFiles('model')).toEqual([]);
  });

  test('a download killed during an append resumes at the last stored byte', async () => {
    const { host, ports, partialPath } = await createFixture();
    await ports.fileSystem.writeFile(partialPath, getModelBytes(9_042));
    await ports.fileSystem.writeFile(RESPONSE_FILE_PATH, 'stale response');
    const download = await createModelDownload(ports);
    await download.startDownload();
    expect(host.requestedOffsets[0]).toBe(9_042);
    expect(download.store.getState().modelState).toBe('ready');
  });

  test('a download killed during verification finishes offline', async () => {
    const { ports, partialPath } = await createFixture();
    await ports.fileSystem.writeFile(partialPath, getModelBytes(MODEL_BYTE_COUNT));
    ports.networkMonitor.setStatus('offline');
    const download = await createModelDownload(ports);
    await download.startDownload();
    expect(download.store.getState().modelState).toBe('ready');
  });

  test('a launch removes the partial file of another model', async () => {
    const { ports, partialPath } = await createFixture();
    await ports.fileSystem.writeFile(partialPath, getModelBytes(500));
    ports.publisherConfig.model.sha256 = 'f'.repeat(64);
    await createModelDownload(ports);
    expect(await ports.fileSystem.listFiles('model')).toEqual([]);
  });
});

describe('a faulty host', () => {
  test('that ignores Range still delivers the model', async () => {
    const { download, host } = await createFixture();
    host.selectFault = requestIndex => (requestIndex >= 3 ? 'ignore-range' : null);
    await download.startDownload();
    expect(download.store.getState().modelState).toBe('ready');
  });

  test.each([
    ['disconnect', 'network'],
    ['html', 'invalid-response'],
    ['unavailable', 'invalid-response'],
    ['wrong-range', 'invalid-response'],
  ] as const)(
    'with the lasting fault %s stops with %s and adds no byte',
    async (fault, failure) => {
      const { download, host } = await createFixture();
      host.selectFault = requestIndex => (requestIndex >= 3 ? fault : null);
      await download.startDownload();
      expect(download.store.getState()).toMatchObject({ failure, downloadedByteCount: 300 });
    },
  );

  test('delivers the model if at most two requests in a row fail', async () => {
    const faultArbitrary = fc.constantFrom<HostFault>(
      'disconnect',
      'html',
      'unavailable',
      'wrong-range',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(faultArbitrary, { minLength: 5, maxLength: 30 }), async faults => {
        const { download, host } = await createFixture();
        host.selectFault = requestIndex =>
          requestIndex % 3 === 0 ? null : (faults[requestIndex] ?? null);
        await download.startDownload();
        expect(download.store.getState().modelState).toBe('ready');
      }),
      { numRuns: 5 },
    );
  });
});

describe('a checksum mismatch', () => {
  async function downloadCorruptModel() {
    const fixture = await createFixture();
    await fixture.ports.fileSystem.writeFile(fixture.partialPath, new Uint8Array(9_900));
    await fixture.download.startDownload();
    return fixture;
  }

  test('sets modelState to corrupt', async () => {
    const { download } = await downloadCorruptModel();
    expect(download.store.getState().modelState).toBe('corrupt');
  });

  test('leaves no file that could be loaded', async () => {
    const { ports } = await downloadCorruptModel();
    expect(await ports.fileSystem.listFiles('model')).toEqual([]);
  });
});

describe('a full disk', () => {
  test('is reported if the append rejects', async () => {
    const { download, ports } = await createFixture();
    ports.fileDownloader.appendFile = () => Promise.reject(new Error('ENOSPC'));
    await download.startDownload();
    expect(download.store.getState().failure).toBe('storage');
  });

  test('is reported if the append resolves without writing, as on iOS', async () => {
    const { download, ports } = await createFixture();
    ports.fileDownloader.appendFile = () => Promise.resolve();
    await download.startDownload();
    expect(download.store.getState().failure).toBe('storage');
  });

  test('is reported if it interrupts the request, as on Android', async () => {
    const { download, ports } = await createFixture();
    ports.fileDownloader.downloadFile = () => {
      ports.device.freeStorageBytes = 0;
      return Promise.reject(new Error('Download interrupted.'));
    };
    await download.startDownload();
    expect(download.store.getState().failure).toBe('storage');
  });
});

describe('a connection change', () => {
  test('to cellular stops a download that began on Wi-Fi', async () => {
    const { download, ports, completion } = await startStalledDownload();
    ports.networkMonitor.setStatus('cellular');
    await completion;
    expect(download.store.getState()).toMatchObject({ failure: 'wifi-lost', activity: null });
  });

  test('back to Wi-Fi resumes the download', async () => {
    const { download, host, ports } = await startStalledDownload();
    ports.networkMonitor.setStatus('offline');
    ports.networkMonitor.setStatus('wifi');
    await waitForState(download, state => state.modelState === 'ready');
    expect(host.requestedOffsets.slice(3, 6)).toEqual([300, 300, 400]);
  });

  test('does not resume a download that the user paused', async () => {
    const { download, ports } = await startStalledDownload();
    const pause = download.pauseDownload();
    ports.networkMonitor.setStatus('offline');
    ports.networkMonitor.setStatus('wifi');
    await pause;
    expect(download.store.getState().activity).toBeNull();
  });
});

test('a return to the foreground resumes an interrupted download', async () => {
  const { download, host, ports } = await createFixture();
  host.selectFault = requestIndex => (requestIndex < 3 ? 'disconnect' : null);
  await download.startDownload();
  ports.appLifecycle.setState('active');
  await waitForState(download, state => state.activity === null);
  expect(download.store.getState().modelState).toBe('ready');
});
