import {
  type NormalizedRectangle,
  type PixelRectangle,
  type Size,
  uniteRectangles,
} from '../scanning/geometry';
import type { RecognizedLine } from '../scanning/recognizedText';
import { splitFoldedWords } from '../text/foldText';
import { intersectRectangles } from './pageGeometry';

export interface Mask {
  pageIndex: number;
  box: NormalizedRectangle;
}

/** On a scale to 255. JPEG ringing lifts black beside an edge to about 30. */
const MAX_BLACK_LUMA = 48;
/** Accents and descenders reach beyond a font's nominal height by up to this fraction of it. */
const TEXT_MARGIN = 0.15;

/** Returns the pixels that box touches, plus marginPixels on each side; null outside the image. */
export function getMaskPixels(
  box: NormalizedRectangle,
  imageSize: Size,
  marginPixels: number,
): PixelRectangle | null {
  const x = Math.floor(box.x * imageSize.width) - marginPixels;
  const y = Math.floor(box.y * imageSize.height) - marginPixels;
  const width = Math.ceil((box.x + box.width) * imageSize.width) + marginPixels - x;
  const height = Math.ceil((box.y + box.height) * imageSize.height) + marginPixels - y;
  return intersectRectangles({ x, y, width, height }, { x: 0, y: 0, ...imageSize });
}

/** pixels holds RGBA or BGRA values. */
export function arePixelsBlack(pixels: Uint8Array): boolean {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const luma =
      ((pixels[offset] ?? 0) + 2 * (pixels[offset + 1] ?? 0) + (pixels[offset + 2] ?? 0)) / 4;
    if (luma > MAX_BLACK_LUMA) return false;
  }
  return pixels.length > 0;
}

/**
 * Returns boxes that cover every word with a part of searchText. Case, accents, spaces, line breaks
 * and punctuation are ignored, so that an IBAN is found in any grouping.
 */
export function findTextBoxes(
  lines: readonly RecognizedLine[],
  searchText: string,
): NormalizedRectangle[] {
  const foldedQuery = splitFoldedWords(searchText).join('');
  if (foldedQuery === '') return [];
  let foldedPageText = '';
  const indexedLines = lines.map(words =>
    words.map(({ text, box }) => {
      const startIndex = foldedPageText.length;
      foldedPageText += splitFoldedWords(text).join('');
      return { box, startIndex, endIndex: foldedPageText.length };
    }),
  );
  const boxes: NormalizedRectangle[] = [];
  for (
    let index = foldedPageText.indexOf(foldedQuery);
    index >= 0;
    index = foldedPageText.indexOf(foldedQuery, index + foldedQuery.length)
  ) {
    for (const words of indexedLines) {
      const matchingWords = words.filter(
        word => word.endIndex > index && word.startIndex < index + foldedQuery.length,
      );
      if (matchingWords.length > 0)
        boxes.push(addTextMargin(matchingWords.map(word => word.box).reduce(uniteRectangles)));
    }
  }
  return boxes;
}

function addTextMargin({ x, y, width, height }: NormalizedRectangle): NormalizedRectangle {
  const margin = TEXT_MARGIN * Math.min(width, height);
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
