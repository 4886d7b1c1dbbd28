import { RECORDING_SAMPLE_RATE_HZ } from '../../src/ports/VoicePorts';

const SAMPLES_PER_FRAME = 1024;
/** The size of a frame at 32 kbit/s. */
export const FRAME_BYTE_COUNT = 256;
/** An ADTS header (AAC-LC, 16 kHz, mono, 256 bytes) and a silent channel element. Zeros follow. */
const FRAME_PREFIX = [0xff, 0xf1, 0x60, 0x40, 0x20, 0x1f, 0xfc, 0x01, 0x18, 0x20, 0x07];

/** Returns an ADTS stream of the size that a phone would record in durationSec. */
export function createSilentAudio(durationSec: number): Uint8Array {
  const frameCount = Math.floor((durationSec * RECORDING_SAMPLE_RATE_HZ) / SAMPLES_PER_FRAME);
  const bytes = new Uint8Array(frameCount * FRAME_BYTE_COUNT);
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTE_COUNT)
    bytes.set(FRAME_PREFIX, offset);
  return bytes;
}
