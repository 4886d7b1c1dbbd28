import { type AudioClip, writeAudioClips } from '../../formats/audio/writeAudioClips';
import { TEMPORARY_DIRECTORY } from '../../ports/FileSystem';
import type { Services } from '../../services/Services';

/** Writes clip to a temporary file that exists while work runs. */
export async function runWithClipFile<Result>(
  { cryptography, fileSystem }: Pick<Services, 'cryptography' | 'fileSystem'>,
  clip: AudioClip,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${TEMPORARY_DIRECTORY}/${cryptography.createUuid()}.aac`;
  try {
    await writeAudioClips(fileSystem, [clip], path);
    return await work(path);
  } finally {
    await fileSystem.removePath(path);
  }
}
