import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';
import type {
  Block,
  ImageBlock,
  LabelValueRow,
  LetterHeadBlock,
  ListBlock,
  RichText,
  TableBlock,
} from '../../domain/document/DocumentModel';
import { getListMarker, getPlainText } from '../../domain/document/getPlainText';
import {
  FONT_SIZE_PT,
  getColumnWidthsMm,
  getSignatureRows,
  HEADING_SIZE_PT,
  isKeptWithNext,
  isLetterSubject,
  needsTitleMargin,
  NOTE_COLOR,
  PAGE_MM,
  RULE_COLOR,
} from '../../domain/document/pageLayout';
import { toBoldText, toPrintableString } from '../../domain/document/richText';

const BLOCK_GAP_PT = 7;
const CELL_GAP_PT = 8;
const CHECKBOX_SIZE_PT = 9;
/** Moving a longer block to the next page with its heading would leave a large gap. */
const MAX_UNBREAKABLE_LENGTH = 900;
/** Splitting a paragraph of up to three lines would leave one line alone on a page. */
const SHORT_PARAGRAPH_LENGTH = 300;

const TABLE_LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: lineIndex => (lineIndex === 1 ? 'black' : RULE_COLOR),
  paddingLeft: columnIndex => (columnIndex === 0 ? 0 : CELL_GAP_PT),
  paddingRight: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 2,
};

export function toPoints(millimetres: number): number {
  return (millimetres * 72) / 25.4;
}

export function createPdfContent(blocks: readonly Block[]): Content[] {
  const content: Content[] = [];
  let keptBlocks: Block[] = [];
  blocks.forEach((block, index) => {
    keptBlocks.push(block);
    if (isKeptWithNext(blocks, index)) return;

    const stack = keptBlocks.map(kept => ({
      stack: [createBlock(kept)],
      marginTop: needsTitleMargin(blocks, kept) ? toPoints(PAGE_MM.titleMarginTop) : 0,
      marginBottom: isLetterSubject(blocks, kept) ? 2 * BLOCK_GAP_PT : getGap(kept),
    }));
    content.push({ stack, unbreakable: isUnbreakable(keptBlocks) });
    keptBlocks = [];
  });
  return content;
}

function isUnbreakable(blocks: readonly Block[]): boolean {
  const { length } = getPlainText({ blocks });
  if (blocks.length > 1) return length < MAX_UNBREAKABLE_LENGTH;
  return blocks[0]?.type === 'paragraph' && length < SHORT_PARAGRAPH_LENGTH;
}

function getGap(block: Block): number {
  return block.type === 'heading' && block.level > 1 ? BLOCK_GAP_PT / 2 : BLOCK_GAP_PT;
}

function createBlock(block: Block): Content {
  switch (block.type) {
    case 'heading':
      return {
        ...createText(block.text),
        bold: true,
        fontSize: HEADING_SIZE_PT[block.level],
        marginTop: block.level === 2 ? BLOCK_GAP_PT : 0,
      };
    case 'paragraph':
      return block.isNote
        ? { ...createText(block.text), fontSize: FONT_SIZE_PT.note, color: NOTE_COLOR }
        : createText(block.text);
    case 'list':
      return createList(block);
    case 'table':
      return createTable(block);
    case 'labelValues':
      return block.isTotals ? createTotals(block.rows) : createLabelValues(block.rows);
    case 'letterHead':
      return createLetterHead(block);
    case 'signatures':
      return createSignatures(block.captions);
    case 'image':
      return createImage(block);
    case 'qrBill':
      // renderPdf draws it outside the text flow.
      return [];
  }
}

function createText(text: RichText): ContentText {
  if (typeof text === 'string') return { text: toPrintableString(text) };
  return {
    text: text.map(run => ({
      text: toPrintableString(run.text),
      bold: run.isBold,
      italics: run.isItalic,
    })),
  };
}

/** Every column has a fixed width, because a flexible one grows past the margin for a long word. */
function createColumn(widthMm: number, ...stack: Content[]) {
  return { width: toPoints(widthMm), stack };
}

function createList(list: ListBlock): Content {
  const indentMm = PAGE_MM.listIndent * Math.min(list.depth ?? 0, 8);
  const textWidthMm = PAGE_MM.contentWidth - indentMm - PAGE_MM.listIndent;
  return list.items.map((item, index) => {
    const marker =
      list.style === 'check'
        ? createCheckbox(item.isChecked)
        : { text: getListMarker(list, index), noWrap: true };
    return {
      columns: [
        createColumn(PAGE_MM.listIndent, marker),
        createColumn(textWidthMm, createText(item.text)),
      ],
      margin: [toPoints(indentMm), 0, 0, 3],
    };
  });
}

