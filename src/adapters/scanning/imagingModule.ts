import { requireNativeModule } from 'expo';
import type { NormalizedRectangle, Size } from '../../domain/scanning/geometry';

/** Every path is absolute. Results are JPEG files without metadata. */
interface ImagingModule {
  convertImage(
    sourcePath: string,
    outputPath: string,
    rotationDegrees: number,
    maxSideLength: number,
  ): Promise<Size>;
  /** Each mask is [x, y, width, height] in pixels. */
  renderPdfPage(
    pdfPath: string,
    outputPath: string,
    pageIndex: number,
    width: number,
    height: number,
    masks: number[][],
  ): Promise<void>;
  /** BCP 47 tags on iOS; the names of the traineddata files on Android. */
  listRecognitionLanguages(): Promise<string[]>;
  recognizeLines(
    imagePath: string,
    languages: string[],
  ): Promise<{ text: string; box: NormalizedRectangle }[][]>;
}

/** Implemented in modules/device-services. */
export const imagingModule = requireNativeModule<ImagingModule>('DeviceImaging');
