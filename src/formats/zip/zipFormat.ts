// Record layouts are those of PKWARE's APPNOTE.TXT, section 4.3. All integers are little-endian.
export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const ZIP64_END_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
export const END_SIGNATURE = 0x06054b50;
export const ZIP64_EXTRA_FIELD_ID = 1;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

/** A field with its maximum value says that the real value is in a ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

/** Bounds memory use, and the time for which one checksum step blocks the JavaScript thread. */
export const CHUNK_BYTE_COUNT = 512 * 1024;

export interface ZipEntry {
  name: string;
  method: number;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

/** The file is not a valid ZIP file, or an entry fails its size or CRC-32 check. */
export class InvalidZipError extends Error {}
