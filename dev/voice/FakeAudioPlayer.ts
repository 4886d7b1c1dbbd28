import { getDurationSec, readAudioIndex } from '../../src/formats/audio/audioIndex';
import type { FileSystem } from '../../src/ports/FileSystem';
import type { AudioPlayer, PlaybackRequest } from '../../src/ports/VoicePorts';
import { waitForAbort } from './waitForAbort';

/** Makes no sound. Unless isRealTime, playback stays at position 0 until it is aborted. */
export class FakeAudioPlayer implements AudioPlayer {
  /** The duration of each file that was played. */
  readonly playedDurationsSec: number[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly isRealTime = false,
  ) {}

  async playFile({ path, signal, onPosition }: PlaybackRequest) {
    const durationSec = getDurationSec(await readAudioIndex(this.fileSystem, path));
    this.playedDurationsSec.push(durationSec);
    for (let positionSec = 0; positionSec < durationSec && !signal.aborted; positionSec++) {
      onPosition(positionSec);
      await waitForAbort([signal], this.isRealTime ? 1000 : undefined);
    }
  }
}
