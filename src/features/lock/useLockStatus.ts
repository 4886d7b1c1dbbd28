import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasLockTimeoutElapsed } from '../../domain/lock/lockTiming';
import { useServices } from '../../services/useServices';

/** `erasing`: locked, and the user has chosen to erase the data instead of unlocking. */
type LockStatus = 'unlocked' | 'locked' | 'erasing';

/**
 * Locks on launch and after the lock timeout, which is measured on the monotonic clock.
 * isTimeoutRunning is true while the app is out of the foreground with the lock enabled.
 */
export function useLockStatus() {
  const { appLifecycle, clock, settings } = useServices();
  const [isTimeoutRunning, setIsTimeoutRunning] = useState(false);
  const [status, setStatus] = useState<LockStatus>(
    settings.store.getState().lockEnabled ? 'locked' : 'unlocked',
  );

  useEffect(() => {
    let backgroundStartMs: number | null = null;

    function enterBackground() {
      if (!settings.store.getState().lockEnabled) return;
      backgroundStartMs ??= clock.getElapsedRealtimeMs();
      setIsTimeoutRunning(true);
    }

    function enterForeground() {
      if (backgroundStartMs === null) return;
      if (hasLockTimeoutElapsed(clock.getElapsedRealtimeMs() - backgroundStartMs)) {
        Keyboard.dismiss();
        setStatus(current => (current === 'unlocked' ? 'locked' : current));
      }
      backgroundStartMs = null;
      setIsTimeoutRunning(false);
    }

    return appLifecycle.observeState(state =>
      state === 'active' ? enterForeground() : enterBackground(),
    );
  }, [appLifecycle, clock, settings]);

  return { status, setStatus, isTimeoutRunning };
}
