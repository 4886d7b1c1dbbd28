import { readFileSync } from 'node:fs';
import { createTestStorage } from '../../test/support/createTestStorage';
import {
  createDocument,
  deleteDocument,
  getDocument,
  getDocumentDirectory,
  queryDocuments,
  updateDocument,
} from './documents';
import { DATABASE_PATH } from './openDatabase';

async function createStorageWithNote(title: string, body: string) {
  const storage = await createTestStorage();
  await createDocument(storage, { id: 'note', kind: 'note', title, body });
  await createDocument(storage, { id: 'other', kind: 'scan', title: 'Другое', body: 'unrelated' });
  return storage;
}

test.each([
  ['vertrag', 'Mietvertrag'],
  ['änderung', 'ÄNDERUNG'],
  ['resiliation', 'Résiliation'],
  ['договор', 'Договор аренды'],
  ['marjanovic', 'Marjanović'],
])('the search for "%s" finds only "%s"', async (searchText, body) => {
  const { database } = await createStorageWithNote('Title', body);
  expect(await queryDocuments(database, { searchText, limit: 10 })).toMatchObject([{ id: 'note' }]);
});

test('search terms may be spread over title and body', async () => {
  const { database } = await createStorageWithNote('Wohnung', 'Kaution');
  expect(await queryDocuments(database, { searchText: 'kaution "wohn', limit: 10 })).toHaveLength(
    1,
  );
});

test('renaming keeps the body', async () => {
  const storage = await createStorageWithNote('Old', 'Body');
  await updateDocument(storage, 'note', { title: 'New' });
  expect(await getDocument(storage.database, 'note')).toMatchObject({ title: 'New', body: 'Body' });
});

test('lists a pinned document before a newer one', async () => {
  const storage = await createStorageWithNote('Title', 'Body');
  await updateDocument(storage, 'note', { isPinned: true });
  storage.clock.advanceTime(1000);
  await updateDocument(storage, 'other', { title: 'Newer' });
  expect(await queryDocuments(storage.database, { limit: 1 })).toMatchObject([{ id: 'note' }]);
});

test('a late update does not restore a deleted document', async () => {
  const storage = await createStorageWithNote('Title', 'Body');
  await deleteDocument(storage, 'note');
  await updateDocument(storage, 'note', { body: 'Late autosave' });
  expect(await getDocument(storage.database, 'note')).toBeNull();
});

test('deletion removes the files of the document', async () => {
  const storage = await createStorageWithNote('Title', 'Body');
  await storage.fileSystem.writeFile(`${getDocumentDirectory('note')}/page.jpg`, 'pixels');
  await deleteDocument(storage, 'note');
  expect(await storage.fileSystem.listFiles(getDocumentDirectory('note'))).toEqual([]);
});

test('a document whose files could not be removed stays listed', async () => {
  const storage = await createStorageWithNote('Title', 'Body');
  jest.spyOn(storage.fileSystem, 'removePath').mockRejectedValue(new Error('EIO'));
  await expect(deleteDocument(storage, 'note')).rejects.toThrow('EIO');
  expect(await getDocument(storage.database, 'note')).not.toBeNull();
});

test('deletion leaves no text in the database file', async () => {
  const storage = await createStorageWithNote('Title', 'markertext '.repeat(2000));
  await deleteDocument(storage, 'note');
  const bytes = readFileSync(storage.fileSystem.getAbsolutePath(DATABASE_PATH));
  expect(bytes.includes('markertext')).toBe(false);
});
