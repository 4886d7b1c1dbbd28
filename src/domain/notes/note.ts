import { formatLines, getLineText, type NoteLine, parseLines } from './noteLines';

const MAX_DEFAULT_TITLE_LENGTH = 60;

export interface Caret {
  lineId: number;
  offset: number;
}

export interface Note {
  /** Empty while the note is named after its first line. */
  title: string;
  lines: readonly NoteLine[];
  /** Where the last edit moved the caret; null if the text input placed it. */
  caret: Caret | null;
}

export interface StoredNote {
  title: string;
  /** Markdown. */
  body: string;
}

/** The result ends with an empty line to continue on, which formatNote removes again. */
export function parseNote({ title, body }: StoredNote): Note {
  const lines = parseLines(body === '' ? '' : `${body}\n`);
  return { title: title === getDefaultTitle(lines) ? '' : title, lines, caret: null };
}

export function formatNote({ title, lines }: Note): StoredNote {
  return {
    title: title.trim() || getDefaultTitle(lines),
    body: formatLines(lines).replace(/\n$/, ''),
  };
}

export function isNoteBlank({ title, lines }: Note): boolean {
  return title.trim() === '' && getDefaultTitle(lines) === '';
}

function getDefaultTitle(lines: readonly NoteLine[]): string {
  const firstLine = lines.find(line => getLineText(line).trim() !== '');
  const text = firstLine ? getLineText(firstLine).replace(/\s+/g, ' ').trim() : '';
  return [...text].slice(0, MAX_DEFAULT_TITLE_LENGTH).join('');
}
