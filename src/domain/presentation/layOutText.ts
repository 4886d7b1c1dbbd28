import { toPrintableString } from '../document/richText';
import type { Slide, ThemeId } from './Presentation';
import { BULLET_INDENT, LINE_HEIGHT_FACTOR, PARAGRAPH_GAP_FACTOR } from './slideGeometry';
import { createMaster, getMasterName, type TextPlaceholder } from './slideMasters';

const MIN_FONT_SIZE = 12;
const FONT_SIZE_STEP = 2;
const MAX_LIST_LEVEL = 2;
const SPACES_PER_LEVEL = 2;

// Estimated glyph widths as multiples of the font size. They exceed the averages of the theme
// fonts, because each renderer wraps the text with its own fonts.
const REGULAR_GLYPH_WIDTH = 0.52;
const CYRILLIC_GLYPH_WIDTH = 0.59;
const CAPITAL_GLYPH_WIDTH = 0.72;
const SPACE_WIDTH = 0.28;
const BOLD_WIDTH_FACTOR = 1.1;

const TYPED_BULLET_PATTERN = /^[-–•*](?: +|$)/;
const TYPED_NUMBER_PATTERN = /^\d{1,2}[.)] /;

export interface Paragraph {
  text: string;
  /** The zero-based list level. */
  level: number;
  hasBullet: boolean;
}

export interface TextLayout {
  placeholder: TextPlaceholder;
  paragraphs: Paragraph[];
  fontSize: number;
  /** The text exceeds its frame even at MIN_FONT_SIZE. */
  isOverflowing: boolean;
}

/** Returns the line that parseParagraphs reads as text at level. */
export function indentLine(text: string, level: number): string {
  return ' '.repeat(SPACES_PER_LEVEL * Math.min(Math.max(level, 0), MAX_LIST_LEVEL)) + text;
}

export function parseParagraphs(text: string, isList: boolean): Paragraph[] {
  return toPrintableString(text)
    .split('\n')
    .map(line => (isList ? parseListItem(line) : { text: line.trim(), level: 0, hasBullet: false }))
    .filter(paragraph => paragraph.text !== '');
}

/** Spaces set the level. A typed bullet is not doubled, and at level 0 a number replaces it. */
function parseListItem(line: string): Paragraph {
  const spaceCount = line.length - line.trimStart().length;
  const level = Math.min(Math.ceil(spaceCount / SPACES_PER_LEVEL), MAX_LIST_LEVEL);
  return {
    text: line.trim().replace(TYPED_BULLET_PATTERN, ''),
    level,
    hasBullet: level > 0 || !TYPED_NUMBER_PATTERN.test(line.trim()),
  };
}

/** Lays out the text of each placeholder. Two columns share the smaller of their font sizes. */
export function layOutSlideText(slide: Slide, themeId: ThemeId): TextLayout[] {
  const { placeholders } = createMaster(getMasterName(slide), themeId);
  const layouts = placeholders.map(placeholder =>
    layOutText(slide[placeholder.field], placeholder),
  );
  const listLayouts = layouts.filter(layout => layout.placeholder.isList);
  const listFontSize = Math.min(...listLayouts.map(layout => layout.fontSize));
  return layouts.map(layout =>
    layout.placeholder.isList ? { ...layout, fontSize: listFontSize } : layout,
  );
}

/** Selects the largest font size at which text is estimated to fit its placeholder. */
function layOutText(text: string, placeholder: TextPlaceholder): TextLayout {
  const { frame, maxFontSize, isBold, isList } = placeholder;
  const paragraphs = parseParagraphs(text, isList);
  const measurements = paragraphs.map(paragraph => ({
    lineWidth: frame.width - BULLET_INDENT * (paragraph.level + Number(paragraph.hasBullet)),
    wordWidths: paragraph.text.split(' ').map(word => estimateWordWidth(word, isBold)),
  }));

  function fitsHeight(fontSize: number): boolean {
    const lineCount = measurements.reduce(
      (sum, { lineWidth, wordWidths }) => sum + countLines(wordWidths, lineWidth / fontSize),
      0,
    );
    const gapCount = paragraphs.length - 1;
    return (
      fontSize * (lineCount * LINE_HEIGHT_FACTOR + gapCount * PARAGRAPH_GAP_FACTOR) <= frame.height
    );
  }

  // A compound noun shrinks instead of breaking. A word that never fits, such as a URL, may break.
  function breaksWord(fontSize: number): boolean {
    return measurements.some(({ lineWidth, wordWidths }) =>
      wordWidths.some(
        width => width * fontSize > lineWidth && (width * maxFontSize) / 2 < lineWidth,
      ),
    );
  }

  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && (!fitsHeight(fontSize) || breaksWord(fontSize))) {
    fontSize -= FONT_SIZE_STEP;
  }
  return { placeholder, paragraphs, fontSize, isOverflowing: !fitsHeight(fontSize) };
}

export function hasOverflowingText(slide: Slide, themeId: ThemeId): boolean {
  return layOutSlideText(slide, themeId).some(layout => layout.isOverflowing);
}

function estimateWordWidth(word: string, isBold: boolean): number {
  let width = 0;
  for (const character of word) {
    if (character !== character.toLowerCase()) width += CAPITAL_GLYPH_WIDTH;
    else width += character >= '\u0400' ? CYRILLIC_GLYPH_WIDTH : REGULAR_GLYPH_WIDTH;
  }
  return isBold ? width * BOLD_WIDTH_FACTOR : width;
}

function countLines(wordWidths: readonly number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + SPACE_WIDTH;
  }
  return lineCount;
}
