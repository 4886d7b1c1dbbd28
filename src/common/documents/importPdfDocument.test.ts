import { degrees, PDFName } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import {
  createPdfServices,
  createPickedFile,
  createScannedPdf,
  createTextPdf,
  unwrapResult,
} from '../../../test/support/pdfFixtures';
import { readPdfText } from '../../../test/support/readPdfText';
import { DOCUMENTS_DIRECTORY, getDocument, queryDocuments } from '../../database/documents';
import { MAX_PDF_BYTE_COUNT } from '../../domain/pdf/pdfLimits';
import type { PdfServices } from '../pdf/pageImages';
import { importPdfDocument, type PdfImportOptions } from './importPdfDocument';

let services: PdfServices;

beforeEach(async () => {
  services = await createPdfServices();
});

async function importBytes(bytes: Uint8Array, options?: PdfImportOptions) {
  return importPdfDocument(services, await createPickedFile(services, bytes), options);
}

async function importDocument(bytes: Uint8Array, options?: PdfImportOptions) {
  return getDocument(services.database, unwrapResult(await importBytes(bytes, options)).documentId);
}

function createEncryptedPdf(userPassword: string) {
  return createTextPdf(['Salary statement'], pdf =>
    pdf.encrypt({ userPassword, ownerPassword: 'owner' }),
  );
}

test('stores the page texts separated by form feeds', async () => {
  expect(
    (await importDocument(await createTextPdf(['Rent 1500\nper month', 'Zürich'])))?.body,
  ).toBe('Rent 1500\nper month\fZürich');
});

test('separates paragraphs by an empty line', async () => {
  const text = 'Dear tenant\n\nThe rent rises\nin April.';
  expect((await importDocument(await createTextPdf([text])))?.body).toBe(text);
});

test('reads a page that inherits its resources', async () => {
  const bytes = await createTextPdf(['Inherited font'], pdf => {
    const { node } = pdf.getPage(0);
    pdf.catalog.Pages().set(PDFName.Resources, node.normalizedEntries().Resources);
    node.delete(PDFName.Resources);
  });
  expect((await importDocument(bytes, { shouldRecognizeText: false }))?.body).toBe(
    'Inherited font',
  );
});

test('reads text that runs along the y axis as words', async () => {
  const bytes = await createTextPdf([], pdf =>
    pdf.addPage().drawText('Landscape table', { x: 100, y: 100, rotate: degrees(90) }),
  );
  expect((await importDocument(bytes))?.body).toBe('Landscape table');
});

test('recognizes the text of a scanned page', async () => {
  expect((await importDocument(await createScannedPdf(['Kündigung der Wohnung'])))?.body).toBe(
    'Kündigung der Wohnung',
  );
});

test('stores an unencrypted file byte for byte', async () => {
  const bytes = await createTextPdf(['Signed original']);
  expect(
    await services.fileSystem.readBytes((await importDocument(bytes))?.filePath ?? ''),
  ).toEqual(bytes);
});

test.each(['', 'wrong'])('asks for the password when given %j', async password => {
  expect(await importBytes(await createEncryptedPdf('secret'), { password })).toEqual({
    error: 'password-required',
  });
});

test('stores a copy that opens without the password', async () => {
  const document = await importDocument(await createEncryptedPdf('secret'), { password: 'secret' });
  expect(await readPdfText(await services.fileSystem.readBytes(document?.filePath ?? ''))).toBe(
    'Salary statement',
  );
});

test('reports the encryption of a file that has only an owner password', async () => {
  expect(await importBytes(await createEncryptedPdf(''))).toMatchObject({ wasEncrypted: true });
});

test('refuses a file over the size limit without reading it', async () => {
  const file = { path: 'missing', name: 'Large.pdf', byteCount: MAX_PDF_BYTE_COUNT + 1 };
  expect(await importPdfDocument(services, file)).toEqual({ error: 'too-large' });
});

test('refuses a file over the page limit', async () => {
  expect(await importBytes(await createTextPdf(['1', '2', '3']), { maxPageCount: 2 })).toEqual({
    error: 'too-many-pages',
    maxPageCount: 2,
  });
});

test('imports a truncated file either whole or not at all', async () => {
  const bytes = await createTextPdf(['First', 'Second', 'Third']);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), async byteCount => {
      const result = await importBytes(bytes.slice(0, byteCount), { shouldRecognizeText: false });
      const outcome =
        'error' in result
          ? result.error
          : (await getDocument(services.database, result.documentId))?.body;
      expect(['damaged', 'First\fSecond\fThird']).toContain(outcome);
    }),
  );
});

test('reports arbitrary bytes after a PDF header as damaged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async bytes => {
      expect(await importBytes(new Uint8Array([...Buffer.from('%PDF-1.7\n'), ...bytes]))).toEqual({
        error: 'damaged',
      });
    }),
  );
});

test('lists no document when writing the file fails', async () => {
  services.fileSystem.moveFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(importBytes(await createTextPdf(['Text']))).rejects.toThrow('ENOSPC');
  expect(await queryDocuments(services.database, { limit: 1 })).toEqual([]);
});

test('leaves no file when writing the row fails', async () => {
  services.database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(importBytes(await createTextPdf(['Text']))).rejects.toThrow('SQLITE_FULL');
  expect(await services.fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
});
