import type { Language } from '../language';
import type { QrBill } from '../qrBill/QrBill';

/** Text with one style. A line feed in text is a line break. */
export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
}

/** A string is unstyled text; it is never read as markup. */
export type RichText = string | readonly TextRun[];

export interface HeadingBlock {
  type: 'heading';
  /** 1 is the title of a document, 2 a section or the subject of a letter. */
  level: 1 | 2 | 3;
  text: string;
}

export interface ParagraphBlock {
  type: 'paragraph';
  text: RichText;
  /** A note is small and grey. */
  isNote?: boolean;
}

export interface ListItem {
  text: RichText;
  isChecked?: boolean;
}

export interface ListBlock {
  type: 'list';
  style: 'bullet' | 'numbered' | 'check';
  items: readonly ListItem[];
  /** The number of the first item; 1 by default. */
  startNumber?: number;
  /** The nesting depth; 0 by default. */
  depth?: number;
}

export interface TableColumn {
  header: string;
  /** The width relative to the other columns; 1 by default. */
  weight?: number;
  alignment?: 'left' | 'right';
}

/** The header row repeats on each page. */
export interface TableBlock {
  type: 'table';
  columns: readonly TableColumn[];
  rows: readonly (readonly RichText[])[];
}

export interface LabelValueRow {
  label: RichText;
  value: RichText;
}

export interface LabelValuesBlock {
  type: 'labelValues';
  rows: readonly LabelValueRow[];
  /** Aligns the rows at the right margin and keeps them on one page, as under an invoice table. */
  isTotals?: boolean;
}

/** Must be the first block. The recipient lies in the right window of a Swiss C5 envelope. */
export interface LetterHeadBlock {
  type: 'letterHead';
  senderLines: readonly string[];
  recipientLines: readonly string[];
  /** Stands above the recipient, such as "Einschreiben". */
  deliveryNote?: string;
  /** The place and the date. */
  dateLine: string;
}

/** One line to sign on for each caption. It stays on the page of the preceding paragraphs. */
export interface SignaturesBlock {
  type: 'signatures';
  captions: readonly string[];
}

export interface ImageBlock {
  type: 'image';
  jpegBase64: string;
  widthMm: number;
  heightMm: number;
  /** Read by screen readers. */
  description: string;
  /** Stand at the left of the image. */
  adjacentRows?: readonly LabelValueRow[];
}

/** In a PDF, the payment part at the foot of the last page. bill must be valid. */
export interface QrBillBlock {
  type: 'qrBill';
  bill: QrBill;
  /** The payment details as text, for the preview, the DOCX and search. */
  rows: readonly LabelValueRow[];
}

export type Block = (
  | HeadingBlock
  | ParagraphBlock
  | ListBlock
  | TableBlock
  | LabelValuesBlock
  | LetterHeadBlock
  | SignaturesBlock
  | ImageBlock
  | QrBillBlock
) & {
  /** The text editor cannot change or remove a locked block. */
  isLocked?: boolean;
};

/** The one input of the preview, the PDF renderer and the DOCX renderer. */
export interface DocumentModel {
  /** The file's name and metadata. It is not printed. */
  title: string;
  language: Language;
  blocks: readonly Block[];
  /** Printed at the top of every page. It cannot be edited. */
  pageHeader?: string;
}
