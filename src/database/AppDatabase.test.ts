import SqliteDatabase from 'better-sqlite3';
import { createTestStorage } from '../../test/support/createTestStorage';
import type { FileSystem } from '../ports/FileSystem';
import { deleteRows, saveRows } from './changes';
import { DATABASE_PATH } from './openDatabase';
import { settingsTable } from './settings';

const STORED_ROW = { id: 'first', value: { text: 'stored' } };

async function createStorageWithRow() {
  const storage = await createTestStorage();
  await storage.database.applyChanges(saveRows(settingsTable, [STORED_ROW]));
  return storage;
}

function executeSql(fileSystem: FileSystem, sql: string) {
  new SqliteDatabase(fileSystem.getAbsolutePath(DATABASE_PATH)).exec(sql).close();
}

test('a row that is deleted and saved in one transaction has the new value', async () => {
  const { database } = await createStorageWithRow();
  const newRow = { id: 'first', value: 'new' };
  await database.applyChanges(deleteRows(settingsTable), saveRows(settingsTable, [newRow]));
  expect(await database.findRows(settingsTable)).toEqual([newRow]);
});

test('a failed transaction changes no row', async () => {
  const { database, fileSystem } = await createStorageWithRow();
  executeSql(
    fileSystem,
    "create trigger fail before insert on settings begin select raise(abort, 'disk full'); end",
  );

  const rows = [
    { id: 'first', value: 'changed' },
    { id: 'second', value: 'new' },
  ];
  await expect(database.applyChanges(saveRows(settingsTable, rows))).rejects.toBeDefined();

  expect(await database.findRows(settingsTable)).toEqual([STORED_ROW]);
});

test('a malformed row does not hide the others', async () => {
  const { database, fileSystem } = await createStorageWithRow();
  executeSql(
    fileSystem,
    "insert into settings (id, _status, value) values ('broken', 'created', '{')",
  );
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect(await database.findRows(settingsTable)).toEqual([STORED_ROW]);
});
