import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { Identified, Table } from '../database/defineTable';
import { schema } from '../database/schema';
import { concatBytes } from '../formats/zip/concatBytes';
import { extractZipEntry, extractZipText } from '../formats/zip/extractZipEntry';
import { hasZipSignature, readZipEntries } from '../formats/zip/readZipEntries';
import type { ZipEntry } from '../formats/zip/zipFormat';
import type { ZipSource } from '../formats/zip/ZipSource';
import type { WriteChunk } from '../formats/zip/ZipWriter';
import {
  ARCHIVE_FORMAT_VERSION,
  getTableEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
} from './archiveFormat';
import { isDocumentPath } from './documentPaths';
import { USER_TABLES } from './userTables';

const MAX_MANIFEST_BYTE_COUNT = 64 * 1024 * 1024;
const LINE_FEED = 0x0a;

type RefusalCode = 'damaged' | 'foreign' | 'newer';

export class InvalidArchiveError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

/** Reads and validates an archive. Every method throws InvalidArchiveError or InvalidZipError. */
export class ArchiveReader {
  private constructor(
    private readonly source: ZipSource,
    private readonly entryByName: Map<string, ZipEntry>,
    readonly manifest: Manifest,
  ) {}

  static async openSource(source: ZipSource): Promise<ArchiveReader> {
    if (!(await hasZipSignature(source))) {
      throw new InvalidArchiveError('foreign', 'The file has no ZIP signature');
    }
    const entries = await readZipEntries(source);
    const manifestEntry = findManifestEntry(entries);
    const manifest = parseManifest(await extractZipText(source, manifestEntry));
    if (entries.some(entry => entry.name.split(/[/\\]/).includes('..'))) {
      throw new InvalidArchiveError('damaged', 'An entry name contains the segment ".."');
    }
    const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
    const entryByName = new Map(
      entries
        .filter(entry => entry.name.startsWith(rootPrefix))
        .map(entry => [entry.name.slice(rootPrefix.length), entry]),
    );
    return new ArchiveReader(source, entryByName, manifest);
  }

  /** Returns the uncompressed size of the rows and files. */
  getContentByteCount(): number {
    const { rowCounts, filePaths } = this.manifest;
    const names = [...Object.keys(rowCounts).map(getTableEntryName), ...filePaths];
    return names.reduce((sum, name) => sum + this.getEntry(name).byteCount, 0);
  }

  extractEntry(name: string, writeChunk: WriteChunk): Promise<void> {
    return extractZipEntry(this.source, this.getEntry(name), writeChunk);
  }

  /** Returns no rows for a table that was added after the archive was written. */
  async readRows<Row extends Identified>(
    table: Table<Row>,
    onBytesRead: (byteCount: number) => void,
  ): Promise<Row[]> {
    const expectedRowCount = this.manifest.rowCounts[table.name];
    if (expectedRowCount === undefined) return [];
    const rows: Row[] = [];
    let incompleteLine: Uint8Array = new Uint8Array();
    await this.extractEntry(getTableEntryName(table.name), async chunk => {
      const bytes = concatBytes([incompleteLine, chunk]);
      const linesEnd = bytes.lastIndexOf(LINE_FEED) + 1;
      const lines = strFromU8(bytes.subarray(0, linesEnd)).split('\n').slice(0, -1);
      for (const line of lines) rows.push(parseJson(line, table.rowSchema, 'damaged'));
      incompleteLine = bytes.subarray(linesEnd);
      onBytesRead(chunk.length);
    });
    if (rows.length !== expectedRowCount) {
      const message = `Expected ${expectedRowCount} rows in table=${table.name}, found ${rows.length}`;
      throw new InvalidArchiveError('damaged', message);
    }
    return rows;
  }

  private getEntry(name: string): ZipEntry {
    const entry = this.entryByName.get(name);
    if (!entry) throw new InvalidArchiveError('damaged', 'An entry of the manifest is missing');
    return entry;
  }
}

/** An archive that was unpacked and packed again has its entries inside one directory. */
function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const entry =
    entries.find(({ name }) => name === MANIFEST_ENTRY_NAME) ??
    entries.find(({ name }) => name.slice(name.indexOf('/') + 1) === MANIFEST_ENTRY_NAME);
  if (!entry || entry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new InvalidArchiveError('foreign', `${MANIFEST_ENTRY_NAME} is missing or too large`);
  }
  return entry;
}

function parseManifest(json: string): Manifest {
  const { formatVersion, schemaVersion } = parseJson(json, manifestHeaderSchema, 'foreign');
  if (formatVersion > ARCHIVE_FORMAT_VERSION || schemaVersion > schema.version) {
    const message = `Unsupported formatVersion=${formatVersion} or schemaVersion=${schemaVersion}`;
    throw new InvalidArchiveError('newer', message);
  }
  const manifest = parseJson(json, manifestSchema, 'damaged');
  const isUserTable = (name: string) => USER_TABLES.some(table => table.name === name);
  if (!Object.keys(manifest.rowCounts).every(isUserTable)) {
    throw new InvalidArchiveError('damaged', 'rowCounts names a table that is not a user table');
  }
  if (!manifest.filePaths.every(isDocumentPath)) {
    throw new InvalidArchiveError('damaged', 'filePaths leaves the documents directory');
  }
  return manifest;
}

function parseJson<Value>(json: string, valueSchema: z.ZodType<Value>, code: RefusalCode): Value {
  try {
    return valueSchema.parse(JSON.parse(json));
  } catch {
    // The parser's message is dropped, because it can quote user text.
    throw new InvalidArchiveError(code, 'A JSON value is malformed or does not match its schema');
  }
}
