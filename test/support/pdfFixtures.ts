import { decodePDFRawStream, degrees, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { importPdfDocument } from '../../src/common/documents/importPdfDocument';
import type { PdfServices } from '../../src/common/pdf/pageImages';
import type { OpenedPdf } from '../../src/domain/pdf/OpenedPdf';
import type { PdfFailure } from '../../src/domain/pdf/pdfLimits';
import { openPdf } from '../../src/features/pdf/operations/openPdf';
// Loaded ahead: with a cold cache, transforming its library would count towards a test's timeout.
import '../../src/formats/pdfEditing/createLineReader';
import { TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import type { PickedFile } from '../../src/ports/SystemActions';
import { createTestScanningPorts } from './createTestScanningPorts';
import { createTestStorage } from './createTestStorage';
import { drawPageImage } from './drawPageImage';

export async function createPdfServices() {
  const storage = await createTestStorage();
  return { ...storage, ...createTestScanningPorts(storage) };
}

/** Returns a file with one A4 page for each text. customizePdf runs before it is saved. */
export async function createTextPdf(
  pageTexts: readonly string[],
  customizePdf?: (pdf: PDFDocument) => unknown,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts)
    pdf.addPage().drawText(text, { x: 100, y: 700, size: 14, lineHeight: 16 });
  await customizePdf?.(pdf);
  return pdf.save({ useObjectStreams: false });
}

/** Returns a file without text whose pages show pageTexts upright after rotating by 90 degrees. */
export async function createScannedPdf(pageTexts: readonly string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    const page = pdf.addPage([842, 595]);
    page.drawImage(await pdf.embedJpg(await drawPageImage(text)), {
      x: 842,
      y: 0,
      width: 595,
      height: 842,
      rotate: degrees(90),
    });
    page.setRotation(degrees(90));
  }
  return pdf.save();
}

export function unwrapResult<Result extends object>(result: Result | PdfFailure): Result {
  if ('error' in result) throw new Error(`Unexpected failure ${JSON.stringify(result)}`);
  return result;
}

export async function createPickedFile(
  { fileSystem }: PdfServices,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const path = `${TEMPORARY_DIRECTORY}/picked`;
  await fileSystem.writeFile(path, bytes);
  return { path, name: 'Lease.pdf', byteCount: bytes.length };
}

export async function importAndOpenPdf(
  services: PdfServices,
  bytes: Uint8Array,
): Promise<OpenedPdf> {
  const result = await importPdfDocument(services, await createPickedFile(services, bytes), {
    shouldRecognizeText: false,
    canDeferText: true,
  });
  return unwrapResult(await openPdf(services, unwrapResult(result).documentId));
}

/** Searches every object, orphans and decompressed streams included, in each PDF string encoding. */
export async function containsTextAnywhere(bytes: Uint8Array, text: string): Promise<boolean> {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const sources = context.enumerateIndirectObjects().map(([, object]) => {
    if (!(object instanceof PDFRawStream)) return object.toString();
    const isJpeg = object.dict.lookup(PDFName.of('Filter')) === PDFName.of('DCTDecode');
    return (
      object.dict.toString() +
      Buffer.from(isJpeg ? object.contents : decodePDFRawStream(object).decode()).toString('latin1')
    );
  });
  const content = sources.join('\n').toLowerCase();
  return [Buffer.from(text, 'latin1'), Buffer.from(text, 'utf16le').swap16()]
    .flatMap(encodedText => [encodedText.toString('latin1'), encodedText.toString('hex')])
    .some(encodedText => content.includes(encodedText.toLowerCase()));
}

/** Wraps the renderer of services to record the most page images that exist at one time. */
export function trackPageImages(services: PdfServices): {
  renderCount: number;
  maxImageCount: number;
} {
  const statistics = { renderCount: 0, maxImageCount: 0 };
  const { pdfRenderer, fileSystem } = services;
  services.pdfRenderer = {
    async renderPage(request) {
      const image = await pdfRenderer.renderPage(request);
      const imagePaths = (await fileSystem.listFiles(TEMPORARY_DIRECTORY)).filter(path =>
        path.endsWith('.jpg'),
      );
      statistics.renderCount += 1;
      statistics.maxImageCount = Math.max(statistics.maxImageCount, imagePaths.length);
      return image;
    },
  };
  return statistics;
}
