import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { DOCUMENTS_DIRECTORY, getDocument } from '../../database/documents';
import type { Block } from '../../domain/document/DocumentModel';
import { readDocxText } from '../../formats/docx/readDocxText';
import { renderDocx } from '../../formats/docx/renderDocx';
import { importTextDocument, MAX_TEXT_FILE_BYTE_COUNT } from './importTextDocument';

let storage: Awaited<ReturnType<typeof createTestStorage>>;

beforeEach(async () => {
  storage = await createTestStorage();
});

function createDocx(...blocks: Block[]): Promise<Uint8Array> {
  return renderDocx({ title: 'Test', language: 'de', blocks });
}

async function importFile(name: string, bytes: Uint8Array) {
  const file = { path: 'temporary/picked', name, byteCount: bytes.length };
  await storage.fileSystem.writeFile(file.path, bytes);
  const result = await importTextDocument(storage, file);
  return 'error' in result ? result : getDocument(storage.database, result.documentId);
}

test('a DOCX file keeps its line breaks and special characters', async () => {
  const text = 'Müller & Söhne <AG>\nSeestrasse 1';
  const document = await importFile('Brief.docx', await createDocx({ type: 'paragraph', text }));
  expect(document).toMatchObject({ kind: 'docx', title: 'Brief', body: text });
});

test('a table row of a DOCX file stays on one line', async () => {
  const columns = [{ header: 'Item' }, { header: 'CHF' }];
  const bytes = await createDocx({ type: 'table', columns, rows: [['Rent', '1850']] });
  expect(await readDocxText(bytes)).toEqual({ text: 'Item\tCHF\nRent\t1850' });
});

test('a Windows text file becomes a note', async () => {
  const document = await importFile('Notiz.TXT', strToU8('\ufeffGrüsse\r\nAnna'));
  expect(document).toMatchObject({ kind: 'note', body: 'Grüsse\nAnna' });
});

test('the asterisks of a text file do not become emphasis', async () => {
  expect(await importFile('a.txt', strToU8('2*3*4'))).toMatchObject({ body: '2\\*3\\*4' });
});

test('a Markdown file keeps its markup', async () => {
  expect(await importFile('a.md', strToU8('- **Keys**'))).toMatchObject({ body: '- **Keys**' });
});

test.each([
  ['damaged', 'a.docx', zipSync({ 'other.txt': strToU8('text') })],
  ['no-text', 'a.txt', strToU8(' \n')],
  ['not-utf8', 'a.txt', Uint8Array.of(0x47, 0x72, 0xfc, 0x73, 0x73, 0x65)],
  ['unsupported-format', 'a.doc', strToU8('text')],
])('reports %s for %s', async (error, name, bytes) => {
  expect(await importFile(name, bytes)).toEqual({ error });
});

test('refuses an oversized file without reading it', async () => {
  const file = { path: 'missing', name: 'a.docx', byteCount: MAX_TEXT_FILE_BYTE_COUNT + 1 };
  expect(await importTextDocument(storage, file)).toEqual({ error: 'too-large' });
});

test('a full disk leaves no file', async () => {
  jest.spyOn(storage.database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  const bytes = await createDocx({ type: 'paragraph', text: 'Text' });
  await expect(importFile('a.docx', bytes)).rejects.toThrow('ENOSPC');
  expect(await storage.fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
});

test('a truncated DOCX file is reported as damaged', async () => {
  const bytes = await createDocx({ type: 'paragraph', text: 'Text' });
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async byteCount => {
      expect(await readDocxText(bytes.subarray(0, byteCount))).toEqual({ error: 'damaged' });
    }),
  );
});
