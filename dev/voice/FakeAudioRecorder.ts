import type { FileSystem } from '../../src/ports/FileSystem';
import type {
  AudioRecorder,
  RecordingPermission,
  RecordingRequest,
} from '../../src/ports/VoicePorts';
import { createSilentAudio } from './createSilentAudio';
import { waitForAbort } from './waitForAbort';

/** Four AAC frames. */
const TICK_DURATION_MS = 256;

/** Records silence: initialDurationSec of it at once and, if isRealTime, more as time passes. */
export class FakeAudioRecorder implements AudioRecorder {
  permission: RecordingPermission = 'granted';
  initialDurationSec = 0;
  isRecording = false;
  private interruption = new AbortController();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly isRealTime = false,
  ) {}

  requestPermission = async () => this.permission;

  async recordFile({ path, signal, onProgress }: RecordingRequest) {
    this.interruption = new AbortController();
    let durationSec = this.initialDurationSec;
    await this.fileSystem.writeFile(path, createSilentAudio(durationSec));
    this.isRecording = true;
    onProgress({ durationSec, level: 0 });
    while (this.isRealTime && !signal.aborted) {
      await waitForAbort([signal], TICK_DURATION_MS);
      await this.fileSystem.appendBytes(path, createSilentAudio(TICK_DURATION_MS / 1000));
      durationSec += TICK_DURATION_MS / 1000;
      onProgress({ durationSec, level: Math.abs(Math.sin(durationSec * 5)) });
    }
    await waitForAbort([signal, this.interruption.signal]);
    this.isRecording = false;
  }

  /** Ends the recording as a phone call does. */
  interruptRecording(): void {
    this.interruption.abort();
  }
}
