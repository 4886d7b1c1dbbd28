import { removeExtension } from '../../domain/fileTypes';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import { joinLines } from '../../domain/scanning/recognizedText';
import type { PickedFile } from '../../ports/SystemActions';
import { type PdfServices, recognizePdfPage, runWithTemporaryPdf } from '../pdf/pageImages';
import { type PickedPdfOptions, readPickedPdf } from '../pdf/readPickedPdf';
import { storePdfDocument } from '../pdf/storePdfDocument';

/** Recognition takes seconds a page. A longer scan is left to the tool "Make searchable". */
const MAX_RECOGNIZED_PAGE_COUNT = 20;

export interface PdfImportOptions extends PickedPdfOptions {
  /** Whether pages without text are recognized for the document's body. The default is true. */
  shouldRecognizeText?: boolean;
}

/**
 * Stores a picked PDF in Files, with its text as the body. An encrypted file is stored decrypted,
 * which the caller must tell the user: screens call usePdfImport, which does.
 */
export async function importPdfDocument(
  services: PdfServices,
  file: PickedFile,
  { shouldRecognizeText = true, ...options }: PdfImportOptions = {},
): Promise<{ documentId: string; wasEncrypted: boolean } | PdfFailure> {
  const pdf = await readPickedPdf(services.fileSystem, file, options);
  if ('error' in pdf) return pdf;

  const pageTexts: string[] = [];
  for (const [pageIndex, page] of pdf.pages.entries()) {
    await options.reportProgress?.(pageIndex, pdf.pages.length);
    pageTexts.push(joinLines(page.readLines()));
  }
  const imagePages = pdf.pages.flatMap(({ size }, pageIndex) =>
    pageTexts[pageIndex] === '' ? { size, pageIndex } : [],
  );
  if (
    shouldRecognizeText &&
    imagePages.length > 0 &&
    imagePages.length <= MAX_RECOGNIZED_PAGE_COUNT
  ) {
    await runWithTemporaryPdf(services, pdf.flattenedBytes, async path => {
      for (const [index, page] of imagePages.entries()) {
        await options.reportProgress?.(index, imagePages.length);
        pageTexts[page.pageIndex] = joinLines(
          await recognizePdfPage(services, { path, ...page }, 'latin'),
        );
      }
    });
  }
  await options.reportProgress?.(pageTexts.length, pageTexts.length);
  const documentId = await storePdfDocument(services, removeExtension(file.name), {
    bytes: pdf.bytes,
    pageTexts,
  });
  return { documentId, wasEncrypted: pdf.wasEncrypted };
}
