import { drawPageImage } from '../../../test/support/drawPageImage';
import { createPdfServices } from '../../../test/support/pdfFixtures';
import { readPdfPageTexts } from '../../../test/support/readPdfText';
import { DOCUMENTS_DIRECTORY } from '../../database/documents';
import type { RotationDegrees } from '../../domain/scanning/geometry';
import { MAX_IMAGE_SIDE_LENGTH } from '../../ports/ScanningPorts';
import { addScanPage, deleteScanPage, recognizeScan, rotateScanPage } from './scanPages';
import { ensureScanPdf, getScan, updateScan } from '../../common/pdf/scanStorage';

const documentId = 'scan';
let services: Awaited<ReturnType<typeof createPdfServices>>;

beforeEach(async () => {
  services = await createPdfServices();
});

async function addPage(text: string, rotationDegrees: RotationDegrees = 0) {
  await services.fileSystem.writeFile('photo', await drawPageImage(text));
  const image = await services.imageProcessor.convertImage('photo', {
    rotationDegrees,
    maxSideLength: MAX_IMAGE_SIDE_LENGTH,
  });
  await addScanPage(services, { documentId, title: 'Scan', script: 'latin' }, image);
}

async function getFirstPage() {
  const [page] = (await getScan(services.database, documentId)).scan.pages;
  if (!page) throw new Error('The scan has no page');
  return page;
}

async function readScanPdf() {
  return readPdfPageTexts(
    await services.fileSystem.readBytes(await ensureScanPdf(services, documentId)),
  );
}

test('reads a sideways photo after it is rotated', async () => {
  await addPage('Kündigung der Wohnung', 270);
  await rotateScanPage(services, documentId, await getFirstPage());
  await recognizeScan(services, documentId);
  expect(await readScanPdf()).toEqual(['Kündigung der Wohnung']);
});

test('removes the image of a deleted page', async () => {
  await addPage('Eins');
  await addPage('Zwei');
  await deleteScanPage(services, documentId, await getFirstPage());
  expect(await services.fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toHaveLength(1);
});

test('resumes an interrupted recognition at the first unread page', async () => {
  await addPage('Erste Seite');
  await addPage('Zweite Seite');
  const recognizeLines = jest.spyOn(services.textRecognizer, 'recognizeLines');
  const interruptSecondPage = (pageIndex: number) =>
    pageIndex === 1 ? Promise.reject(new Error('Killed')) : Promise.resolve();
  await expect(recognizeScan(services, documentId, interruptSecondPage)).rejects.toThrow('Killed');

  await recognizeScan(services, documentId);

  expect(recognizeLines).toHaveBeenCalledTimes(2);
  expect((await getScan(services.database, documentId)).body).toBe('Erste Seite\fZweite Seite');
});

test('keeps the page when the disk fills during a rotation', async () => {
  await addPage('Eins');
  const page = await getFirstPage();
  services.database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(rotateScanPage(services, documentId, page)).rejects.toThrow('SQLITE_FULL');
  expect(await services.fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toEqual([
    expect.stringContaining(page.fileName),
  ]);
});

test('discards the key details when the text changes', async () => {
  await addPage('Eins');
  const keyDetails = {
    sender: 'Amt',
    date: '',
    subject: '',
    amounts: [],
    iban: '',
    requestedAction: '',
  };
  await updateScan(services, documentId, scan => ({ ...scan, keyDetails }));
  await updateScan(services, documentId, scan => ({
    ...scan,
    pages: scan.pages.map(page => ({ ...page, correctedText: 'Neu' })),
  }));
  expect((await getScan(services.database, documentId)).scan.keyDetails).toBeNull();
});
