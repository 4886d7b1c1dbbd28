import { useEffect, useEffectEvent } from 'react';
import { useUiPrimitives } from './useUiPrimitives';

/** Handles Android's Back while isEnabled. The most recently enabled handler takes the press. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const { interceptBackPress } = useUiPrimitives();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(
    () => (isEnabled ? interceptBackPress(() => handleBackPress()) : undefined),
    [interceptBackPress, isEnabled],
  );
}
