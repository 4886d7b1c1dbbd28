import { type IParagraphOptions, Paragraph, TextRun } from 'docx';
import type { RichText } from '../../domain/document/DocumentModel';
import { toPrintableString, toTextRuns } from '../../domain/document/richText';

export function createParagraph(text: RichText, options: IParagraphOptions = {}): Paragraph {
  const children = toTextRuns(text).flatMap(run =>
    toPrintableString(run.text)
      .split('\n')
      .map(
        (line, index) =>
          new TextRun({
            text: line,
            bold: run.isBold,
            italics: run.isItalic,
            break: index === 0 ? 0 : 1,
          }),
      ),
  );
  return new Paragraph({ ...options, children });
}
