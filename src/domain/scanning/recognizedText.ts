import type { NormalizedRectangle } from './geometry';

/** `latin` is German, French, Italian and English; `cyrillic` is Russian. */
export const RECOGNITION_SCRIPTS = ['latin', 'serbianLatin', 'cyrillic'] as const;

export type RecognitionScript = (typeof RECOGNITION_SCRIPTS)[number];

/** The names of the bundled traineddata files, in Tesseract's syntax. */
export const TESSERACT_LANGUAGES: Record<RecognitionScript, string> = {
  latin: 'deu+fra+ita+eng',
  serbianLatin: 'srp_latn',
  cyrillic: 'rus+eng',
};

export interface RecognizedWord {
  text: string;
  box: NormalizedRectangle;
}

/** The words of one line in reading order. */
export type RecognizedLine = RecognizedWord[];

/** The distance between the centres of two lines, in line heights, from which a paragraph starts. */
const MIN_PARAGRAPH_PITCH = 1.95;

/** Returns the text of lines, with an empty line before each paragraph. */
export function joinLines(lines: readonly RecognizedLine[]): string {
  return lines
    .map((words, index) => {
      const text = words.map(word => word.text).join(' ');
      return isParagraphStart(words, lines[index - 1] ?? []) ? `\n${text}` : text;
    })
    .join('\n');
}

function isParagraphStart(line: RecognizedLine, previousLine: RecognizedLine): boolean {
  const box = line[0]?.box;
  const previousBox = previousLine[0]?.box;
  if (!box || !previousBox) return false;
  const lineHeight = Math.max(...[...line, ...previousLine].map(word => word.box.height));
  const pitch = box.y + box.height / 2 - (previousBox.y + previousBox.height / 2);
  return pitch > MIN_PARAGRAPH_PITCH * lineHeight;
}

/** A PDF page with fewer words may be a scan whose only text is a stamp or a page number. */
export const MIN_TEXT_PAGE_WORD_COUNT = 25;

/** Returns the supported script that suits text best. */
export function guessScript(
  text: string,
  supportedScripts: readonly RecognitionScript[],
): RecognitionScript {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  if (supportedScripts.includes('cyrillic') && countMatches(/[а-я]/gi) > countMatches(/[a-z]/gi))
    return 'cyrillic';
  const isSerbian = countMatches(/[čćđšž]/gi) > countMatches(/[äöüàèéìòù]/gi);
  return supportedScripts.includes('serbianLatin') && isSerbian ? 'serbianLatin' : 'latin';
}
