import { AppState } from 'react-native';
import type { AppLifecycle } from '../ports/AppLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  observeState(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
