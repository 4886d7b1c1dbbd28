import { Q } from '@nozbe/watermelondb';
import fc from 'fast-check';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { createArchiveStorage, exportToBytes, importBytes } from '../../test/support/archives';
import {
  createSampleRow,
  readUserData,
  storeConversation,
  storeSampleData,
} from '../../test/support/userData';
import { deleteRows } from '../database/changes';
import {
  getRecipients,
  getSenderProfile,
  saveRecipient,
  saveSenderProfile,
} from '../database/contacts';
import { conversationsTable, messagesTable, updateMessage } from '../database/conversations';
import { createDocument, documentsTable, getDocument, updateDocument } from '../database/documents';
import { invoiceLinesTable } from '../database/invoiceLines';
import { EMPTY_PARTY, EMPTY_SENDER_PROFILE, type SenderProfile } from '../domain/party';
import { TEMPORARY_DIRECTORY } from '../ports/FileSystem';

let sampleArchive: Uint8Array;
let sampleData: object;

beforeAll(async () => {
  const source = await createArchiveStorage();
  await storeSampleData(source, 'sample');
  sampleArchive = await exportToBytes(source);
  sampleData = await readUserData(source);
});

function repackArchive(changeEntries: (entries: Unzipped) => Unzipped): Uint8Array {
  return zipSync(changeEntries(unzipSync(sampleArchive)));
}

function replaceEntry(name: string, text: string): Uint8Array {
  return repackArchive(entries => ({ ...entries, [name]: strToU8(text) }));
}

function changeManifest(fields: object, addedEntries: Unzipped = {}): Uint8Array {
  return repackArchive(entries => {
    const manifest = { ...JSON.parse(strFromU8(entries['manifest.json'])), ...fields };
    return { ...entries, ...addedEntries, 'manifest.json': strToU8(JSON.stringify(manifest)) };
  });
}

function changeDocumentRow(fields: object): Uint8Array {
  const row = { ...createSampleRow(documentsTable, 'sample'), ...fields };
  return replaceEntry('data/documents.jsonl', `${JSON.stringify(row)}\n`);
}

function corruptDocumentFile(): Uint8Array {
  const bytes = Buffer.from(sampleArchive);
  bytes.write('1.jpgX', bytes.indexOf('1.jpgsample'));
  return bytes;
}

async function createImportedStorage() {
  const target = await createArchiveStorage();
  await importBytes(target, sampleArchive);
  return target;
}

test('every table with user data survives a round trip', async () => {
  expect(await readUserData(await createImportedStorage())).toEqual(sampleData);
});

test('1,000 items with duplicate, empty and Cyrillic titles survive a round trip', async () => {
  const source = await createArchiveStorage();
  const titles = ['Mietvertrag', '', 'Договор аренды', 'Marjanović / "Otkaz"\n'];
  for (let index = 0; index < 500; index += 1) {
    const title = titles[index % titles.length];
    const body = `Строка ${index}\r\n\u2028😀`.repeat(100);
    await storeConversation(source.database, { id: `chat-${index}`, title, texts: [title, body] });
    await createDocument(source, { id: `scan-${index}`, kind: 'scan', title, body });
    await source.fileSystem.writeFile(`documents/scan-${index}/страница.jpg`, randomBytes(index));
  }
  await source.fileSystem.writeFile('documents/scan-0/audio.wav', randomBytes(1_200_000));
  const target = await createArchiveStorage();

  const result = await importBytes(target, await exportToBytes(source));

  expect(result).toEqual({ code: 'imported', addedCount: 1000, skippedCount: 0 });
  expect(await readUserData(target)).toEqual(await readUserData(source));
}, 180_000);

test('an archive that was unpacked and packed again inside a directory is imported', async () => {
  const target = await createArchiveStorage();
  await importBytes(target, zipSync({ backup: unzipSync(sampleArchive) }));
  expect(await readUserData(target)).toEqual(sampleData);
});

test('importing twice duplicates nothing', async () => {
  const target = await createImportedStorage();

  const result = await importBytes(target, sampleArchive);

  expect(result).toEqual({ code: 'imported', addedCount: 0, skippedCount: 2 });
  expect(await readUserData(target)).toEqual(sampleData);
});

test('an edit made after the export is kept', async () => {
  const target = await createImportedStorage();
  await updateDocument(target, 'sample', { body: 'Edited' });
  await importBytes(target, sampleArchive);
  expect(await getDocument(target.database, 'sample')).toMatchObject({ body: 'Edited' });
});

test.each([messagesTable, invoiceLinesTable])(
  'a row that was removed from $name does not return into its stored parent',
  async table => {
    const target = await createImportedStorage();
    await target.database.applyChanges(deleteRows(table));
    await importBytes(target, sampleArchive);
    expect(await target.database.countRows(table)).toBe(0);
  },
);

test('a deleted conversation is restored with its messages', async () => {
  const target = await createImportedStorage();
  await target.database.applyChanges(deleteRows(conversationsTable), deleteRows(messagesTable));
  await importBytes(target, sampleArchive);
  expect(await readUserData(target)).toEqual(sampleData);
});

