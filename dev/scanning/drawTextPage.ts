import { createWhiteContext, type ImagingRuntime } from './ImagingRuntime';

// In pixels: A4 at 150 dpi with 12-point text.
const PAGE_SIZE = { width: 1240, height: 1754 };
const MARGIN = 110;
const FONT_SIZE = 26;
const LINE_HEIGHT = 34;

/** Returns a JPEG of an A4 page that shows text. Long lines wrap; at most 45 lines fit. */
export function drawTextPage(runtime: ImagingRuntime, text: string): Promise<Uint8Array> {
  const context = createWhiteContext(runtime, PAGE_SIZE);
  context.font = `${FONT_SIZE}px PageFont, Arial, sans-serif`;
  let y = MARGIN;
  for (const paragraph of text.split('\n')) {
    let x = MARGIN;
    y += LINE_HEIGHT;
    for (const word of paragraph.split(' ')) {
      const { width } = context.measureText(`${word} `);
      if (x + width > PAGE_SIZE.width - MARGIN) {
        x = MARGIN;
        y += LINE_HEIGHT;
      }
      context.fillText(word, x, y);
      x += width;
    }
  }
  return runtime.encodeJpeg(context.canvas);
}
