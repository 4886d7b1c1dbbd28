import type { Block, LabelValueRow } from '../document/DocumentModel';
import { getAddressLines } from '../document/formatAddress';
import { readParty, readPhoto } from '../forms/formInputs';
import type { FormText } from '../forms/localizedText';
import { createQrBillBlock } from '../qrBill/createQrBillBlock';
import { qrBillSchema } from '../qrBill/QrBill';
import { fillRichText, fillText, isFormText } from './fillText';
import { expandScope, type Scope } from './Scope';
import type {
  ColumnNode,
  ContentNode,
  LetterHeadNode,
  RowItem,
  StructuredNode,
  TextItem,
} from './Template';

/** The longer side of a photo: the height of a passport photo. */
const PHOTO_SIZE_MM = 45;

type LeafNode = Exclude<StructuredNode, { content: unknown }>;

/** Evaluates the conditions, repetitions and placeholders of content, and numbers its clauses. */
export function createBlocks(content: readonly ContentNode[], rootScope: Scope): Block[] {
  let clauseCount = 0;

  function convertNodes(nodes: readonly ContentNode[], outerScope: Scope): Block[] {
    return nodes.flatMap(contentNode => {
      const node: StructuredNode = isFormText(contentNode) ? { text: contentNode } : contentNode;
      const blocks = expandScope(node, outerScope).flatMap(scope => convertNode(node, scope));
      return node.isLocked ? blocks.map(block => ({ ...block, isLocked: true })) : blocks;
    });
  }

  function convertNode(node: StructuredNode, scope: Scope): Block[] {
    if (!('content' in node))
      return [convertLeafNode(node, scope)].filter(block => !isEmpty(block));
    if (node.clause === undefined) return convertNodes(node.content, scope);
    clauseCount += 1;
    const text = `${clauseCount}. ${fillText(node.clause, scope)}`;
    return [{ type: 'heading', level: 2, text }, ...convertNodes(node.content, scope)];
  }

  return convertNodes(content, rootScope);
}

/** Calls fillItem for each appearance of each item. */
export function fillItems<Result>(
  items: readonly TextItem[],
  scope: Scope,
  fillItem: (text: FormText, scope: Scope) => Result,
): Result[] {
  return items.flatMap(item =>
    isFormText(item)
      ? [fillItem(item, scope)]
      : expandScope(item, scope).map(itemScope => fillItem(item.text, itemScope)),
  );
}

function convertLeafNode(node: LeafNode, scope: Scope): Block {
  if ('title' in node) return { type: 'heading', level: 1, text: fillText(node.title, scope) };
  if ('heading' in node) return { type: 'heading', level: 2, text: fillText(node.heading, scope) };
  if ('subheading' in node)
    return { type: 'heading', level: 3, text: fillText(node.subheading, scope) };
  if ('text' in node) return { type: 'paragraph', text: fillRichText(node.text, scope) };
  if ('note' in node)
    return { type: 'paragraph', isNote: true, text: fillRichText(node.note, scope) };
  if ('list' in node) {
    const items = fillItems(node.list, scope, fillRichText).map(text => ({ text }));
    return { type: 'list', style: node.style ?? 'bullet', items };
  }
  if ('rows' in node) {
    const rows = fillRows(node.rows, scope);
    return (
      createPhotoBlock(node.photo, rows, scope) ?? {
        type: 'labelValues',
        rows,
        isTotals: node.isTotals,
      }
    );
  }
  if ('table' in node) return createTable(node.table, node.columns, scope);
  if ('qrBill' in node)
    return createQrBillBlock(qrBillSchema.parse(scope.values[node.qrBill]), scope.language);
  if ('letterHead' in node) return createLetterHead(node.letterHead, scope);
  return { type: 'signatures', captions: fillItems(node.signatures, scope, fillText) };
}

function isEmpty(block: Block): boolean {
  if (block.type === 'list') return block.items.length === 0;
  if (block.type === 'signatures') return block.captions.length === 0;
  return 'rows' in block && block.rows.length === 0;
}

function fillRows(rows: readonly RowItem[], scope: Scope): LabelValueRow[] {
  return rows.flatMap(row =>
    expandScope(row, scope).map(rowScope => ({
      label: fillRichText(row.label, rowScope),
      value: fillRichText(row.value, rowScope),
    })),
  );
}

function createPhotoBlock(
  key: string | undefined,
  adjacentRows: LabelValueRow[],
  scope: Scope,
): Block | null {
  if (key === undefined) return null;
  const photo = readPhoto(scope.values[key]);
  if (!photo) return null;
  const widthMm = PHOTO_SIZE_MM * Math.min(1, photo.aspectRatio);
  return {
    type: 'image',
    jpegBase64: photo.jpegBase64,
    widthMm,
    heightMm: widthMm / photo.aspectRatio,
    description: fillText(scope.fields[key]?.label ?? '', scope),
    adjacentRows,
  };
}

function createTable(key: string, columns: readonly ColumnNode[], scope: Scope): Block {
  return {
    type: 'table',
    columns: columns.map(({ header, weight, alignment }) => ({
      header: fillText(header, scope),
      weight,
      alignment,
    })),
    rows: expandScope({ forEach: key }, scope).map(rowScope =>
      columns.map(column => fillRichText(column.cell, rowScope)),
    ),
  };
}

function createLetterHead(node: LetterHeadNode, scope: Scope): Block {
  return {
    type: 'letterHead',
    senderLines: getAddressLines(readParty(scope.values[node.sender])),
    recipientLines: getAddressLines(readParty(scope.values[node.recipient])),
    deliveryNote: node.deliveryNote && fillText(node.deliveryNote, scope),
    dateLine: fillText(node.dateLine, scope),
  };
}
