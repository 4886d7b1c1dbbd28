import { z } from 'zod';

export const SLIDE_LAYOUTS = ['title', 'bullets', 'twoColumns', 'image'] as const;
export const THEME_IDS = ['swiss', 'midnight', 'classic', 'lake'] as const;
export const MAX_SLIDE_COUNT = 300;

const imageSchema = z.object({
  /** A file in the document's directory. The pattern keeps a restored archive from naming another. */
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
  aspectRatio: z.number().positive(),
});

const slideSchema = z.object({
  layout: z.enum(SLIDE_LAYOUTS),
  title: z.string(),
  /** The subtitle, the bullets or the left column, one paragraph a line. */
  text: z.string(),
  /** Empty unless the layout is twoColumns. */
  rightText: z.string(),
  /** Shown and exported only in the image layout. */
  image: imageSchema.nullable(),
  notes: z.string(),
});

/** The formData of a document of kind pptx. */
export const presentationSchema = z.object({
  themeId: z.enum(THEME_IDS),
  slides: z.array(slideSchema).min(1),
});

export type Presentation = z.infer<typeof presentationSchema>;
export type Slide = z.infer<typeof slideSchema>;
export type SlideImage = z.infer<typeof imageSchema>;
export type SlideLayout = Slide['layout'];
export type ThemeId = Presentation['themeId'];
export type SlideTextField = 'title' | 'text' | 'rightText' | 'notes';

export function createSlide(fields: Partial<Slide> = {}): Slide {
  return {
    layout: 'bullets',
    title: '',
    text: '',
    rightText: '',
    image: null,
    notes: '',
    ...fields,
  };
}

export function createPresentation(slides: Slide[]): Presentation {
  return { themeId: 'swiss', slides };
}

export function getSlide(slides: readonly Slide[], slideIndex: number): Slide {
  const slide = slides[slideIndex];
  if (!slide) throw new RangeError(`slideIndex=${slideIndex} is outside ${slides.length} slides`);
  return slide;
}

export function joinLines(texts: readonly string[]): string {
  return texts.filter(text => text.trim() !== '').join('\n');
}

/** Returns the document's body: the text and the notes of every slide. */
export function getPresentationText({ slides }: Presentation): string {
  return slides
    .map(({ title, text, rightText, notes }) => joinLines([title, text, rightText, notes]))
    .filter(Boolean)
    .join('\n\n');
}
