import { Q } from '@nozbe/watermelondb';
import { strToU8 } from 'fflate';
import type { AppDatabase } from '../database/AppDatabase';
import type { Table } from '../database/defineTable';
import { DOCUMENTS_DIRECTORY } from '../database/documents';
import { schema } from '../database/schema';
import { toCalendarDate } from '../domain/calendarDate';
import { CHUNK_BYTE_COUNT } from '../formats/zip/zipFormat';
import { ZipWriter } from '../formats/zip/ZipWriter';
import type { CorePorts } from '../ports/CorePorts';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_FORMAT_VERSION,
  type ArchiveFailure,
  getTableEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from './archiveFormat';
import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressOptions,
} from './createProgressTracker';
import { USER_TABLES } from './userTables';
import { type TranscriptLabels, writeReadableTexts } from './writeReadableTexts';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export-all`;
const PAGE_ROW_COUNT = 50;
/** Weighs a row in the progress and in the storage check; its real size is unknown until read. */
const ESTIMATED_ROW_BYTE_COUNT = 2000;

type ExportDependencies = Pick<CorePorts, 'clock' | 'device' | 'fileSystem'> & {
  database: AppDatabase;
};

interface ExportContext extends ExportDependencies {
  writer: ZipWriter;
  labels: TranscriptLabels;
  filePaths: string[];
  advanceProgress: AdvanceProgress;
}

export type ExportResult = { code: 'exported'; path: string; byteCount: number } | ArchiveFailure;

/** Streams all user data into a temporary ZIP file, which replaces that of an earlier call. */
export async function exportArchive(
  dependencies: ExportDependencies,
  labels: TranscriptLabels,
  progressOptions: ProgressOptions = {},
): Promise<ExportResult> {
  const { clock, device, fileSystem } = dependencies;
  await fileSystem.removePath(EXPORT_DIRECTORY);
  const filePaths = await fileSystem.listFiles(DOCUMENTS_DIRECTORY);
  const requiredByteCount = await estimateByteCount(dependencies, filePaths);
  if (requiredByteCount > (await device.getFreeStorageBytes())) {
    return { code: 'insufficient-storage', requiredByteCount };
  }

  const createdAt = new Date(clock.getTimeMs());
  const path = `${EXPORT_DIRECTORY}/swiss-legal-ai-${toCalendarDate(createdAt)}.zip`;
  const writer = new ZipWriter(bytes => fileSystem.appendBytes(path, bytes), createdAt);
  const advanceProgress = createProgressTracker(requiredByteCount, progressOptions);
  try {
    await writeEntries({ ...dependencies, writer, labels, filePaths, advanceProgress });
    const byteCount = await writer.finishArchive();
    // A short write must not yield a backup that only turns out to be damaged on the next phone.
    const storedByteCount = await fileSystem.getFileSize(path);
    if (storedByteCount !== byteCount) {
      throw new Error(`Expected an archive of ${byteCount} bytes, found ${storedByteCount}`);
    }
    return { code: 'exported', path, byteCount };
  } catch (error) {
    await fileSystem.removePath(EXPORT_DIRECTORY);
    throw error;
  }
}

async function estimateByteCount(
  { database, fileSystem }: ExportDependencies,
  filePaths: readonly string[],
): Promise<number> {
  let byteCount = 0;
  for (const path of filePaths) byteCount += (await fileSystem.getFileSize(path)) ?? 0;
  for (const table of USER_TABLES) {
    byteCount += (await database.countRows(table)) * ESTIMATED_ROW_BYTE_COUNT;
  }
  return byteCount;
}

async function writeEntries(context: ExportContext): Promise<void> {
  const { clock, device, writer, filePaths, advanceProgress } = context;
  const rowCounts: Manifest['rowCounts'] = {};
  await writeReadableTexts({ ...context, onTextWritten: () => advanceProgress(0) });
  for (const table of USER_TABLES) rowCounts[table.name] = await writeTable(context, table);
  for (const path of filePaths) await writeFile(context, path);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    schemaVersion: schema.version,
    appVersion: device.getAppVersion(),
    createdAt: new Date(clock.getTimeMs()).toISOString(),
    rowCounts,
    filePaths,
  };
  await writer.addText(MANIFEST_ENTRY_NAME, JSON.stringify(manifest, null, 2));
}

/** Returns the number of rows written. */
async function writeTable(context: ExportContext, table: Table): Promise<number> {
  const { database, writer, advanceProgress } = context;
  const ids = await database.findIds(table);
  let rowCount = 0;
  await writer.addEntry(getTableEntryName(table.name), async writeChunk => {
    for (let startIndex = 0; startIndex < ids.length; startIndex += PAGE_ROW_COUNT) {
      const pageIds = ids.slice(startIndex, startIndex + PAGE_ROW_COUNT);
      const rows = await database.findRows(table, Q.where('id', Q.oneOf(pageIds)));
      for (const row of rows) await writeChunk(strToU8(`${JSON.stringify(row)}\n`));
      rowCount += rows.length;
      advanceProgress(pageIds.length * ESTIMATED_ROW_BYTE_COUNT);
    }
  });
  return rowCount;
}

function writeFile({ fileSystem, writer, advanceProgress }: ExportContext, path: string) {
  return writer.addEntry(path, async writeChunk => {
    const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
      await writeChunk(await fileSystem.readRange(path, offset, chunkByteCount));
      advanceProgress(chunkByteCount);
    }
  });
}