test('a recipient who was entered on both phones keeps the stored address only', async () => {
  const source = await createArchiveStorage();
  await saveRecipient(source, { ...EMPTY_PARTY, name: 'Muster AG', town: 'Bern' });
  const target = await createArchiveStorage();
  await saveRecipient(target, { ...EMPTY_PARTY, name: 'MUSTER AG', town: 'Thun' });

  await importBytes(target, await exportToBytes(source));

  expect(await getRecipients(target.database)).toMatchObject([{ town: 'Thun' }]);
});

describe('a stored sender profile', () => {
  async function importProfile(stored: Partial<SenderProfile>, exported: Partial<SenderProfile>) {
    const source = await createArchiveStorage();
    await saveSenderProfile(source.database, { ...EMPTY_SENDER_PROFILE, ...exported });
    const target = await createArchiveStorage();
    await saveSenderProfile(target.database, { ...EMPTY_SENDER_PROFILE, ...stored });
    await importBytes(target, await exportToBytes(source));
    return getSenderProfile(target.database);
  }

  test('gains the values that it lacks', async () => {
    const iban = 'CH9300762011623852957';
    expect(await importProfile({ name: 'Ana' }, { name: 'Ana', iban })).toMatchObject({ iban });
  });

  test('keeps the values that it has', async () => {
    expect(await importProfile({ phone: '044' }, { phone: '031' })).toMatchObject({ phone: '044' });
  });

  test('takes no part of another address', async () => {
    const profile = await importProfile({ town: 'Thun' }, { street: 'Kramgasse', town: 'Bern' });
    expect(profile).toMatchObject({ street: '', town: 'Thun' });
  });
});

test('an answer that was exported while streaming is imported as stopped', async () => {
  const source = await createImportedStorage();
  const message = createSampleRow(messagesTable, 'sample');
  await updateMessage(source.database, { ...message, status: 'streaming' });
  const target = await createArchiveStorage();
  await importBytes(target, await exportToBytes(source));
  expect(await target.database.countRows(messagesTable, Q.where('status', 'stopped'))).toBe(1);
});

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7')],
  ['a ZIP file without a manifest', 'foreign', () => zipSync({ 'a.txt': strToU8('a') })],
  ['the manifest of another app', 'foreign', () => replaceEntry('manifest.json', '{"name":"x"}')],
  ['a newer format', 'newer', () => changeManifest({ formatVersion: 2, rowCounts: null })],
  ['a newer schema', 'newer', () => changeManifest({ schemaVersion: 999 })],
  ['a truncated archive', 'damaged', () => sampleArchive.subarray(0, -40)],
  ['a corrupt file', 'damaged', corruptDocumentFile],
  ['a missing file', 'damaged', () => changeManifest({ filePaths: ['documents/a/b.jpg'] })],
  ['a missing row', 'damaged', () => replaceEntry('data/messages.jsonl', '')],
  ['an invalid row', 'damaged', () => changeDocumentRow({ kind: 'video' })],
  ['a ".." entry', 'damaged', () => replaceEntry('documents/../app.db', 'x')],
  ['a document id of ".."', 'damaged', () => changeDocumentRow({ id: '..' })],
  ['a filePath with ".."', 'damaged', () => changeDocumentRow({ filePath: 'documents/../app.db' })],
  ['a filePath of the database', 'damaged', () => changeDocumentRow({ filePath: 'app.db' })],
  [
    'a file outside the documents directory',
    'damaged',
    () => changeManifest({ filePaths: ['model/a'] }, { 'model/a': strToU8('x') }),
  ],
  [
    'a settings table',
    'damaged',
    () => changeManifest({ rowCounts: { settings: 0 } }, { 'data/settings.jsonl': strToU8('') }),
  ],
])('%s is refused as %s and changes nothing', async (_name, code, createArchive) => {
  const target = await createArchiveStorage();

  expect(await importBytes(target, createArchive())).toEqual({ code });

  expect(await readUserData(target)).toEqual({});
  expect(await target.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('an archive with one changed byte is imported intact or not at all', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(sampleArchive.length - 1)), async index => {
      const bytes = sampleArchive.slice();
      bytes[index] ^= 0x55;
      const target = await createArchiveStorage();
      const { code } = await importBytes(target, bytes);
      expect(await readUserData(target)).toEqual(code === 'imported' ? sampleData : {});
    }),
    { numRuns: 50 },
  );
});

test('refuses to start without enough free storage', async () => {
  const target = await createArchiveStorage();
  target.device.freeStorageBytes = 10;
  expect(await importBytes(target, sampleArchive)).toMatchObject({ code: 'insufficient-storage' });
});

test('a full disk during the transaction changes nothing', async () => {
  const target = await createArchiveStorage();
  jest.spyOn(target.database, 'applyChanges').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(importBytes(target, sampleArchive)).rejects.toThrow('SQLITE_FULL');
  expect(await readUserData(target)).toEqual({});
});

test('an import that was killed before its transaction can be repeated', async () => {
  const target = await createArchiveStorage();
  await target.fileSystem.writeFile('documents/sample/pages/1.jpg', 'sample');
  await importBytes(target, sampleArchive);
  expect(await readUserData(target)).toEqual(sampleData);
});

test('cancelling changes nothing', async () => {
  const target = await createArchiveStorage();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importBytes(target, sampleArchive, options)).rejects.toThrow('Aborted');
  expect(await readUserData(target)).toEqual({});
});
