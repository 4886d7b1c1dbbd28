import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import DeviceInfo from 'react-native-device-info';
import { fromByteArray } from 'react-native-quick-base64';
import { type FileSystem, TEMPORARY_DIRECTORY } from '../ports/FileSystem';
import { systemModule } from './systemModule';

const { fs } = BlobUtil;
const IS_IOS = Platform.OS === 'ios';
// excludeFromBackupKey does not URL-encode, which rules out "Library/Application Support".
const DATA_DIRECTORY = `${IS_IOS ? fs.dirs.LibraryDir : fs.dirs.DocumentDir}/data`;
const CACHE_DIRECTORIES = IS_IOS
  ? [fs.dirs.CacheDir, `${fs.dirs.LibraryDir}/../tmp`]
  : [fs.dirs.CacheDir];

function getAbsolutePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

export function getNativeFileUri(path: string): string {
  return `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    // mkdir rejects for a directory that exists.
    if (!(await fs.isDir(absolutePath))) throw error;
  }
}

/** Creates the parent directory of path and returns the absolute path. */
export async function prepareDestination(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await createDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

async function removeAbsolutePath(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

async function listFiles(directory: string): Promise<string[]> {
  if (!(await fs.isDir(getAbsolutePath(directory)))) return [];
  const paths: string[] = [];
  for (const { filename, type } of await fs.lstat(getAbsolutePath(directory))) {
    const path = `${directory}/${filename}`;
    paths.push(...(type === 'directory' ? await listFiles(path) : [path]));
  }
  return paths;
}

async function clearCacheDirectory(absolutePath: string): Promise<void> {
  // The entry named after the bundle id holds iOS's compiled Metal shaders and Vision models, which
  // would otherwise be compiled again after every launch.
  const names = (await fs.ls(absolutePath)).filter(name => name !== DeviceInfo.getBundleId());
  // iOS keeps entries of its own here that an app may not remove.
  await Promise.allSettled(names.map(name => fs.unlink(`${absolutePath}/${name}`)));
}

/** Bytes are read through expo-file-system, since blob-util has no read at a 64-bit offset. */
export const nativeFileSystem: FileSystem = {
  async prepareDataDirectory() {
    await createDirectory(DATA_DIRECTORY);
    // Android's exclusion is declared in the manifest.
    if (IS_IOS) await BlobUtil.ios.excludeFromBackupKey(DATA_DIRECTORY);
  },
  getAbsolutePath,
  getFileUri: path => Promise.resolve(getNativeFileUri(path)),
  async getFileSize(path) {
    if (!(await fs.exists(getAbsolutePath(path)))) return null;
    return (await fs.stat(getAbsolutePath(path))).size;
  },
  listFiles,
  readBytes: path => new File(getNativeFileUri(path)).bytes(),
  async readRange(path, offset, byteCount) {
    const handle = new File(getNativeFileUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  readText: path => new File(getNativeFileUri(path)).text(),
  async writeFile(path, content) {
    if (typeof content === 'string') await fs.writeFile(getAbsolutePath(path), content, 'utf8');
    else await fs.writeFile(getAbsolutePath(path), fromByteArray(content), 'base64');
  },
  async appendBytes(path, bytes) {
    await fs.appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64');
  },
  async copyFile(sourcePath, destinationPath) {
    // cp fails on iOS if the destination exists.
    await removeAbsolutePath(getAbsolutePath(destinationPath));
    await fs.cp(getAbsolutePath(sourcePath), await prepareDestination(destinationPath));
  },
  async moveFile(sourcePath, destinationPath) {
    await systemModule.renameFile(
      getAbsolutePath(sourcePath),
      await prepareDestination(destinationPath),
    );
  },
  removePath: path => removeAbsolutePath(getAbsolutePath(path)),
  async clearTemporaryFiles() {
    await removeAbsolutePath(getAbsolutePath(TEMPORARY_DIRECTORY));
    await Promise.allSettled(CACHE_DIRECTORIES.map(clearCacheDirectory));
  },
};
