import decodeQR from 'qr/decode.js';
import type { Size } from './geometry';

/**
 * Returns the text of a QR code in four-channel pixels, or null. timeLimitMs bounds the decoder's
 * retries after its first pass.
 */
export function decodeQrCode(
  bitmap: Size & { data: Uint8Array },
  timeLimitMs: number,
): string | null {
  try {
    return decodeQR(bitmap, { timeLimit: timeLimitMs });
  } catch {
    // The decoder reports an image without a readable code by throwing a plain Error.
    return null;
  }
}
