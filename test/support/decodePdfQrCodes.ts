import { readFileSync } from 'node:fs';
import type * as Zxing from 'zxing-wasm/reader';
import { nodeImagingRuntime } from '../../dev/scanning/nodeImagingRuntime';

const PIXELS_PER_POINT = 150 / 72;

const requireOutsideSandbox = process.getBuiltinModule('module').createRequire(__filename);
const zxing = requireOutsideSandbox('zxing-wasm/reader') as typeof Zxing;
// Without wasmBinary, the package downloads its WebAssembly module from a CDN.
const wasmBytes = readFileSync(
  requireOutsideSandbox.resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
zxing.prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Renders the last page with PDF.js and returns the text of each QR code that ZXing finds on it. */
export async function decodePdfQrCodes(bytes: Uint8Array): Promise<string[]> {
  const pdf = await (await nodeImagingRuntime.loadPdf(bytes)).promise;
  try {
    const page = await pdf.getPage(pdf.numPages);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const canvas = nodeImagingRuntime.createCanvas({
      width: Math.ceil(viewport.width),
      height: Math.ceil(viewport.height),
    });
    await page.render({ canvas, viewport }).promise;
    const results = await zxing.readBarcodes(await nodeImagingRuntime.encodeJpeg(canvas), {
      formats: ['QRCode'],
    });
    return results.map(result => Buffer.from(result.bytes).toString('utf8'));
  } finally {
    await pdf.destroy();
  }
}
