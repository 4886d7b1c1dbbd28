import publisherConfig from '../../publisher.json';
import { sqliteDriver } from '../database/sqliteDriver';
import type { CorePorts } from '../ports/CorePorts';
import type { Ports } from '../services/Services';
import { createNativeLanguageModel } from './createNativeLanguageModel';
import { createNetInfoMonitor } from './createNetInfoMonitor';
import { fetchHttpClient } from './fetchHttpClient';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeCryptography } from './nativeCryptography';
import { nativeDevice } from './nativeDevice';
import { nativeFileDownloader } from './nativeFileDownloader';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeLockPorts } from './nativeLockPorts';
import { nativeSystemActions } from './nativeSystemActions';
import { nativeUiPrimitives } from './nativeUiPrimitives';
import { nativeScanningPorts } from './scanning/nativeScanningPorts';
import { systemModule } from './systemModule';
import { nativeVoicePorts } from './voice/nativeVoicePorts';

/** Returns the ports that release and debug builds share: all that need no store or backend. */
export function createNativePorts(): Omit<Ports, 'entitlementService' | 'weatherSource'> {
  const corePorts: CorePorts = {
    appLifecycle: nativeAppLifecycle,
    clock: {
      getTimeMs: () => Date.now(),
      getElapsedRealtimeMs: () => systemModule.getElapsedRealtimeMs(),
    },
    cryptography: nativeCryptography,
    databaseDriver: sqliteDriver,
    device: nativeDevice,
    fileSystem: nativeFileSystem,
    httpClient: fetchHttpClient,
    networkMonitor: createNetInfoMonitor(),
    publisherConfig,
    systemActions: nativeSystemActions,
    uiPrimitives: nativeUiPrimitives,
  };
  return {
    ...corePorts,
    ...nativeLockPorts,
    ...nativeScanningPorts,
    ...nativeVoicePorts,
    fileDownloader: nativeFileDownloader,
    languageModel: createNativeLanguageModel(corePorts),
  };
}
