import {
  convertMillimetersToTwip as toTwips,
  ImageRun,
  type ITableOptions,
  type ITableRowPropertiesOptions,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
} from 'docx';
import { toByteArray } from 'base64-js';
import type {
  ImageBlock,
  LabelValueRow,
  LetterHeadBlock,
  RichText,
  TableBlock,
} from '../../domain/document/DocumentModel';
import {
  getColumnWidthsMm,
  getSignatureRows,
  PAGE_MM,
  RULE_COLOR,
} from '../../domain/document/pageLayout';
import { toBoldText } from '../../domain/document/richText';
import { createParagraph } from './createParagraph';

const CELL_GAP_TWIPS = 160;
const RULE = { style: 'single', size: 4, color: RULE_COLOR } as const;

export function createDataTable({ columns, rows }: TableBlock): Table {
  const createCells = (cells: readonly RichText[]) =>
    columns.map(({ alignment }, index) => {
      const indent = { left: index === 0 ? 0 : CELL_GAP_TWIPS };
      return [createParagraph(cells[index] ?? '', { style: 'TableText', alignment, indent })];
    });
  const headerCells = createCells(columns.map(column => toBoldText(column.header)));
  return createTable(getColumnWidthsMm(columns), {
    rows: [
      createRow(headerCells, { tableHeader: true }),
      ...rows.map(cells => createRow(createCells(cells))),
    ],
    borders: { ...TableBorders.NONE, insideHorizontal: RULE, bottom: RULE },
  });
}

export function createLabelValueTable(
  rows: readonly LabelValueRow[],
  widthMm = PAGE_MM.contentWidth,
): Table {
  return createTable([PAGE_MM.labelWidth, widthMm - PAGE_MM.labelWidth], {
    rows: rows.map(({ label, value }) =>
      createRow([
        [createParagraph(label, { style: 'TableLabel', indent: { right: CELL_GAP_TWIPS } })],
        [createParagraph(value, { style: 'TableText' })],
      ]),
    ),
  });
}

export function createTotalsTable(rows: readonly LabelValueRow[]): Table {
  return createTable([PAGE_MM.totalsLabelWidth, PAGE_MM.totalsValueWidth], {
    alignment: 'right',
    rows: rows.map(({ label, value }) =>
      createRow([
        [createParagraph(label, { style: 'TableText', keepNext: true })],
        [createParagraph(value, { style: 'TableText', alignment: 'right' })],
      ]),
    ),
  });
}

export function createAddressTable(block: LetterHeadBlock): Table {
  const { contentWidth, recipientLeft, recipientTop, letterHeadHeight } = PAGE_MM;
  const recipient = [
    { text: block.deliveryNote ? `${block.deliveryNote}\n` : '', isBold: true },
    { text: block.recipientLines.join('\n') },
  ];
  const cells = [
    [createParagraph(block.senderLines.join('\n'))],
    [createParagraph(recipient, { spacing: { before: toTwips(recipientTop) } })],
  ];
  return createTable([recipientLeft, contentWidth - recipientLeft], {
    rows: [createRow(cells, { height: { value: toTwips(letterHeadHeight), rule: 'atLeast' } })],
  });
}

export function createSignatureTable(captions: readonly string[]): Table {
  const { contentWidth, signatureWidth, signatureHeight } = PAGE_MM;
  const createCell = (caption: string | undefined) =>
    caption === undefined
      ? []
      : [
          createParagraph(caption, {
            spacing: { before: toTwips(signatureHeight) },
            border: { top: { ...RULE, color: '000000', space: 4 } },
          }),
        ];
  return createTable([signatureWidth, contentWidth - 2 * signatureWidth, signatureWidth], {
    rows: getSignatureRows(captions).map(([left, right]) =>
      createRow([createCell(left), [], createCell(right)], { cantSplit: true }),
    ),
  });
}

export function createImageTable(block: ImageBlock): Table {
  const { jpegBase64, widthMm, heightMm, description, adjacentRows = [] } = block;
  const toPixels = (millimetres: number) => Math.round((millimetres * 96) / 25.4);
  const image = new ImageRun({
    type: 'jpg',
    data: toByteArray(jpegBase64),
    transformation: { width: toPixels(widthMm), height: toPixels(heightMm) },
    altText: { name: description, description },
  });
  const rowsWidthMm = PAGE_MM.contentWidth - widthMm;
  const rowsCell =
    adjacentRows.length > 0
      ? [createLabelValueTable(adjacentRows, rowsWidthMm - PAGE_MM.listIndent)]
      : [];
  return createTable([rowsWidthMm, widthMm], {
    rows: [createRow([rowsCell, [new Paragraph({ children: [image] })]])],
  });
}

function createTable(columnWidthsMm: number[], options: ITableOptions): Table {
  const columnWidths = columnWidthsMm.map(toTwips);
  return new Table({
    layout: 'fixed',
    width: { type: 'dxa', size: columnWidths.reduce((sum, width) => sum + width, 0) },
    columnWidths,
    margins: { left: 0, right: 0 },
    borders: TableBorders.NONE,
    ...options,
  });
}

function createRow(cells: (Paragraph | Table)[][], options?: ITableRowPropertiesOptions): TableRow {
  return new TableRow({ ...options, children: cells.map(children => new TableCell({ children })) });
}
