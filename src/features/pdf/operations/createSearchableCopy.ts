import { type PdfServices, recognizePdfPage } from '../../../common/pdf/pageImages';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import { intersectRectangles } from '../../../domain/pdf/pageGeometry';
import type { ReportProgress } from '../../../domain/pdf/pdfLimits';
import {
  joinLines,
  MIN_TEXT_PAGE_WORD_COUNT,
  type RecognitionScript,
} from '../../../domain/scanning/recognizedText';
import { loadPdf, savePdf } from '../../../formats/pdfEditing/pdfFile';
import { createTextLayerDrawer } from '../../../formats/pdfEditing/textLayer';
import type { PdfCopy } from './editPdf';
import { readPdfLines } from './readPdfLines';

/** Adds invisible text to the scanned pages of source, with one page image at a time. */
export async function createSearchableCopy(
  services: PdfServices,
  source: OpenedPdf,
  script: RecognitionScript,
  reportProgress?: ReportProgress,
): Promise<PdfCopy> {
  const linesByPage = await readPdfLines(services.fileSystem, source, reportProgress);
  const pdf = await loadPdf(await services.fileSystem.readBytes(source.path));
  const drawTextLayer = await createTextLayerDrawer(pdf);
  const pageTexts = [...source.pageTexts];
  let hasNewText = false;

  for (const [pageIndex, size] of source.pageSizes.entries()) {
    const existingLines = linesByPage[pageIndex] ?? [];
    const existingWords = existingLines.flat();
    if (existingWords.length >= MIN_TEXT_PAGE_WORD_COUNT) continue;
    await reportProgress?.(pageIndex, source.pageSizes.length);
    const newLines = (
      await recognizePdfPage(services, { path: source.renderPath, pageIndex, size }, script)
    )
      .map(words =>
        words.filter(({ box }) => !existingWords.some(word => intersectRectangles(word.box, box))),
      )
      .filter(words => words.length > 0);
    if (newLines.length === 0) continue;
    drawTextLayer(pdf.getPage(pageIndex), newLines);
    pageTexts[pageIndex] = joinLines([...newLines, ...existingLines]);
    hasNewText = true;
  }
  return hasNewText ? { bytes: await savePdf(pdf), pageTexts } : { error: 'no-new-text' };
}
