import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { ReportProgress } from '../../../domain/pdf/pdfLimits';
import type { RecognizedLine } from '../../../domain/scanning/recognizedText';
import { loadPdf } from '../../../formats/pdfEditing/pdfFile';
import { readPdfContent } from '../../../formats/pdfEditing/readPdfContent';
import type { FileSystem } from '../../../ports/FileSystem';

/** Returns the words that each page of source contains as text, with their boxes. */
export async function readPdfLines(
  fileSystem: FileSystem,
  source: OpenedPdf,
  reportProgress?: ReportProgress,
): Promise<RecognizedLine[][]> {
  const bytes = await fileSystem.readBytes(source.renderPath);
  const { pages } = await readPdfContent(await loadPdf(bytes), bytes, reportProgress);
  return pages.map(page => page.lines);
}
