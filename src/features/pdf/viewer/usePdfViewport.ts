import { useMemo, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';
import { getVisiblePages, layOutPages } from '../../../domain/pdf/pageLayout';
import { clampNumber, type Point, type Size } from '../../../domain/scanning/geometry';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

export type PdfViewport = ReturnType<typeof usePdfViewport>;

/** The zoom and scroll position of a PdfViewer. */
export function usePdfViewport(pageSizes: readonly Size[]) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  // Follows the scroll position only when that changes the visible pages.
  const [renderedOffset, setRenderedOffset] = useState(0);
  const offsetRef = useRef<Point>({ x: 0, y: 0 });
  const zoomOffsetRef = useRef<Point | null>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const layout = useMemo(
    () => layOutPages(pageSizes, size.width, zoom),
    [pageSizes, size.width, zoom],
  );
  const visiblePages = getVisiblePages(layout, renderedOffset, size.height);

  function trackOffset(offset: Partial<Point>) {
    offsetRef.current = { ...offsetRef.current, ...offset };
    const newPages = getVisiblePages(layout, offsetRef.current.y, size.height);
    if (Object.values(newPages).join() !== Object.values(visiblePages).join())
      setRenderedOffset(offsetRef.current.y);
  }

  function scrollToOffset({ x, y }: Point) {
    horizontalRef.current?.scrollTo({ x, animated: false });
    verticalRef.current?.scrollTo({ y, animated: false });
    trackOffset({ x, y: clampNumber(y, 0, Math.max(0, layout.height - size.height)) });
  }

  return {
    ...visiblePages,
    layout,
    horizontalRef,
    verticalRef,
    canZoomIn: zoom < MAX_ZOOM,
    canZoomOut: zoom > MIN_ZOOM,
    setSize,
    trackOffset,
    /** Zooms around the centre of the viewport. */
    multiplyZoom(factor: number) {
      const newZoom = clampNumber(zoom * factor, MIN_ZOOM, MAX_ZOOM);
      if (newZoom === zoom) return;
      const scaleOffset = (offset: number, length: number) =>
        Math.max(0, ((offset + length / 2) * newZoom) / zoom - length / 2);
      zoomOffsetRef.current = {
        x: scaleOffset(offsetRef.current.x, size.width),
        y: scaleOffset(offsetRef.current.y, size.height),
      };
      setZoom(newZoom);
      setRenderedOffset(zoomOffsetRef.current.y);
    },
    /** Call once the content has its new size: before that, a scroll view clamps the offset. */
    applyZoomOffset() {
      if (zoomOffsetRef.current) scrollToOffset(zoomOffsetRef.current);
      zoomOffsetRef.current = null;
    },
    scrollToPage(pageIndex: number) {
      scrollToOffset({ x: offsetRef.current.x, y: layout.frames[pageIndex]?.y ?? 0 });
    },
    /** Returns a visible position on the current page, in fractions of the page. */
    getFocusPoint(): Point {
      const { x, y, width, height } = layout.frames[visiblePages.currentIndex] ?? {
        x: 0,
        y: 0,
        ...size,
      };
      return {
        x: (offsetRef.current.x + size.width / 2 - x) / width,
        y: clampNumber((offsetRef.current.y + size.height / 2 - y) / height, 0.1, 0.9),
      };
    },
  };
}
