import { drawTextPage } from '../../dev/scanning/drawTextPage';
import { nodeImagingRuntime } from '../../dev/scanning/nodeImagingRuntime';

/** Returns a JPEG of an A4 page with text, for camera.photos or imagePicker.imagesToPick. */
export function drawPageImage(text: string): Promise<Uint8Array> {
  return drawTextPage(nodeImagingRuntime, text);
}
