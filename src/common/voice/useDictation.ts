import { useState } from 'react';
import type { Language } from '../../domain/language';
import { useServices, useSetting } from '../../services/useServices';
import { useTask } from '../useTask';
import { recognizeText } from './recognizeText';
import { useRecognitionSetup } from './useRecognitionSetup';
import { useStopWhenHidden } from './useStopWhenHidden';
import { useVoiceAlerts } from './useVoiceAlerts';

export interface DictationOptions {
  /** The UI language by default. */
  language?: Language;
  /** Ends at the speaker's first pause instead of at stopDictation. */
  endsAtPause?: boolean;
  /** Receives the whole text recognized so far. */
  onText?: (text: string) => void;
}

export interface Dictation {
  isListening: boolean;
  /** Resolves to the text, or to null if it was cancelled or failed. It explains every failure. */
  startDictation: (options?: DictationOptions) => Promise<string | null>;
  /** Closes the microphone and lets startDictation resolve to the text. */
  stopDictation: () => void;
  cancelDictation: () => void;
}

export function useDictation(): Dictation {
  const { speechRecognizer } = useServices();
  const uiLanguage = useSetting('uiLanguage');
  const prepareRecognition = useRecognitionSetup();
  const { explainFailure } = useVoiceAlerts();
  const { runTask, cancelTask } = useTask();
  const [stopController, setStopController] = useState<AbortController | null>(null);
  const isListening = stopController !== null;
  // Not during the setup, because Android's permission dialog sends the app to the background.
  useStopWhenHidden(isListening, cancelTask);

  async function runDictation(
    { language = uiLanguage, endsAtPause, onText }: DictationOptions,
    signal: AbortSignal,
  ) {
    const mode = await prepareRecognition(language);
    if (mode === null || signal.aborted) return null;
    const controller = new AbortController();
    setStopController(controller);
    const { text, failure } = await recognizeText(speechRecognizer, {
      ...mode,
      source: { type: endsAtPause ? 'utterance' : 'continuous' },
      signal,
      stopSignal: controller.signal,
      onText,
    }).finally(() => setStopController(current => (current === controller ? null : current)));
    if (signal.aborted) return null;
    // Android reports an error for the silence after the last word, and for some stop requests.
    const isComplete = failure === null || failure === 'no-speech' || controller.signal.aborted;
    if (isComplete && text !== '') return text;
    await explainFailure(isComplete ? 'no-speech' : failure);
    return null;
  }

  return {
    isListening,
    startDictation: async (options = {}) =>
      (await runTask(signal => runDictation(options, signal))) ?? null,
    stopDictation: () => stopController?.abort(),
    cancelDictation: cancelTask,
  };
}
