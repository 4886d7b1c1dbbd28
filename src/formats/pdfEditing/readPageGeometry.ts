import {
  concatTransformationMatrix,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import {
  getDisplayMatrix,
  getDisplaySize,
  intersectRectangles,
  type PageGeometry,
} from '../../domain/pdf/pageGeometry';
import {
  createRectangle,
  normalizeRotation,
  type Rectangle,
  type Size,
} from '../../domain/scanning/geometry';

/** A PDF rectangle may name any two opposite corners, for which pdf-lib reports a negative size. */
export function orderCorners({ x, y, width, height }: Rectangle): Rectangle {
  return createRectangle({ x, y }, { x: x + width, y: y + height });
}

export function readPageGeometry(page: PDFPage): PageGeometry {
  const mediaBox = orderCorners(page.getMediaBox());
  return {
    visibleBox: intersectRectangles(mediaBox, orderCorners(page.getCropBox())) ?? mediaBox,
    rotationDegrees: normalizeRotation(page.getRotation().angle),
  };
}

export function readPageSize(page: PDFPage): Size {
  return getDisplaySize(readPageGeometry(page));
}

/** Runs drawContent in the coordinates of the upright page, whatever its rotation and crop box. */
export function drawUpright(page: PDFPage, drawContent: (pageSize: Size) => void): void {
  const geometry = readPageGeometry(page);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...getDisplayMatrix(geometry)),
  );
  drawContent(getDisplaySize(geometry));
  page.pushOperators(popGraphicsState());
}
