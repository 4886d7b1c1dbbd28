import { existsSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type FileSystem, TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';

/** The file system of tests, benchmarks and evaluations. */
export function createNodeFileSystem(dataDirectory: string): FileSystem {
  const getAbsolutePath = (path: string) => join(dataDirectory, path);
  const removePath = (path: string) =>
    fs.rm(getAbsolutePath(path), { recursive: true, force: true });

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  return {
    async prepareDataDirectory() {
      await fs.mkdir(dataDirectory, { recursive: true });
    },
    getAbsolutePath,
    getFileUri: async path => pathToFileURL(getAbsolutePath(path)).href,
    getFileSize: async path =>
      statSync(getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null,
    async listFiles(directory) {
      if (!existsSync(getAbsolutePath(directory))) return [];
      const entries = await fs.readdir(getAbsolutePath(directory), {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter(entry => entry.isFile())
        .map(entry => relative(dataDirectory, join(entry.parentPath, entry.name)));
    },
    readBytes: async path => new Uint8Array(await fs.readFile(getAbsolutePath(path))),
    async readRange(path, offset, byteCount) {
      const handle = await fs.open(getAbsolutePath(path));
      try {
        const { buffer, bytesRead } = await handle.read(
          new Uint8Array(byteCount),
          0,
          byteCount,
          offset,
        );
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    readText: path => fs.readFile(getAbsolutePath(path), 'utf8'),
    writeFile: async (path, content) => fs.writeFile(await prepareDestination(path), content),
    appendBytes: async (path, bytes) => fs.appendFile(await prepareDestination(path), bytes),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFile(getAbsolutePath(sourcePath), await prepareDestination(destinationPath)),
    moveFile: async (sourcePath, destinationPath) =>
      fs.rename(getAbsolutePath(sourcePath), await prepareDestination(destinationPath)),
    removePath,
    clearTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),
  };
}
