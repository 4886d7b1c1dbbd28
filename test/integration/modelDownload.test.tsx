import { act, screen } from '@testing-library/react-native';
import { grantEntitlement } from '../../dev/grantEntitlement';
import { getPartialFilePath } from '../../src/inference/download/downloadPaths';
import { MODEL_FILE_PATH } from '../../src/inference/modelPath';
import type { ModelConfig } from '../../src/ports/PublisherConfig';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { startModelHost } from '../support/startModelHost';

function createPorts(model: ModelConfig | null): TestPorts {
  const ports = createTestPorts();
  return { ...ports, publisherConfig: { ...ports.publisherConfig, model } };
}

async function createFixture() {
  const { host, url } = await startModelHost(100_000);
  const model = host.createModelConfig(url);
  return { host, model, ports: createPorts(model) };
}

function launchDownloadStep(ports: TestPorts) {
  return launchApp(ports, async services => {
    await grantEntitlement(services);
    await services.settings.updateSettings({ setupStep: 'download' });
  });
}

/** The download stalls at 10 %, one minute after its start. */
async function startStalledDownload() {
  const { host, ports } = await createFixture();
  host.selectFault = requestIndex => {
    if (requestIndex !== 10) return null;
    ports.clock.advanceTime(60_000);
    return 'stall';
  };
  const services = await launchDownloadStep(ports);
  await pressButton('Download');
  await screen.findByText(/minutes left/);
  return { ports, services };
}

test('shows the size, the free storage and the connection', async () => {
  await launchDownloadStep((await createFixture()).ports);
  for (const text of ['100 KB', '48.0 GB', 'Wi-Fi'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('leads to the home tabs after the download', async () => {
  await launchDownloadStep((await createFixture()).ports);
  await pressButton('Download');
  await screen.findByText('The AI is ready');
  await pressButton('Continue');
  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeOnTheScreen();
});

test('"Later" leads to the home tabs without a request', async () => {
  const { host, ports } = await createFixture();
  await launchDownloadStep(ports);
  await pressButton('Later');
  await screen.findByRole('tab', { name: 'Chat' });
  expect(host.requestedOffsets).toEqual([]);
});

test('shows the time left', async () => {
  const { services } = await startStalledDownload();
  expect(screen.getByText(/about 9 minutes left/)).toBeOnTheScreen();
  await act(() => services.modelDownload.pauseDownload());
});

test('resumes a paused download after a restart', async () => {
  const { ports } = await startStalledDownload();
  await pressButton('Pause');
  await screen.findByText('Paused');
  screen.unmount();
  await launchApp(ports);
  await screen.findByText('10 KB of 100 KB');
  await pressButton('Resume');
  expect(await screen.findByText('The AI is ready')).toBeOnTheScreen();
});

test('offers a new download after a cancellation', async () => {
  await startStalledDownload();
  await pressButton('Cancel download');
  await pressButton('Discard');
  expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

test('repairs a damaged file with a retry', async () => {
  const { model, ports } = await createFixture();
  await ports.fileSystem.writeFile(getPartialFilePath(model), new Uint8Array(99_000));
  await launchDownloadStep(ports);
  await pressButton('Resume');
  await screen.findByText('The file was damaged');
  await pressButton('Try again');
  expect(await screen.findByText('The AI is ready')).toBeOnTheScreen();
});

test('names the required 3 GB when storage is short', async () => {
  const { model } = await createFixture();
  const ports = createPorts({ ...model, byteCount: 2.3e9 });
  ports.device.freeStorageBytes = 2.9e9;
  await launchDownloadStep(ports);
  await pressButton('Download');
  expect(await screen.findByText(/needs 3.0 GB of free storage/)).toBeOnTheScreen();
});

test('uses mobile data only after a confirmation', async () => {
  const { host, ports } = await createFixture();
  ports.networkMonitor.setStatus('cellular');
  await launchDownloadStep(ports);
  await pressButton('Download');
  await screen.findByText('Download without Wi-Fi?');
  expect(host.requestedOffsets).toEqual([]);
  await pressButton('Use mobile data');
  expect(await screen.findByText('The AI is ready')).toBeOnTheScreen();
});

test('says so when the build has no model configured', async () => {
  await launchDownloadStep(createPorts(null));
  expect(screen.getByText('This build has no model configured')).toBeOnTheScreen();
});

test('deletes the model from Settings', async () => {
  const { ports } = await createFixture();
  await renderApp(ports);
  await openTab('Settings');
  await pressButton(/^AI model/);
  await pressButton('Delete model');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Download' });
  expect(await ports.fileSystem.getFileSize(MODEL_FILE_PATH)).toBeNull();
});
