import { strFromU8, unzipSync } from 'fflate';
import { createArchiveStorage, exportToBytes, runExport } from '../../test/support/archives';
import { storeConversation, storeSampleData } from '../../test/support/userData';
import { createDocument } from '../database/documents';
import { loadSettings } from '../database/settings';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';

function readEntryText(archive: Uint8Array, name: string): string {
  return strFromU8(unzipSync(archive)[name] ?? new Uint8Array());
}

async function createFilledStorage() {
  const storage = await createArchiveStorage();
  await storeSampleData(storage, 'sample');
  await storage.fileSystem.writeFile('documents/sample/audio.wav', new Uint8Array(2_000_000));
  return storage;
}

test('the manifest states the format version and the row counts', async () => {
  const archive = await exportToBytes(await createFilledStorage());
  expect(JSON.parse(readEntryText(archive, 'manifest.json'))).toMatchObject({
    format: 'swiss-legal-ai-export',
    formatVersion: 1,
    rowCounts: { conversations: 1, documents: 1 },
  });
});

test('a conversation becomes a text file with speakers and times', async () => {
  const storage = await createArchiveStorage();
  await storeConversation(storage.database, { id: 'c', title: 'Rent', texts: ['May he?', 'Yes.'] });
  expect(readEntryText(await exportToBytes(storage), 'chats/2027-01-08 Rent.txt')).toBe(
    'Rent\n\nYou, 08.01.2027, 12:00\nMay he?\n\nAI, 08.01.2027, 12:00\nYes.\n',
  );
});

test('the text file of a document names the directory of its files', async () => {
  const storage = await createArchiveStorage();
  await createDocument(storage, { id: 'd', kind: 'scan', title: 'Lease', body: 'Page one' });
  await storage.fileSystem.writeFile('documents/d/1.jpg', 'image');
  expect(readEntryText(await exportToBytes(storage), 'texts/2027-01-08 Lease.txt')).toBe(
    'Lease\n\n→ documents/d/\n\nPage one\n',
  );
});

test('entry names are unique on a case-insensitive file system', async () => {
  const storage = await createArchiveStorage();
  const titles = ['Договор', 'договор', 'Договор (2)', '', '', '../..'];
  for (const [index, title] of titles.entries()) {
    await storeConversation(storage.database, { id: `c${index}`, title, texts: ['?'] });
  }
  const names = Object.keys(unzipSync(await exportToBytes(storage)));
  const chatNames = names.filter(name => /^chats\/[^/]+$/.test(name));
  expect(new Set(chatNames.map(name => name.toLowerCase())).size).toBe(titles.length);
});

test('the password hash is not exported', async () => {
  const storage = await createArchiveStorage();
  const settings = await loadSettings(storage.database, 'en');
  await settings.updateSettings({ passwordHash: 'stored-hash' });
  expect(Buffer.from(await exportToBytes(storage)).includes('stored-hash')).toBe(false);
});

test('a large file is written in chunks', async () => {
  const storage = await createFilledStorage();
  const appendBytes = jest.spyOn(storage.fileSystem, 'appendBytes');
  await runExport(storage);
  const chunkSizes = appendBytes.mock.calls.map(([, bytes]) => bytes.length);
  expect(Math.max(...chunkSizes)).toBeLessThan(1_100_000);
});

test('refuses to start without enough free storage', async () => {
  const storage = await createFilledStorage();
  storage.device.freeStorageBytes = 1_000_000;
  expect(await runExport(storage)).toMatchObject({ code: 'insufficient-storage' });
});

test('a full disk leaves no partial archive', async () => {
  const storage = await createFilledStorage();
  const { appendBytes } = storage.fileSystem;
  jest
    .spyOn(storage.fileSystem, 'appendBytes')
    .mockImplementationOnce(appendBytes)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(runExport(storage)).rejects.toThrow('ENOSPC');

  expect(await storage.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('a write that is lost without an error fails the export', async () => {
  const storage = await createFilledStorage();
  jest.spyOn(storage.fileSystem, 'appendBytes').mockResolvedValueOnce();
  await expect(runExport(storage)).rejects.toThrow('Expected an archive of');
});

test('cancelling leaves no partial archive', async () => {
  const storage = await createFilledStorage();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(runExport(storage, options)).rejects.toThrow('Aborted');

  expect(await storage.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
