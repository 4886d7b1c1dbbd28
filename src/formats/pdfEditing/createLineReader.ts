import { PDF, type PdfDict, type PdfRef } from '@libpdf/core';
import { groupCharacters } from '../../domain/pdf/groupCharacters';
import type { PageGeometry } from '../../domain/pdf/pageGeometry';
import type { RecognizedLine } from '../../domain/scanning/recognizedText';

const FONT_PROGRAM_KEYS = ['FontFile', 'FontFile2', 'FontFile3'];

/** Returns a function that reads the words in the content of a page of an unencrypted file. */
export async function createLineReader(
  bytes: Uint8Array,
): Promise<(pageIndex: number, geometry: PageGeometry) => RecognizedLine[]> {
  const pdf = await PDF.load(bytes);
  return (pageIndex, geometry) => {
    // The library's own lines interleave columns and split rotated text into single letters.
    const characters = extractLines(pdf, pageIndex)
      .flatMap(line => line.spans)
      .flatMap(span => span.chars)
      // A fractional index marks a space that the library inferred from its lines.
      .filter(character => Number.isInteger(character.sequenceIndex))
      .sort((first, second) => (first.sequenceIndex ?? 0) - (second.sequenceIndex ?? 0));
    return groupCharacters(characters, geometry);
  };
}

function extractLines(pdf: PDF, pageIndex: number) {
  try {
    const page = pdf.getPage(pageIndex);
    if (!page) return [];
    removeFontPrograms(pdf, page.getResources());
    return page.extractText().lines;
  } catch {
    // A page whose content cannot be parsed counts as a picture, which recognition can still read.
    return [];
  }
}

/** The library would parse each program again for every page, only as a fallback for glyph widths. */
function removeFontPrograms(pdf: PDF, resources: PdfDict): void {
  const resolveRef = (ref: PdfRef) => pdf.getObject(ref);
  const fonts = resources.getDict('Font', resolveRef);
  for (const name of fonts?.keys() ?? []) {
    const font = fonts?.getDict(name.value, resolveRef);
    const descendantFont = font?.getArray('DescendantFonts', resolveRef)?.at(0, resolveRef);
    const descriptor = (descendantFont?.type === 'dict' ? descendantFont : font)?.getDict(
      'FontDescriptor',
      resolveRef,
    );
    for (const key of FONT_PROGRAM_KEYS) descriptor?.delete(key);
  }
}
