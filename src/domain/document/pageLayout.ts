import type { Block, TableColumn } from './DocumentModel';

/** The A4 layout that the PDF and the DOCX share, in millimetres. */
export const PAGE_MM = {
  width: 210,
  height: 297,
  marginLeft: 25,
  marginRight: 20,
  marginTop: 25,
  marginBottom: 20,
  contentWidth: 165,
  labelWidth: 50,
  totalsLabelWidth: 65,
  totalsValueWidth: 35,
  listIndent: 7,
  signatureWidth: 72,
  signatureHeight: 16,
  /** With the margins, the recipient starts 120 mm from the left edge and 52 mm from the top. */
  recipientLeft: 95,
  recipientTop: 27,
  letterHeadHeight: 62,
  titleMarginTop: 10,
};

export const FONT_SIZE_PT = { body: 10.5, note: 8.5 };
export const HEADING_SIZE_PT = { 1: 20, 2: 12, 3: 10.5 };
export const NOTE_COLOR = '#555555';
export const RULE_COLOR = '#BBBBBB';

export function getColumnWidthsMm(columns: readonly TableColumn[]): number[] {
  const weights = columns.map(column => column.weight ?? 1);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map(weight => (PAGE_MM.contentWidth * weight) / totalWeight);
}

/** A heading never ends a page, and signatures never stand alone on one. */
export function isKeptWithNext(blocks: readonly Block[], index: number): boolean {
  const [block, ...nextBlocks] = blocks.slice(index, index + 3);
  if (block?.type === 'heading') return nextBlocks.length > 0;
  // Two paragraphs, because the last one is only a closing or the place and date.
  return block?.type === 'paragraph' && nextBlocks.some(next => next.type === 'signatures');
}

/** The heading after a letter head is the subject, which stands apart from the salutation. */
export function isLetterSubject(blocks: readonly Block[], block: Block): boolean {
  return blocks[0]?.type === 'letterHead' && blocks[1] === block;
}

/** A title at the start of a document or after a letter head already has space above it. */
export function needsTitleMargin(blocks: readonly Block[], block: Block): boolean {
  const isTitle = block.type === 'heading' && block.level === 1;
  return isTitle && block !== blocks[0] && !isLetterSubject(blocks, block);
}

/** Arranges signature captions in rows of two. */
export function getSignatureRows(captions: readonly string[]): string[][] {
  return captions.flatMap((_, index) =>
    index % 2 === 0 ? [captions.slice(index, index + 2)] : [],
  );
}
