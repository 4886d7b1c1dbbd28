import { SPEECH_LOCALES, type Voice } from '../../src/domain/speech/locales';
import type { SpeechSynthesizer } from '../../src/ports/VoicePorts';
import { waitForAbort } from './waitForAbort';

/** Records what would be spoken. It makes no sound. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  voices: Voice[] = Object.values(SPEECH_LOCALES).map(({ standard }) => ({
    id: standard,
    locale: standard,
    qualityRank: 1,
  }));
  lastVoice: Voice | null = null;
  /** While true, an utterance lasts until it is aborted. */
  isWaitingForAbort = false;
  isSpeaking = false;
  settingsOpenCount = 0;

  constructor(private readonly wordDelayMs = 0) {}

  listVoices = async () => this.voices;

  async speakText(text: string, voice: Voice, signal: AbortSignal) {
    this.spokenTexts.push(text);
    this.lastVoice = voice;
    this.isSpeaking = true;
    if (this.isWaitingForAbort) await waitForAbort([signal]);
    if (this.wordDelayMs > 0)
      await waitForAbort([signal], text.split(' ').length * this.wordDelayMs);
    this.isSpeaking = false;
  }

  async openVoiceSettings() {
    this.settingsOpenCount += 1;
  }
}
