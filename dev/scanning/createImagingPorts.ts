import type { PSM } from 'tesseract.js';
import { normalizeRectangle, rotateSize } from '../../src/domain/scanning/geometry';
import { RECOGNITION_SCRIPTS, TESSERACT_LANGUAGES } from '../../src/domain/scanning/recognizedText';
import type { CorePorts } from '../../src/ports/CorePorts';
import { type FileSystem, TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import {
  type ImageConversion,
  type ImageFile,
  type ImageProcessor,
  MAX_IMAGE_SIDE_LENGTH,
  type PdfRenderer,
  type TextRecognizer,
} from '../../src/ports/ScanningPorts';
import { createWhiteContext, type ImagingRuntime } from './ImagingRuntime';

/** PDF.js's AnnotationMode.DISABLE: Android's renderer draws no annotations either. */
const ANNOTATIONS_DISABLED = 0;

/** The same as in TextRecognition.kt: automatic page segmentation and Sauvola thresholding. */
const TESSERACT_PARAMETERS = {
  tessedit_pageseg_mode: '3' as PSM,
  thresholding_method: '2',
  user_defined_dpi: '200',
};

/** Implements the native imaging module with a canvas, PDF.js and tesseract.js. */
export function createImagingPorts(
  runtime: ImagingRuntime,
  { fileSystem, cryptography }: Pick<CorePorts, 'fileSystem' | 'cryptography'>,
) {
  async function writeImage(canvas: HTMLCanvasElement): Promise<ImageFile> {
    const path = `${TEMPORARY_DIRECTORY}/${cryptography.createUuid()}.jpg`;
    await fileSystem.writeFile(path, await runtime.encodeJpeg(canvas));
    return { path, width: canvas.width, height: canvas.height };
  }

  async function convertBytes(
    bytes: Uint8Array,
    { rotationDegrees, maxSideLength }: ImageConversion,
  ) {
    const image = await runtime.decodeImage(bytes);
    const scale = Math.min(1, maxSideLength / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const context = createWhiteContext(runtime, rotateSize({ width, height }, rotationDegrees));
    context.translate(context.canvas.width / 2, context.canvas.height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(image, -width / 2, -height / 2, width, height);
    return writeImage(context.canvas);
  }

  const imageProcessor: ImageProcessor = {
    convertImage: async (path, conversion) =>
      convertBytes(await fileSystem.readBytes(path), conversion),
    async readPixels(path, { x, y, width, height }) {
      const context = createWhiteContext(runtime, { width, height });
      context.drawImage(await runtime.decodeImage(await fileSystem.readBytes(path)), -x, -y);
      return {
        width,
        height,
        data: new Uint8Array(context.getImageData(0, 0, width, height).data),
      };
    },
  };

  const pdfRenderer: PdfRenderer = {
    async renderPage({ path, pageIndex, width, height, masks }) {
      const loadingTask = await runtime.loadPdf(await fileSystem.readBytes(path));
      try {
        const page = await (await loadingTask.promise).getPage(pageIndex + 1);
        const viewport = page.getViewport({ scale: 1 });
        const context = createWhiteContext(runtime, { width, height });
        await page.render({
          canvas: context.canvas,
          viewport,
          transform: [width / viewport.width, 0, 0, height / viewport.height, 0, 0],
          annotationMode: ANNOTATIONS_DISABLED,
        }).promise;
        context.fillStyle = 'black';
        for (const mask of masks) context.fillRect(mask.x, mask.y, mask.width, mask.height);
        return await writeImage(context.canvas);
      } finally {
        await loadingTask.destroy();
      }
    },
  };

  return {
    imageProcessor,
    pdfRenderer,
    textRecognizer: createTextRecognizer(runtime, fileSystem),
    /** Stores encoded bytes the way the camera and the picker deliver them. */
    importImage: (bytes: Uint8Array) =>
      convertBytes(bytes, { rotationDegrees: 0, maxSideLength: MAX_IMAGE_SIDE_LENGTH }),
  };
}

function createTextRecognizer(runtime: ImagingRuntime, fileSystem: FileSystem): TextRecognizer {
  return {
    listScripts: async () => [...RECOGNITION_SCRIPTS],
    async recognizeLines(path, script) {
      const bytes = await fileSystem.readBytes(path);
      const imageSize = await runtime.decodeImage(bytes);
      const worker = await runtime.createOcrWorker(TESSERACT_LANGUAGES[script]);
      try {
        await worker.setParameters({ ...TESSERACT_PARAMETERS, debug_file: '/dev/null' });
        // tesseract.js accepts any Uint8Array, although its types name only Buffer.
        const { data } = await worker.recognize(bytes as Buffer, {}, { blocks: true });
        const lines = (data.blocks ?? [])
          .flatMap(block => block.paragraphs)
          .flatMap(paragraph => paragraph.lines);
        return lines.map(line =>
          line.words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
            text,
            box: normalizeRectangle({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 }, imageSize),
          })),
        );
      } finally {
        await worker.terminate();
      }
    },
  };
}
