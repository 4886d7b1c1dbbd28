import type { ThemeId } from './Presentation';
import { createFrame, type Frame } from './slideGeometry';

export interface Decoration {
  frame: Frame;
  color: string;
  isCircle?: boolean;
}

export interface SlideStyle {
  backgroundColor: string;
  titleColor: string;
  textColor: string;
  decorations: Decoration[];
}

/** Windows, macOS and iOS have both, and LibreOffice has fonts with the same metrics. */
export type FontFamily = 'Arial' | 'Times New Roman';

export interface SlideTheme {
  titleFontFamily: FontFamily;
  isTitleBold: boolean;
  isCoverCentered: boolean;
  cover: SlideStyle;
  content: SlideStyle;
}

const WHITE = '#FFFFFF';
const BLACK = '#141414';
const RED = '#D01820';
const NAVY = '#0F1B33';
const AMBER = '#F2B544';
const IVORY = '#FAF6EE';
const BURGUNDY = '#6E1F2E';
const BRASS = '#B08D57';
const TEAL = '#0B4F55';
const TURQUOISE = '#2A9D9A';
const MINT = '#A8E0D5';

export const THEMES: Record<ThemeId, SlideTheme> = {
  swiss: {
    titleFontFamily: 'Arial',
    isTitleBold: true,
    isCoverCentered: false,
    cover: {
      backgroundColor: RED,
      titleColor: WHITE,
      textColor: WHITE,
      decorations: [
        { frame: createFrame(72, 318, 580, 4), color: WHITE },
        { frame: createFrame(780, 0, 180, 360), color: '#B01219' },
        { frame: createFrame(780, 360, 180, 180), color: BLACK },
      ],
    },
    content: {
      backgroundColor: WHITE,
      titleColor: BLACK,
      textColor: '#2B2B2D',
      decorations: [
        { frame: createFrame(0, 84, 44, 44), color: RED },
        { frame: createFrame(72, 138, 816, 3), color: BLACK },
      ],
    },
  },
  midnight: {
    titleFontFamily: 'Arial',
    isTitleBold: false,
    isCoverCentered: false,
    cover: {
      backgroundColor: NAVY,
      titleColor: WHITE,
      textColor: AMBER,
      decorations: [
        { frame: createFrame(690, 270, 220, 220), color: AMBER, isCircle: true },
        { frame: createFrame(660, 250, 196, 196), color: NAVY, isCircle: true },
      ],
    },
    content: {
      backgroundColor: NAVY,
      titleColor: AMBER,
      textColor: '#E8ECF4',
      decorations: [
        { frame: createFrame(0, 494, 960, 46), color: '#1A2A4A' },
        { frame: createFrame(72, 510, 14, 14), color: AMBER, isCircle: true },
      ],
    },
  },
  classic: {
    titleFontFamily: 'Times New Roman',
    isTitleBold: false,
    isCoverCentered: true,
    cover: {
      backgroundColor: IVORY,
      titleColor: BURGUNDY,
      textColor: '#4A4038',
      decorations: [
        { frame: createFrame(72, 44, 816, 4), color: BURGUNDY },
        { frame: createFrame(72, 53, 816, 1.5), color: BRASS },
        { frame: createFrame(440, 306, 80, 2), color: BRASS },
        { frame: createFrame(72, 485.5, 816, 1.5), color: BRASS },
        { frame: createFrame(72, 492, 816, 4), color: BURGUNDY },
      ],
    },
    content: {
      backgroundColor: IVORY,
      titleColor: BURGUNDY,
      textColor: '#332C26',
      decorations: [
        { frame: createFrame(0, 0, 960, 12), color: BURGUNDY },
        { frame: createFrame(72, 138, 80, 2), color: BRASS },
        { frame: createFrame(72, 494, 816, 1.5), color: BRASS },
      ],
    },
  },
  lake: {
    titleFontFamily: 'Arial',
    isTitleBold: true,
    isCoverCentered: false,
    cover: {
      backgroundColor: TEAL,
      titleColor: WHITE,
      textColor: MINT,
      decorations: [
        { frame: createFrame(720, 380, 80, 160), color: '#167277' },
        { frame: createFrame(800, 250, 80, 290), color: TURQUOISE },
        { frame: createFrame(880, 120, 80, 420), color: MINT },
      ],
    },
    content: {
      backgroundColor: '#F3FAF8',
      titleColor: TEAL,
      textColor: '#1D3234',
      decorations: [
        { frame: createFrame(0, 0, 28, 380), color: TEAL },
        { frame: createFrame(0, 380, 28, 100), color: TURQUOISE },
        { frame: createFrame(0, 480, 28, 60), color: MINT },
      ],
    },
  },
};
