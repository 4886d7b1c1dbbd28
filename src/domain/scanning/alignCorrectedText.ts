import { diffArrays } from 'diff';
import type { RecognizedLine } from './recognizedText';

/** The fraction of the page that one line takes when the page has no recognized word. */
const MAX_LINE_HEIGHT = 0.02;

/**
 * Returns the words of correctedText in the boxes of the recognized words that they match or
 * replace. An added word shares the box of its neighbour.
 */
export function alignCorrectedText(
  lines: readonly RecognizedLine[],
  correctedText: string,
): RecognizedLine[] {
  const recognizedWords = lines.flat().map(word => word.text);
  if (recognizedWords.length === 0) return stackLines(correctedText);

  const wordsByBox = recognizedWords.map((): string[] => []);
  let boxIndex = 0;
  let replacedCount = 0;
  for (const { added, removed, value: words } of diffArrays<string>(
    recognizedWords,
    correctedText.match(/\S+/g) ?? [],
  )) {
    for (const [offset, word] of removed ? [] : words.entries()) {
      const index = added
        ? Math.min(boxIndex - replacedCount + offset, boxIndex - 1)
        : boxIndex + offset;
      wordsByBox[Math.max(0, index)]?.push(word);
    }
    if (!added) boxIndex += words.length;
    replacedCount = removed ? words.length : 0;
  }
  const texts = wordsByBox.map(words => words.join(' ')).values();
  return lines
    .map(words =>
      words
        .map(({ box }) => ({ text: texts.next().value ?? '', box }))
        .filter(word => word.text !== ''),
    )
    .filter(words => words.length > 0);
}

function stackLines(text: string): RecognizedLine[] {
  const lineTexts = text.split('\n').filter(lineText => lineText.trim() !== '');
  const height = Math.min(MAX_LINE_HEIGHT, 1 / lineTexts.length);
  return lineTexts.map((lineText, index) => [
    { text: lineText, box: { x: 0, y: index * height, width: 1, height } },
  ]);
}
