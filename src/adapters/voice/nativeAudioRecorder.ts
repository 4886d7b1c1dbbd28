import {
  AudioModule,
  AudioQuality,
  type AudioRecorder as ExpoRecorder,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';
import {
  type AudioRecorder,
  RECORDING_SAMPLE_RATE_HZ,
  type RecordingRequest,
} from '../../ports/VoicePorts';
import { prepareDestination } from '../nativeFileSystem';
import { systemModule } from '../systemModule';

const POLL_INTERVAL_MS = 150;
const SILENCE_LEVEL_DB = -55;

/** ADTS needs no final write. After a kill, an M4A file has no index and a WAV header no length. */
const RECORDER_OPTIONS = {
  extension: '.aac',
  // Holds the file until moveOpenFile. iOS would back up a file left in its document directory.
  directory: Platform.OS === 'ios' ? ('cache' as const) : ('document' as const),
  sampleRate: RECORDING_SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
};

export const nativeAudioRecorder: AudioRecorder = {
  async requestPermission() {
    if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
    if (Platform.OS !== 'android' || Platform.Version < 33) return 'granted';
    // expo-audio refuses to start its foreground service without this permission.
    return (await requestNotificationPermissionsAsync()).granted ? 'granted' : 'foreground-only';
  },
  async recordFile(request) {
    await setAudioModeAsync({
      allowsRecording: true,
      allowsBackgroundRecording: request.continuesInBackground,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
      await moveOpenFile(recorder, request.path);
      await waitUntilEnded(recorder, request);
      await recorder.stop();
    } finally {
      recorder.release();
    }
  },
};

/** expo-audio takes no output path. Its open file descriptor stays valid across a rename. */
async function moveOpenFile({ uri }: ExpoRecorder, path: string): Promise<void> {
  if (!uri) throw new Error('recorder.uri is empty after prepareToRecordAsync');
  const sourcePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  await systemModule.renameFile(sourcePath, await prepareDestination(path));
}

function waitUntilEnded(
  recorder: ExpoRecorder,
  { signal, onProgress }: RecordingRequest,
): Promise<void> {
  let timer: ReturnType<typeof setInterval> | undefined;
  return new Promise<void>(resolve => {
    if (signal.aborted) resolve();
    signal.addEventListener('abort', () => resolve());
    // Sent after an encoder error and for the Stop action of Android's notification.
    recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      if (isFinished) resolve();
    });
    timer = setInterval(() => {
      // On iOS, getStatus().isRecording stays true after the system has paused the recorder.
      if (recorder.isRecording) {
        const { durationMillis, metering = SILENCE_LEVEL_DB } = recorder.getStatus();
        const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_LEVEL_DB));
        onProgress({ durationSec: durationMillis / 1000, level });
      } else if (AppState.currentState === 'active') {
        // In the background, expo-audio may still resume the recorder.
        resolve();
      }
    }, POLL_INTERVAL_MS);
  }).finally(() => clearInterval(timer));
}
