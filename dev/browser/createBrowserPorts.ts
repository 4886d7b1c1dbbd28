import { nativeAppLifecycle } from '../../src/adapters/nativeAppLifecycle';
import type { CorePorts } from '../../src/ports/CorePorts';
import type { Ports } from '../../src/services/Services';
import { createFakeLockPorts } from '../fakes/createFakeLockPorts';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeEntitlementService } from '../fakes/FakeEntitlementService';
import { fakePublisherConfig } from '../fakes/fakePublisherConfig';
import { FakeWeatherSource } from '../fakes/FakeWeatherSource';
import { browserCryptography } from './browserCryptography';
import { browserFileSystem } from './browserFileSystem';
import { browserHttpClient } from './browserHttpClient';
import { browserFileDownloader, fetchModelConfig } from './browserModelHost';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserSystemActions } from './browserSystemActions';
import { browserUiPrimitives } from './browserUiPrimitives';
import { createBrowserLanguageModel } from './createBrowserLanguageModel';
import { createBrowserScanningPorts } from './createBrowserScanningPorts';
import { createBrowserVoicePorts } from './createBrowserVoicePorts';
import { lokiDriver } from './lokiDriver';

export async function createBrowserPorts(totalMemoryBytes: number): Promise<Ports> {
  const device = new FakeDevice();
  device.totalMemoryBytes = totalMemoryBytes;
  device.localeTags = [...navigator.languages];
  const corePorts: CorePorts = {
    appLifecycle: nativeAppLifecycle,
    clock: { getTimeMs: () => Date.now(), getElapsedRealtimeMs: () => performance.now() },
    cryptography: browserCryptography,
    databaseDriver: lokiDriver,
    device,
    fileSystem: browserFileSystem,
    httpClient: browserHttpClient,
    networkMonitor: browserNetworkMonitor,
    publisherConfig: { ...fakePublisherConfig, model: await fetchModelConfig() },
    systemActions: browserSystemActions,
    uiPrimitives: browserUiPrimitives,
  };
  return {
    ...corePorts,
    ...createFakeLockPorts(),
    ...createBrowserScanningPorts(corePorts),
    ...createBrowserVoicePorts(corePorts),
    entitlementService: new FakeEntitlementService(corePorts),
    fileDownloader: browserFileDownloader,
    languageModel: await createBrowserLanguageModel(),
    weatherSource: new FakeWeatherSource(),
  };
}
