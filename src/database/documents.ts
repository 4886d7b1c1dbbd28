import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import { foldText, splitFoldedWords } from '../domain/text/foldText';
import type { Clock } from '../ports/Clock';
import type { FileSystem } from '../ports/FileSystem';
import type { AppDatabase } from './AppDatabase';
import { type Change, deleteRows, saveRows, updateRow } from './changes';
import { defineTable } from './defineTable';
import { invoiceLinesTable } from './invoiceLines';
import { recordingsTable } from './recordings';

export const DOCUMENT_KINDS = [
  'docx',
  'pdf',
  'xlsx',
  'pptx',
  'scan',
  'note',
  'transcript',
] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** Bounds the SQL expression when a whole paragraph is pasted into a search field. */
const MAX_SEARCH_TERM_COUNT = 12;
/** How many pages of the list a search reads before it reads every document. */
const FIRST_PASS_PAGE_COUNT = 8;
const LIST_ORDER = [Q.sortBy('is_pinned', Q.desc), Q.sortBy('updated_at', Q.desc)];

// A document is three rows with one id, so that lists load neither its body nor its search text.
const summarySchema = z.object({
  id: z.string(),
  templateId: z.string().nullable(),
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string(),
  /** The main file inside getDocumentDirectory(id), or empty if the document has none. */
  filePath: z.string(),
  isPinned: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

const contentSchema = z.object({
  id: z.string(),
  /** The editor's state. The feature that owns the kind validates it. */
  formData: z.unknown(),
  /** The document's text, for search, translation and questions. */
  body: z.string(),
});

export const documentsTable = defineTable({
  name: 'documents',
  scope: 'user',
  rowSchema: summarySchema,
  indexedFields: ['updatedAt'],
});

export const documentContentsTable = defineTable({
  name: 'document_contents',
  scope: 'user',
  rowSchema: contentSchema,
});

export const documentSearchTable = defineTable({
  name: 'document_search',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), searchTitle: z.string(), searchText: z.string() }),
});

export type DocumentSummary = z.infer<typeof summarySchema>;
export type StoredDocument = DocumentSummary & z.infer<typeof contentSchema>;
export type DocumentFields = Partial<Omit<StoredDocument, 'id' | 'createdAt' | 'updatedAt'>>;
export type NewDocument = Pick<StoredDocument, 'id' | 'kind' | 'title'> & DocumentFields;

export interface DocumentStorage {
  database: AppDatabase;
  fileSystem: FileSystem;
  clock: Clock;
}

export const DOCUMENTS_DIRECTORY = 'documents';

/** Every file of a document lives here, so that deletion and export-all find it. */
export function getDocumentDirectory(documentId: string): string {
  return `${DOCUMENTS_DIRECTORY}/${documentId}`;
}

/** Stores a new document. relatedChanges, such as its invoice lines, join the transaction. */
export function createDocument(
  { database, clock }: DocumentStorage,
  { formData = null, body = '', ...fields }: NewDocument,
  ...relatedChanges: Change[]
): Promise<void> {
  const { id, title } = fields;
  const createdAt = clock.getTimeMs();
  const defaults = { templateId: null, filePath: '', isPinned: false };
  return database.applyChanges(
    saveRows(documentsTable, [{ ...defaults, ...fields, createdAt, updatedAt: createdAt }]),
    saveRows(documentContentsTable, [{ id, formData, body }]),
    saveRows(documentSearchTable, [
      { id, searchTitle: foldText(title), searchText: foldText(body) },
    ]),
    ...relatedChanges,
  );
}

export function updateDocument(
  { database, clock }: DocumentStorage,
  documentId: string,
  { formData, body, ...fields }: DocumentFields,
  ...relatedChanges: Change[]
): Promise<void> {
  return database.applyChanges(
    updateRow(documentsTable, documentId, { ...fields, updatedAt: clock.getTimeMs() }),
    updateRow(documentContentsTable, documentId, { formData, body }),
    updateRow(documentSearchTable, documentId, {
      searchTitle: fields.title && foldText(fields.title),
      searchText: body && foldText(body),
    }),
    ...relatedChanges,
  );
}

/** Pinning is not an edit, so it keeps updatedAt. */
export function setDocumentPinned(
  database: AppDatabase,
  documentId: string,
  isPinned: boolean,
): Promise<void> {
  return database.applyChanges(updateRow(documentsTable, documentId, { isPinned }));
}

export async function getDocument(
  database: AppDatabase,
  documentId: string,
): Promise<StoredDocument | null> {
  const [summary, content] = await Promise.all([
    database.findRow(documentsTable, documentId),
    database.findRow(documentContentsTable, documentId),
  ]);
  return summary && content && { ...summary, ...content };
}

export async function deleteDocument(
  { database, fileSystem }: DocumentStorage,
  documentId: string,
): Promise<void> {
  const tablesSharingId = [
    documentsTable,
    documentContentsTable,
    documentSearchTable,
    recordingsTable,
  ];
  // Files go first: after a kill the document is still listed, and no file stays behind unseen.
  await fileSystem.removePath(getDocumentDirectory(documentId));
  await database.applyChanges(
    ...tablesSharingId.map(table => deleteRows(table, Q.where('id', documentId))),
    deleteRows(invoiceLinesTable, Q.where('document_id', documentId)),
  );
  await database.purgeDeletedRows();
}

export interface DocumentQuery {
  /** Every word must occur, as a substring, in the title or the body. */
  searchText?: string;
  kinds?: readonly DocumentKind[];
  templateIds?: readonly string[];
  limit: number;
}

/** Returns matching documents: pinned ones first, then the most recently changed. */
export async function queryDocuments(
  database: AppDatabase,
  { searchText = '', kinds, templateIds, limit }: DocumentQuery,
): Promise<DocumentSummary[]> {
  const filters: Q.Clause[] = [];
  if (kinds) filters.push(Q.where('kind', Q.oneOf([...kinds])));
  if (templateIds) filters.push(Q.where('template_id', Q.oneOf([...templateIds])));
  const terms = splitFoldedWords(searchText).slice(0, MAX_SEARCH_TERM_COUNT);
  if (terms.length > 0) {
    const ids = await findMatchingIds(database, terms.map(createTermClause), filters, limit);
    filters.push(Q.where('id', Q.oneOf(ids)));
  }
  return database.findRows(documentsTable, ...filters, ...LIST_ORDER, Q.take(limit));
}

/**
 * Returns ids that include the first limit matches in list order. A frequent term, such as the first
 * typed letters, finds them at the top of the list, and the other documents are then not read.
 */
async function findMatchingIds(
  database: AppDatabase,
  termClauses: Q.Clause[],
  filters: Q.Clause[],
  limit: number,
): Promise<string[]> {
  const topIds = await database.findIds(
    documentsTable,
    ...filters,
    ...LIST_ORDER,
    Q.take(limit * FIRST_PASS_PAGE_COUNT),
  );
  const ids = await database.findIds(
    documentSearchTable,
    Q.where('id', Q.oneOf(topIds)),
    ...termClauses,
  );
  const hasReadAll = topIds.length < limit * FIRST_PASS_PAGE_COUNT;
  return hasReadAll || ids.length >= limit
    ? ids
    : database.findIds(documentSearchTable, ...termClauses);
}

/** term holds only letters and digits, so it contains no LIKE wildcard. */
function createTermClause(term: string): Q.Clause {
  const pattern = Q.like(`%${term}%`);
  return Q.or(Q.where('search_title', pattern), Q.where('search_text', pattern));
}
