import './finalizationRegistryPolyfill';
import { PDF } from '@libpdf/core';
import { groupCharacters } from '../../domain/pdf/groupCharacters';
import type { PageGeometry } from '../../domain/pdf/pageGeometry';
import type { ReportProgress } from '../../domain/pdf/pdfLimits';
import type { RecognizedLine } from '../../domain/scanning/recognizedText';

/** Returns the words in the content of each page of an unencrypted file. */
export async function extractPageLines(
  bytes: Uint8Array,
  geometries: readonly PageGeometry[],
  reportProgress?: ReportProgress,
): Promise<RecognizedLine[][]> {
  const pdf = await PDF.load(bytes);
  const linesByPage: RecognizedLine[][] = [];
  for (const [pageIndex, geometry] of geometries.entries()) {
    await reportProgress?.(pageIndex, geometries.length);
    // The library's own lines interleave columns and split rotated text into single letters.
    const characters = (pdf.getPage(pageIndex)?.extractText().lines ?? [])
      .flatMap(line => line.spans)
      .flatMap(span => span.chars)
      // A fractional index marks a space that the library inferred from its lines.
      .filter(character => Number.isInteger(character.sequenceIndex))
      .sort((first, second) => (first.sequenceIndex ?? 0) - (second.sequenceIndex ?? 0));
    linesByPage.push(groupCharacters(characters, geometry));
  }
  return linesByPage;
}
