import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsFocused } from '../../navigation/useNavigation';
import type { CameraViewProps } from '../../ports/ScanningPorts';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SCREEN_MARGIN } from '../../ui/theme';
import { logError } from '../logError';
import { useTask } from '../useTask';

interface CameraGateProps {
  /** Renders camera.PhotoView or camera.QrCodeView with viewProps. */
  children: (viewProps: CameraViewProps) => ReactNode;
}

/**
 * Shows a camera view once the permission is granted, and otherwise the reason and the remedy.
 * The camera is active only while the screen is focused and the app is in the foreground.
 */
export function CameraGate({ children }: CameraGateProps) {
  const { t } = useTranslation('scanner');
  const { appLifecycle, camera, systemActions } = useServices();
  const { runTask } = useTask();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [isForeground, setIsForeground] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      appLifecycle.observeState(state => {
        setIsForeground(state !== 'background');
        setPermission(camera.getPermission());
      }),
    [appLifecycle, camera],
  );

  const onError = useCallback((error: Error) => {
    logError(error);
    setHasFailed(true);
  }, []);

  const status = hasFailed ? 'failed' : permission;
  if (status === 'granted') return children({ isActive: isFocused && isForeground, onError });

  const remedies = {
    undetermined: async () => setPermission(await camera.requestPermission()),
    denied: () => systemActions.openAppSettings(),
    failed: async () => setHasFailed(false),
  };
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}>
      <EmptyState
        icon="camera"
        title={t(`camera.${status}.title`)}
        text={t(`camera.${status}.text`)}
      >
        <Button label={t(`camera.${status}.action`)} onPress={() => runTask(remedies[status])} />
      </EmptyState>
    </ScrollView>
  );
}
