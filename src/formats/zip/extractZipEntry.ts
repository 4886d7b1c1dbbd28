import { Inflate, strFromU8 } from 'fflate';
import { concatBytes } from './concatBytes';
import { updateCrc32 } from './updateCrc32';
import {
  CHUNK_BYTE_COUNT,
  InvalidZipError,
  LOCAL_HEADER_SIGNATURE,
  METHOD_DEFLATED,
  METHOD_STORED,
  type ZipEntry,
} from './zipFormat';
import { assertSignature, readExactRange, readUint, type ZipSource } from './ZipSource';
import type { WriteChunk } from './ZipWriter';

const LOCAL_HEADER_BYTE_COUNT = 30;
/** Deflate expands by a factor of at most 1,032, so one such chunk yields at most 34 MB. */
const DEFLATED_CHUNK_BYTE_COUNT = 32 * 1024;

interface Decompressor {
  inputByteCount: number;
  decompressChunk(chunk: Uint8Array, isLast: boolean): Uint8Array;
}

/**
 * Streams the content of entry to writeChunk. Throws InvalidZipError if its size or CRC-32 differs
 * from the central directory, so the chunks are trustworthy only once the promise resolves.
 */
export async function extractZipEntry(
  source: ZipSource,
  entry: ZipEntry,
  writeChunk: WriteChunk,
): Promise<void> {
  const { inputByteCount, decompressChunk } = createDecompressor(entry.method);
  const startOffset = await readContentOffset(source, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  let crc32 = 0;
  let byteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += inputByteCount) {
    const chunkEnd = Math.min(offset + inputByteCount, endOffset);
    const input = await readExactRange(source, offset, chunkEnd - offset);
    const chunk = decompressChunk(input, chunkEnd === endOffset);
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) break;
    crc32 = updateCrc32(crc32, chunk);
    await writeChunk(chunk);
  }
  if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
    throw new InvalidZipError(`Size or CRC-32 mismatch at headerOffset=${entry.headerOffset}`);
  }
}

export async function extractZipText(source: ZipSource, entry: ZipEntry): Promise<string> {
  const chunks: Uint8Array[] = [];
  await extractZipEntry(source, entry, async chunk => void chunks.push(chunk));
  return strFromU8(concatBytes(chunks));
}

async function readContentOffset(source: ZipSource, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readExactRange(source, headerOffset, LOCAL_HEADER_BYTE_COUNT);
  assertSignature(header, LOCAL_HEADER_SIGNATURE);
  const nameByteCount = readUint(header, 26, 2);
  const extraByteCount = readUint(header, 28, 2);
  return headerOffset + LOCAL_HEADER_BYTE_COUNT + nameByteCount + extraByteCount;
}

function createDecompressor(method: number): Decompressor {
  if (method === METHOD_STORED) {
    return { inputByteCount: CHUNK_BYTE_COUNT, decompressChunk: chunk => chunk };
  }
  if (method !== METHOD_DEFLATED) throw new InvalidZipError(`Unsupported method=${method}`);
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate(chunk => outputChunks.push(chunk));
  return {
    inputByteCount: DEFLATED_CHUNK_BYTE_COUNT,
    decompressChunk(chunk, isLast) {
      try {
        inflate.push(chunk, isLast);
      } catch (error) {
        throw new InvalidZipError('Invalid deflate stream', { cause: error });
      }
      return concatBytes(outputChunks.splice(0));
    },
  };
}
