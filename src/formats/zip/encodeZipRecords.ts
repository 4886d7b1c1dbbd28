import { strToU8 } from 'fflate';
import { concatBytes } from './concatBytes';
import {
  CENTRAL_HEADER_SIGNATURE,
  DATA_DESCRIPTOR_SIGNATURE,
  END_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_SIGNATURE,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR_SIGNATURE,
  type ZipEntry,
} from './zipFormat';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Info-ZIP's unzip decodes names as code page 437 unless the host system is Unix (3). */
const VERSION_MADE_BY = (3 << 8) | ZIP64_VERSION;
/** The Unix mode of a regular file, in the upper half of the external attributes. */
const FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
/** Bit 3: sizes and CRC-32 follow the data. Bit 11: the name is UTF-8. */
const FLAGS = (1 << 3) | (1 << 11);
const DOS_EPOCH_YEAR = 1980;

type Field = [byteCount: 2 | 4 | 8, value: number];

function encodeFields(...fields: Field[]): Uint8Array {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    for (let index = 0; index < byteCount; index += 1) {
      bytes.push(Math.floor(value / 256 ** index) % 256);
    }
  }
  return new Uint8Array(bytes);
}

/** Returns the fields from "version needed" to "extra field length", which both headers share. */
function getEntryFields(entry: ZipEntry, modifiedAt: Date, extraByteCount: number): Field[] {
  const year = Math.max(modifiedAt.getFullYear() - DOS_EPOCH_YEAR, 0);
  return [
    [2, entry.headerOffset >= MAX_UINT32 ? ZIP64_VERSION : BASE_VERSION],
    [2, FLAGS],
    [2, entry.method],
    [2, (modifiedAt.getHours() << 11) | (modifiedAt.getMinutes() << 5)],
    [2, (year << 9) | ((modifiedAt.getMonth() + 1) << 5) | modifiedAt.getDate()],
    [4, entry.crc32],
    [4, entry.compressedByteCount],
    [4, entry.byteCount],
    [2, strToU8(entry.name).length],
    [2, extraByteCount],
  ];
}

export function encodeLocalHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const header = encodeFields([4, LOCAL_HEADER_SIGNATURE], ...getEntryFields(entry, modifiedAt, 0));
  return concatBytes([header, strToU8(entry.name)]);
}

export function encodeDataDescriptor(entry: ZipEntry): Uint8Array {
  return encodeFields(
    [4, DATA_DESCRIPTOR_SIGNATURE],
    [4, entry.crc32],
    [4, entry.compressedByteCount],
    [4, entry.byteCount],
  );
}

export function encodeCentralHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const extraField =
    entry.headerOffset >= MAX_UINT32
      ? encodeFields([2, ZIP64_EXTRA_FIELD_ID], [2, 8], [8, entry.headerOffset])
      : new Uint8Array();
  const header = encodeFields(
    [4, CENTRAL_HEADER_SIGNATURE],
    [2, VERSION_MADE_BY],
    ...getEntryFields(entry, modifiedAt, extraField.length),
    [2, 0], // comment length
    [2, 0], // disk number
    [2, 0], // internal attributes
    [4, FILE_ATTRIBUTES],
    [4, Math.min(entry.headerOffset, MAX_UINT32)],
  );
  return concatBytes([header, strToU8(entry.name), extraField]);
}

export interface CentralDirectory {
  entryCount: number;
  offset: number;
  byteCount: number;
}

/** Returns the end record, preceded by the ZIP64 records if a value does not fit into it. */
export function encodeEndRecords(directory: CentralDirectory): Uint8Array {
  const entryCount = Math.min(directory.entryCount, MAX_UINT16);
  const offset = Math.min(directory.offset, MAX_UINT32);
  const endRecord = encodeFields(
    [4, END_SIGNATURE],
    [4, 0], // disk numbers
    [2, entryCount], // on this disk
    [2, entryCount],
    [4, directory.byteCount],
    [4, offset],
    [2, 0], // comment length
  );
  const needsZip64 = entryCount === MAX_UINT16 || offset === MAX_UINT32;
  return needsZip64 ? concatBytes([encodeZip64Records(directory), endRecord]) : endRecord;
}

function encodeZip64Records({ entryCount, offset, byteCount }: CentralDirectory): Uint8Array {
  return encodeFields(
    [4, ZIP64_END_SIGNATURE],
    [8, 44], // size of the remaining record
    [2, VERSION_MADE_BY],
    [2, ZIP64_VERSION],
    [8, 0], // disk numbers
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, byteCount],
    [8, offset],
    [4, ZIP64_LOCATOR_SIGNATURE],
    [4, 0], // disk number
    [8, offset + byteCount],
    [4, 1], // disk count
  );
}
