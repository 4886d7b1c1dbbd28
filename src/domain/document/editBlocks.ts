import type { Block, RichText, TextRun } from './DocumentModel';
import { toPlainString } from './richText';

/** The edited texts by block index, in the order of getEditableTexts. */
export type BlockEdits = Readonly<Record<number, readonly string[]>>;

/** Addresses, tables, totals, images and signatures follow from the form and have no such text. */
export function getEditableTexts(block: Block): string[] {
  if (block.isLocked) return [];
  switch (block.type) {
    case 'heading':
    case 'paragraph':
      return [toPlainString(block.text)];
    case 'list':
      return block.items.map(item => toPlainString(item.text));
    case 'labelValues':
      return block.isTotals ? [] : block.rows.map(row => toPlainString(row.value));
    default:
      return [];
  }
}

/** Returns blocks with their edited texts. A blank text removes its paragraph, item or row. */
export function applyEdits(blocks: readonly Block[], edits: BlockEdits): Block[] {
  return blocks.flatMap((block, index) => {
    const texts = edits[index];
    if (!texts || getEditableTexts(block).length === 0) return [block];
    return texts.some(hasText) ? [editBlock(block, texts)] : [];
  });
}

function editBlock(block: Block, texts: readonly string[]): Block {
  const editText = (text: RichText, index: number) => replaceText(text, texts[index] ?? '');
  switch (block.type) {
    case 'heading':
      return { ...block, text: texts[0] ?? '' };
    case 'paragraph':
      return { ...block, text: editText(block.text, 0) };
    case 'list': {
      const items = block.items.map((item, index) => ({
        ...item,
        text: editText(item.text, index),
      }));
      return { ...block, items: items.filter(item => hasText(item.text)) };
    }
    case 'labelValues': {
      const rows = block.rows.map((row, index) => ({ ...row, value: editText(row.value, index) }));
      return { ...block, rows: rows.filter(row => hasText(row.value)) };
    }
    default:
      return block;
  }
}

function hasText(text: RichText): boolean {
  return toPlainString(text).trim() !== '';
}

/** Keeps the style of the runs that are unchanged at the start and at the end of newText. */
function replaceText(oldText: RichText, newText: string): RichText {
  return typeof oldText === 'string' ? newText : keepOuterRuns(oldText, newText);
}

function keepOuterRuns(runs: readonly TextRun[], text: string): TextRun[] {
  const [firstRun] = runs;
  if (firstRun && text.startsWith(firstRun.text)) {
    return [firstRun, ...keepOuterRuns(runs.slice(1), text.slice(firstRun.text.length))];
  }
  const lastRun = runs.at(-1);
  if (lastRun && text.endsWith(lastRun.text)) {
    return [
      ...keepOuterRuns(runs.slice(0, -1), text.slice(0, text.length - lastRun.text.length)),
      lastRun,
    ];
  }
  return text === '' ? [] : [{ text }];
}
