import type { UiPrimitives } from '../../src/ports/UiPrimitives';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const browserUiPrimitives: UiPrimitives = {
  VectorGraphic: ({ pathData, strokeColor, strokeWidth, fillColor = 'none', ...frame }) => (
    <svg {...frame} strokeLinecap="round" strokeLinejoin="round">
      <path d={pathData} stroke={strokeColor} strokeWidth={strokeWidth} fill={fillColor} />
    </svg>
  ),
  SafeAreaProvider: ({ children }) => children,
  useSafeAreaInsets: () => INSETS,
  // A browser has no hardware Back button.
  interceptBackPress: () => () => {},
};
