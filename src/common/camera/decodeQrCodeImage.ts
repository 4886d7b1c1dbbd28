import { decodeQrCode } from '../../domain/scanning/decodeQrCode';
import type { ImageFile, ImageProcessor } from '../../ports/ScanningPorts';

const RETRY_TIME_LIMIT_MS = 3000;

/** Returns the text of a QR code in a picked image, or null if it has no readable one. */
export async function decodeQrCodeImage(
  imageProcessor: ImageProcessor,
  { path, width, height }: ImageFile,
): Promise<string | null> {
  const bitmap = await imageProcessor.readPixels(path, { x: 0, y: 0, width, height });
  return decodeQrCode(bitmap, RETRY_TIME_LIMIT_MS);
}
