import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { logError } from '../../common/logError';
import { FocusContext } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { DialogProvider } from '../../ui/dialogs/DialogProvider';
import { SafeFrame } from '../../ui/SafeFrame';
import { LockScreen } from './LockScreen';
import { useLockStatus } from './useLockStatus';

/**
 * Hides children while the app is locked. They stay mounted, so that unsaved work survives. They
 * are hidden on leaving the foreground, because the first frame on return precedes any event.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { appSwitcher } = useServices();
  const lockEnabled = useSetting('lockEnabled');
  const { status, setStatus, isTimeoutRunning } = useLockStatus();
  const isLocked = status !== 'unlocked';
  const isHidden = isLocked || isTimeoutRunning;

  useEffect(() => {
    appSwitcher.setContentHidden(lockEnabled).catch(logError);
  }, [appSwitcher, lockEnabled]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {/* Erasing unmounts the open screens, whose state holds user text. */}
        {status !== 'erasing' && <FocusContext value={!isLocked}>{children}</FocusContext>}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <DialogProvider>
            <SafeFrame>
              <LockScreen
                onUnlock={() => setStatus('unlocked')}
                onEraseStart={() => setStatus('erasing')}
              />
            </SafeFrame>
          </DialogProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the native views with their scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
