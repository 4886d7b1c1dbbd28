/** Holds exports, camera captures and picked files. It is emptied at launch and on delete-all. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private data directory. Every path is relative to it, because iOS moves the
 * directory when the app is updated. Writing, moving and copying create missing parent directories.
 */
export interface FileSystem {
  /** Creates the data directory and excludes it from backups. Must precede every other call. */
  prepareDataDirectory(): Promise<void>;
  /** Returns the path for native libraries. Never store it. */
  getAbsolutePath(path: string): string;
  /** Returns a URI for Image and audio sources. Never store it. */
  getFileUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the paths of all files below directory, recursively; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than byteCount bytes at the end of the file. offset may exceed 2^31. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Writes bytes, or a string as UTF-8. Not atomic: see writeFileAtomically. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file, replacing an existing destination atomically. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory with its content. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Empties TEMPORARY_DIRECTORY and the cache directories that native libraries write to. */
  clearTemporaryFiles(): Promise<void>;
}
