import { parseISO } from 'date-fns/parseISO';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';
import type { SystemActions } from '../ports/SystemActions';
import { nativeCryptography } from './nativeCryptography';
import { getNativeFileUri, nativeFileSystem, prepareDestination } from './nativeFileSystem';
import { systemModule } from './systemModule';

export const nativeSystemActions: SystemActions = {
  shareFile: (path, mimeType) => shareAsync(getNativeFileUri(path), { mimeType }),
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const path = `${TEMPORARY_DIRECTORY}/${nativeCryptography.createUuid()}`;
    const cachedPath = decodeURIComponent(asset.uri.replace('file://', ''));
    await systemModule.renameFile(cachedPath, await prepareDestination(path));
    return { path, name: asset.name, byteCount: (await nativeFileSystem.getFileSize(path)) ?? 0 };
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async addCalendarEvent({ title, notes, date }) {
    // Only iOS 16 requires a permission for the calendar's own dialog.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return Linking.openSettings();
    }
    // Noon is on the same day whether the calendar app reads the instant as local time or as UTC.
    const noon = parseISO(`${date}T12:00`);
    await createEventInCalendarAsync({
      title,
      notes,
      allDay: true,
      startDate: noon,
      endDate: noon,
    });
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
