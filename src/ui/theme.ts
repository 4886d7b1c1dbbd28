import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F3F3F2',
  pressed: '#E7E7E5',
  text: '#141414',
  secondaryText: '#5C5C5E',
  divider: '#DEDEDC',
  border: '#8A8A8C',
  accent: '#C8161D',
  accentFill: '#D01820',
  accentSurface: '#FCEDEC',
  onAccent: '#FFFFFF',
  success: '#1B6E3C',
  warningSurface: '#FFF3BF',
  warningText: '#4A3B00',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#111112',
  surface: '#212123',
  pressed: '#2E2E31',
  text: '#F4F4F3',
  secondaryText: '#A9A9AC',
  divider: '#343437',
  border: '#76767A',
  accent: '#FF7A73',
  accentFill: '#D01820',
  accentSurface: '#3A1716',
  onAccent: '#FFFFFF',
  success: '#6FD094',
  warningSurface: '#3A3000',
  warningText: '#FFE58A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = 20;
export const CORNER_RADIUS = 4;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const DISABLED_OPACITY = 0.4;

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
