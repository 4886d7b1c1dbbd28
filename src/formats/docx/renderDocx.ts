import {
  convertMillimetersToTwip as toTwips,
  Document,
  Footer,
  Header,
  type ILevelsOptions,
  Packer,
  PageNumber,
  Paragraph,
  type Table,
  TextRun,
} from 'docx';
import type { Block, DocumentModel, ListBlock } from '../../domain/document/DocumentModel';
import {
  isKeptWithNext,
  isLetterSubject,
  needsTitleMargin,
  PAGE_MM,
} from '../../domain/document/pageLayout';
import { toBoldText, toPrintableString } from '../../domain/document/richText';
import { createParagraph } from './createParagraph';
import { createListLevel, createStyles } from './docxStyles';
import {
  createAddressTable,
  createDataTable,
  createImageTable,
  createLabelValueTable,
  createSignatureTable,
  createTotalsTable,
} from './docxTables';

const PAGE_PROPERTIES = {
  size: { width: toTwips(PAGE_MM.width), height: toTwips(PAGE_MM.height) },
  margin: {
    left: toTwips(PAGE_MM.marginLeft),
    right: toTwips(PAGE_MM.marginRight),
    top: toTwips(PAGE_MM.marginTop),
    bottom: toTwips(PAGE_MM.marginBottom),
  },
};

const TITLE_SPACING = { before: toTwips(PAGE_MM.titleMarginTop) };

export async function renderDocx(model: DocumentModel): Promise<Uint8Array> {
  const { title, language, blocks, pageHeader = '' } = model;
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  const footer = new Paragraph({ style: 'Note', alignment: 'right', children: [pageNumber] });
  const file = new Document({
    title: toPrintableString(title),
    creator: '',
    lastModifiedBy: '',
    styles: createStyles(language),
    numbering: { config: blocks.flatMap(createNumberings) },
    sections: [
      {
        properties: { page: PAGE_PROPERTIES },
        headers: { default: new Header({ children: [createParagraph(toBoldText(pageHeader))] }) },
        footers: { default: new Footer({ children: [footer] }) },
        children: blocks.flatMap(createBlock),
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}

function createBlock(
  block: Block,
  blockIndex: number,
  blocks: readonly Block[],
): (Paragraph | Table)[] {
  switch (block.type) {
    case 'heading': {
      if (isLetterSubject(blocks, block))
        return [createParagraph(block.text, { style: 'Subject' })];
      const spacing = needsTitleMargin(blocks, block) ? TITLE_SPACING : undefined;
      return [createParagraph(block.text, { heading: `Heading${block.level}`, spacing })];
    }
    case 'paragraph': {
      const style = block.isNote ? 'Note' : 'BodyText';
      return [createParagraph(block.text, { style, keepNext: isKeptWithNext(blocks, blockIndex) })];
    }
    case 'list':
      return createList(block, blockIndex);
    case 'table':
      return appendGap(createDataTable(block));
    case 'labelValues':
      if (block.rows.length === 0) return [];
      return appendGap(
        block.isTotals ? createTotalsTable(block.rows) : createLabelValueTable(block.rows),
      );
    case 'letterHead': {
      const indent = { left: toTwips(PAGE_MM.recipientLeft) };
      return [
        createAddressTable(block),
        createParagraph(block.dateLine, { style: 'BodyText', indent }),
      ];
    }
    case 'signatures':
      return block.captions.length === 0 ? [] : appendGap(createSignatureTable(block.captions));
    case 'qrBill':
      // A DOCX is editable, so a payment code could contradict its total.
      return appendGap(createLabelValueTable(block.rows));
    case 'image':
      return appendGap(createImageTable(block));
  }
}

/** Word merges adjacent tables unless a paragraph separates them. */
function appendGap(table: Table): (Paragraph | Table)[] {
  return [table, new Paragraph({ style: 'TableGap' })];
}

function createList(list: ListBlock, blockIndex: number): Paragraph[] {
  return list.items.map(({ text, isChecked }) => {
    const reference = getNumberingReference(blockIndex, list.style === 'check' && isChecked);
    return createParagraph(text, { numbering: { reference, level: 0 } });
  });
}

/** Each list has its own numbering, so that it starts at its own number. */
function createNumberings(
  block: Block,
  blockIndex: number,
): { reference: string; levels: ILevelsOptions[] }[] {
  if (block.type !== 'list') return [];
  return (block.style === 'check' ? [false, true] : [false]).map(isChecked => ({
    reference: getNumberingReference(blockIndex, isChecked),
    levels: [createListLevel(block, isChecked)],
  }));
}

function getNumberingReference(blockIndex: number, isChecked = false): string {
  return `${isChecked ? 'checked' : 'list'}${blockIndex}`;
}
