import { removeExtension } from '../../domain/fileTypes';
import type { PdfFailure, ReportProgress } from '../../domain/pdf/pdfLimits';
import { joinLines } from '../../domain/scanning/recognizedText';
import type { PickedFile } from '../../ports/SystemActions';
import { type PdfServices, recognizePdfPage, runWithTemporaryPdf } from '../pdf/pageImages';
import { type PickedPdf, type PickedPdfOptions, readPickedPdf } from '../pdf/readPickedPdf';
import { storePdfDocument } from '../pdf/storePdfDocument';

/** Recognition takes seconds a page. A longer scan is left to the tool "Make searchable". */
const MAX_RECOGNIZED_PAGE_COUNT = 20;
/** Extracting the text of more pages would noticeably delay the viewer. */
const MAX_UNDEFERRED_PAGE_COUNT = 10;

export interface PdfImportOptions extends PickedPdfOptions {
  /** Whether pages without text are recognized for the document's body. The default is true. */
  shouldRecognizeText?: boolean;
  /** Whether a long PDF is stored with an empty body. The caller must open it in the viewer, which fills the body. */
  canDeferText?: boolean;
}

/**
 * Stores a picked PDF in Files, with its text as the body. An encrypted file is stored decrypted,
 * which the caller must tell the user: screens call usePdfImport, which does.
 */
export async function importPdfDocument(
  services: PdfServices,
  file: PickedFile,
  { shouldRecognizeText = true, canDeferText = false, ...options }: PdfImportOptions = {},
): Promise<{ documentId: string; wasEncrypted: boolean } | PdfFailure> {
  const pdf = await readPickedPdf(services.fileSystem, file, options);
  if ('error' in pdf) return pdf;

  const { reportProgress } = options;
  const isTextDeferred = canDeferText && pdf.pages.length > MAX_UNDEFERRED_PAGE_COUNT;
  const extractedTexts = isTextDeferred ? [] : await extractPageTexts(pdf, reportProgress);
  const pageTexts = shouldRecognizeText
    ? await recognizeEmptyPages(services, pdf, extractedTexts, reportProgress)
    : extractedTexts;
  await reportProgress?.(pageTexts.length, pageTexts.length);
  const documentId = await storePdfDocument(services, removeExtension(file.name), {
    bytes: pdf.bytes,
    pageTexts,
  });
  return { documentId, wasEncrypted: pdf.wasEncrypted };
}

async function extractPageTexts(
  { pages }: PickedPdf,
  reportProgress?: ReportProgress,
): Promise<string[]> {
  const pageTexts: string[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    await reportProgress?.(pageIndex, pages.length);
    pageTexts.push(joinLines(page.readLines()));
  }
  return pageTexts;
}

/** Returns extractedTexts with each empty text replaced by the recognized text of its page. */
async function recognizeEmptyPages(
  services: PdfServices,
  pdf: PickedPdf,
  extractedTexts: readonly string[],
  reportProgress?: ReportProgress,
): Promise<string[]> {
  const pageTexts = [...extractedTexts];
  const imagePages = pdf.pages.flatMap(({ size }, pageIndex) =>
    pageTexts[pageIndex] === '' ? { size, pageIndex } : [],
  );
  if (imagePages.length === 0 || imagePages.length > MAX_RECOGNIZED_PAGE_COUNT) return pageTexts;
  await runWithTemporaryPdf(services, pdf.flattenedBytes, async path => {
    for (const [index, page] of imagePages.entries()) {
      await reportProgress?.(index, imagePages.length);
      pageTexts[page.pageIndex] = joinLines(
        await recognizePdfPage(services, { path, ...page }, 'latin'),
      );
    }
  });
  return pageTexts;
}
