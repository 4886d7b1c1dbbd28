import {
  createPdfServices,
  createTextPdf,
  importAndOpenPdf,
  unwrapResult,
} from '../../../../test/support/pdfFixtures';
import type { PdfServices } from '../../../common/pdf/pageImages';
import { deleteDocument, documentSearchTable, queryDocuments } from '../../../database/documents';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import { ensurePageTexts } from './ensurePageTexts';
import { openPdf } from './openPdf';

const PAGE_TEXTS = Array.from({ length: 12 }, (_, index) => `Clause ${index + 1}`);
let services: PdfServices;
let pdf: OpenedPdf;

beforeEach(async () => {
  services = await createPdfServices();
  pdf = await importAndOpenPdf(services, await createTextPdf(PAGE_TEXTS));
});

test('a long PDF opens before its text is extracted', () => {
  expect(pdf.isTextPending).toBe(true);
});

test('concurrent callers both receive the text', async () => {
  const results = await Promise.all([
    ensurePageTexts(services, pdf),
    ensurePageTexts(services, pdf),
  ]);
  expect(results.map(result => result.pageTexts)).toEqual([PAGE_TEXTS, PAGE_TEXTS]);
});

test('Files finds the PDF by its deferred text', async () => {
  await ensurePageTexts(services, pdf);
  expect(
    await queryDocuments(services.database, { searchText: 'clause 12', limit: 1 }),
  ).toHaveLength(1);
});

test('the next opening extracts a text that a full disk or a kill left unsaved', async () => {
  jest.spyOn(services.database, 'applyChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(ensurePageTexts(services, pdf)).rejects.toThrow('SQLITE_FULL');
  const reopenedPdf = unwrapResult(await openPdf(services, pdf.documentId));
  expect((await ensurePageTexts(services, reopenedPdf)).pageTexts).toEqual(PAGE_TEXTS);
});

test('stores no text for a PDF that is deleted during the extraction', async () => {
  const bytes = await services.fileSystem.readBytes(pdf.path);
  services.fileSystem.readBytes = () => deleteDocument(services, pdf.documentId).then(() => bytes);
  await ensurePageTexts(services, pdf);
  expect(await services.database.findRow(documentSearchTable, pdf.documentId)).toBeNull();
});
