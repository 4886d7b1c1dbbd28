import { createFileName, type FileExtension, MIME_TYPES } from '../domain/fileTypes';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';
import { useServices } from '../services/useServices';
import { useAccess } from './access/useAccess';
import { useTask } from './useTask';

/** The content is bytes, or the path of a stored file that may be too large for memory. */
export type ExportedFile = { title: string; extension: FileExtension } & (
  { bytes: Uint8Array } | { sourcePath: string }
);

export interface FileExport {
  isExporting: boolean;
  /** Checks the entitlement, runs createFile and opens the share sheet. Resolves to its success. */
  exportFile: (createFile: () => Promise<ExportedFile>) => Promise<boolean>;
}

export function useFileExport(): FileExport {
  const { cryptography, fileSystem, systemActions } = useServices();
  const { requestAccess } = useAccess('export');
  const { isRunning, runTask } = useTask();

  // The file stays until the next launch: the receiver may read it after the share sheet closes.
  async function shareFile(file: ExportedFile) {
    const fileName = createFileName(file.title, file.extension);
    const path = `${TEMPORARY_DIRECTORY}/${cryptography.createUuid()}/${fileName}`;
    if ('bytes' in file) await fileSystem.writeFile(path, file.bytes);
    else await fileSystem.copyFile(file.sourcePath, path);
    await systemActions.shareFile(path, MIME_TYPES[file.extension]);
    return true;
  }

  return {
    isExporting: isRunning,
    async exportFile(createFile) {
      if (!requestAccess()) return false;
      return (await runTask(async () => shareFile(await createFile()))) ?? false;
    },
  };
}
