import { requireNativeModule } from 'expo';

interface SystemModule {
  getElapsedRealtimeMs(): number;
  /** POSIX rename on absolute paths. blob-util's mv cannot replace a file atomically. */
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
}

/** Implemented in modules/device-services. */
export const systemModule = requireNativeModule<SystemModule>('DeviceSystem');
