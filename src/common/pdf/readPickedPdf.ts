import {
  MAX_PDF_BYTE_COUNT,
  type PdfFailure,
  type ReportProgress,
} from '../../domain/pdf/pdfLimits';
import type { PdfContent } from '../../formats/pdfEditing/readPdfContent';
import type { FileSystem } from '../../ports/FileSystem';
import type { PickedFile } from '../../ports/SystemActions';

export interface PickedPdfOptions {
  password?: string;
  maxPageCount?: number;
  reportProgress?: ReportProgress;
}

export interface PickedPdf extends PdfContent {
  /** The original file, or a decrypted copy of an encrypted one. */
  bytes: Uint8Array;
  wasEncrypted: boolean;
}

export async function readPickedPdf(
  fileSystem: FileSystem,
  file: PickedFile,
  { password = '', maxPageCount }: PickedPdfOptions,
): Promise<PickedPdf | PdfFailure> {
  if (file.byteCount > MAX_PDF_BYTE_COUNT) return { error: 'too-large' };
  const { parsePdf, savePdf } = await import('../../formats/pdfEditing/pdfFile');
  const { readPdfContent } = await import('../../formats/pdfEditing/readPdfContent');
  const originalBytes = await fileSystem.readBytes(file.path);
  const pdf = await parsePdf(originalBytes, password, maxPageCount);
  if ('error' in pdf) return pdf;
  const wasEncrypted = pdf.context.isDecrypted;
  try {
    const bytes = wasEncrypted ? await savePdf(pdf) : originalBytes;
    return { bytes, wasEncrypted, ...(await readPdfContent(pdf, bytes)) };
  } catch {
    // These steps work in memory, so only the file's structure makes them fail.
    return { error: 'damaged' };
  }
}
