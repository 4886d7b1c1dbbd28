import type { AppDatabase } from '../../database/AppDatabase';
import {
  documentContentsTable,
  type DocumentStorage,
  updateDocument,
} from '../../database/documents';
import { getPlainText } from '../../domain/document/getPlainText';
import { readDraft, type TemplateDraft } from '../../domain/templates/templateDraft';

export async function loadDraft(database: AppDatabase, documentId: string): Promise<TemplateDraft> {
  return readDraft((await database.findRow(documentContentsTable, documentId))?.formData);
}

/** Merges changes into the stored draft: the form writes its inputs, and later screens its output. */
export async function updateDraft(
  storage: DocumentStorage,
  documentId: string,
  changes: Partial<TemplateDraft>,
  newTitle?: string,
): Promise<void> {
  const draft = { ...(await loadDraft(storage.database, documentId)), ...changes };
  const body = draft.output ? getPlainText(draft.output) : '';
  await updateDocument(storage, documentId, { formData: draft, body, title: newTitle });
}
