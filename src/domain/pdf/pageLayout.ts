import type { Rectangle, Size } from '../scanning/geometry';

const PAGE_GAP = 8;

export interface PageFrame extends Rectangle {
  pageIndex: number;
}

export interface PageLayout extends Size {
  frames: PageFrame[];
}

/** Stacks the pages at the width of the viewport. Every length is proportional to zoom. */
export function layOutPages(
  pageSizes: readonly Size[],
  viewportWidth: number,
  zoom: number,
): PageLayout {
  const gap = PAGE_GAP * zoom;
  const width = viewportWidth * zoom - 2 * gap;
  let y = gap;
  const frames = pageSizes.map((size, pageIndex) => {
    const frame = { pageIndex, x: gap, y, width, height: (width * size.height) / size.width };
    y += frame.height + gap;
    return frame;
  });
  return { frames, width: viewportWidth * zoom, height: y };
}

/** Returns the indexes of the first and last visible page, and of the one that counts as current. */
export function getVisiblePages(
  { frames }: PageLayout,
  scrollOffset: number,
  viewportHeight: number,
) {
  function findPageIndex(offset: number): number {
    const index = frames.findIndex(frame => frame.y + frame.height > offset);
    return index < 0 ? frames.length - 1 : index;
  }
  return {
    firstIndex: findPageIndex(scrollOffset),
    currentIndex: findPageIndex(scrollOffset + viewportHeight / 3),
    lastIndex: findPageIndex(scrollOffset + viewportHeight),
  };
}
