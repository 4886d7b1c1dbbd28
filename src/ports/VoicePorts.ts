import type { Voice } from '../domain/speech/locales';

/** Recordings are mono AAC-LC in ADTS frames, at the sample rate that speech recognizers use. */
export const RECORDING_SAMPLE_RATE_HZ = 16_000;

export interface RecognitionMode {
  /** A BCP 47 tag. */
  locale: string;
  /** False lets the platform send the audio to its vendor's servers. */
  isOnDevice: boolean;
}

/** `utterance` listens until the speaker pauses, `continuous` until stopSignal aborts. */
export type RecognitionSource =
  { type: 'utterance' | 'continuous' } | { type: 'file'; path: string };

export type RecognitionFailure = 'denied' | 'unavailable' | 'network' | 'no-speech' | 'interrupted';

/** A partial result replaces the previous one. After a final result, text starts empty again. */
export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

export interface RecognitionRequest extends RecognitionMode {
  source: RecognitionSource;
  /** Ends recognition without a further result. */
  signal: AbortSignal;
  /** Ends the audio input. The final result still follows. */
  stopSignal?: AbortSignal;
  onResult: (result: RecognitionResult) => void;
}

export interface SpeechRecognizer {
  /** False on Android 12 and older, where `continuous` also ends at the first pause. */
  canRecognizeFiles(): boolean;
  /** Returns the locales that are certain to be recognized without a server. */
  listOnDeviceLocales(): Promise<string[]>;
  /** Asks the system for an offline model, or opens the system settings if it has no such call. */
  installLocale(locale: string): Promise<void>;
  requestPermission(mode: RecognitionMode): Promise<boolean>;
  /** Resolves when recognition has ended: to null, or to the failure that ended it. */
  recognizeSpeech(request: RecognitionRequest): Promise<RecognitionFailure | null>;
}

export interface SpeechSynthesizer {
  /** Returns the installed voices that need no network. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when text has been spoken or signal aborts. Rejects if the speech engine fails. */
  speakText(text: string, voice: Voice, signal: AbortSignal): Promise<void>;
  openVoiceSettings(): Promise<void>;
}

/** With `foreground-only`, the recorder pauses while the app is in the background. */
export type RecordingPermission = 'granted' | 'foreground-only' | 'denied';

export interface RecordingProgress {
  durationSec: number;
  /** The input level from 0 to 1. */
  level: number;
}

export interface RecordingRequest {
  /** Grows while recording runs, and is readable after a kill. */
  path: string;
  continuesInBackground: boolean;
  signal: AbortSignal;
  onProgress: (progress: RecordingProgress) => void;
}

export interface AudioRecorder {
  requestPermission(): Promise<RecordingPermission>;
  /** Resolves once the file is closed: after signal aborts, or when the system ends the recording. */
  recordFile(request: RecordingRequest): Promise<void>;
}

export interface PlaybackRequest {
  path: string;
  signal: AbortSignal;
  onPosition: (positionSec: number) => void;
}

export interface AudioPlayer {
  /** Plays from the start. Resolves at the end of the file or when signal aborts. */
  playFile(request: PlaybackRequest): Promise<void>;
}

export interface VoicePorts {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
}
