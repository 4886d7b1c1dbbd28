import type { ComponentType, ReactNode } from 'react';

export interface VectorGraphicProps {
  width: number;
  height: number;
  viewBox: string;
  /** SVG path data, drawn with round caps and joins. */
  pathData: string;
  strokeColor: string;
  strokeWidth: number;
  fillColor?: string;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The parts of the design system that depend on the platform. */
export interface UiPrimitives {
  VectorGraphic: ComponentType<VectorGraphicProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  useSafeAreaInsets: () => EdgeInsets;
  /** Sends Android's Back to the listener added last. Returns the unsubscribe function. */
  interceptBackPress: (listener: () => void) => () => void;
}
