import type { Block, LabelValueRow, ListBlock } from './DocumentModel';
import { toPlainString } from './richText';

/** Returns the text of a document, for search, copying and prompts. */
export function getPlainText(model: { blocks: readonly Block[]; pageHeader?: string }): string {
  const blockTexts = model.blocks.map(block => getLines(block).join('\n'));
  return [model.pageHeader, ...blockTexts].filter(Boolean).join('\n\n');
}

export function getListMarker({ style, items, startNumber = 1 }: ListBlock, index: number): string {
  if (style === 'check') return items[index]?.isChecked ? '[x]' : '[ ]';
  return style === 'numbered' ? `${startNumber + index}.` : '•';
}

function getLines(block: Block): readonly string[] {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
      return [toPlainString(block.text)];
    case 'list':
      return block.items.map(
        (item, index) => `${getListMarker(block, index)} ${toPlainString(item.text)}`,
      );
    case 'table':
      return [block.columns.map(column => column.header), ...block.rows].map(cells =>
        cells.map(toPlainString).join('\t'),
      );
    case 'labelValues':
    case 'qrBill':
      return block.rows.map(getRowText);
    case 'letterHead':
      return [...block.senderLines, '', ...block.recipientLines, '', block.dateLine];
    case 'signatures':
      return block.captions;
    case 'image':
      return block.adjacentRows?.map(getRowText) ?? [];
  }
}

function getRowText({ label, value }: LabelValueRow): string {
  return `${toPlainString(label)}\t${toPlainString(value)}`;
}
