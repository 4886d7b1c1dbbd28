import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { Cryptography } from './Cryptography';
import type { DatabaseDriver } from './DatabaseDriver';
import type { Device } from './Device';
import type { FileSystem } from './FileSystem';
import type { HttpClient } from './HttpClient';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PublisherConfig } from './PublisherConfig';
import type { SystemActions } from './SystemActions';
import type { UiPrimitives } from './UiPrimitives';

/** The platform capabilities that several features share. */
export interface CorePorts {
  appLifecycle: AppLifecycle;
  clock: Clock;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  device: Device;
  fileSystem: FileSystem;
  httpClient: HttpClient;
  networkMonitor: NetworkMonitor;
  publisherConfig: PublisherConfig;
  systemActions: SystemActions;
  uiPrimitives: UiPrimitives;
}
