import { concatBytes } from '../zip/concatBytes';
import { extractZipEntry } from '../zip/extractZipEntry';
import { readZipEntries } from '../zip/readZipEntries';
import type { ZipSource } from '../zip/ZipSource';

export interface UnzipFailure {
  error: 'password-protected' | 'unsupported-format' | 'too-large';
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** A compound file holds either an encrypted XLSX or PPTX, or the older XLS or PPT format. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The name of a stream in an encrypted file, in UTF-16 ([MS-OFFCRYPTO] 2.3.4.4). */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].flatMap(character => [
  character.charCodeAt(0),
  0,
]);

function hasBytesAt(bytes: Uint8Array, offset: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

export function hasOfficeSignature(bytes: Uint8Array): boolean {
  return hasBytesAt(bytes, 0, ZIP_SIGNATURE) || hasBytesAt(bytes, 0, COMPOUND_FILE_SIGNATURE);
}

function isEncrypted(bytes: Uint8Array): boolean {
  const firstByte = ENCRYPTED_STREAM_NAME[0] ?? 0;
  for (
    let offset = bytes.indexOf(firstByte);
    offset >= 0;
    offset = bytes.indexOf(firstByte, offset + 1)
  ) {
    if (hasBytesAt(bytes, offset, ENCRYPTED_STREAM_NAME)) return true;
  }
  return false;
}

/** Checks the declared size of the included parts before it inflates anything. Throws InvalidZipError. */
export async function unzipParts(
  bytes: Uint8Array,
  maxByteCount: number,
  isIncluded: (path: string) => boolean = () => true,
): Promise<ReadonlyMap<string, Uint8Array> | UnzipFailure> {
  if (hasBytesAt(bytes, 0, COMPOUND_FILE_SIGNATURE)) {
    return { error: isEncrypted(bytes) ? 'password-protected' : 'unsupported-format' };
  }
  const source: ZipSource = {
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
  const entries = (await readZipEntries(source)).filter(
    ({ name }) => !name.endsWith('/') && isIncluded(name),
  );
  if (entries.reduce((sum, entry) => sum + entry.byteCount, 0) > maxByteCount)
    return { error: 'too-large' };

  const parts = new Map<string, Uint8Array>();
  for (const entry of entries) {
    const chunks: Uint8Array[] = [];
    await extractZipEntry(source, entry, async chunk => void chunks.push(chunk));
    parts.set(entry.name.replace(/\\/g, '/'), concatBytes(chunks));
  }
  return parts;
}
