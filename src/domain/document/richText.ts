import type { RichText, TextRun } from './DocumentModel';

/** Control characters other than the line feed, lone surrogates and noncharacters corrupt XML. */
const UNPRINTABLE_PATTERN = /[^\P{Cc}\n]|[\p{Cs}\ufffe\uffff]/gu;

export function toTextRuns(text: RichText): readonly TextRun[] {
  return typeof text === 'string' ? [{ text }] : text;
}

export function toPlainString(text: RichText): string {
  return typeof text === 'string' ? text : text.map(run => run.text).join('');
}

export function toBoldText(text: string): RichText {
  return [{ text, isBold: true }];
}

/** Returns text as a PDF or DOCX can hold it: composed, with line feeds as its only controls. */
export function toPrintableString(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE_PATTERN, '')
    .normalize('NFC');
}
