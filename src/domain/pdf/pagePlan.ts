import type { RotationDegrees } from '../scanning/geometry';

/** One page of a rearranged document. */
export interface PlannedPage {
  /** 0 is the edited document; merged documents follow. */
  sourceIndex: number;
  pageIndex: number;
  /** Added to the page's own rotation. */
  rotationDegrees: RotationDegrees;
}

export function listPlannedPages(sourceIndex: number, pageCount: number): PlannedPage[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    sourceIndex,
    pageIndex,
    rotationDegrees: 0,
  }));
}

export function movePage<Page>(pages: readonly Page[], index: number, newIndex: number): Page[] {
  const newPages = [...pages];
  newPages.splice(newIndex, 0, ...newPages.splice(index, 1));
  return newPages;
}
