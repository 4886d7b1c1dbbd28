import type { ReactNode } from 'react';
import type { UiPrimitives } from '../../src/ports/UiPrimitives';

export class FakeUiPrimitives implements UiPrimitives {
  private backListeners: (() => void)[] = [];

  VectorGraphic = () => null;
  SafeAreaProvider = ({ children }: { children: ReactNode }) => children;
  useSafeAreaInsets = () => ({ top: 47, right: 0, bottom: 34, left: 0 });

  interceptBackPress = (listener: () => void) => {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter(other => other !== listener);
    };
  };

  /** Simulates Android's Back. */
  pressBack(): void {
    this.backListeners.at(-1)?.();
  }
}
