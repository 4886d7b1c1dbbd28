import { type Rectangle, uniteRectangles } from '../scanning/geometry';
import type { RecognizedLine } from '../scanning/recognizedText';
import { intersectRectangles, normalizeUserRectangle, type PageGeometry } from './pageGeometry';

/** A glyph with its box in user space. */
export interface PositionedCharacter {
  char: string;
  bbox: Rectangle;
}

// Both are fractions of the line height.
const MIN_WORD_GAP = 0.14;
const MIN_LINE_OFFSET = 0.6;

const HORIZONTAL_AXES = {
  position: 'x',
  advance: 'width',
  level: 'y',
  lineHeight: 'height',
} as const;
const VERTICAL_AXES = {
  position: 'y',
  advance: 'height',
  level: 'x',
  lineHeight: 'width',
} as const;

/**
 * Groups characters, given in content stream order, into words and lines. Words outside the
 * visible box are left out.
 */
export function groupCharacters(
  characters: readonly PositionedCharacter[],
  geometry: PageGeometry,
): RecognizedLine[] {
  const axes = isMostlyVertical(characters) ? VERTICAL_AXES : HORIZONTAL_AXES;
  const lines: RecognizedLine[] = [];
  let line: RecognizedLine = [];
  let previousBox: Rectangle | undefined;
  let isAfterSpace = false;
  for (const { char, bbox: box } of characters) {
    if (char.trim() === '') {
      isAfterSpace = true;
      continue;
    }
    const boundary = previousBox ? findBoundary(previousBox, box, axes) : 'line';
    if (boundary === 'line') {
      line = [];
      lines.push(line);
    }
    const word = line.at(-1);
    if (word && boundary === 'none' && !isAfterSpace) {
      word.text += char;
      word.box = uniteRectangles(word.box, box);
    } else {
      line.push({ text: char, box });
    }
    previousBox = box;
    isAfterSpace = false;
  }
  return lines
    .map(words =>
      words
        .filter(({ box }) => intersectRectangles(box, geometry.visibleBox))
        .map(({ text, box }) => ({
          text: expandLigatures(text),
          box: normalizeUserRectangle(box, geometry),
        })),
    )
    .filter(words => words.length > 0);
}

/** The text of a landscape page often runs along the y axis of user space. */
function isMostlyVertical(characters: readonly PositionedCharacter[]): boolean {
  const verticalSteps = characters.filter(({ bbox }, index) => {
    const nextBox = characters[index + 1]?.bbox ?? bbox;
    return Math.abs(nextBox.y - bbox.y) > Math.abs(nextBox.x - bbox.x);
  });
  return verticalSteps.length > characters.length / 2;
}

function findBoundary(
  first: Rectangle,
  second: Rectangle,
  { position, advance, level, lineHeight }: typeof HORIZONTAL_AXES | typeof VERTICAL_AXES,
): 'line' | 'word' | 'none' {
  const height = Math.max(first[lineHeight], second[lineHeight]);
  if (Math.abs(first[level] - second[level]) > MIN_LINE_OFFSET * height) return 'line';
  const gap = Math.max(
    second[position] - first[position] - first[advance],
    first[position] - second[position] - second[advance],
  );
  return gap > MIN_WORD_GAP * height ? 'word' : 'none';
}

function expandLigatures(text: string): string {
  return text.replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'));
}
