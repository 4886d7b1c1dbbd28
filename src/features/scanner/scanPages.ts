import {
  getImageSize,
  type PdfServices,
  recognizeImage,
  runWithTemporaryPdf,
} from '../../common/pdf/pageImages';
import type { PickedPdf } from '../../common/pdf/readPickedPdf';
import { createDocument, documentsTable } from '../../database/documents';
import type { ReportProgress } from '../../domain/pdf/pdfLimits';
import {
  joinLines,
  MIN_TEXT_PAGE_WORD_COUNT,
  type RecognitionScript,
} from '../../domain/scanning/recognizedText';
import { type Scan, type ScanPage, updatePage } from '../../domain/scanning/scan';
import { type ImageFile, MAX_IMAGE_SIDE_LENGTH } from '../../ports/ScanningPorts';
import {
  ensureScanPdf,
  findScan,
  getPagePath,
  getScan,
  updateScan,
} from '../../common/pdf/scanStorage';

/** title and script apply if the scan does not exist yet. */
export interface ScanTarget {
  documentId: string;
  title: string;
  script: RecognitionScript;
}

/** Moves image into the document's directory and calls savePage. A failure leaves no orphan. */
async function storePageImage(
  { cryptography, database, fileSystem }: PdfServices,
  documentId: string,
  { path, width, height }: ImageFile,
  savePage: (page: Omit<ScanPage, 'correctedText'>) => Promise<void>,
): Promise<void> {
  const page = { fileName: `${cryptography.createUuid()}.jpg`, width, height, lines: null };
  await fileSystem.moveFile(path, getPagePath(documentId, page));
  try {
    await savePage(page);
  } catch (error) {
    // savePage can also fail after its transaction, while it removes outdated files.
    const storedPages = (await findScan(database, documentId))?.scan.pages ?? [];
    const isStored = storedPages.some(({ fileName }) => fileName === page.fileName);
    if (!isStored) await fileSystem.removePath(getPagePath(documentId, page));
    throw error;
  }
}

/** Appends a page. The first page creates the document, so that a kill loses no photo. */
export function addScanPage(
  services: PdfServices,
  { documentId, title, script }: ScanTarget,
  image: ImageFile,
  correctedText: string | null = null,
): Promise<void> {
  return storePageImage(services, documentId, image, async fields => {
    const page = { ...fields, correctedText };
    if (await services.database.findRow(documentsTable, documentId)) {
      await updateScan(services, documentId, scan => ({ ...scan, pages: [...scan.pages, page] }));
    } else {
      const formData: Scan = { script, pages: [page], keyDetails: null };
      await createDocument(services, {
        id: documentId,
        kind: 'scan',
        title,
        formData,
        body: correctedText ?? '',
      });
    }
  });
}

/** Appends the pages of pdf as images. A page's own text is exact, so it overrides recognition. */
export function addPdfPages(
  services: PdfServices,
  target: ScanTarget,
  pdf: PickedPdf,
  reportProgress?: ReportProgress,
): Promise<void> {
  return runWithTemporaryPdf(services, pdf.flattenedBytes, async path => {
    for (const [pageIndex, { size, readLines }] of pdf.pages.entries()) {
      await reportProgress?.(pageIndex, pdf.pages.length);
      const lines = readLines();
      const image = await services.pdfRenderer.renderPage({
        path,
        pageIndex,
        ...getImageSize(size),
        masks: [],
      });
      await addScanPage(
        services,
        target,
        image,
        lines.flat().length >= MIN_TEXT_PAGE_WORD_COUNT ? joinLines(lines) : null,
      );
    }
  });
}

/** Rotates a page clockwise. It then needs recognition again. */
export async function rotateScanPage(
  services: PdfServices,
  documentId: string,
  page: ScanPage,
): Promise<void> {
  const image = await services.imageProcessor.convertImage(getPagePath(documentId, page), {
    rotationDegrees: 90,
    maxSideLength: MAX_IMAGE_SIDE_LENGTH,
  });
  await storePageImage(services, documentId, image, fields =>
    updateScan(services, documentId, scan => updatePage(scan, page.fileName, fields)),
  );
}

export async function deleteScanPage(
  services: PdfServices,
  documentId: string,
  { fileName }: ScanPage,
): Promise<void> {
  await updateScan(services, documentId, scan => ({
    ...scan,
    pages: scan.pages.filter(page => page.fileName !== fileName),
  }));
  await services.database.purgeDeletedRows();
}

export function changeScanScript(
  services: PdfServices,
  documentId: string,
  script: RecognitionScript,
): Promise<void> {
  return updateScan(services, documentId, scan => ({
    ...scan,
    script,
    pages: scan.pages.map(page => ({ ...page, lines: null })),
  }));
}

/** Recognizes the pages that need it, storing each result at once, and writes the PDF. */
export async function recognizeScan(
  services: PdfServices,
  documentId: string,
  reportProgress?: ReportProgress,
): Promise<void> {
  const { pages, script } = (await getScan(services.database, documentId)).scan;
  for (const [pageIndex, page] of pages.entries()) {
    if (page.lines !== null) continue;
    await reportProgress?.(pageIndex, pages.length);
    const lines = await recognizeImage(
      services.textRecognizer,
      getPagePath(documentId, page),
      script,
    );
    await updateScan(services, documentId, scan => updatePage(scan, page.fileName, { lines }));
  }
  await reportProgress?.(pages.length, pages.length);
  await ensureScanPdf(services, documentId);
}
