import { strToU8 } from 'fflate';
import { concatBytes } from './concatBytes';
import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeEndRecords,
  encodeLocalHeader,
} from './encodeZipRecords';
import { updateCrc32 } from './updateCrc32';
import { CHUNK_BYTE_COUNT, MAX_UINT32, METHOD_STORED, type ZipEntry } from './zipFormat';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/**
 * Streams a ZIP file with uncompressed entries to writeOutput. fflate's writer is not used because
 * it lacks ZIP64: above 4 GiB or 65,535 entries it writes a corrupt file without an error.
 */
export class ZipWriter {
  private readonly entries: ZipEntry[] = [];
  private bufferedChunks: Uint8Array[] = [];
  private bufferedByteCount = 0;

  /** offset is the number of bytes that the output already holds. */
  constructor(
    private readonly writeOutput: WriteChunk,
    private readonly modifiedAt: Date,
    private offset = 0,
  ) {}

  /** Adds an entry with the chunks that writeContent passes on. Calls must not overlap. */
  async addEntry(name: string, writeContent: (writeChunk: WriteChunk) => Promise<void>) {
    const entry: ZipEntry = {
      name,
      method: METHOD_STORED,
      crc32: 0,
      compressedByteCount: 0,
      byteCount: 0,
      headerOffset: this.offset,
    };
    await this.writeBytes(encodeLocalHeader(entry, this.modifiedAt));
    await writeContent(chunk => {
      entry.crc32 = updateCrc32(entry.crc32, chunk);
      entry.byteCount += chunk.length;
      return this.writeBytes(chunk);
    });
    if (entry.byteCount >= MAX_UINT32) {
      throw new RangeError(`A ZIP entry must be below 4 GiB, received ${entry.byteCount} bytes`);
    }
    entry.compressedByteCount = entry.byteCount;
    await this.writeBytes(encodeDataDescriptor(entry));
    this.entries.push(entry);
  }

  addText(name: string, text: string): Promise<void> {
    return this.addEntry(name, writeChunk => writeChunk(strToU8(text)));
  }

  /** Writes the central directory, which completes the ZIP file. Returns its size in bytes. */
  async finishArchive(): Promise<number> {
    const { offset, entries } = this;
    for (const entry of entries) await this.writeBytes(encodeCentralHeader(entry, this.modifiedAt));
    const byteCount = this.offset - offset;
    await this.writeBytes(encodeEndRecords({ entryCount: entries.length, offset, byteCount }));
    await this.flushBuffer();
    return this.offset;
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    this.bufferedChunks.push(bytes);
    this.bufferedByteCount += bytes.length;
    this.offset += bytes.length;
    if (this.bufferedByteCount >= CHUNK_BYTE_COUNT) await this.flushBuffer();
  }

  private flushBuffer(): Promise<void> {
    const bytes = concatBytes(this.bufferedChunks);
    this.bufferedChunks = [];
    this.bufferedByteCount = 0;
    return this.writeOutput(bytes);
  }
}
