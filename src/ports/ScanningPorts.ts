import type { ComponentType, Ref } from 'react';
import type { PixelRectangle, RotationDegrees, Size } from '../domain/scanning/geometry';
import type { RecognitionScript, RecognizedLine } from '../domain/scanning/recognizedText';

/** The longer side of a photo or picked image in pixels: an A4 page at about 210 dpi. */
export const MAX_IMAGE_SIDE_LENGTH = 2480;

/** An upright JPEG without metadata. Ports create it in TEMPORARY_DIRECTORY; the caller removes it. */
export interface ImageFile extends Size {
  path: string;
}

export interface Bitmap extends Size {
  /** Four bytes a pixel, row by row without padding: the colour channels in any order, then alpha. */
  data: Uint8Array;
}

export interface ImagePicker {
  /** Opens the system's photo picker. Resolves to an empty array when the user cancels. */
  pickImages(options: { maxCount: number }): Promise<ImageFile[]>;
}

export interface ImageConversion {
  rotationDegrees: RotationDegrees;
  /** In pixels. A smaller image is not enlarged. */
  maxSideLength: number;
}

export interface ImageProcessor {
  /** Writes a new image, with the EXIF orientation applied before the conversion. */
  convertImage(path: string, conversion: ImageConversion): Promise<ImageFile>;
  readPixels(path: string, region: PixelRectangle): Promise<Bitmap>;
}

/** After `denied`, only the system settings can grant the permission. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraViewProps {
  /** False releases the camera, for example while another screen covers the view. */
  isActive: boolean;
  /** The device has no camera, or the camera failed. */
  onError: (error: Error) => void;
}

export interface PhotoViewHandle {
  takePhoto(): Promise<ImageFile>;
}

export interface PhotoViewProps extends CameraViewProps {
  ref: Ref<PhotoViewHandle>;
}

export interface QrCodeViewProps extends CameraViewProps {
  /** Called repeatedly while a code is visible and isActive is true. */
  onScan: (text: string) => void;
}

/** Both views fill their parent and need the permission: render them inside CameraGate. */
export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  PhotoView: ComponentType<PhotoViewProps>;
  QrCodeView: ComponentType<QrCodeViewProps>;
}

export interface TextRecognizer {
  listScripts(): Promise<RecognitionScript[]>;
  /** Returns the lines of the image at path in reading order. Runs on the device. */
  recognizeLines(path: string, script: RecognitionScript): Promise<RecognizedLine[]>;
}

/** width and height are the pixel size of the result, which the page's rotated crop box fills. */
export interface PageRenderRequest extends Size {
  /** An unencrypted PDF. Android draws no annotations or form fields: flatten them first. */
  path: string;
  pageIndex: number;
  /** Filled with black before the image is encoded. */
  masks: PixelRectangle[];
}

export interface PdfRenderer {
  renderPage(request: PageRenderRequest): Promise<ImageFile>;
}

export interface ScanningPorts {
  camera: Camera;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  pdfRenderer: PdfRenderer;
  textRecognizer: TextRecognizer;
}
