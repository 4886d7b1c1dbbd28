import type { FileSystem } from '../../ports/FileSystem';
import { type AudioIndex, getByteOffset } from './audioIndex';

const COPY_BYTE_COUNT = 1 << 20;

export interface AudioClip {
  audio: AudioIndex;
  startSec?: number;
  endSec?: number;
}

/** Writes the concatenated frames of clips to outputPath, without decoding them. */
export async function writeAudioClips(
  fileSystem: FileSystem,
  clips: readonly AudioClip[],
  outputPath: string,
): Promise<void> {
  await fileSystem.writeFile(outputPath, '');
  let expectedByteCount = 0;
  for (const { audio, startSec = 0, endSec = Infinity } of clips) {
    const endOffset = getByteOffset(audio, endSec);
    for (
      let offset = getByteOffset(audio, startSec);
      offset < endOffset;
      offset += COPY_BYTE_COUNT
    ) {
      const byteCount = Math.min(COPY_BYTE_COUNT, endOffset - offset);
      await fileSystem.appendBytes(
        outputPath,
        await fileSystem.readRange(audio.path, offset, byteCount),
      );
      expectedByteCount += byteCount;
    }
  }
  // On a full disk, an append can write a prefix and still resolve.
  const byteCount = await fileSystem.getFileSize(outputPath);
  if (byteCount !== expectedByteCount) {
    throw new Error(`outputPath has byteCount=${byteCount}, expected ${expectedByteCount}`);
  }
}
