import { z } from 'zod';
import { splitFoldedWords } from '../text/foldText';

/** With the overlap and a short remainder, a segment stays below the recognizers' minute. */
const SEGMENT_DURATION_SEC = 45;
const MIN_SEGMENT_DURATION_SEC = 5;
/** Recognition starts this long before a segment, so that a word on the boundary is heard whole. */
export const OVERLAP_DURATION_SEC = 2;
const MAX_OVERLAP_WORD_COUNT = 8;
const MIN_OVERLAP_WORD_COUNT = 2;

export const segmentSchema = z.object({
  startSec: z.number(),
  endSec: z.number(),
  text: z.string(),
});

export type Segment = z.infer<typeof segmentSchema>;

/** Returns consecutive segments without text that cover durationSec. */
export function createSegments(durationSec: number): Segment[] {
  const segmentCount = Math.max(
    1,
    Math.ceil((durationSec - MIN_SEGMENT_DURATION_SEC) / SEGMENT_DURATION_SEC),
  );
  return Array.from({ length: segmentCount }, (_, index) => ({
    startSec: index * SEGMENT_DURATION_SEC,
    endSec: index === segmentCount - 1 ? durationSec : (index + 1) * SEGMENT_DURATION_SEC,
    text: '',
  }));
}

/** A gap is silent, was not recognized or has not been transcribed yet. */
export function isGap(segment: Segment): boolean {
  return segment.text.trim() === '';
}

/** Joins adjacent gaps, for display. */
export function mergeGaps(segments: readonly Segment[]): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous && isGap(previous) && isGap(segment)) previous.endSec = segment.endSec;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

export function getTranscriptText(segments: readonly Segment[]): string {
  return segments
    .filter(segment => !isGap(segment))
    .map(segment => segment.text.trim())
    .join('\n\n');
}

/**
 * Removes the words at the start of text that repeat the end of previousText. The outermost word of
 * each may differ, because the clip cut it. Without a match, text keeps every word.
 */
export function removeOverlap(previousText: string, text: string): string {
  const previousWords = previousText
    .trim()
    .split(/\s+/)
    .slice(-MAX_OVERLAP_WORD_COUNT - 1)
    .map(foldWord);
  const previousEndings = [previousWords, previousWords.slice(0, -1)].map(
    ending => ` ${ending.join(' ')}`,
  );
  const words = text.split(' ');
  const leadingWords = words.slice(0, MAX_OVERLAP_WORD_COUNT).map(foldWord);
  for (let endIndex = leadingWords.length; endIndex > 0; endIndex--) {
    const isRepeated = [leadingWords.slice(0, endIndex), leadingWords.slice(1, endIndex)]
      .filter(candidate => candidate.length >= MIN_OVERLAP_WORD_COUNT)
      .some(candidate =>
        previousEndings.some(ending => ending.endsWith(` ${candidate.join(' ')}`)),
      );
    if (isRepeated) return words.slice(endIndex).join(' ');
  }
  return text;
}

function foldWord(word: string): string {
  return splitFoldedWords(word).join('');
}
