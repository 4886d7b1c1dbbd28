import pLimit from 'p-limit';
import type { PdfServices } from '../../../common/pdf/pageImages';
import { documentsTable, getDocument, updateDocument } from '../../../database/documents';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import { runInSlices } from '../../../domain/runInSlices';
import { joinPageTexts, splitPageTexts } from '../../../domain/scanning/pageTexts';
import { joinLines } from '../../../domain/scanning/recognizedText';
import type { PdfContent } from '../../../formats/pdfEditing/readPdfContent';
import { readPdfPages } from './readPdfPages';

/** A second caller waits for the first one's result instead of extracting the text again. */
const runExclusively = pLimit(1);

/** Returns pdf with its pageTexts. If the import deferred them, it extracts and stores them first. */
export async function ensurePageTexts(services: PdfServices, pdf: OpenedPdf): Promise<OpenedPdf> {
  if (!pdf.isTextPending) return pdf;
  const body = await runExclusively(async () => {
    const document = await getDocument(services.database, pdf.documentId);
    return document?.body === '' ? extractBody(services, pdf) : (document?.body ?? '');
  });
  return { ...pdf, pageTexts: splitPageTexts(body), isTextPending: false };
}

async function extractBody(
  services: PdfServices,
  { documentId, path }: OpenedPdf,
): Promise<string> {
  const pages = await readPdfPages(services.fileSystem, path);
  const body = joinPageTexts(await runInSlices(readPageTexts(pages)));
  const isDeleted = (await services.database.findRow(documentsTable, documentId)) === null;
  if (!isDeleted) await updateDocument(services, documentId, { body });
  return body;
}

function* readPageTexts(pages: PdfContent['pages']): Generator<void, string[]> {
  const pageTexts: string[] = [];
  for (const page of pages) {
    pageTexts.push(joinLines(page.readLines()));
    yield;
  }
  return pageTexts;
}
