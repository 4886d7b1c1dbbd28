import type { PDFDocument } from '@cantoo/pdf-lib';
import { getDisplaySize } from '../../domain/pdf/pageGeometry';
import type { Size } from '../../domain/scanning/geometry';
import type { RecognizedLine } from '../../domain/scanning/recognizedText';
import { createFlattenedFile } from './flattenAnnotations';
import { readPageGeometry } from './readPageGeometry';

export interface PdfContent {
  /** The file to render, with its annotations as page content. */
  flattenedBytes: Uint8Array;
  /** Lines are read on demand, since the word boxes of a long document would fill the memory. */
  pages: { size: Size; readLines: () => RecognizedLine[] }[];
}

/** Reads what the pages show, field values included. pdf is the loaded bytes, and is modified. */
export async function readPdfContent(pdf: PDFDocument, bytes: Uint8Array): Promise<PdfContent> {
  const geometries = pdf.getPages().map(readPageGeometry);
  const flattenedBytes = (await createFlattenedFile(pdf)) ?? bytes;
  const { createLineReader } = await import('./createLineReader');
  const readLines = await createLineReader(flattenedBytes);
  const pages = geometries.map((geometry, pageIndex) => ({
    size: getDisplaySize(geometry),
    readLines: () => readLines(pageIndex, geometry),
  }));
  return { flattenedBytes, pages };
}
