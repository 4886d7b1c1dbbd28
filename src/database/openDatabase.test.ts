import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { createTestStorage } from '../../test/support/createTestStorage';
import { createDocument, getDocument } from './documents';
import { DATABASE_PATH, IncompatibleDatabaseError, openDatabase } from './openDatabase';
import { schema } from './schema';
import { sqliteDriver } from './sqliteDriver';

/** Returns a schema of the given version whose only migration starts one version earlier. */
function createLaterDefinition(version: number) {
  const addedTable = { name: 'labels', columns: [] };
  return {
    schema: appSchema({
      version,
      tables: [...Object.values(schema.tables), tableSchema(addedTable)],
    }),
    migrations: schemaMigrations({
      migrations: [{ toVersion: version, steps: [createTable(addedTable)] }],
    }),
  };
}

async function createFileSystemWithNote() {
  const storage = await createTestStorage();
  await createDocument(storage, { id: 'note', kind: 'note', title: 'Kept' });
  return storage.fileSystem;
}

test('a migration keeps the stored rows', async () => {
  const fileSystem = await createFileSystemWithNote();
  const database = await openDatabase(
    fileSystem,
    sqliteDriver,
    createLaterDefinition(schema.version + 1),
  );
  expect(await getDocument(database, 'note')).toMatchObject({ title: 'Kept' });
});

test('a newer database is refused and stays byte-identical', async () => {
  const fileSystem = await createFileSystemWithNote();
  await openDatabase(fileSystem, sqliteDriver, createLaterDefinition(schema.version + 1));
  const expectedBytes = await fileSystem.readBytes(DATABASE_PATH);

  await expect(openDatabase(fileSystem, sqliteDriver)).rejects.toThrow(IncompatibleDatabaseError);

  expect(Buffer.compare(await fileSystem.readBytes(DATABASE_PATH), expectedBytes)).toBe(0);
});

test('a database without a migration path is refused and keeps its rows', async () => {
  const fileSystem = await createFileSystemWithNote();

  const opening = openDatabase(fileSystem, sqliteDriver, createLaterDefinition(schema.version + 2));

  await expect(opening).rejects.toThrow(IncompatibleDatabaseError);
  expect(await getDocument(await openDatabase(fileSystem, sqliteDriver), 'note')).not.toBeNull();
});
