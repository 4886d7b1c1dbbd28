const SHAPING_TABLE_TAGS = ['GSUB', 'GPOS', 'kern'];

// The layout of the table directory, from the OpenType specification.
const TABLE_COUNT_OFFSET = 4;
const FIRST_RECORD_OFFSET = 12;
const RECORD_BYTE_COUNT = 16;
const TAG_BYTE_COUNT = 4;

/**
 * Returns a copy of a TrueType font whose directory omits ligatures and kerning. Composed Latin and
 * Cyrillic text needs neither, and applying them takes about half the time of an export. pdfmake's
 * fontFeatures option is no alternative, because it disables PDFKit's layout cache.
 */
export function removeShapingTables(fontBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(fontBytes);
  const view = new DataView(bytes.buffer);
  const records = Array.from({ length: view.getUint16(TABLE_COUNT_OFFSET) }, (_, index) => {
    const offset = FIRST_RECORD_OFFSET + index * RECORD_BYTE_COUNT;
    return fontBytes.subarray(offset, offset + RECORD_BYTE_COUNT);
  });
  const keptRecords = records.filter(
    record =>
      !SHAPING_TABLE_TAGS.includes(String.fromCharCode(...record.subarray(0, TAG_BYTE_COUNT))),
  );
  view.setUint16(TABLE_COUNT_OFFSET, keptRecords.length);
  keptRecords.forEach((record, index) =>
    bytes.set(record, FIRST_RECORD_OFFSET + index * RECORD_BYTE_COUNT),
  );
  return bytes;
}
