import { type Language, selectLanguage } from '../../src/domain/language';
import { SPEECH_LOCALES } from '../../src/domain/speech/locales';
import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '../../src/ports/VoicePorts';
import { waitForAbort } from './waitForAbort';

const SAMPLE_SENTENCES: Record<Language, string> = {
  de: 'Wie lange ist die Kündigungsfrist für meine Wohnung?',
  en: 'How long is the notice period for my flat?',
  fr: 'Quel est le délai de congé pour mon appartement ?',
  it: 'Qual è il termine di disdetta per il mio appartamento?',
  ru: 'Какой срок расторжения договора аренды квартиры?',
  'sr-Latn': 'Koliki je otkazni rok za moj stan?',
};

interface ScriptedSession {
  results?: RecognitionResult[];
  failure?: RecognitionFailure;
}

/** Recognizes a scripted text, or else a sample sentence, word by word. It uses no microphone. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly requests: RecognitionRequest[] = [];
  readonly requestedInstallLocales: string[] = [];
  /** What the next sessions recognize, in order: a text, or exact events. */
  readonly scriptedSessions: (string | ScriptedSession)[] = [];
  onDeviceLocales = Object.values(SPEECH_LOCALES).map(locales => locales.standard);
  isPermissionGranted = true;
  /** False simulates Android 12. */
  supportsFiles = true;

  constructor(private readonly wordDelayMs = 0) {}

  canRecognizeFiles = () => this.supportsFiles;
  listOnDeviceLocales = async () => this.onDeviceLocales;
  requestPermission = async () => this.isPermissionGranted;

  async installLocale(locale: string) {
    this.requestedInstallLocales.push(locale);
  }

  async recognizeSpeech(request: RecognitionRequest) {
    this.requests.push(request);
    const { locale, source, signal, stopSignal, onResult } = request;
    const script = this.scriptedSessions.shift() ?? SAMPLE_SENTENCES[selectLanguage([locale])];
    const { results = [], failure } = typeof script === 'string' ? createSession(script) : script;
    for (const result of results) {
      if (this.wordDelayMs > 0) await waitForAbort([signal, stopSignal], this.wordDelayMs);
      if (signal.aborted || stopSignal?.aborted) return null;
      onResult(result);
    }
    if (!failure && source.type === 'continuous') await waitForAbort([signal, stopSignal]);
    return failure ?? null;
  }
}

function createSession(text: string): ScriptedSession {
  const words = text.split(' ');
  return {
    results: words.map((_, index) => ({
      text: words.slice(0, index + 1).join(' '),
      isFinal: index === words.length - 1,
    })),
  };
}
