import type { AppDatabase } from '../database/AppDatabase';
import { type Change, saveRows } from '../database/changes';
import { getSenderProfile, senderProfileTable } from '../database/contacts';
import { conversationsTable, stopInterruptedMessages } from '../database/conversations';
import type { Identified, Table } from '../database/defineTable';
import { DOCUMENTS_DIRECTORY, documentsTable, getDocumentDirectory } from '../database/documents';
import { InvalidZipError } from '../formats/zip/zipFormat';
import type { CorePorts } from '../ports/CorePorts';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';
import type { ArchiveFailure } from './archiveFormat';
import { ArchiveReader, InvalidArchiveError } from './ArchiveReader';
import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressOptions,
} from './createProgressTracker';
import { getDocumentIdOfPath, isDocumentPath } from './documentPaths';
import { mergeSenderProfiles } from './mergeSenderProfiles';
import { selectNewRows } from './selectNewRows';
import { USER_TABLES } from './userTables';

const STAGING_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
const COUNTED_TABLES: readonly Table[] = [conversationsTable, documentsTable];

type ImportDependencies = Pick<CorePorts, 'device' | 'fileSystem'> & { database: AppDatabase };

interface ImportContext extends ImportDependencies {
  reader: ArchiveReader;
  advanceProgress: AdvanceProgress;
}

/** Counts conversations and documents. */
interface ImportCounts {
  addedCount: number;
  skippedCount: number;
}

export type ImportResult = ({ code: 'imported' } & ImportCounts) | ArchiveFailure;

/**
 * Adds the content of the archive at archivePath; stored items stay as they are. Nothing changes
 * until every row and every new file has been read and verified.
 */
export async function importArchive(
  dependencies: ImportDependencies,
  archivePath: string,
  progressOptions: ProgressOptions = {},
): Promise<ImportResult> {
  const { device, fileSystem } = dependencies;
  try {
    const reader = await ArchiveReader.openSource({
      byteCount: (await fileSystem.getFileSize(archivePath)) ?? 0,
      readRange: (offset, byteCount) => fileSystem.readRange(archivePath, offset, byteCount),
    });
    const requiredByteCount = reader.getContentByteCount();
    if (requiredByteCount > (await device.getFreeStorageBytes())) {
      return { code: 'insufficient-storage', requiredByteCount };
    }
    const advanceProgress = createProgressTracker(requiredByteCount, progressOptions);
    const context = { ...dependencies, reader, advanceProgress };
    const { changes, counts } = await readChanges(context);
    await commitImport(context, changes, await stageNewFiles(context));
    return { code: 'imported', ...counts };
  } catch (error) {
    if (error instanceof InvalidArchiveError) return { code: error.code };
    if (error instanceof InvalidZipError) return { code: 'damaged' };
    throw error;
  } finally {
    await fileSystem.removePath(STAGING_DIRECTORY);
  }
}

async function readChanges(context: ImportContext) {
  const { database, reader, advanceProgress } = context;
  const changes: Change[] = [];
  const counts: ImportCounts = { addedCount: 0, skippedCount: 0 };
  for (const table of USER_TABLES) {
    if (table === senderProfileTable) {
      changes.push(await readSenderProfileChange(context));
      continue;
    }
    const rows = await reader.readRows(table, advanceProgress);
    if (!rows.every(hasSafePaths)) {
      throw new InvalidArchiveError('damaged', `Unsafe id or filePath in table=${table.name}`);
    }
    const newRows = await selectNewRows(database, table, rows);
    changes.push(saveRows(table, newRows));
    if (COUNTED_TABLES.includes(table)) {
      counts.addedCount += newRows.length;
      counts.skippedCount += rows.length - newRows.length;
    }
  }
  return { changes, counts };
}

async function readSenderProfileChange({ database, reader, advanceProgress }: ImportContext) {
  const storedProfile = await getSenderProfile(database);
  const rows = await reader.readRows(senderProfileTable, advanceProgress);
  return saveRows(
    senderProfileTable,
    rows.map(({ id, profile }) => ({ id, profile: mergeSenderProfiles(storedProfile, profile) })),
  );
}

/** A row with a filePath is later turned into paths that the app reads, shares and removes. */
function hasSafePaths(row: Identified): boolean {
  if (!('filePath' in row)) return true;
  const isFilePathSafe = !row.filePath || isDocumentPath(String(row.filePath));
  return isFilePathSafe && isDocumentPath(getDocumentDirectory(row.id));
}

/** Extracts the files to add into STAGING_DIRECTORY and returns their final paths. */
async function stageNewFiles(context: ImportContext): Promise<string[]> {
  const { database, fileSystem, reader, advanceProgress } = context;
  const storedDocumentIds = new Set(await database.findIds(documentsTable));
  const storedPaths = new Set(await fileSystem.listFiles(DOCUMENTS_DIRECTORY));
  const newPaths = [...new Set(reader.manifest.filePaths)].filter(
    path => !storedPaths.has(path) && !storedDocumentIds.has(getDocumentIdOfPath(path)),
  );
  for (const path of newPaths) {
    await fileSystem.writeFile(getStagingPath(path), '');
    await reader.extractEntry(path, async chunk => {
      await fileSystem.appendBytes(getStagingPath(path), chunk);
      advanceProgress(chunk.length);
    });
  }
  return newPaths;
}

/** Files precede rows, so that a kill leaves no document without its files. */
async function commitImport(
  { database, fileSystem }: ImportContext,
  changes: readonly Change[],
  filePaths: readonly string[],
): Promise<void> {
  try {
    for (const path of filePaths) await fileSystem.moveFile(getStagingPath(path), path);
    await database.applyChanges(...changes);
  } catch (error) {
    for (const path of filePaths) await fileSystem.removePath(path);
    throw error;
  }
  // An answer can have been exported while it was being generated.
  await stopInterruptedMessages(database);
}

function getStagingPath(path: string): string {
  return `${STAGING_DIRECTORY}/${path}`;
}
