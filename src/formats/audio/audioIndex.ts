import type { FileSystem } from '../../ports/FileSystem';

// The ADTS header is defined in ISO/IEC 13818-7, section 6.2.
const HEADER_BYTE_COUNT = 7;
const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATES_HZ = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000,
];
const CHUNK_BYTE_COUNT = 1 << 20;

/** The frame positions of an AAC file in ADTS format. Any run of frames is a valid file. */
export interface AudioIndex {
  path: string;
  /** The byte offset of each frame, followed by the offset after the last frame. */
  frameOffsets: number[];
  /** 0 if the file has no frame. */
  frameDurationSec: number;
}

/** Indexes the frames up to the first that is incomplete or invalid, as a kill can leave it. */
export async function readAudioIndex(
  fileSystem: Pick<FileSystem, 'readRange'>,
  path: string,
): Promise<AudioIndex> {
  const frameOffsets = [0];
  let frameDurationSec = 0;
  let chunkOffset = 0;
  for (;;) {
    const bytes = await fileSystem.readRange(path, chunkOffset, CHUNK_BYTE_COUNT);
    const chunk = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let offset = 0;
    for (let frame = readFrame(chunk, 0); frame; frame = readFrame(chunk, offset)) {
      frameDurationSec = SAMPLES_PER_FRAME / frame.sampleRateHz;
      offset += frame.byteCount;
      frameOffsets.push(chunkOffset + offset);
    }
    if (offset === 0 || bytes.length < CHUNK_BYTE_COUNT)
      return { path, frameOffsets, frameDurationSec };
    chunkOffset += offset;
  }
}

/** Returns null unless a complete frame starts at offset. */
function readFrame(
  chunk: DataView,
  offset: number,
): { byteCount: number; sampleRateHz: number } | null {
  if (offset + HEADER_BYTE_COUNT > chunk.byteLength) return null;
  const hasSyncWord = (chunk.getUint16(offset) & 0xfff6) === 0xfff0;
  const sampleRateHz = SAMPLE_RATES_HZ[(chunk.getUint8(offset + 2) >> 2) & 0xf];
  const byteCount = (chunk.getUint32(offset + 3) >>> 13) & 0x1fff;
  const isComplete = byteCount > HEADER_BYTE_COUNT && offset + byteCount <= chunk.byteLength;
  return hasSyncWord && sampleRateHz && isComplete ? { byteCount, sampleRateHz } : null;
}

export function getDurationSec({ frameOffsets, frameDurationSec }: AudioIndex): number {
  return (frameOffsets.length - 1) * frameDurationSec;
}

/** Returns the offset of the frame boundary nearest to positionSec, which may exceed the duration. */
export function getByteOffset(
  { frameOffsets, frameDurationSec }: AudioIndex,
  positionSec: number,
): number {
  const frameIndex = Math.round(Math.max(0, positionSec) / frameDurationSec);
  return frameOffsets[Math.min(frameIndex, frameOffsets.length - 1)] ?? 0;
}
