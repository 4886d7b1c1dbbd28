import type {
  RecognitionFailure,
  RecognitionRequest,
  SpeechRecognizer,
} from '../../ports/VoicePorts';

interface TextRequest extends Omit<RecognitionRequest, 'onResult'> {
  /** Receives the whole text recognized so far. */
  onText?: (text: string) => void;
}

export interface RecognizedText {
  /** Includes the last partial result, also after a failure. */
  text: string;
  failure: RecognitionFailure | null;
}

/** Runs one recognition session and joins its results, so that a pause overwrites nothing. */
export async function recognizeText(
  speechRecognizer: SpeechRecognizer,
  { onText, ...request }: TextRequest,
): Promise<RecognizedText> {
  let finalText = '';
  let text = '';
  const failure = await speechRecognizer.recognizeSpeech({
    ...request,
    onResult(result) {
      if (request.signal.aborted) return;
      // iOS ends a session with an empty final result.
      if (result.text.trim() !== '') text = `${finalText} ${result.text.trim()}`.trim();
      if (result.isFinal) finalText = text;
      onText?.(text);
    },
  });
  return { text, failure };
}
