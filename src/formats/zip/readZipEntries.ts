import { strFromU8 } from 'fflate';
import {
  CENTRAL_HEADER_SIGNATURE,
  END_SIGNATURE,
  InvalidZipError,
  LOCAL_HEADER_SIGNATURE,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_SIGNATURE,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR_SIGNATURE,
  type ZipEntry,
} from './zipFormat';
import { assertSignature, readExactRange, readUint, type ZipSource } from './ZipSource';

const END_BYTE_COUNT = 22;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_END_BYTE_COUNT = 56;
const CENTRAL_HEADER_BYTE_COUNT = 46;
/** About 500,000 entries. */
const MAX_DIRECTORY_BYTE_COUNT = 64 * 1024 * 1024;
/** The order of the values in a ZIP64 extra field. */
const ZIP64_FIELD_NAMES = ['byteCount', 'compressedByteCount', 'headerOffset'] as const;

/** Distinguishes a truncated ZIP file from a file of another type. */
export async function hasZipSignature(source: ZipSource): Promise<boolean> {
  if (source.byteCount < 4) return false;
  return readUint(await readExactRange(source, 0, 4), 0, 4) === LOCAL_HEADER_SIGNATURE;
}

/** Reads the central directory. Throws InvalidZipError. */
export async function readZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateCentralDirectory(source);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new InvalidZipError(`Central directory byteCount=${byteCount} exceeds the limit`);
  }
  const entries: ZipEntry[] = [];
  let remainingBytes = await readExactRange(source, offset, byteCount);
  while (remainingBytes.length > 0) {
    const { entry, headerByteCount } = decodeCentralHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerByteCount);
  }
  return entries;
}

async function locateCentralDirectory(source: ZipSource) {
  // The end record is followed by a comment of at most MAX_UINT16 bytes.
  const maxTailByteCount = ZIP64_LOCATOR_BYTE_COUNT + END_BYTE_COUNT + MAX_UINT16;
  const tailByteCount = Math.min(source.byteCount, maxTailByteCount);
  const tail = await readExactRange(source, source.byteCount - tailByteCount, tailByteCount);
  let endOffset = tail.length - END_BYTE_COUNT;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw new InvalidZipError('The end of central directory record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
  if (locatorOffset < 0 || readUint(tail, locatorOffset, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      byteCount: readUint(tail, endOffset + 12, 4),
      offset: readUint(tail, endOffset + 16, 4),
    };
  }
  const recordOffset = readUint(tail, locatorOffset + 8, 8);
  const record = await readExactRange(source, recordOffset, ZIP64_END_BYTE_COUNT);
  assertSignature(record, ZIP64_END_SIGNATURE);
  return { byteCount: readUint(record, 40, 8), offset: readUint(record, 48, 8) };
}

function decodeCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
  assertSignature(bytes, CENTRAL_HEADER_SIGNATURE);
  const nameEnd = CENTRAL_HEADER_BYTE_COUNT + readUint(bytes, 28, 2);
  const extraEnd = nameEnd + readUint(bytes, 30, 2);
  const entry: ZipEntry = {
    name: strFromU8(bytes.subarray(CENTRAL_HEADER_BYTE_COUNT, nameEnd)),
    method: readUint(bytes, 10, 2),
    crc32: readUint(bytes, 16, 4),
    compressedByteCount: readUint(bytes, 20, 4),
    byteCount: readUint(bytes, 24, 4),
    headerOffset: readUint(bytes, 42, 4),
  };
  const overflowedNames = ZIP64_FIELD_NAMES.filter(name => entry[name] === MAX_UINT32);
  overflowedNames.forEach((name, index) => {
    entry[name] = readUint(findZip64Values(bytes.subarray(nameEnd, extraEnd)), index * 8, 8);
  });
  return { entry, headerByteCount: extraEnd + readUint(bytes, 32, 2) };
}

function findZip64Values(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + 4);
}
