import { convertMarkdownToBlocks } from '../document/convertMarkdown';
import type { Block, DocumentModel } from '../document/DocumentModel';
import { toTextRuns } from '../document/richText';
import type { Language } from '../language';
import { detectLanguage } from '../text/detectLanguage';
import { parseNote, type StoredNote } from './note';
import {
  getItemNumber,
  getLineDepth,
  getLineText,
  isLineChecked,
  type NoteLine,
} from './noteLines';

/** Converts line by line, so that the export shows what the editor shows, item numbers included. */
export function createNoteDocument(
  storedNote: StoredNote,
  fallbackLanguage: Language,
): DocumentModel {
  const { title, lines } = parseNote(storedNote);
  const blocks: Block[] = title === '' ? [] : [{ type: 'heading', level: 1, text: title }];
  let previousBlock: Block | undefined;
  for (const line of lines) {
    if (line.style === 'paragraph' && getLineText(line).trim() === '') {
      previousBlock = undefined;
      continue;
    }
    for (const block of convertLine(line)) {
      const joinedBlock = previousBlock && joinBlocks(previousBlock, block);
      if (joinedBlock) blocks.pop();
      previousBlock = joinedBlock ?? block;
      blocks.push(previousBlock);
    }
  }
  return {
    title: storedNote.title,
    language: detectLanguage(storedNote.body, fallbackLanguage),
    blocks,
  };
}

function convertLine(line: NoteLine): Block[] {
  const { style, runs } = line;
  if (style === 'verbatim') return convertMarkdownToBlocks(line.markdown);
  if (style === 'paragraph') return [{ type: 'paragraph', text: runs }];
  if (style === 'heading') {
    return [
      { type: 'heading', level: line.marker.startsWith('###') ? 3 : 2, text: getLineText(line) },
    ];
  }
  const items = [{ text: runs, isChecked: isLineChecked(line) }];
  return [
    { type: 'list', style, depth: getLineDepth(line), startNumber: getItemNumber(line), items },
  ];
}

/** Returns one block if second continues the paragraph or the list of first. */
function joinBlocks(first: Block, second: Block): Block | undefined {
  if (first.type === 'paragraph' && second.type === 'paragraph') {
    return {
      ...first,
      text: toTextRuns(first.text).concat({ text: '\n' }, toTextRuns(second.text)),
    };
  }
  if (first.type !== 'list' || second.type !== 'list') return undefined;
  const isConsecutive =
    first.style !== 'numbered' ||
    second.startNumber === (first.startNumber ?? 1) + first.items.length;
  const isSameList = first.style === second.style && first.depth === second.depth && isConsecutive;
  return isSameList ? { ...first, items: first.items.concat(second.items) } : undefined;
}
