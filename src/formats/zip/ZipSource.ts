import { InvalidZipError } from './zipFormat';

/** Random access to a ZIP file that may be too large for memory. */
export interface ZipSource {
  byteCount: number;
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export async function readExactRange(
  source: ZipSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > source.byteCount) {
    throw new InvalidZipError(`offset=${offset} with byteCount=${byteCount} is outside the file`);
  }
  return source.readRange(offset, byteCount);
}

/** Reads a little-endian unsigned integer of byteCount bytes. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) {
    throw new InvalidZipError(`offset=${offset} is outside a record of ${bytes.length} bytes`);
  }
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

export function assertSignature(record: Uint8Array, expectedSignature: number): void {
  const signature = readUint(record, 0, 4);
  if (signature !== expectedSignature) {
    throw new InvalidZipError(`Expected signature=${expectedSignature}, received ${signature}`);
  }
}
