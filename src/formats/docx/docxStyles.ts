import {
  convertMillimetersToTwip as toTwips,
  type ILevelsOptions,
  type IStylesOptions,
} from 'docx';
import type { ListBlock } from '../../domain/document/DocumentModel';
import {
  FONT_SIZE_PT,
  HEADING_SIZE_PT,
  NOTE_COLOR,
  PAGE_MM,
} from '../../domain/document/pageLayout';
import { type Language, PROOFING_LOCALES } from '../../domain/language';

/** Arial has the metrics of the PDF's Liberation Sans and is installed wherever Word is. */
const FONT_NAME = 'Arial';

/** Font sizes are in half points, and distances in twips. */
export function createStyles(language: Language): IStylesOptions {
  const createHeadingStyle = (level: 1 | 2 | 3, before: number, after: number) => ({
    run: { font: FONT_NAME, size: HEADING_SIZE_PT[level] * 2, bold: true, color: '000000' },
    paragraph: { spacing: { before, after }, keepNext: true, outlineLevel: level - 1 },
  });
  return {
    default: {
      document: {
        run: {
          font: FONT_NAME,
          size: FONT_SIZE_PT.body * 2,
          language: { value: PROOFING_LOCALES[language] },
        },
        // Without lineRule, LibreOffice fixes the line height and clips an image to one line.
        paragraph: { spacing: { line: 276, lineRule: 'auto' } },
      },
      heading1: createHeadingStyle(1, 0, 160),
      heading2: createHeadingStyle(2, 260, 80),
      heading3: createHeadingStyle(3, 140, 60),
      listParagraph: { paragraph: { spacing: { after: 80 } } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal' },
      {
        id: 'Subject',
        name: 'Subject',
        basedOn: 'Heading2',
        paragraph: { spacing: { before: 260, after: 280 } },
      },
      {
        id: 'BodyText',
        name: 'Body Text',
        basedOn: 'Normal',
        paragraph: { spacing: { after: 140 } },
      },
      {
        id: 'Note',
        name: 'Note',
        basedOn: 'BodyText',
        run: { size: FONT_SIZE_PT.note * 2, color: NOTE_COLOR },
      },
      {
        id: 'TableText',
        name: 'Table Text',
        basedOn: 'Normal',
        paragraph: { spacing: { before: 40, after: 40 } },
      },
      { id: 'TableLabel', name: 'Table Label', basedOn: 'TableText', run: { color: NOTE_COLOR } },
      {
        id: 'TableGap',
        name: 'Table Gap',
        basedOn: 'Normal',
        paragraph: { spacing: { line: 140, lineRule: 'exact' } },
      },
    ],
  };
}

export function createListLevel(list: ListBlock, isChecked = false): ILevelsOptions {
  const { style, startNumber = 1, depth = 0 } = list;
  const markers = { numbered: '%1.', bullet: '•', check: isChecked ? '☑' : '☐' };
  const hanging = toTwips(PAGE_MM.listIndent);
  return {
    level: 0,
    format: style === 'numbered' ? 'decimal' : 'bullet',
    text: markers[style],
    start: startNumber,
    style: { paragraph: { indent: { left: hanging * (depth + 1), hanging } } },
  };
}
