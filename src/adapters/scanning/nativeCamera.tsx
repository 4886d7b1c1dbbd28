import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  type CameraRef,
  Camera as CameraView,
  CommonResolutions,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {
  Camera,
  CameraPermission,
  PhotoViewProps,
  QrCodeViewProps,
} from '../../ports/ScanningPorts';
import { importCachedImage, readBitmap } from './nativeImages';

const SCANNED_TYPES: ScannedObjectType[] = ['qr'];
const SNAPSHOT_INTERVAL_MS = 250;
/** The largest Swiss QR code has 117 modules a side: three pixels each at half the view's width. */
const SNAPSHOT_SIDE_LENGTH = 720;
const DECODER_TIME_LIMIT_MS = 100;

const VIEW_PROPS = {
  device: 'back',
  // The accelerometer gives no reliable orientation while the phone is held flat over a table.
  orientationSource: 'interface',
  enableNativeTapToFocusGesture: true,
  // Android's default SurfaceView ignores the stack's transforms and the views above it.
  implementationMode: 'compatible',
  style: StyleSheet.absoluteFill,
} as const;

function getPermission(): CameraPermission {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' ? 'undetermined' : 'denied';
}

function PhotoView({ ref, ...props }: PhotoViewProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return importCachedImage(filePath);
    },
  }));
  return <CameraView {...VIEW_PROPS} {...props} outputs={[photoOutput]} resizeMode="contain" />;
}

function IosQrCodeView({ onScan, ...props }: QrCodeViewProps) {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
    [onScan],
  );
  const objectOutput = useObjectOutput({ types: SCANNED_TYPES, onObjectsScanned });
  return <CameraView {...VIEW_PROPS} {...props} outputs={[objectOutput]} />;
}

/** Decodes snapshots of the preview, because the library's Android scanner needs ML Kit. */
function AndroidQrCodeView({ onScan, isActive, onError }: QrCodeViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !isPreviewing) return;
    let isStopped = false;
    async function scanSnapshots() {
      while (!isStopped && cameraRef.current) {
        const text = await decodeSnapshot(cameraRef.current);
        if (text !== null && !isStopped) reportScan(text);
        await new Promise<void>(resolve => setTimeout(resolve, SNAPSHOT_INTERVAL_MS));
      }
    }
    scanSnapshots().catch((error: Error) => {
      if (!isStopped) reportError(error);
    });
    return () => {
      isStopped = true;
    };
  }, [isActive, isPreviewing]);

  return (
    <CameraView
      {...VIEW_PROPS}
      ref={cameraRef}
      isActive={isActive}
      onError={onError}
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
    />
  );
}

/** Decodes the central square of the preview. */
async function decodeSnapshot(camera: CameraRef): Promise<string | null> {
  const { decodeQrCode } = await import('../../domain/scanning/decodeQrCode');
  const snapshot = await camera.takeSnapshot();
  const sideLength = Math.min(snapshot.width, snapshot.height);
  const x = Math.floor((snapshot.width - sideLength) / 2);
  const y = Math.floor((snapshot.height - sideLength) / 2);
  const square = await snapshot.cropAsync(x, y, x + sideLength, y + sideLength);
  const resizedSquare = await square.resizeAsync(SNAPSHOT_SIDE_LENGTH, SNAPSHOT_SIDE_LENGTH);
  const bitmap = await readBitmap(resizedSquare);
  for (const image of [snapshot, square, resizedSquare]) image.dispose();
  return decodeQrCode(bitmap, DECODER_TIME_LIMIT_MS);
}

export const nativeCamera: Camera = {
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission() === 'granted' ? 'granted' : 'denied';
  },
  PhotoView,
  QrCodeView: Platform.OS === 'ios' ? IosQrCodeView : AndroidQrCodeView,
};
