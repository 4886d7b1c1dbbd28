import type { PDFDocument } from '@cantoo/pdf-lib';
import { getDisplaySize } from '../../domain/pdf/pageGeometry';
import type { ReportProgress } from '../../domain/pdf/pdfLimits';
import type { Size } from '../../domain/scanning/geometry';
import type { RecognizedLine } from '../../domain/scanning/recognizedText';
import { createFlattenedFile } from './flattenAnnotations';
import { readPageGeometry } from './readPageGeometry';

export interface PdfContent {
  /** The file to render, with its annotations as page content. */
  flattenedBytes: Uint8Array;
  pages: { size: Size; lines: RecognizedLine[] }[];
}

/** Reads what the pages show, field values included. pdf is the loaded bytes, and is modified. */
export async function readPdfContent(
  pdf: PDFDocument,
  bytes: Uint8Array,
  reportProgress?: ReportProgress,
): Promise<PdfContent> {
  const geometries = pdf.getPages().map(readPageGeometry);
  const flattenedBytes = (await createFlattenedFile(pdf)) ?? bytes;
  const { extractPageLines } = await import('./extractPageLines');
  const linesByPage = await extractPageLines(flattenedBytes, geometries, reportProgress);
  return {
    flattenedBytes,
    pages: geometries.map((geometry, index) => ({
      size: getDisplaySize(geometry),
      lines: linesByPage[index] ?? [],
    })),
  };
}
