import {
  createPdfServices,
  createScannedPdf,
  createTextPdf,
  importAndOpenPdf,
  trackPageImages,
  unwrapResult,
} from '../../../../test/support/pdfFixtures';
import { readPdfPageTexts } from '../../../../test/support/readPdfText';
import type { PdfServices } from '../../../common/pdf/pageImages';
import type { RecognitionScript } from '../../../domain/scanning/recognizedText';
import { createSearchableCopy } from './createSearchableCopy';
import { readPdfLines } from './readPdfPages';

let services: PdfServices;

beforeEach(async () => {
  services = await createPdfServices();
});

async function makeSearchable(bytes: Uint8Array, script: RecognitionScript = 'latin') {
  return createSearchableCopy(services, await importAndOpenPdf(services, bytes), script);
}

test.each([
  ['latin', 'Kündigung der Wohnung in Zürich'],
  ['cyrillic', 'Договор аренды квартиры'],
  ['serbianLatin', 'Ugovor potpisuje Marjanović'],
] as const)('lets an independent reader extract a %s scan', async (script, text) => {
  const { bytes } = unwrapResult(await makeSearchable(await createScannedPdf([text]), script));
  expect(await readPdfPageTexts(bytes)).toEqual([text]);
});

test('puts each word over its picture on a rotated page', async () => {
  const { bytes } = unwrapResult(
    await makeSearchable(await createScannedPdf(['Mahnung vom Januar'])),
  );
  const [word] = (
    await readPdfLines(services.fileSystem, await importAndOpenPdf(services, bytes))
  ).flat(2);
  expect(word?.box).toMatchObject({ x: expect.closeTo(0.09, 2), y: expect.closeTo(0.073, 2) });
});

test('holds one page image at a time', async () => {
  const statistics = trackPageImages(services);
  await makeSearchable(await createScannedPdf(['Erste Seite', 'Zweite Seite']));
  expect(statistics).toEqual({ renderCount: 2, maxImageCount: 1 });
});

test('adds no second layer to a page that has text', async () => {
  expect(await makeSearchable(await createTextPdf(['Schon durchsuchbar']))).toEqual({
    error: 'no-new-text',
  });
});
