import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraGate } from '../../common/camera/CameraGate';
import { decodeQrCodeImage } from '../../common/camera/decodeQrCodeImage';
import { useTask } from '../../common/useTask';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { FixedScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';

export function QrScannerScreen() {
  const { t } = useTranslation('qr');
  const { camera, fileSystem, imagePicker, imageProcessor } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { isRunning, runTask } = useTask();
  const openResult = useCallback(
    (text: string) => navigation.openRoute({ name: 'qrResult', text }),
    [navigation],
  );

  async function scanPickedImage(signal: AbortSignal) {
    const [image] = await imagePicker.pickImages({ maxCount: 1 });
    if (!image) return;
    const text = await decodeQrCodeImage(imageProcessor, image).finally(() =>
      fileSystem.removePath(image.path),
    );
    if (signal.aborted) return;
    if (text === null)
      await dialogs.showMessage({ title: t('notFound.title'), message: t('notFound.message') });
    else openResult(text);
  }

  return (
    <FixedScreen
      title={t('title')}
      footer={
        <Button
          variant="secondary"
          icon="image"
          label={t('pickImage')}
          isBusy={isRunning}
          onPress={() => void runTask(scanPickedImage)}
        />
      }
    >
      <CameraGate>
        {({ isActive, onError }) => (
          <>
            <View style={{ flex: 1 }}>
              <camera.QrCodeView
                isActive={isActive && !isRunning}
                onError={onError}
                onScan={openResult}
              />
            </View>
            <Text
              color="secondaryText"
              style={{ marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.md }}
            >
              {t('hint')}
            </Text>
          </>
        )}
      </CameraGate>
    </FixedScreen>
  );
}
