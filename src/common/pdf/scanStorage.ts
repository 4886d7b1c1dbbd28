import pLimit from 'p-limit';
import { getImageSize, type PdfServices } from './pageImages';
import type { AppDatabase } from '../../database/AppDatabase';
import {
  type DocumentSummary,
  getDocument,
  getDocumentDirectory,
  updateDocument,
} from '../../database/documents';
import { writeFileAtomically } from '../../database/writeFileAtomically';
import { alignCorrectedText } from '../../domain/scanning/alignCorrectedText';
import { joinPageTexts } from '../../domain/scanning/pageTexts';
import { getPageText, type Scan, type ScanPage, scanSchema } from '../../domain/scanning/scan';

/** In points: the longer side of A4. */
const PAGE_SIDE_LENGTH = 842;

/** Keeps a PDF that is being written from overtaking a later correction. */
const runExclusively = pLimit(1);

export interface ScanDocument extends DocumentSummary {
  body: string;
  scan: Scan;
}

export function getPagePath(documentId: string, page: Pick<ScanPage, 'fileName'>): string {
  return `${getDocumentDirectory(documentId)}/${page.fileName}`;
}

export async function findScan(
  database: AppDatabase,
  documentId: string,
): Promise<ScanDocument | null> {
  const document = await getDocument(database, documentId);
  return document && { ...document, scan: scanSchema.parse(document.formData) };
}

export async function getScan(database: AppDatabase, documentId: string): Promise<ScanDocument> {
  const document = await findScan(database, documentId);
  if (!document) throw new Error(`No scan has the documentId ${documentId}`);
  return document;
}

/** Stores a change, and removes what it makes outdated: page images, the PDF and the key details. */
export function updateScan(
  services: PdfServices,
  documentId: string,
  getNewScan: (scan: Scan) => Scan,
): Promise<void> {
  return runExclusively(async () => {
    const document = await getScan(services.database, documentId);
    const scan = getNewScan(document.scan);
    const body = joinPageTexts(scan.pages.map(getPageText));
    const formData: Scan = body === document.body ? scan : { ...scan, keyDetails: null };
    const filePath = scan.pages === document.scan.pages ? document.filePath : '';
    await updateDocument(services, documentId, { formData, body, filePath });

    const listPaths = ({ pages }: Scan) => pages.map(page => getPagePath(documentId, page));
    const currentPaths = ['', filePath, ...listPaths(scan)];
    for (const path of [document.filePath, ...listPaths(document.scan)]) {
      if (!currentPaths.includes(path)) await services.fileSystem.removePath(path);
    }
  });
}

/** Writes the scan's searchable PDF unless it is current, and returns its path. */
export function ensureScanPdf(services: PdfServices, documentId: string): Promise<string> {
  return runExclusively(async () => {
    const document = await getScan(services.database, documentId);
    if (document.filePath !== '') return document.filePath;

    const { createImagePdfBuilder } = await import('../../formats/pdfEditing/textLayer');
    const builder = await createImagePdfBuilder();
    for (const page of document.scan.pages) {
      const recognizedLines = page.lines ?? [];
      const lines =
        page.correctedText === null
          ? recognizedLines
          : alignCorrectedText(recognizedLines, page.correctedText);
      const jpegBytes = await services.fileSystem.readBytes(getPagePath(documentId, page));
      await builder.addPage(jpegBytes, getImageSize(page, PAGE_SIDE_LENGTH), lines);
    }
    const filePath = `${getDocumentDirectory(documentId)}/scan.pdf`;
    await writeFileAtomically(services.fileSystem, filePath, await builder.saveFile());
    await updateDocument(services, documentId, { filePath });
    return filePath;
  });
}
