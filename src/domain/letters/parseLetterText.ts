import { compilePattern, foldOcrText, repairOcrText } from './normalizeOcrText';
import { restoreLineBreaks } from './restoreLineBreaks';

/** About six pages. Later pages are enclosures, whose dates and titles would mislead. */
export const MAX_LETTER_LENGTH = 20_000;
const MAX_HEAD_SENTENCE_COUNT = 40;
const MAX_PUNCTUATED_HEADING_LENGTH = 50;
const MAX_HEADING_LENGTH = 180;
/** A line is full at this length or, in a narrow column, at this share of the longest line. */
const FULL_LINE_LENGTH = 60;
const FULL_LINE_SHARE = 0.65;

/** Does not split after a day ("5. Januar") or an abbreviation ("Fr. 20", "geb. Meier"). */
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.!?])(?<!(?:^|[ '])(?:\d{1,2}|\p{Lu}\p{Ll}{0,2}|geb|inkl|exkl|art|n|no|réf|rif)\.) (?=\p{Lu}|[015]\p{L})|(?<=\d{4}\.) /u;
const SALUTATION_PATTERN = compilePattern(
  /^(sehr geehrte|guten tag|grüezi|liebe|geschätzte|werte)/,
  /^(madame|monsieur|mesdames|messieurs)\b[^\d,]{0,20},(?![^,]*\d,)|^(chère|chers?|bonjour)\b/,
  /^(gentil|egregi|stimat|car[oa] )[^\d,]{0,40},|^buongiorno/,
);

export interface TextSegment {
  text: string;
  /** From foldOcrText. */
  foldedText: string;
}

export interface LetterText {
  /** Includes empty lines. */
  lines: TextSegment[];
  /** Wrapped lines are joined. An address line or a table row is a sentence of its own. */
  sentences: TextSegment[];
  /** The sentences that make up the letterhead, the references and the subject. */
  headings: TextSegment[];
}

export function parseLetterText(text: string): LetterText {
  const lines = restoreLineBreaks(repairOcrText(text.slice(0, MAX_LETTER_LENGTH)).trim())
    .split('\n')
    .map(line => line.trim());
  const sentences = joinWrappedLines(lines)
    .flatMap(paragraph => paragraph.split(SENTENCE_BOUNDARY_PATTERN))
    .map(createSegment);
  return { lines: lines.map(createSegment), sentences, headings: selectHeadings(sentences) };
}

function createSegment(text: string): TextSegment {
  return { text, foldedText: foldOcrText(text) };
}

export function filterSegments(segments: readonly TextSegment[], pattern: RegExp): TextSegment[] {
  return segments.filter(segment => pattern.test(segment.foldedText));
}

function joinWrappedLines(lines: string[]): string[] {
  const maxLineLength = Math.max(...lines.map(line => line.length));
  const fullLineLength = Math.min(FULL_LINE_LENGTH, FULL_LINE_SHARE * maxLineLength);
  return lines
    .map(
      (line, index) =>
        (isContinuation(line, lines[index - 1] ?? '', fullLineLength) ? ' ' : '\n') + line,
    )
    .join('')
    .split('\n')
    .filter(paragraph => paragraph !== '');
}

function isContinuation(line: string, previousLine: string, fullLineLength: number): boolean {
  if (line === '' || previousLine === '' || /^[^:.,]{1,25}:/.test(line)) return false;
  if (/^\p{Ll}/u.test(line) || / \d{1,2}\.$/.test(previousLine)) return true;
  const lowerCaseWordCount = previousLine.match(/ \p{Ll}{2}/gu)?.length ?? 0;
  const isProse =
    previousLine.length >= fullLineLength &&
    (lowerCaseWordCount >= 3 || / \p{Ll}+,?$/u.test(previousLine));
  return (
    isProse &&
    !/[.!?:]$|\d\.\d\d$/.test(previousLine) &&
    !SALUTATION_PATTERN.test(foldOcrText(line))
  );
}

function selectHeadings(sentences: TextSegment[]): TextSegment[] {
  const head = sentences.slice(0, MAX_HEAD_SENTENCE_COUNT);
  const salutation = filterSegments(head, SALUTATION_PATTERN).pop();
  const salutationIndex = salutation ? head.indexOf(salutation) : -1;
  // Some letters put the subject directly after the salutation.
  const candidates = salutation ? head.slice(0, salutationIndex + 2) : head;
  return candidates.filter(({ text }, index) => {
    const maxLength = /[.!?]$/.test(text) ? MAX_PUNCTUATED_HEADING_LENGTH : MAX_HEADING_LENGTH;
    return index === 0 || index < salutationIndex || text.length <= maxLength;
  });
}
