// Every length is in points, on PowerPoint's 16:9 slide.
export const SLIDE_WIDTH = 960;
export const SLIDE_HEIGHT = 540;

/** The indent of each list level. */
export const BULLET_INDENT = 28;
/** Multiples of the font size. */
export const LINE_HEIGHT_FACTOR = 1.2;
export const PARAGRAPH_GAP_FACTOR = 0.5;

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function createFrame(left: number, top: number, width: number, height: number): Frame {
  return { left, top, width, height };
}

export const FRAMES = {
  coverTitle: createFrame(72, 84, 640, 216),
  coverSubtitle: createFrame(72, 344, 580, 130),
  centeredCoverTitle: createFrame(110, 84, 740, 200),
  centeredCoverSubtitle: createFrame(110, 332, 740, 130),
  title: createFrame(72, 36, 816, 92),
  body: createFrame(72, 160, 816, 324),
  leftColumn: createFrame(72, 160, 390, 324),
  rightColumn: createFrame(498, 160, 390, 324),
  slideNumber: createFrame(828, 508, 60, 22),
};

export const SLIDE_NUMBER_FONT_SIZE = 14;

export function scaleFrame({ left, top, width, height }: Frame, scale: number): Frame {
  return createFrame(left * scale, top * scale, width * scale, height * scale);
}

/**
 * Returns the largest frame of aspectRatio at the top left corner of bounds, which is where
 * PptxGenJS puts the image of a placeholder.
 */
export function fitFrame(bounds: Frame, aspectRatio: number): Frame {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { ...bounds, width, height: width / aspectRatio };
}
