import { createFakeLockPorts } from '../../dev/fakes/createFakeLockPorts';
import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakeEntitlementService } from '../../dev/fakes/FakeEntitlementService';
import { FakeLanguageModel } from '../../dev/fakes/FakeLanguageModel';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { fakePublisherConfig } from '../../dev/fakes/fakePublisherConfig';
import { FakeWeatherSource } from '../../dev/fakes/FakeWeatherSource';
import { createNodeFileDownloader } from '../../dev/node/createNodeFileDownloader';
import { createNodeFileSystem } from '../../dev/node/createNodeFileSystem';
import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { sqliteDriver } from '../../src/database/sqliteDriver';
import type { Ports } from '../../src/services/Services';
import { createTestDirectory } from './createTestDirectory';
import { createTestScanningPorts } from './createTestScanningPorts';
import { createTestVoicePorts } from './createTestVoicePorts';
import { FakeSystemActions } from './FakeSystemActions';
import { FakeUiPrimitives } from './FakeUiPrimitives';
import { RecordingHttpClient } from './RecordingHttpClient';

export type TestPorts = ReturnType<typeof createTestPorts>;

/** Returns the ports of a new phone: real files and SQLite in dataDirectory, fakes for the rest. */
export function createTestPorts(dataDirectory = createTestDirectory()) {
  const fileSystem = createNodeFileSystem(dataDirectory);
  const corePorts = {
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    cryptography: nodeCryptography,
    databaseDriver: sqliteDriver,
    device: new FakeDevice(),
    fileSystem,
    httpClient: new RecordingHttpClient(),
    networkMonitor: new FakeNetworkMonitor(),
    publisherConfig: fakePublisherConfig,
    systemActions: new FakeSystemActions(fileSystem),
    uiPrimitives: new FakeUiPrimitives(),
  };
  return {
    ...corePorts,
    ...createFakeLockPorts(),
    ...createTestScanningPorts(corePorts),
    ...createTestVoicePorts(corePorts),
    entitlementService: new FakeEntitlementService(corePorts),
    fileDownloader: createNodeFileDownloader(fileSystem),
    languageModel: new FakeLanguageModel(),
    weatherSource: new FakeWeatherSource(),
  } satisfies Ports;
}
