import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import { loadFontBytes } from '../pdf/loadFontBytes';

/** PDF's standard fonts lack ć and Cyrillic. */
export async function embedUnicodeFont(pdf: PDFDocument): Promise<PDFFont> {
  pdf.registerFontkit(fontkit);
  return pdf.embedFont(await loadFontBytes('regular'), { subset: true });
}

/** Returns a failure that names the characters of texts without a glyph in font, or null. */
export function checkCharacters(font: PDFFont, texts: readonly string[]): PdfFailure | null {
  const codePoints = new Set(font.getCharacterSet());
  const characters = [...new Set(texts.join('').replace(/\s/g, ''))].filter(
    character => !codePoints.has(character.codePointAt(0) ?? 0),
  );
  return characters.length > 0
    ? { error: 'unsupported-characters', characters: characters.join(' ') }
    : null;
}
