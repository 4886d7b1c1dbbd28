import { createDocument, getDocumentDirectory } from '../../database/documents';
import { writeFileAtomically } from '../../database/writeFileAtomically';
import { joinPageTexts } from '../../domain/scanning/pageTexts';
import type { PdfServices } from './pageImages';

export interface PdfWithText {
  bytes: Uint8Array;
  pageTexts: string[];
}

/** Adds a PDF to Files and returns its id. The row is written last, so it never lacks its file. */
export async function storePdfDocument(
  services: PdfServices,
  title: string,
  { bytes, pageTexts }: PdfWithText,
): Promise<string> {
  const id = services.cryptography.createUuid();
  const filePath = `${getDocumentDirectory(id)}/document.pdf`;
  try {
    await writeFileAtomically(services.fileSystem, filePath, bytes);
    await createDocument(services, {
      id,
      kind: 'pdf',
      title,
      filePath,
      body: joinPageTexts(pageTexts),
    });
    return id;
  } catch (error) {
    await services.fileSystem.removePath(getDocumentDirectory(id));
    throw error;
  }
}
