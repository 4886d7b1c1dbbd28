import { mergeRuns, replaceRunText, sliceRuns } from './inlineText';
import type { Caret, Note } from './note';
import {
  getItemNumber,
  getLineText,
  isLineChecked,
  type LineStyle,
  type NoteLine,
  setLineRuns,
} from './noteLines';

export type SelectableStyle = Exclude<LineStyle, 'verbatim'>;

const MARKERS = { paragraph: '', heading: '## ', bullet: '- ', check: '- [ ] ' };
const CHECKED_MARKER = '- [x] ';

/** Applies the new text of a line's input. A line feed, typed or pasted, splits the line. */
export function changeLineText(note: Note, lineId: number, text: string): Note {
  const { line, index } = findLine(note, lineId);
  if (!line) return note;
  const oldText = getLineText(line);
  if (line.style === 'verbatim' && text !== '') {
    return replaceLines(note, index, 1, [setLineRuns(line, [{ text }])]);
  }
  const endsList = oldText === '' && text === '\n' && line.marker !== '';
  if (endsList || line.style === 'verbatim') {
    return replaceLines(note, index, 1, [setLineRuns(applyStyle(line, 'paragraph'), [])]);
  }
  if (line.style === 'paragraph' && oldText === '-' && text === MARKERS.bullet) {
    return replaceLines(note, index, 1, [setLineRuns(applyStyle(line, 'bullet'), [])]);
  }
  const { runs, endOffset } = replaceRunText(line.runs, text);
  return text.includes('\n')
    ? splitLine(note, index, { ...line, runs }, endOffset)
    : replaceLines(note, index, 1, [setLineRuns(line, runs)]);
}

function splitLine(note: Note, index: number, line: NoteLine, caretOffset: number): Note {
  const text = getLineText(line);
  const nextStyle =
    line.style === 'heading' || line.style === 'verbatim' ? 'paragraph' : line.style;
  let lastId = note.lines.reduce((maxId, { id }) => Math.max(maxId, id), 0);

  // A break at the start moves the line down whole, with its heading or its tick.
  if (caretOffset === 1 && text.length > 1 && line.style !== 'numbered') {
    const emptyLine = setLineRuns(applyStyle({ ...line, id: lastId + 1 }, nextStyle), []);
    const movedLine = setLineRuns(line, sliceRuns(line.runs, 1));
    return replaceLines(note, index, 1, [emptyLine, movedLine], { lineId: line.id, offset: 0 });
  }

  const newLines: NoteLine[] = [];
  let startOffset = 0;
  for (const segment of text.split('\n')) {
    const previousLine = newLines.at(-1);
    const newLine = previousLine
      ? applyStyle({ ...line, id: ++lastId }, nextStyle, previousLine)
      : line;
    const endOffset = startOffset + segment.replace(/\r$/, '').length;
    newLines.push(setLineRuns(newLine, sliceRuns(line.runs, startOffset, endOffset)));
    startOffset += segment.length + 1;
  }
  const offset = caretOffset - text.lastIndexOf('\n') - 1;
  return replaceLines(note, index, 1, newLines, { lineId: lastId, offset });
}

/** Applies Backspace at the start of a line: it removes the line's style, or else the line break. */
export function deleteBeforeLine(note: Note, lineId: number): Note {
  const { line, index } = findLine(note, lineId);
  if (!line || line.style === 'verbatim') return note;
  if (line.marker !== '') return replaceLines(note, index, 1, [applyStyle(line, 'paragraph')]);
  const previousLine = note.lines[index - 1];
  if (!previousLine || previousLine.style === 'verbatim') return note;
  // The joined line keeps lineId: unmounting the focused input would close the keyboard.
  const joinedLine = setLineRuns(
    { ...previousLine, id: lineId },
    mergeRuns([...previousLine.runs, ...line.runs]),
  );
  return replaceLines(note, index - 1, 2, [joinedLine], {
    lineId,
    offset: getLineText(previousLine).length,
  });
}

/** Sets style, or makes the line a paragraph if it has that style. */
export function toggleLineStyle(note: Note, lineId: number, style: SelectableStyle): Note {
  const { line, index } = findLine(note, lineId);
  if (!line || line.style === 'verbatim') return note;
  const newLine = applyStyle(
    line,
    line.style === style ? 'paragraph' : style,
    note.lines[index - 1],
  );
  return replaceLines(
    note,
    index,
    1,
    [newLine],
    getLineText(line) === '' ? { lineId, offset: 0 } : null,
  );
}

export function toggleLineCheck(note: Note, lineId: number): Note {
  const { line, index } = findLine(note, lineId);
  if (line?.style !== 'check') return note;
  return replaceLines(note, index, 1, [
    { ...line, marker: isLineChecked(line) ? MARKERS.check : CHECKED_MARKER },
  ]);
}

/** line is undefined when an event, such as a dictation result, arrives after its line was removed. */
function findLine({ lines }: Note, lineId: number) {
  const index = lines.findIndex(line => line.id === lineId);
  return { line: lines[index], index };
}

function applyStyle(line: NoteLine, style: SelectableStyle, previousLine?: NoteLine): NoteLine {
  const marker = style === 'numbered' ? `${getItemNumber(previousLine) + 1}. ` : MARKERS[style];
  const indent = style === 'paragraph' || style === 'heading' ? '' : line.indent;
  return setLineRuns({ ...line, style, indent, marker }, line.runs);
}

function replaceLines(
  note: Note,
  startIndex: number,
  count: number,
  newLines: NoteLine[],
  caret: Caret | null = null,
): Note {
  const endIndex = startIndex + count;
  const followingLines = renumberItems(
    note.lines.slice(endIndex),
    note.lines[endIndex - 1],
    newLines.at(-1),
  );
  return {
    ...note,
    lines: [...note.lines.slice(0, startIndex), ...newLines, ...followingLines],
    caret,
  };
}

/** Makes the items that counted on from oldLine count on from newLine. Other numbers may be dates. */
function renumberItems(lines: NoteLine[], oldLine?: NoteLine, newLine?: NoteLine): NoteLine[] {
  const difference = getItemNumber(newLine) - getItemNumber(oldLine);
  if (!oldLine || difference === 0) return lines;
  const renumberedLines = [...lines];
  let expectedNumber = getItemNumber(oldLine) + 1;
  for (const [index, line] of lines.entries()) {
    if (line.indent.length > oldLine.indent.length) continue;
    if (line.indent !== oldLine.indent || getItemNumber(line) !== expectedNumber) break;
    renumberedLines[index] = { ...line, marker: `${expectedNumber + difference}. ` };
    expectedNumber++;
  }
  return renumberedLines;
}
