import { z } from 'zod';
import type { AppDatabase } from '../../src/database/AppDatabase';
import { saveRows } from '../../src/database/changes';
import { createMessage, saveMessages } from '../../src/database/conversations';
import type { Identified, Table } from '../../src/database/defineTable';
import { DOCUMENTS_DIRECTORY, getDocumentDirectory } from '../../src/database/documents';
import { TABLES } from '../../src/database/schema';
import type { FileSystem } from '../../src/ports/FileSystem';

interface Storage {
  database: AppDatabase;
  fileSystem: FileSystem;
}

/** Named here, not derived from `scope`, so that a table with the wrong scope fails the tests. */
const DEVICE_TABLE_NAMES = ['settings', 'entitlements'];
const USER_DATA_TABLES = TABLES.filter(table => !DEVICE_TABLE_NAMES.includes(table.name));

/** Returns a valid row whose string fields, including its id, hold text. */
export function createSampleRow<Row extends Identified>(table: Table<Row>, text: string): Row {
  return table.rowSchema.parse(createSampleValue(table.rowSchema, text));
}

function createSampleValue(schema: z.core.$ZodType | undefined, text: string): unknown {
  if (schema instanceof z.ZodObject) {
    const entries = Object.entries(schema.shape).map(([key, field]) => [
      key,
      key === 'filePath' ? getSampleFilePath(text) : createSampleValue(field, text),
    ]);
    return Object.fromEntries(entries);
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    return createSampleValue(schema.unwrap(), text);
  }
  if (schema instanceof z.ZodArray) return [createSampleValue(schema.element, text)];
  if (schema instanceof z.ZodUnion) return createSampleValue(schema.options[0], text);
  if (schema instanceof z.ZodEnum) return schema.options.at(-1);
  if (schema instanceof z.ZodLiteral) return [...schema.values][0];
  if (schema instanceof z.ZodISODate) return '2027-01-08';
  if (schema instanceof z.ZodNumber) return 1;
  return schema instanceof z.ZodBoolean ? true : text;
}

function getSampleFilePath(documentId: string): string {
  return `${getDocumentDirectory(documentId)}/pages/1.jpg`;
}

/** Stores text in one row of every table with user data, and in one document file. */
export async function storeSampleData({ database, fileSystem }: Storage, text: string) {
  await database.applyChanges(
    ...USER_DATA_TABLES.map(table => saveRows(table, [createSampleRow(table, text)])),
  );
  await fileSystem.writeFile(getSampleFilePath(text), text);
}

/** Stores a conversation whose texts alternate between the user and the assistant. */
export function storeConversation(
  database: AppDatabase,
  { id, title, texts }: { id: string; title: string; texts: [string, ...string[]] },
): Promise<void> {
  const createdAt = new Date(2027, 0, 8, 12).getTime();
  const toMessage = (text: string, sequenceNumber: number) =>
    createMessage({
      id: `${id}-${sequenceNumber}`,
      conversationId: id,
      role: sequenceNumber % 2 === 0 ? 'user' : 'assistant',
      sequenceNumber,
      text,
      createdAt,
    });
  const conversation = { id, title, expertId: 'law', createdAt, updatedAt: createdAt };
  return saveMessages(database, conversation, [
    toMessage(texts[0], 0),
    ...texts.map(toMessage).slice(1),
  ]);
}

/** Returns every user row and document file, keyed by `table/id` or by path. */
export async function readUserData({ database, fileSystem }: Storage) {
  const userData: Record<string, unknown> = {};
  for (const table of USER_DATA_TABLES) {
    for (const row of await database.findRows(table)) userData[`${table.name}/${row.id}`] = row;
  }
  for (const path of await fileSystem.listFiles(DOCUMENTS_DIRECTORY)) {
    userData[path] = Buffer.from(await fileSystem.readBytes(path)).toString('base64');
  }
  return userData;
}

/** Scans the bytes of every file in the data directory, the database and its WAL included. */
export async function findFilesContaining(fileSystem: FileSystem, text: string) {
  const paths: string[] = [];
  for (const path of await fileSystem.listFiles('')) {
    if (Buffer.from(await fileSystem.readBytes(path)).includes(text)) paths.push(path);
  }
  return paths;
}
