import type { AppDatabase } from '../database/AppDatabase';
import { recipientsTable } from '../database/contacts';
import { conversationsTable, messagesTable } from '../database/conversations';
import type { Identified, Table } from '../database/defineTable';
import { documentsTable } from '../database/documents';
import { invoiceLinesTable } from '../database/invoiceLines';

/**
 * Rows that are parts of another row. Editing replaces them with rows of new ids, so restoring the
 * old ones into a stored parent would repeat an answer or change an invoice's total.
 */
const PARENT_BY_TABLE = new Map<Table, { table: Table; foreignKey: string }>([
  [messagesTable, { table: conversationsTable, foreignKey: 'conversationId' }],
  [invoiceLinesTable, { table: documentsTable, foreignKey: 'documentId' }],
]);

/** Returns those rows that neither exist in table nor belong to a parent that exists. */
export async function selectNewRows(
  database: AppDatabase,
  table: Table,
  rows: readonly Identified[],
): Promise<Identified[]> {
  const storedIds = new Set(await database.findIds(table));
  const newRows = rows.filter(row => !storedIds.has(row.id));
  if (table === recipientsTable) return selectNewRecipients(database, newRows);
  const parent = PARENT_BY_TABLE.get(table);
  if (!parent) return newRows;
  const storedParentIds = new Set<unknown>(await database.findIds(parent.table));
  return newRows.filter(row => !storedParentIds.has(Reflect.get(row, parent.foreignKey)));
}

/** A recipient who was entered on both phones has two ids, so the name identifies them. */
async function selectNewRecipients(database: AppDatabase, rows: Identified[]) {
  const storedNames = new Set(
    (await database.findRows(recipientsTable)).map(row => row.foldedName),
  );
  return rows.filter(row => !storedNames.has(recipientsTable.rowSchema.parse(row).foldedName));
}
