import type { Slide, SlideTextField, ThemeId } from './Presentation';
import { type Frame, FRAMES } from './slideGeometry';
import { type FontFamily, type SlideStyle, type SlideTheme, THEMES } from './themes';

/** The layout names in an exported PPTX. */
export const MASTER_NAMES = [
  'Title Slide',
  'Title and Content',
  'Two Content',
  'Picture',
  'Content and Picture',
] as const;

export type MasterName = (typeof MASTER_NAMES)[number];

export interface TextPlaceholder {
  field: Exclude<SlideTextField, 'notes'>;
  frame: Frame;
  fontFamily: FontFamily;
  maxFontSize: number;
  color: string;
  isBold: boolean;
  isList: boolean;
  alignment: 'left' | 'center';
  verticalAlignment: 'top' | 'bottom';
}

/** What the slides of one layout and theme share. */
export interface SlideMaster {
  name: MasterName;
  style: SlideStyle;
  placeholders: TextPlaceholder[];
  imageBounds?: Frame;
  hasSlideNumber: boolean;
}

export function getMasterName({ layout, text }: Slide): MasterName {
  switch (layout) {
    case 'title':
      return 'Title Slide';
    case 'bullets':
      return 'Title and Content';
    case 'twoColumns':
      return 'Two Content';
    case 'image':
      return text.trim() === '' ? 'Picture' : 'Content and Picture';
  }
}

export function createMaster(name: MasterName, themeId: ThemeId): SlideMaster {
  const theme = THEMES[themeId];
  const master = { name, style: theme.content, hasSlideNumber: true };
  const title = createTitlePlaceholder(theme);
  const body = createBodyPlaceholder(theme);
  const leftColumn = { ...body, frame: FRAMES.leftColumn, maxFontSize: 24 };
  const rightColumn: TextPlaceholder = {
    ...leftColumn,
    field: 'rightText',
    frame: FRAMES.rightColumn,
  };
  switch (name) {
    case 'Title Slide':
      return {
        name,
        style: theme.cover,
        hasSlideNumber: false,
        placeholders: createCoverPlaceholders(theme),
      };
    case 'Title and Content':
      return { ...master, placeholders: [title, body] };
    case 'Two Content':
      return { ...master, placeholders: [title, leftColumn, rightColumn] };
    case 'Picture':
      return { ...master, placeholders: [title], imageBounds: FRAMES.body };
    case 'Content and Picture':
      return { ...master, placeholders: [title, leftColumn], imageBounds: FRAMES.rightColumn };
  }
}

function createTitlePlaceholder(theme: SlideTheme): TextPlaceholder {
  return {
    field: 'title',
    frame: FRAMES.title,
    fontFamily: theme.titleFontFamily,
    maxFontSize: 38,
    color: theme.content.titleColor,
    isBold: theme.isTitleBold,
    isList: false,
    alignment: 'left',
    verticalAlignment: 'bottom',
  };
}

function createBodyPlaceholder(theme: SlideTheme): TextPlaceholder {
  return {
    field: 'text',
    frame: FRAMES.body,
    fontFamily: 'Arial',
    maxFontSize: 28,
    color: theme.content.textColor,
    isBold: false,
    isList: true,
    alignment: 'left',
    verticalAlignment: 'top',
  };
}

function createCoverPlaceholders(theme: SlideTheme): TextPlaceholder[] {
  const { cover, isCoverCentered } = theme;
  const alignment = isCoverCentered ? 'center' : 'left';
  return [
    {
      ...createTitlePlaceholder(theme),
      frame: isCoverCentered ? FRAMES.centeredCoverTitle : FRAMES.coverTitle,
      maxFontSize: 58,
      color: cover.titleColor,
      alignment,
    },
    {
      ...createBodyPlaceholder(theme),
      frame: isCoverCentered ? FRAMES.centeredCoverSubtitle : FRAMES.coverSubtitle,
      maxFontSize: 26,
      color: cover.textColor,
      isList: false,
      alignment,
    },
  ];
}
