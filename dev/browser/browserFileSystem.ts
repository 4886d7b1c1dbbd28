import { type FileSystem, TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';

async function getDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function resolvePath(path: string, create = false) {
  const names = path.split('/');
  return { parent: await getDirectory(names.slice(0, -1), create), name: names.at(-1) ?? '' };
}

async function getFile(path: string): Promise<File> {
  const { parent, name } = await resolvePath(path);
  return (await parent.getFileHandle(name)).getFile();
}

async function writeContent(path: string, content: Blob | Uint8Array | string, isAppend = false) {
  const { parent, name } = await resolvePath(path, true);
  const handle = await parent.getFileHandle(name, { create: true });
  const stream = await handle.createWritable({ keepExistingData: isAppend });
  if (isAppend) await stream.seek((await handle.getFile()).size);
  await stream.write(content instanceof Uint8Array ? new Uint8Array(content) : content);
  await stream.close();
}

/** Resolves to null if the operation fails because its path does not exist. */
async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const directory = await ignoreMissingPath(getDirectory(directoryPath.split('/')));
  const paths: string[] = [];
  for await (const { name, kind } of directory?.values() ?? []) {
    const path = `${directoryPath}/${name}`;
    paths.push(...(kind === 'directory' ? await listFiles(path) : [path]));
  }
  return paths;
}

async function removePath(path: string): Promise<void> {
  await ignoreMissingPath(
    resolvePath(path).then(({ parent, name }) => parent.removeEntry(name, { recursive: true })),
  );
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await writeContent(destinationPath, await getFile(sourcePath));
}

/** The origin private file system, which keeps the preview's files across reloads. */
export const browserFileSystem: FileSystem = {
  prepareDataDirectory: () => Promise.resolve(),
  getAbsolutePath: path => path,
  getFileUri: async path => URL.createObjectURL(await getFile(path)),
  getFileSize: async path => (await ignoreMissingPath(getFile(path)))?.size ?? null,
  listFiles,
  readBytes: async path => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  readRange: async (path, offset, byteCount) =>
    new Uint8Array(await (await getFile(path)).slice(offset, offset + byteCount).arrayBuffer()),
  readText: async path => (await getFile(path)).text(),
  writeFile: (path, content) => writeContent(path, content),
  appendBytes: (path, bytes) => writeContent(path, bytes, true),
  copyFile,
  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await removePath(sourcePath);
  },
  removePath,
  clearTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),
};
