import { type FileSystem, TEMPORARY_DIRECTORY } from '../ports/FileSystem';

let writeCount = 0;

/** Replaces path so that a kill or a full disk leaves either the old content or the new. */
export async function writeFileAtomically(
  fileSystem: FileSystem,
  path: string,
  content: Uint8Array | string,
): Promise<void> {
  writeCount += 1;
  const temporaryPath = `${TEMPORARY_DIRECTORY}/write-${writeCount}`;
  try {
    await fileSystem.writeFile(temporaryPath, content);
    await fileSystem.moveFile(temporaryPath, path);
  } catch (error) {
    await fileSystem.removePath(temporaryPath);
    throw error;
  }
}
