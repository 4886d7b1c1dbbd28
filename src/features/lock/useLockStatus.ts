import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasLockTimeoutElapsed } from '../../domain/lock/lockTiming';
import { useServices } from '../../services/useServices';

/**
 * `covered`: the app has left the foreground and may have to lock when it returns.
 * `erasing`: locked, and the user has chosen to erase the data instead of unlocking.
 */
export type LockStatus = 'unlocked' | 'covered' | 'locked' | 'erasing';

/** Locks on launch and after the lock timeout, which is measured on the monotonic clock. */
export function useLockStatus(): [LockStatus, (status: LockStatus) => void] {
  const { appLifecycle, clock, settings } = useServices();
  const [status, setStatus] = useState<LockStatus>(
    settings.store.getState().lockEnabled ? 'locked' : 'unlocked',
  );

  useEffect(() => {
    let backgroundStartMs: number | null = null;

    function enterBackground() {
      if (!settings.store.getState().lockEnabled) return;
      backgroundStartMs ??= clock.getElapsedRealtimeMs();
      setStatus(current => (current === 'unlocked' ? 'covered' : current));
    }

    function enterForeground() {
      if (backgroundStartMs === null) return;
      const mustLock = hasLockTimeoutElapsed(clock.getElapsedRealtimeMs() - backgroundStartMs);
      backgroundStartMs = null;
      if (mustLock) {
        Keyboard.dismiss();
        setStatus(current => (current === 'erasing' ? current : 'locked'));
      } else {
        setStatus(current => (current === 'covered' ? 'unlocked' : current));
      }
    }

    return appLifecycle.observeState(state =>
      state === 'active' ? enterForeground() : enterBackground(),
    );
  }, [appLifecycle, clock, settings]);

  return [status, setStatus];
}
