import type { AppDatabase } from '../../../database/AppDatabase';
import {
  documentContentsTable,
  documentsTable,
  type DocumentSummary,
} from '../../../database/documents';
import { type DocumentIndex, indexDocument } from '../../../domain/documentQuestions/indexDocument';
import type { Language } from '../../../domain/language';
import { runInSlices } from '../../../domain/runInSlices';

/** A stored document that the questions of a conversation refer to. */
export interface Attachment extends DocumentIndex {
  document: DocumentSummary;
}

/**
 * Returns previousAttachment while it is up to date, and null for a document that was deleted or
 * has no text.
 */
export async function loadAttachment(
  database: AppDatabase,
  documentId: string,
  uiLanguage: Language,
  previousAttachment: Attachment | null,
): Promise<Attachment | null> {
  const document = await database.findRow(documentsTable, documentId);
  if (!document) return null;
  const previousDocument = previousAttachment?.document;
  if (previousDocument?.id === documentId && previousDocument.updatedAt === document.updatedAt) {
    return previousAttachment;
  }
  const body = (await database.findRow(documentContentsTable, documentId))?.body ?? '';
  if (body.trim() === '') return null;
  return { document, ...(await runInSlices(indexDocument(body, uiLanguage))) };
}
