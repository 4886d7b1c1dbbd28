import {
  createRectangle,
  type NormalizedRectangle,
  normalizeRectangle,
  type Point,
  type Rectangle,
  rotateSize,
  type RotationDegrees,
  type Size,
} from '../scanning/geometry';

export interface PageGeometry {
  /** The intersection of CropBox and MediaBox in user space, whose y axis points up. */
  visibleBox: Rectangle;
  rotationDegrees: RotationDegrees;
}

/** A PDF transformation matrix: x' = ax + cy + e and y' = bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns the size in points of the page as a reader shows it. */
export function getDisplaySize({ visibleBox, rotationDegrees }: PageGeometry): Size {
  return rotateSize(visibleBox, rotationDegrees);
}

/** Maps display space (points from the bottom-left corner of the upright page) to user space. */
export function getDisplayMatrix({
  visibleBox: { x, y, width, height },
  rotationDegrees,
}: PageGeometry): Matrix {
  const matrices: Record<RotationDegrees, Matrix> = {
    0: [1, 0, 0, 1, x, y],
    90: [0, 1, -1, 0, x + width, y],
    180: [-1, 0, 0, -1, x + width, y + height],
    270: [0, -1, 1, 0, x, y + height],
  };
  return matrices[rotationDegrees];
}

/** Converts a rectangle in user space to its position on the upright page. */
export function normalizeUserRectangle(
  { x, y, width, height }: Rectangle,
  geometry: PageGeometry,
): NormalizedRectangle {
  const [a, b, c, d, e, f] = getDisplayMatrix(geometry);
  const size = getDisplaySize(geometry);
  // The inverse of a rotation matrix is its transpose.
  const convertPoint = (point: Point) => ({
    x: a * (point.x - e) + b * (point.y - f),
    y: size.height - (c * (point.x - e) + d * (point.y - f)),
  });
  return normalizeRectangle(
    createRectangle(convertPoint({ x, y }), convertPoint({ x: x + width, y: y + height })),
    size,
  );
}

/** Returns the common area of two rectangles, or null if they have none. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
