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
export function isKeptWithNext(block: Block, nextBlock: Block | undefined): boolean {
  if (block.type === 'heading') return nextBlock !== undefined;
  return block.type === 'paragraph' && nextBlock?.type === 'signatures';
}

/** Arranges signature captions in rows of two. */
export function getSignatureRows(captions: readonly string[]): string[][] {
  return captions.flatMap((_, index) =>
    index % 2 === 0 ? [captions.slice(index, index + 2)] : [],
  );
}