/** Liberation Sans has no checkbox glyph. */
function createCheckbox(isChecked = false): Content {
  const size = CHECKBOX_SIZE_PT;
  const box = { type: 'rect', x: 0, y: 1, w: size, h: size, lineWidth: 0.7 } as const;
  const points = [
    { x: 2, y: 5.5 },
    { x: 4, y: 8 },
    { x: 7.5, y: 3 },
  ];
  return { canvas: isChecked ? [box, { type: 'polyline', points }] : [box] };
}

function createTable({ columns, rows }: TableBlock): Content {
  const widths = getColumnWidthsMm(columns).map(
    (widthMm, index) => toPoints(widthMm) - (index === 0 ? 0 : CELL_GAP_PT),
  );
  const body = [columns.map(column => toBoldText(column.header)), ...rows].map(cells =>
    columns.map(({ alignment }, index) => ({ ...createText(cells[index] ?? ''), alignment })),
  );
  return { table: { headerRows: 1, dontBreakRows: true, widths, body }, layout: TABLE_LAYOUT };
}

function createLabelValues(
  rows: readonly LabelValueRow[],
  widthMm = PAGE_MM.contentWidth,
): Content {
  return rows.map(({ label, value }) => ({
    columns: [
      createColumn(PAGE_MM.labelWidth, {
        ...createText(label),
        color: NOTE_COLOR,
        marginRight: CELL_GAP_PT,
      }),
      createColumn(widthMm - PAGE_MM.labelWidth, createText(value)),
    ],
    marginBottom: 3,
  }));
}

function createTotals(rows: readonly LabelValueRow[]): Content {
  const { contentWidth, totalsLabelWidth, totalsValueWidth } = PAGE_MM;
  const stack = rows.map(({ label, value }): Content => ({
    columns: [
      createColumn(totalsLabelWidth, createText(label)),
      createColumn(totalsValueWidth, { ...createText(value), alignment: 'right' }),
    ],
    margin: [toPoints(contentWidth - totalsLabelWidth - totalsValueWidth), 0, 0, 2],
  }));
  return { stack, unbreakable: true };
}

function createLetterHead(block: LetterHeadBlock): Content {
  const { contentWidth, recipientLeft, recipientTop, letterHeadHeight } = PAGE_MM;
  const sender = { ...createText(block.senderLines.join('\n')), marginRight: CELL_GAP_PT };
  const recipient = {
    stack: [
      ...(block.deliveryNote ? [createText(toBoldText(block.deliveryNote))] : []),
      createText(block.recipientLines.join('\n')),
    ],
    marginTop: toPoints(recipientTop),
  };
  return [
    {
      table: {
        widths: [recipientLeft, contentWidth - recipientLeft].map(toPoints),
        heights: toPoints(letterHeadHeight),
        body: [[sender, recipient]],
      },
      layout: { ...TABLE_LAYOUT, hLineWidth: () => 0, paddingLeft: () => 0, paddingTop: () => 0 },
    },
    { ...createText(block.dateLine), marginLeft: toPoints(recipientLeft) },
  ];
}

function createSignatures(captions: readonly string[]): Content {
  const { contentWidth, signatureWidth, signatureHeight } = PAGE_MM;
  const y = toPoints(signatureHeight);
  const line = { type: 'line', x1: 0, y1: y, x2: toPoints(signatureWidth), y2: y } as const;
  return getSignatureRows(captions).map(row => ({
    columns: row.map(caption =>
      createColumn(
        signatureWidth,
        { canvas: [{ ...line, lineWidth: 0.5 }], marginBottom: 4 },
        createText(caption),
      ),
    ),
    columnGap: toPoints(contentWidth - 2 * signatureWidth),
    unbreakable: true,
  }));
}

function createImage({ jpegBase64, widthMm, heightMm, adjacentRows = [] }: ImageBlock): Content {
  const rowsWidthMm = PAGE_MM.contentWidth - widthMm;
  return {
    columns: [
      createColumn(rowsWidthMm, createLabelValues(adjacentRows, rowsWidthMm - PAGE_MM.listIndent)),
      createColumn(widthMm, {
        image: `data:image/jpeg;base64,${jpegBase64}`,
        width: toPoints(widthMm),
        height: toPoints(heightMm),
      }),
    ],
  };
}
