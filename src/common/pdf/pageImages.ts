import { fitSize, type Size } from '../../domain/scanning/geometry';
import type { RecognitionScript, RecognizedLine } from '../../domain/scanning/recognizedText';
import { TEMPORARY_DIRECTORY } from '../../ports/FileSystem';
import { MAX_IMAGE_SIDE_LENGTH, type TextRecognizer } from '../../ports/ScanningPorts';
import type { Services } from '../../services/Services';

export type PdfServices = Pick<
  Services,
  | 'clock'
  | 'cryptography'
  | 'database'
  | 'fileSystem'
  | 'imageProcessor'
  | 'pdfRenderer'
  | 'textRecognizer'
>;

/** Returns the pixel size of a page image whose longer side is sideLength. */
export function getImageSize(pageSize: Size, sideLength = MAX_IMAGE_SIDE_LENGTH): Size {
  const { width, height } = fitSize(pageSize, { width: sideLength, height: sideLength });
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Recognizes an image. Tesseract reports rules and pictures as blank words, which are left out. */
export async function recognizeImage(
  textRecognizer: TextRecognizer,
  path: string,
  script: RecognitionScript,
): Promise<RecognizedLine[]> {
  const lines = await textRecognizer.recognizeLines(path, script);
  return lines
    .map(words => words.filter(word => word.text.trim() !== ''))
    .filter(words => words.length > 0);
}

/** Renders one page, recognizes it and removes the image. */
export async function recognizePdfPage(
  { fileSystem, pdfRenderer, textRecognizer }: PdfServices,
  { path, pageIndex, size }: { path: string; pageIndex: number; size: Size },
  script: RecognitionScript,
): Promise<RecognizedLine[]> {
  const image = await pdfRenderer.renderPage({ path, pageIndex, ...getImageSize(size), masks: [] });
  try {
    return await recognizeImage(textRecognizer, image.path, script);
  } finally {
    await fileSystem.removePath(image.path);
  }
}

/** Calls work with the path of a file that holds bytes until work ends. */
export async function runWithTemporaryPdf<Result>(
  { cryptography, fileSystem }: PdfServices,
  bytes: Uint8Array,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${TEMPORARY_DIRECTORY}/${cryptography.createUuid()}.pdf`;
  try {
    await fileSystem.writeFile(path, bytes);
    return await work(path);
  } finally {
    await fileSystem.removePath(path);
  }
}
