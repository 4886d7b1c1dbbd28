import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { calculationsTable } from './calculations';
import { recipientsTable, senderProfileTable } from './contacts';
import { conversationsTable, messagesTable } from './conversations';
import { deadlinesTable } from './deadlines';
import type { Table } from './defineTable';
import { documentContentsTable, documentSearchTable, documentsTable } from './documents';
import { entitlementsTable } from './entitlements';
import { invoiceLinesTable } from './invoiceLines';
import { recordingsTable } from './recordings';
import { requestLogTable } from './requestLog';
import { settingsTable } from './settings';

export const TABLES: readonly Table[] = [
  settingsTable,
  entitlementsTable,
  conversationsTable,
  messagesTable,
  documentsTable,
  documentContentsTable,
  documentSearchTable,
  invoiceLinesTable,
  recordingsTable,
  senderProfileTable,
  recipientsTable,
  deadlinesTable,
  calculationsTable,
  requestLogTable,
];

export const schema = appSchema({
  version: 1,
  tables: TABLES.map(table =>
    tableSchema({
      name: table.name,
      columns: table.columns.map(({ name, type, isOptional, isIndexed }) => ({
        name,
        type,
        isOptional,
        isIndexed,
      })),
    }),
  ),
});

/** Every change to a table's columns needs a new schema version and a migration here. */
export const migrations = schemaMigrations({ migrations: [] });
