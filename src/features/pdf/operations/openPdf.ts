import type { PdfServices } from '../../../common/pdf/pageImages';
import { ensureScanPdf } from '../../../common/pdf/scanStorage';
import { getDocument } from '../../../database/documents';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PdfFailure } from '../../../domain/pdf/pdfLimits';
import { splitPageTexts } from '../../../domain/scanning/pageTexts';
import { createFlattenedFile } from '../../../formats/pdfEditing/flattenAnnotations';
import { parsePdf } from '../../../formats/pdfEditing/pdfFile';
import { hasDigitalSignature, readFormFields } from '../../../formats/pdfEditing/readFormFields';
import { readPageSize } from '../../../formats/pdfEditing/readPageGeometry';
import { type FileSystem, TEMPORARY_DIRECTORY } from '../../../ports/FileSystem';

/** Reads the structure of a stored PDF or scan. It renders no page. Call closePdf afterwards. */
export async function openPdf(
  services: PdfServices,
  documentId: string,
): Promise<OpenedPdf | PdfFailure> {
  const { cryptography, database, fileSystem } = services;
  const document = await getDocument(database, documentId);
  if (!document) return { error: 'damaged' };
  const path =
    document.kind === 'scan' ? await ensureScanPdf(services, documentId) : document.filePath;
  if (path === '' || (await fileSystem.getFileSize(path)) === null) return { error: 'damaged' };
  const pdf = await parsePdf(await fileSystem.readBytes(path), '');
  if ('error' in pdf) return pdf;

  const pageSizes = pdf.getPages().map(readPageSize);
  const storedTexts = splitPageTexts(document.body);
  const openedPdf = {
    documentId,
    path,
    renderPath: path,
    pageSizes,
    pageTexts: pageSizes.map((_, pageIndex) => storedTexts[pageIndex] ?? ''),
    // An extracted body has page separators, even if no page has text.
    isTextPending: document.body === '' && pageSizes.length > 1,
    fields: readFormFields(pdf),
    isDigitallySigned: hasDigitalSignature(pdf),
  };
  const flattenedBytes = await createFlattenedFile(pdf);
  if (!flattenedBytes) return openedPdf;
  const renderPath = `${TEMPORARY_DIRECTORY}/${cryptography.createUuid()}.pdf`;
  await fileSystem.writeFile(renderPath, flattenedBytes);
  return { ...openedPdf, renderPath };
}

export async function closePdf(
  fileSystem: FileSystem,
  { path, renderPath }: OpenedPdf,
): Promise<void> {
  if (renderPath !== path) await fileSystem.removePath(renderPath);
}
