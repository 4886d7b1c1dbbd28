import { useEffect } from 'react';
import { useIsFocused } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';

/** While isActive, calls stopAudio when the screen is covered or locked, or the app is left. */
export function useStopWhenHidden(isActive: boolean, stopAudio: () => void): void {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isActive) return undefined;
    if (!isFocused) stopAudio();
    return appLifecycle.observeState(state => {
      if (state === 'background') stopAudio();
    });
  }, [appLifecycle, isActive, isFocused, stopAudio]);
}
