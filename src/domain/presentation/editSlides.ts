import { joinLines, type Slide, type SlideLayout } from './Presentation';

/** A layout with one column receives the text of both columns. */
export function changeLayout(slide: Slide, layout: SlideLayout): Slide {
  if (layout === 'twoColumns') return { ...slide, layout };
  return { ...slide, layout, text: joinLines([slide.text, slide.rightText]), rightText: '' };
}

export function insertSlide(slides: readonly Slide[], slideIndex: number, slide: Slide): Slide[] {
  return [...slides.slice(0, slideIndex), slide, ...slides.slice(slideIndex)];
}

/** Returns the index in newSlides of the first difference, or the last index after a truncation. */
export function findChangedIndex(oldSlides: readonly Slide[], newSlides: readonly Slide[]): number {
  const changedIndex = newSlides.findIndex((slide, index) => slide !== oldSlides[index]);
  return changedIndex < 0 ? newSlides.length - 1 : changedIndex;
}
