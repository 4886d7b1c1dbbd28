export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** x and y are the corner with the smallest coordinates. */
export interface Rectangle extends Point, Size {}

/** Fractions from 0 to 1 of an upright page or image, measured from its top-left corner. */
export type NormalizedRectangle = Rectangle;

/** Whole pixels of an image, measured from its top-left corner. */
export type PixelRectangle = Rectangle;

/** Clockwise. */
export type RotationDegrees = 0 | 90 | 180 | 270;

const ROTATIONS: readonly RotationDegrees[] = [0, 90, 180, 270];

/** Reduces degrees modulo 360. A value that is no multiple of 90 counts as 0, as in PDF readers. */
export function normalizeRotation(degrees: number): RotationDegrees {
  return ROTATIONS.find(rotation => (degrees - rotation) % 360 === 0) ?? 0;
}

export function rotateSize({ width, height }: Size, rotationDegrees: RotationDegrees): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of size that fits into bounds. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the rectangle that has the two points as opposite corners. */
export function createRectangle(first: Point, second: Point): Rectangle {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function normalizeRectangle(rectangle: Rectangle, size: Size): NormalizedRectangle {
  return {
    x: rectangle.x / size.width,
    y: rectangle.y / size.height,
    width: rectangle.width / size.width,
    height: rectangle.height / size.height,
  };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the smallest rectangle that contains both. */
export function uniteRectangles(first: Rectangle, second: Rectangle): Rectangle {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  const height = Math.max(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}
