import {
  beginText,
  endText,
  PDFDocument,
  type PDFFont,
  PDFHexString,
  type PDFPage,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import type { Size } from '../../domain/scanning/geometry';
import type { RecognizedLine } from '../../domain/scanning/recognizedText';
import { savePdf } from './pdfFile';
import { drawUpright } from './readPageGeometry';
import { embedUnicodeFont } from './unicodeFont';

/** The distance from the middle of a word down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.3;

export type DrawTextLayer = (page: PDFPage, lines: readonly RecognizedLine[]) => void;

/** Returns a function that draws invisible words, each stretched to its box, on a page of pdf. */
export async function createTextLayerDrawer(pdf: PDFDocument): Promise<DrawTextLayer> {
  const font = await embedUnicodeFont(pdf);
  const encodeText = createTextEncoder(font);
  return (page, lines) =>
    drawUpright(page, ({ width, height }) => {
      const fontKey = page.node.newFontDictionary(font.name, font.ref);
      page.pushOperators(
        beginText(),
        setTextRenderingMode(TextRenderingMode.Invisible),
        setFontAndSize(fontKey, 1),
      );
      for (const words of lines) {
        const fontSize = Math.max(1, ...words.map(word => word.box.height * height));
        for (const { text, box } of words) {
          const glyphs = encodeText(text);
          if (glyphs.width === 0) continue;
          const baseline = (1 - box.y - box.height / 2) * height - BASELINE_OFFSET * fontSize;
          const scaleX = (box.width * width) / glyphs.width;
          page.pushOperators(
            setTextMatrix(
              roundPoints(scaleX),
              0,
              0,
              roundPoints(fontSize),
              roundPoints(box.x * width),
              roundPoints(baseline),
            ),
            showText(PDFHexString.of(glyphs.hex + encodeText(' ').hex)),
          );
        }
      }
      page.pushOperators(endText());
    });
}

function roundPoints(points: number): number {
  return Math.round(points * 100) / 100;
}

/** Caches single glyphs, because invisible text needs no shaping, which dominates encodeText. */
function createTextEncoder(font: PDFFont): (text: string) => { hex: string; width: number } {
  const codePoints = new Set(font.getCharacterSet());
  const glyphs = new Map<string, { hex: string; width: number }>();
  return text => {
    const result = { hex: '', width: 0 };
    for (const character of text) {
      if (!codePoints.has(character.codePointAt(0) ?? 0)) continue;
      const glyph = glyphs.get(character) ?? {
        hex: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
      };
      glyphs.set(character, glyph);
      result.hex += glyph.hex;
      result.width += glyph.width;
    }
    return result;
  };
}

export interface ImagePdfBuilder {
  /** pageSize is in points. */
  addPage(jpegBytes: Uint8Array, pageSize: Size, lines: readonly RecognizedLine[]): Promise<void>;
  saveFile(): Promise<Uint8Array>;
}

/** Starts a searchable PDF that consists of images and has no metadata. */
export async function createImagePdfBuilder(): Promise<ImagePdfBuilder> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const drawTextLayer = await createTextLayerDrawer(pdf);
  return {
    async addPage(jpegBytes, { width, height }, lines) {
      const page = pdf.addPage([width, height]);
      page.drawImage(await pdf.embedJpg(jpegBytes), { width, height });
      drawTextLayer(page, lines);
    },
    saveFile: () => savePdf(pdf),
  };
}
