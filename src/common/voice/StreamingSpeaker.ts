import type { Language } from '../../domain/language';
import type { Voice } from '../../domain/speech/locales';
import { splitSentences } from '../../domain/speech/splitSentences';
import { toSpokenText } from '../../domain/speech/toSpokenText';
import type { SpeechSynthesizer } from '../../ports/VoicePorts';

interface SpeakerOptions {
  speechSynthesizer: SpeechSynthesizer;
  voice: Voice;
  language: Language;
  /** Interrupts the current sentence and discards the others. */
  signal: AbortSignal;
}

/** Speaks a Markdown text sentence by sentence while it is still being generated. */
export class StreamingSpeaker {
  private queuedLength = 0;
  private queue = Promise.resolve();
  private failure: { error: unknown } | null = null;

  constructor(private readonly options: SpeakerOptions) {}

  /** Takes the whole text so far and queues its new complete sentences. */
  updateText(text: string): void {
    const newText = text.trimStart().slice(this.queuedLength);
    for (const sentence of splitSentences(newText, this.options.language).sentences) {
      this.queuedLength += sentence.length;
      this.queueSentence(sentence);
    }
  }

  /**
   * Queues the rest of the final text and then closingNotices, such as the citation warning.
   * Resolves when all is spoken or interrupted. Rejects if the speech engine failed.
   */
  async finishText(text: string, closingNotices: readonly string[] = []): Promise<void> {
    this.updateText(`${text}\n`);
    closingNotices.forEach(notice => this.queueSentence(notice));
    await this.queue;
    if (this.failure) throw this.failure.error;
  }

  private queueSentence(sentence: string): void {
    const { speechSynthesizer, voice, language, signal } = this.options;
    this.queue = this.queue.then(async () => {
      if (signal.aborted || this.failure) return;
      try {
        const spokenText = toSpokenText(sentence, language);
        if (spokenText !== '') await speechSynthesizer.speakText(spokenText, voice, signal);
      } catch (error) {
        this.failure = { error };
      }
    });
  }
}
