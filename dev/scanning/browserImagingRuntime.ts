import type { PDFWorker } from 'pdfjs-dist';
import type { ImagingRuntime } from './ImagingRuntime';

// Vite resolves only literal file URLs. Without them, both libraries would ask a CDN.
const FILE_URLS = {
  pdfWorker: new URL(
    '../../node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    import.meta.url,
  ),
  pdfFont: new URL('../../node_modules/pdfjs-dist/standard_fonts/FoxitSerif.pfb', import.meta.url),
  pdfDecoder: new URL('../../node_modules/pdfjs-dist/wasm/openjpeg.wasm', import.meta.url),
  ocrWorker: new URL('../../node_modules/tesseract.js/dist/worker.min.js', import.meta.url),
  ocrCore: new URL(
    '../../node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    import.meta.url,
  ),
  traineddata: new URL(
    '../../modules/device-services/android/src/main/assets/tessdata/deu.traineddata',
    import.meta.url,
  ),
};

/** Shared, since PDF.js would otherwise start a worker for every rendered page. */
let pdfWorker: PDFWorker | undefined;

function getDirectoryUrl(fileUrl: URL): string {
  return new URL('.', fileUrl).href;
}

export const browserImagingRuntime: ImagingRuntime = {
  createCanvas: ({ width, height }) =>
    Object.assign(document.createElement('canvas'), { width, height }),
  decodeImage: bytes => createImageBitmap(new Blob([new Uint8Array(bytes)])),
  async encodeJpeg(canvas) {
    const blob = await new Promise<Blob | null>(resolve =>
      canvas.toBlob(resolve, 'image/jpeg', 0.8),
    );
    if (!blob) throw new Error(`Cannot encode a canvas of ${canvas.width} × ${canvas.height}`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async loadPdf(bytes) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = FILE_URLS.pdfWorker.href;
    pdfWorker ??= new pdfjs.PDFWorker();
    return pdfjs.getDocument({
      worker: pdfWorker,
      data: bytes,
      standardFontDataUrl: getDirectoryUrl(FILE_URLS.pdfFont),
      wasmUrl: getDirectoryUrl(FILE_URLS.pdfDecoder),
      verbosity: 0,
    });
  },
  async createOcrWorker(languages) {
    const { createWorker, OEM } = await import('tesseract.js');
    return createWorker(languages, OEM.LSTM_ONLY, {
      workerPath: FILE_URLS.ocrWorker.href,
      corePath: FILE_URLS.ocrCore.href,
      langPath: getDirectoryUrl(FILE_URLS.traineddata),
      gzip: false,
      cacheMethod: 'none',
    });
  },
};
