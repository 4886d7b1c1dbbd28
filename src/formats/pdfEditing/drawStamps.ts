import {
  colorString,
  LineCapStyle,
  LineJoinStyle,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  setLineJoin,
} from '@cantoo/pdf-lib';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import {
  getStampOrigin,
  SIGNATURE_COLOR,
  SIGNATURE_STROKE_WIDTH,
  type Stamp,
} from '../../domain/pdf/stamps';
import { fitSize, type Size } from '../../domain/scanning/geometry';
import { drawUpright } from './readPageGeometry';
import { checkCharacters, embedUnicodeFont } from './unicodeFont';

/** The distance from the top of a line to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.85;

export async function drawStamps(
  pdf: PDFDocument,
  stamps: readonly Stamp[],
): Promise<PdfFailure | null> {
  const font = await embedUnicodeFont(pdf);
  const failure = checkCharacters(
    font,
    stamps.flatMap(stamp => (stamp.type === 'text' ? stamp.text : [])),
  );
  if (failure) return failure;
  for (const stamp of stamps) {
    const page = pdf.getPage(stamp.pageIndex);
    drawUpright(page, pageSize => drawStamp(page, pageSize, stamp, font));
  }
  return null;
}

function drawStamp(page: PDFPage, pageSize: Size, stamp: Stamp, font: PDFFont): void {
  const naturalSize =
    stamp.type === 'text'
      ? { width: font.widthOfTextAtSize(stamp.text, 1), height: 1 }
      : stamp.signature;
  const size = fitSize(naturalSize, { width: pageSize.width, height: stamp.height });
  const { x, y } = getStampOrigin(stamp.center, size, pageSize);
  const top = pageSize.height - y;
  if (stamp.type === 'text') {
    page.drawText(stamp.text, {
      x,
      y: top - size.height * BASELINE_OFFSET,
      size: size.height,
      font,
    });
    return;
  }
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  page.drawSvgPath(stamp.signature.pathData, {
    x,
    y: top,
    scale: size.height / naturalSize.height,
    borderColor: colorString(SIGNATURE_COLOR).rgb,
    borderWidth: SIGNATURE_STROKE_WIDTH,
    borderLineCap: LineCapStyle.Round,
  });
}
