import { clampNumber, type Point, type Size, uniteRectangles } from '../scanning/geometry';

/** SVG path data inside a box whose top-left corner is the origin. */
export interface Signature extends Size {
  pathData: string;
}

/** In the units of Signature.pathData. */
export const SIGNATURE_STROKE_WIDTH = 2.5;
export const SIGNATURE_COLOR = '#12246B';

/** A fraction of the page's height that keeps a new text clear of a new signature. */
const STAMP_SPACING = 0.04;

export type StampContent =
  { type: 'signature'; signature: Signature } | { type: 'text'; text: string };

export type Stamp = StampContent & {
  pageIndex: number;
  /** Fractions of the upright page from its top-left corner. */
  center: Point;
  /** In points: the height of a signature or the font size of a text. */
  height: number;
};

/** Returns SVG path data that rounds the corners between the points of each stroke. */
export function createPathData(strokes: readonly Point[][]): string {
  const formatPoint = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return strokes
    .flatMap(points =>
      points.map((point, index) => {
        const nextPoint = points[index + 1] ?? point;
        const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
        // The zero-length line makes a single tap a dot.
        return index === 0
          ? `M${formatPoint(point)} L${formatPoint(point)}`
          : `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
      }),
    )
    .join(' ');
}

/** Crops strokes, which must contain a point, to their bounding box. */
export function createSignature(strokes: readonly Point[][]): Signature {
  const margin = SIGNATURE_STROKE_WIDTH;
  const { x, y, width, height } = strokes
    .flat()
    .map(point => ({
      x: point.x - margin,
      y: point.y - margin,
      width: 2 * margin,
      height: 2 * margin,
    }))
    .reduce(uniteRectangles);
  const croppedStrokes = strokes.map(points =>
    points.map(point => ({ x: point.x - x, y: point.y - y })),
  );
  return { width, height, pathData: createPathData(croppedStrokes) };
}

/** Returns the top-left corner of a stamp of size around center, moved so that it stays on the page. */
export function getStampOrigin(center: Point, size: Size, pageSize: Size): Point {
  return {
    x: clampNumber(center.x * pageSize.width - size.width / 2, 0, pageSize.width - size.width),
    y: clampNumber(center.y * pageSize.height - size.height / 2, 0, pageSize.height - size.height),
  };
}

/** Returns preferredCenter, moved down until it is on a line without any of pageStamps. */
export function findFreeCenter(
  preferredCenter: Point,
  pageStamps: readonly Pick<Stamp, 'center'>[],
): Point {
  const isOccupied = (y: number) =>
    pageStamps.some(({ center }) => Math.abs(center.y - y) < STAMP_SPACING);
  let { y } = preferredCenter;
  while (isOccupied(y)) y += STAMP_SPACING;
  return { x: preferredCenter.x, y: Math.min(y, 1) };
}
