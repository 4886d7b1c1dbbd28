import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import DeviceInfo from 'react-native-device-info';
import type { Device } from '../ports/Device';

let keepAwakeCount = 0;

export const nativeDevice: Device = {
  getTotalMemoryBytes: () => DeviceInfo.getTotalMemorySync(),
  // On iOS, 'important' includes the caches that the system frees on demand.
  getFreeStorageBytes: () => DeviceInfo.getFreeDiskStorage('important'),
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  getAppVersion: () => DeviceInfo.getVersion(),
  keepScreenAwake() {
    keepAwakeCount += 1;
    const tag = `task-${keepAwakeCount}`;
    // Both calls reject on Android while the app has no activity, and so no display to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
};
