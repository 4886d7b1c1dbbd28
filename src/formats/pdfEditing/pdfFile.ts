import {
  ParseSpeeds,
  PDFArray,
  PDFDocument,
  PDFName,
  type PDFPage,
  PDFStream,
} from '@cantoo/pdf-lib';
import { MAX_PDF_PAGE_COUNT, type PdfFailure } from '../../domain/pdf/pdfLimits';
import { readPageSize } from './readPageGeometry';
import { removeUnreachableObjects } from './removeUnreachableObjects';

/** pdf-lib has no error type for these. */
const PASSWORD_ERROR_MESSAGES = ['NEEDS PASSWORD', 'Password incorrect'];

/** Loads a file that parsePdf has accepted before. */
export function loadPdf(bytes: Uint8Array, password = ''): Promise<PDFDocument> {
  return PDFDocument.load(bytes, {
    password,
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
    preserveXFA: true,
  });
}

/** Loads and checks a file from outside the app. */
export async function parsePdf(
  bytes: Uint8Array,
  password: string,
  maxPageCount = MAX_PDF_PAGE_COUNT,
): Promise<PDFDocument | PdfFailure> {
  try {
    const pdf = await loadPdf(bytes, password);
    const pages = pdf.getPages();
    if (pages.length > maxPageCount) return { error: 'too-many-pages', maxPageCount };
    // pdf-lib skips the pages that a truncated file lacks.
    const hasAllPages = pages.length >= Math.max(1, pdf.catalog.Pages().Count().asNumber());
    return hasAllPages && pages.every(isPageIntact) ? pdf : { error: 'damaged' };
  } catch (error) {
    const isPasswordError =
      error instanceof Error && PASSWORD_ERROR_MESSAGES.includes(error.message);
    return { error: isPasswordError ? 'password-required' : 'damaged' };
  }
}

function isPageIntact(page: PDFPage): boolean {
  const { width, height } = readPageSize(page);
  return (
    width > 0 && height > 0 && listContentObjects(page).every(object => object instanceof PDFStream)
  );
}

/** Returns the resolved entries of Contents, which are streams unless the file is damaged. */
export function listContentObjects(page: PDFPage): unknown[] {
  if (!page.node.has(PDFName.Contents)) return [];
  const contents = page.node.Contents();
  return contents instanceof PDFArray
    ? contents.asArray().map(entry => page.doc.context.lookup(entry))
    : [contents];
}

/** Serializes pdf without encryption. */
export async function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  // Perms holds signatures over the original bytes; with a stale one, Acrobat locks the form.
  pdf.catalog.delete(PDFName.of('Perms'));
  await pdf.flush();
  removeUnreachableObjects(pdf.context);
  // Object streams would have to be compressed in JavaScript.
  return pdf.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
    addDefaultPage: false,
    objectsPerTick: ParseSpeeds.Fast,
  });
}
