import { type FileSystem, TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import type { CalendarEvent, SystemActions } from '../../src/ports/SystemActions';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Records what the app hands to the operating system. */
export class FakeSystemActions implements SystemActions {
  readonly sharedFiles: (NamedFile & { mimeType: string })[] = [];
  readonly copiedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  readonly calendarEvents: CalendarEvent[] = [];
  appSettingsOpenCount = 0;
  /** What the document picker returns; null cancels it. */
  fileToPick: NamedFile | null = null;
  private pickCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(path: string, mimeType: string) {
    const name = path.split('/').at(-1) ?? '';
    this.sharedFiles.push({ name, mimeType, bytes: await this.fileSystem.readBytes(path) });
  }

  async pickFile() {
    if (!this.fileToPick) return null;
    const { name, bytes } = this.fileToPick;
    this.pickCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/picked-${this.pickCount}`;
    await this.fileSystem.writeFile(path, bytes);
    return { path, name, byteCount: bytes.length };
  }

  async copyText(text: string) {
    this.copiedTexts.push(text);
  }

  async addCalendarEvent(event: CalendarEvent) {
    this.calendarEvents.push(event);
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }
}
