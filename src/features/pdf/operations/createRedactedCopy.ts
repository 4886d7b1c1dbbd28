import { getImageSize, type PdfServices, recognizeImage } from '../../../common/pdf/pageImages';
import { arePixelsBlack, getMaskPixels, type Mask } from '../../../domain/pdf/masks';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import { MAX_REDACTED_PAGE_COUNT, type ReportProgress } from '../../../domain/pdf/pdfLimits';
import { clampNumber, type NormalizedRectangle } from '../../../domain/scanning/geometry';
import { guessScript, joinLines } from '../../../domain/scanning/recognizedText';
import { createImagePdfBuilder } from '../../../formats/pdfEditing/textLayer';
import {
  type ImageFile,
  type ImageProcessor,
  MAX_IMAGE_SIDE_LENGTH,
} from '../../../ports/ScanningPorts';
import type { PdfCopy } from './editPdf';
import { readPdfPages } from './readPdfPages';

/** Keeps JPEG's blur at the edge of a mask outside the area that the user marked. */
const MASK_MARGIN_PIXELS = 2;
/** Longer documents share the pixels of this many pages, to limit the size of the file. */
const FULL_RESOLUTION_PAGE_COUNT = 40;
/** A4 at 120 dpi. */
const MIN_IMAGE_SIDE_LENGTH = 1400;

/**
 * Returns a new file that consists of page images. Nothing is copied from source, since a page
 * without masks can share fonts, images and links with a masked one. The text of a masked page is
 * recognized from its masked image.
 */
export async function createRedactedCopy(
  services: PdfServices,
  source: OpenedPdf,
  masks: readonly Mask[],
  reportProgress?: ReportProgress,
): Promise<PdfCopy> {
  const { fileSystem, imageProcessor, pdfRenderer, textRecognizer } = services;
  const pageCount = source.pageSizes.length;
  if (pageCount > MAX_REDACTED_PAGE_COUNT)
    return { error: 'too-many-pages', maxPageCount: MAX_REDACTED_PAGE_COUNT };
  const sideLength = clampNumber(
    MAX_IMAGE_SIDE_LENGTH * Math.sqrt(FULL_RESOLUTION_PAGE_COUNT / pageCount),
    MIN_IMAGE_SIDE_LENGTH,
    MAX_IMAGE_SIDE_LENGTH,
  );
  const pages = await readPdfPages(fileSystem, source.renderPath);
  const supportedScripts = await textRecognizer.listScripts();
  const builder = await createImagePdfBuilder();
  const pageTexts: string[] = [];

  for (const [pageIndex, { size: pageSize, readLines }] of pages.entries()) {
    await reportProgress?.(pageIndex, pageCount);
    const boxes = masks.filter(mask => mask.pageIndex === pageIndex).map(mask => mask.box);
    const size = getImageSize(pageSize, sideLength);
    const pixelMasks = boxes.flatMap(box => getMaskPixels(box, size, MASK_MARGIN_PIXELS) ?? []);
    const image = await pdfRenderer.renderPage({
      path: source.renderPath,
      pageIndex,
      ...size,
      masks: pixelMasks,
    });
    try {
      if (!(await areBoxesBlack(imageProcessor, image, boxes))) return { error: 'mask-not-black' };
      const script = guessScript(source.pageTexts[pageIndex] ?? '', supportedScripts);
      const lines =
        boxes.length > 0 ? await recognizeImage(textRecognizer, image.path, script) : readLines();
      await builder.addPage(await fileSystem.readBytes(image.path), pageSize, lines);
      pageTexts.push(joinLines(lines));
    } finally {
      await fileSystem.removePath(image.path);
    }
  }
  return { bytes: await builder.saveFile(), pageTexts };
}

async function areBoxesBlack(
  imageProcessor: ImageProcessor,
  { path, ...size }: ImageFile,
  boxes: readonly NormalizedRectangle[],
): Promise<boolean> {
  for (const region of boxes.flatMap(box => getMaskPixels(box, size, 0) ?? [])) {
    if (!arePixelsBlack((await imageProcessor.readPixels(path, region)).data)) return false;
  }
  return true;
}
