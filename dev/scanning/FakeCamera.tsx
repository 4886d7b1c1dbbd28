import { type ComponentType, useEffect, useImperativeHandle } from 'react';
import type {
  Camera,
  CameraPermission,
  ImageFile,
  PhotoViewProps,
  QrCodeViewProps,
} from '../../src/ports/ScanningPorts';

interface FakeCameraOptions {
  importImage: (bytes: Uint8Array) => Promise<ImageFile>;
  createDefaultPhoto: () => Promise<Uint8Array>;
  Viewfinder?: ComponentType<{ mode: 'photo' | 'qr-code' }>;
}

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The user's answer to the system's permission dialog. */
  permissionAnswer: CameraPermission = 'granted';
  /** Encoded images for the next photos, in order. After them, the default photo follows. */
  readonly photos: Uint8Array[] = [];
  private readonly scanListeners = new Set<(text: string) => void>();

  constructor(private readonly options: FakeCameraOptions) {}

  getPermission = () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  };

  /** Reports text to every active QrCodeView. */
  showQrCode(text: string): void {
    for (const listener of [...this.scanListeners]) listener(text);
  }

  PhotoView = ({ ref }: PhotoViewProps) => {
    const { importImage, createDefaultPhoto, Viewfinder } = this.options;
    const takePhoto = async () => importImage(this.photos.shift() ?? (await createDefaultPhoto()));
    return <FakePhotoView ref={ref} takePhoto={takePhoto} Viewfinder={Viewfinder} />;
  };

  QrCodeView = (props: QrCodeViewProps) => (
    <FakeQrCodeView
      {...props}
      listeners={this.scanListeners}
      Viewfinder={this.options.Viewfinder}
    />
  );
}

type ViewfinderProps = Pick<FakeCameraOptions, 'Viewfinder'>;

function FakePhotoView({
  ref,
  takePhoto,
  Viewfinder,
}: Pick<PhotoViewProps, 'ref'> & ViewfinderProps & { takePhoto: () => Promise<ImageFile> }) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  return Viewfinder && <Viewfinder mode="photo" />;
}

function FakeQrCodeView({
  isActive,
  onScan,
  listeners,
  Viewfinder,
}: QrCodeViewProps & ViewfinderProps & { listeners: Set<(text: string) => void> }) {
  useEffect(() => {
    if (isActive) listeners.add(onScan);
    return () => void listeners.delete(onScan);
  }, [isActive, listeners, onScan]);
  return Viewfinder && <Viewfinder mode="qr-code" />;
}
