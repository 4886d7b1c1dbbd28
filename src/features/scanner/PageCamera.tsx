import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraGate } from '../../common/camera/CameraGate';
import type { PhotoViewHandle } from '../../ports/ScanningPorts';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { SCREEN_MARGIN, SPACING, useColors } from '../../ui/theme';

interface PageCameraProps {
  hasPages: boolean;
  isBusy: boolean;
  onShutterPress: (photoView: PhotoViewHandle) => void;
}

export function PageCamera({ hasPages, isBusy, onShutterPress }: PageCameraProps) {
  const { t } = useTranslation('scanner');
  const { PhotoView } = useServices().camera;
  const colors = useColors();
  const photoViewRef = useRef<PhotoViewHandle>(null);
  return (
    <CameraGate>
      {viewProps => (
        <>
          <View style={[styles.viewfinder, { backgroundColor: colors.surface }]}>
            <PhotoView ref={photoViewRef} {...viewProps} />
          </View>
          <View style={styles.shutter}>
            <Button
              icon="camera"
              variant={hasPages ? 'secondary' : 'primary'}
              label={t(hasPages ? 'capture.nextPage' : 'capture.firstPage')}
              isBusy={isBusy}
              onPress={() => photoViewRef.current && onShutterPress(photoViewRef.current)}
            />
          </View>
        </>
      )}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  shutter: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
