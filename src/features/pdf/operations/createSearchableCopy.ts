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
import { readPdfPages } from './readPdfPages';

/** Shorter results are mostly logos, rules and check boxes. */
const WORD_PATTERN = /[\p{L}\d]{3}/u;

/** Adds invisible text to the scanned pages of source, with one page image at a time. */
export async function createSearchableCopy(
  services: PdfServices,
  source: OpenedPdf,
  script: RecognitionScript,
  reportProgress?: ReportProgress,
): Promise<PdfCopy> {
  const pages = await readPdfPages(services.fileSystem, source.renderPath);
  const pdf = await loadPdf(await services.fileSystem.readBytes(source.path));
  const drawTextLayer = await createTextLayerDrawer(pdf);
  const pageTexts = [...source.pageTexts];
  let hasNewText = false;

  for (const [pageIndex, { size, readLines }] of pages.entries()) {
    await reportProgress?.(pageIndex, pages.length);
    const existingLines = readLines();
    const existingWords = existingLines.flat();
    if (existingWords.length >= MIN_TEXT_PAGE_WORD_COUNT) continue;
    const newLines = (
      await recognizePdfPage(services, { path: source.renderPath, pageIndex, size }, script)
    )
      .map(words =>
        words.filter(({ box }) => !existingWords.some(word => intersectRectangles(word.box, box))),
      )
      .filter(words => words.length > 0);
    const newWords = newLines.flat().filter(word => WORD_PATTERN.test(word.text));
    if (newWords.length <= existingWords.length) continue;
    drawTextLayer(pdf.getPage(pageIndex), newLines);
    pageTexts[pageIndex] = joinLines([...newLines, ...existingLines]);
    hasNewText = true;
  }
  return hasNewText ? { bytes: await savePdf(pdf), pageTexts } : { error: 'no-new-text' };
}
