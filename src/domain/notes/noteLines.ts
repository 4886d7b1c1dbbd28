import type { TextRun } from '../document/DocumentModel';
import { toPlainString } from '../document/richText';
import { formatRuns, parseRuns } from './inlineText';

/** `verbatim` is a table, a code block or a rule. It can span lines and is edited as its source. */
export type LineStyle = 'paragraph' | 'heading' | 'bullet' | 'numbered' | 'check' | 'verbatim';

/** indent, marker and markdown concatenate to the line's source, so an unedited line never changes. */
export interface NoteLine {
  id: number;
  style: LineStyle;
  indent: string;
  /** Such as "## ", "3. " or "- [x] ". */
  marker: string;
  markdown: string;
  /** The text that markdown stands for. */
  runs: readonly TextRun[];
}

const LINE_BREAK_PATTERN = /\r\n?|\n/g;
const CODE_BLOCK_SOURCE = ' *```[^`\\n]*\\n(?:[^\\n]*\\n)*? *``` *';
const TABLE_SOURCE = String.raw` *\|[^\n]*\n *\|[ :|-]+(?:\n *\|[^\n]*)*`;
const RULE_SOURCE = '-{3,}';
const LINE_PATTERN = new RegExp(
  `(?:(${CODE_BLOCK_SOURCE}|${TABLE_SOURCE}|${RULE_SOURCE})|([ \\t]*)([^\\n]*))\\n`,
  'g',
);

const MARKER_PATTERNS: [LineStyle, RegExp][] = [
  ['heading', /^#{1,6} /],
  ['check', /^[-*+] \[[ xX]\] /],
  ['bullet', /^[-*+] /],
  ['numbered', /^\d{1,9}[.)] /],
  ['paragraph', /^> /],
];

export function parseLines(body: string): NoteLine[] {
  const terminatedLines = `${body.replace(LINE_BREAK_PATTERN, '\n')}\n`;
  return [...terminatedLines.matchAll(LINE_PATTERN)].map(
    ([, source, indent = '', text = ''], id) => {
      if (source !== undefined) {
        return {
          id,
          style: 'verbatim',
          indent,
          marker: '',
          markdown: source,
          runs: [{ text: source }],
        };
      }
      const [style = 'paragraph', pattern] =
        MARKER_PATTERNS.find(entry => entry[1].test(text)) ?? [];
      const marker = pattern?.exec(text)?.[0] ?? '';
      const markdown = text.slice(marker.length);
      return { id, style, indent, marker, markdown, runs: parseRuns(markdown) };
    },
  );
}

export function formatLines(lines: readonly NoteLine[]): string {
  return lines.map(line => line.indent + line.marker + line.markdown).join('\n');
}

/** Returns the body of a note that shows plainText literally. */
export function convertTextToNoteBody(plainText: string): string {
  return plainText
    .split(LINE_BREAK_PATTERN)
    .map(text => formatRuns([{ text }]))
    .join('\n');
}

/** Returns what the editor shows of body, without emphasis and heading markers. */
export function convertNoteBodyToText(body: string): string {
  return parseLines(body)
    .map(line => line.indent + (line.style === 'heading' ? '' : line.marker) + getLineText(line))
    .join('\n');
}

export function setLineRuns(line: NoteLine, runs: readonly TextRun[]): NoteLine {
  const markdown = line.style === 'verbatim' ? toPlainString(runs) : formatRuns(runs);
  return { ...line, markdown, runs };
}

export function getLineText(line: NoteLine): string {
  return toPlainString(line.runs);
}

export function isLineChecked(line: NoteLine): boolean {
  return /\[x\]/i.test(line.marker);
}

/** Returns 0 unless line is a numbered item. */
export function getItemNumber(line: NoteLine | undefined): number {
  return line?.style === 'numbered' ? Number.parseInt(line.marker, 10) : 0;
}

const MAX_DEPTH = 3;
/** Markdown nests by two to four spaces. */
const MAX_INDENT_WIDTH = 4;

export function getLineDepth(line: NoteLine): number {
  return Math.min(Math.ceil(line.indent.length / MAX_INDENT_WIDTH), MAX_DEPTH);
}
