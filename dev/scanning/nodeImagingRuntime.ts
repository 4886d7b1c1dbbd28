import type * as Canvas from '@napi-rs/canvas';
import { resolve } from 'node:path';
import type * as Pdfjs from 'pdfjs-dist';
import type * as Tesseract from 'tesseract.js';
import type { ImagingRuntime } from './ImagingRuntime';

// Jest's sandbox loads neither ES modules nor worker threads. Paths are relative to the project.
const requireOutsideSandbox = process
  .getBuiltinModule('module')
  .createRequire(resolve('package.json'));

const PDFJS_DIRECTORY = resolve('node_modules/pdfjs-dist');
const TESSDATA_DIRECTORY = resolve('modules/device-services/android/src/main/assets/tessdata');

function loadCanvasLibrary(): typeof Canvas {
  const library = requireOutsideSandbox('@napi-rs/canvas') as typeof Canvas;
  if (!library.GlobalFonts.has('PageFont')) {
    library.GlobalFonts.registerFromPath(
      `${PDFJS_DIRECTORY}/standard_fonts/LiberationSans-Regular.ttf`,
      'PageFont',
    );
  }
  return library;
}

/** @napi-rs/canvas implements the DOM's canvas API under its own type names, hence the casts. */
export const nodeImagingRuntime: ImagingRuntime = {
  createCanvas: ({ width, height }) =>
    loadCanvasLibrary().createCanvas(width, height) as unknown as HTMLCanvasElement,
  decodeImage: async bytes =>
    (await loadCanvasLibrary().loadImage(Buffer.from(bytes))) as unknown as ImageBitmap,
  encodeJpeg: async canvas =>
    new Uint8Array(await (canvas as unknown as Canvas.Canvas).encode('jpeg', 80)),
  async loadPdf(bytes) {
    const pdfjs = requireOutsideSandbox('pdfjs-dist/legacy/build/pdf.mjs') as typeof Pdfjs;
    return pdfjs.getDocument({
      data: new Uint8Array(bytes),
      standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
      wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
      verbosity: 0,
    });
  },
  createOcrWorker(languages) {
    const { createWorker, OEM } = requireOutsideSandbox('tesseract.js') as typeof Tesseract;
    return createWorker(languages, OEM.LSTM_ONLY, {
      langPath: TESSDATA_DIRECTORY,
      gzip: false,
      cacheMethod: 'none',
    });
  },
};
