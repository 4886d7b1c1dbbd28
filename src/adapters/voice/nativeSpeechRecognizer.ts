import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import {
  type RecognitionFailure,
  type RecognitionRequest,
  RECORDING_SAMPLE_RATE_HZ,
  type SpeechRecognizer,
} from '../../ports/VoicePorts';
import { getNativeFileUri } from '../nativeFileSystem';

/** No `end` event follows a failed initialization on iOS, and Android's service may omit it. */
const END_TIMEOUT_MS = 4_000;
const FILE_TIMEOUT_MS = 120_000;

const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
};

/** Events carry no session id, so a session starts only after the previous one has ended. */
let previousSession: Promise<unknown> = Promise.resolve();

export const nativeSpeechRecognizer: SpeechRecognizer = {
  canRecognizeFiles: () => recognitionModule.supportsRecording(),
  // On iOS this relies on the patch in patches/: the library lists every locale as installed.
  listOnDeviceLocales: async () =>
    (await recognitionModule.getSupportedLocales({})).installedLocales,
  async installLocale(locale) {
    const canDownload =
      Platform.OS === 'android' &&
      Platform.Version >= 33 &&
      recognitionModule.supportsOnDeviceRecognition();
    if (canDownload) await recognitionModule.androidTriggerOfflineModelDownload({ locale });
    else await Linking.openSettings();
  },
  async requestPermission({ isOnDevice }) {
    // iOS's speech permission is about sending audio to Apple, so on-device recognition lacks it.
    const response = isOnDevice
      ? await recognitionModule.requestMicrophonePermissionsAsync()
      : await recognitionModule.requestPermissionsAsync();
    return response.granted;
  },
  recognizeSpeech(request) {
    const session = previousSession.then(() => runSession(request));
    previousSession = Promise.allSettled([session]);
    return session;
  },
};

function runSession(request: RecognitionRequest): Promise<RecognitionFailure | null> {
  const { source, signal, stopSignal, onResult } = request;
  if (signal.aborted || stopSignal?.aborted) return Promise.resolve(null);
  return new Promise(resolve => {
    let failure: RecognitionFailure | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = [
      recognitionModule.addListener('result', ({ results, isFinal }) =>
        onResult({ text: results[0]?.transcript ?? '', isFinal }),
      ),
      recognitionModule.addListener('error', ({ error }) => {
        if (!signal.aborted) failure = FAILURE_BY_ERROR_CODE[error] ?? 'interrupted';
        replaceTimer(endSession, END_TIMEOUT_MS);
      }),
      recognitionModule.addListener('end', endSession),
    ];

    function replaceTimer(onTimeout: () => void, timeoutMs: number) {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    }
    function abortSession() {
      recognitionModule.abort();
    }
    function stopInput() {
      replaceTimer(abortSession, END_TIMEOUT_MS);
      recognitionModule.stop();
    }
    function endSession() {
      clearTimeout(timer);
      subscriptions.forEach(subscription => subscription.remove());
      signal.removeEventListener('abort', abortSession);
      stopSignal?.removeEventListener('abort', stopInput);
      resolve(failure);
    }

    signal.addEventListener('abort', abortSession);
    stopSignal?.addEventListener('abort', stopInput);
    if (source.type === 'file') replaceTimer(abortSession, FILE_TIMEOUT_MS);
    recognitionModule.start(createOptions(request));
  });
}

function createOptions({
  locale,
  isOnDevice,
  source,
}: RecognitionRequest): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    requiresOnDeviceRecognition: isOnDevice,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    continuous: source.type === 'continuous' && recognitionModule.supportsRecording(),
    ...(source.type === 'file' && {
      audioSource: {
        uri: getNativeFileUri(source.path),
        sampleRate: RECORDING_SAMPLE_RATE_HZ,
        audioChannels: 1,
      },
    }),
  };
}
