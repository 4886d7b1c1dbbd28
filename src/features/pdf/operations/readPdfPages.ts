import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { ReportProgress } from '../../../domain/pdf/pdfLimits';
import type { RecognizedLine } from '../../../domain/scanning/recognizedText';
import { loadPdf } from '../../../formats/pdfEditing/pdfFile';
import { type PdfContent, readPdfContent } from '../../../formats/pdfEditing/readPdfContent';
import type { FileSystem } from '../../../ports/FileSystem';

export async function readPdfPages(
  fileSystem: FileSystem,
  path: string,
): Promise<PdfContent['pages']> {
  const bytes = await fileSystem.readBytes(path);
  return (await readPdfContent(await loadPdf(bytes), bytes)).pages;
}

/** Returns the words that each page of source contains as text, with their boxes. */
export async function readPdfLines(
  fileSystem: FileSystem,
  source: OpenedPdf,
  reportProgress?: ReportProgress,
): Promise<RecognizedLine[][]> {
  const pages = await readPdfPages(fileSystem, source.renderPath);
  const linesByPage: RecognizedLine[][] = [];
  for (const [pageIndex, page] of pages.entries()) {
    await reportProgress?.(pageIndex, pages.length);
    linesByPage.push(page.readLines());
  }
  return linesByPage;
}
