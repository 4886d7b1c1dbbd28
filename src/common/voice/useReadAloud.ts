import { useState } from 'react';
import type { Language } from '../../domain/language';
import { selectVoice } from '../../domain/speech/locales';
import { useServices } from '../../services/useServices';
import { useTask } from '../useTask';
import { StreamingSpeaker } from './StreamingSpeaker';
import { useStopWhenHidden } from './useStopWhenHidden';
import { useVoiceAlerts } from './useVoiceAlerts';

/** Passes text to speaker.updateText as it arrives, and ends by awaiting speaker.finishText. */
type TextProducer = (speaker: StreamingSpeaker, signal: AbortSignal) => Promise<void>;

export interface ReadAloud {
  /** The textId of the text that is being read, or null. */
  readingTextId: string | null;
  /**
   * Reads finished or streaming Markdown. Resolves to false if it was interrupted, or after
   * explaining a failure. Without a voice, produceText is not called.
   */
  readStream: (language: Language, produceText: TextProducer, textId?: string) => Promise<boolean>;
  stopReading: () => void;
}

/** Reads one text at a time with an on-device voice. Use it once for each screen. */
export function useReadAloud(): ReadAloud {
  const { speechSynthesizer } = useServices();
  const { explainMissingVoice } = useVoiceAlerts();
  const { isRunning, runTask, cancelTask } = useTask();
  const [lastTextId, setLastTextId] = useState<string | null>(null);
  useStopWhenHidden(isRunning, cancelTask);

  async function readStream(language: Language, produceText: TextProducer, textId?: string) {
    setLastTextId(textId ?? null);
    const isComplete = await runTask(async signal => {
      const voice = selectVoice(await speechSynthesizer.listVoices(), language);
      if (signal.aborted) return false;
      if (voice === null) {
        await explainMissingVoice(language);
        return false;
      }
      const speech = new AbortController();
      signal.addEventListener('abort', () => speech.abort());
      const speaker = new StreamingSpeaker({
        speechSynthesizer,
        voice,
        language,
        signal: speech.signal,
      });
      // If produceText throws, its queued sentences must not continue after the task has ended.
      await produceText(speaker, signal).finally(() => speech.abort());
      return !signal.aborted;
    });
    return isComplete ?? false;
  }

  return {
    readingTextId: isRunning ? lastTextId : null,
    readStream,
    stopReading: cancelTask,
  };
}
