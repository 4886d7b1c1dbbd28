import type { CalendarDate } from '../domain/calendarDate';

export interface CalendarEvent {
  title: string;
  notes: string;
  date: CalendarDate;
}

export interface PickedFile {
  /** A copy inside TEMPORARY_DIRECTORY. */
  path: string;
  /** The original file name with its extension. */
  name: string;
  byteCount: number;
}

/** Actions that the operating system's own UI carries out. */
export interface SystemActions {
  /** Opens the share sheet. The receiver sees the last segment of path as the file name. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  copyText(text: string): Promise<void>;
  /** Opens the calendar's own dialog with an all-day event. */
  addCalendarEvent(event: CalendarEvent): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
