import { degrees, PDFString, rgb } from '@cantoo/pdf-lib';
import {
  containsTextAnywhere,
  createPdfServices,
  createTextPdf,
  importAndOpenPdf,
  unwrapResult,
} from '../../../../test/support/pdfFixtures';
import { readPdfPageTexts } from '../../../../test/support/readPdfText';
import { getImageSize, type PdfServices } from '../../../common/pdf/pageImages';
import type { PdfWithText } from '../../../common/pdf/storePdfDocument';
import { findTextBoxes } from '../../../domain/pdf/masks';
import { createRedactedCopy } from './createRedactedCopy';
import { readPdfLines } from './readPdfPages';

const SECRET = 'Hungerbuehler';

async function redactSecret(services: PdfServices, bytes: Uint8Array) {
  const pdf = await importAndOpenPdf(services, bytes);
  const [lines = []] = await readPdfLines(services.fileSystem, pdf);
  return createRedactedCopy(
    services,
    pdf,
    findTextBoxes(lines, SECRET).map(box => ({ pageIndex: 0, box })),
  );
}

describe('a name that is also in the metadata, an annotation and an orphan object', () => {
  let original: Uint8Array;
  let copy: PdfWithText;

  beforeAll(async () => {
    original = await createTextPdf(
      [`Vertrag mit dem Mieter\n\n\n${SECRET}`, 'Second page'],
      pdf => {
        pdf.setAuthor(SECRET);
        pdf.context.register(pdf.context.flateStream(SECRET));
        const note = pdf.context.obj({
          Subtype: 'Text',
          Rect: [0, 0, 9, 9],
          Contents: PDFString.of(SECRET),
          P: pdf.getPage(0).ref,
        });
        pdf.getPage(1).node.addAnnot(pdf.context.register(note));
      },
    );
    copy = unwrapResult(await redactSecret(await createPdfServices(), original));
  });

  test('is in no object of the copy', async () => {
    expect([
      await containsTextAnywhere(original, SECRET),
      await containsTextAnywhere(copy.bytes, SECRET),
    ]).toEqual([true, false]);
  });

  test('is the only text that an independent reader no longer finds', async () => {
    expect(await readPdfPageTexts(copy.bytes)).toEqual(['Vertrag mit dem Mieter', 'Second page']);
  });

  test('is not in the text for the Files search', () => {
    expect(copy.pageTexts).toEqual(['Vertrag mit dem Mieter', 'Second page']);
  });
});

test.each([0, 90, 180, 270])(
  'covers every pixel of a red word on a cropped page rotated by %i degrees',
  async angle => {
    const services = await createPdfServices();
    services.textRecognizer.recognizeLines = async () => [];
    async function countRedPixels(bytes: Uint8Array) {
      const { path, pageSizes } = await importAndOpenPdf(services, bytes);
      const size = getImageSize(pageSizes[0] ?? { width: 1, height: 1 }, 600);
      const image = await services.pdfRenderer.renderPage({
        path,
        pageIndex: 0,
        ...size,
        masks: [],
      });
      const { data } = await services.imageProcessor.readPixels(image.path, {
        x: 0,
        y: 0,
        ...size,
      });
      return data.filter((value, index) => index % 4 === 0 && value - (data[index + 1] ?? 0) > 40)
        .length;
    }
    const original = await createTextPdf([' '], pdf => {
      const page = pdf.getPage(0);
      page.drawText(SECRET, { x: 120, y: 600, size: 18, color: rgb(1, 0, 0) });
      page.setMediaBox(20, 40, 560, 780);
      page.setCropBox(80, 300, 300, 400);
      page.setRotation(degrees(angle));
    });

    const { bytes } = unwrapResult(await redactSecret(services, original));

    expect(await countRedPixels(original)).toBeGreaterThan(0);
    expect(await countRedPixels(bytes)).toBe(0);
  },
);

test('refuses to save when the renderer ignores a mask', async () => {
  const services = await createPdfServices();
  const { renderPage } = services.pdfRenderer;
  services.pdfRenderer.renderPage = request => renderPage({ ...request, masks: [] });
  expect(await redactSecret(services, await createTextPdf([SECRET]))).toEqual({
    error: 'mask-not-black',
  });
});
