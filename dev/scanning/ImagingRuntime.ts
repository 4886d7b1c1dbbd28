import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
import type { Worker } from 'tesseract.js';
import type { Size } from '../../src/domain/scanning/geometry';

/** What differs between Node and the browser. Each library loads on first use. */
export interface ImagingRuntime {
  createCanvas(size: Size): HTMLCanvasElement;
  /** Applies the EXIF orientation. */
  decodeImage(bytes: Uint8Array): Promise<ImageBitmap>;
  encodeJpeg(canvas: HTMLCanvasElement): Promise<Uint8Array>;
  loadPdf(bytes: Uint8Array): Promise<PDFDocumentLoadingTask>;
  createOcrWorker(languages: string): Promise<Worker>;
}

/** Returns the context of a new white canvas. */
export function createWhiteContext(runtime: ImagingRuntime, size: Size): CanvasRenderingContext2D {
  const context = runtime.createCanvas(size).getContext('2d');
  if (!context) throw new Error(`No 2d context for a canvas of ${size.width} × ${size.height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.fillStyle = 'black';
  return context;
}
