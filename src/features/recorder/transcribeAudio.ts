import { recognizeText } from '../../common/voice/recognizeText';
import {
  isGap,
  OVERLAP_DURATION_SEC,
  removeOverlap,
  type Segment,
} from '../../domain/recording/transcript';
import type { AudioIndex } from '../../formats/audio/audioIndex';
import type { RecognitionFailure, RecognitionMode } from '../../ports/VoicePorts';
import type { Services } from '../../services/Services';
import type { PartProgress } from './PartProgress';
import { runWithClipFile } from './runWithClipFile';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export type TranscriptionScope = 'gaps' | 'all';

export interface TranscriptionRequest {
  audio: AudioIndex;
  segments: readonly Segment[];
  scope: TranscriptionScope;
  mode: RecognitionMode;
  signal: AbortSignal;
  onProgress: (progress: PartProgress) => void;
  /** Not called for a segment whose recognition failed or found nothing, which keeps its text. */
  onSegmentText: (segmentIndex: number, text: string) => void;
}

/** Recognizes the saved audio segment by segment. Resolves to the last failure, or to null. */
export async function transcribeAudio(
  services: Pick<Services, 'cryptography' | 'fileSystem' | 'settings' | 'speechRecognizer'>,
  { audio, segments, scope, mode, signal, onProgress, onSegmentText }: TranscriptionRequest,
): Promise<RecognitionFailure | null> {
  let lastFailure: RecognitionFailure | null = null;
  let consecutiveFailureCount = 0;
  let hasRecognizedText = false;
  const texts = segments.map(segment => segment.text);
  const pendingEntries = [...segments.entries()].filter(
    ([, segment]) => scope === 'all' || isGap(segment),
  );

  for (const [partIndex, [segmentIndex, { startSec, endSec }]] of pendingEntries.entries()) {
    // On a tablet, Settings stands beside the recording, so consent can end during a transcription.
    if (!mode.isOnDevice && !services.settings.store.getState().serverSpeechAllowed) return null;
    onProgress({ partIndex, partCount: pendingEntries.length });
    const clip = { audio, startSec: startSec - OVERLAP_DURATION_SEC, endSec };
    const { text, failure } = await runWithClipFile(services, clip, path =>
      recognizeText(services.speechRecognizer, { ...mode, source: { type: 'file', path }, signal }),
    );
    if (signal.aborted) return null;
    // The partial text of a failed segment is dropped, because it would hide the gap after it.
    if (failure !== null && failure !== 'no-speech') {
      lastFailure = failure;
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
      continue;
    }
    consecutiveFailureCount = 0;
    const newText = removeOverlap(texts[segmentIndex - 1] ?? '', text);
    texts[segmentIndex] = newText;
    hasRecognizedText ||= newText !== '';
    if (newText !== '') onSegmentText(segmentIndex, newText);
  }
  return lastFailure ?? (hasRecognizedText ? null : 'no-speech');
}
