import { strFromU8, unzipSync } from 'fflate';

/** Returns one XML part of a DOCX file. */
export function readDocxXml(bytes: Uint8Array, partName = 'word/document.xml'): string {
  return strFromU8(unzipSync(bytes)[partName] ?? new Uint8Array());
}
