/** No letterhead starts with a longer line. */
const MAX_FIRST_LINE_LENGTH = 160;

/** Each match is a line of its own. */
const LINE_PATTERNS = [
  // "Bern, den 5. Mai 2027"
  /(?:(?:St\.|L[ae]) )?\p{Lu}[\p{L}-]{2,30}, (?:den |le |il )?\d{1,2}(?:\.|er|°)? ?(?:\p{L}{3,9} |\d{1,2}\.)(?:20)?\d\d(?= |$)/gu,
  /(?:Sehr geehrter?|Guten Tag|Grüezi|Lieber?) (?:Damen und Herren|(?:Herr |Frau |Familie )?\p{Lu}\p{L}+),?/gu,
  /(?:Madame, Monsieur|Madame|Monsieur|Chère|Chers?|Gentil[ei]|Egregi[oa]?|Car[oa])(?: \p{L}+){0,2},/gu,
];
/** "Datum:", "Date de notification:" */
const LABEL_PATTERN = / (?=\p{Lu}\p{Ll}+(?: [\p{Ll}']+){0,2} ?: )/gu;

/** Separates the dateline, the subject and the labels of a letter that was pasted as one line. */
export function restoreLineBreaks(text: string): string {
  const [firstLine = ''] = text.split('\n', 1);
  if (firstLine.length <= MAX_FIRST_LINE_LENGTH) return text;
  return LINE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '\n\n$&\n\n'),
    text.replace(LABEL_PATTERN, '\n'),
  );
}
