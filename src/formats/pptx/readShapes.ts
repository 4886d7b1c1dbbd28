import { indentLine } from '../../domain/presentation/layOutText';
import { joinLines } from '../../domain/presentation/Presentation';
import {
  findChild,
  findChildren,
  findDescendants,
  getLocalName,
  getText,
  isElement,
  type XmlElement,
} from '../officeXml/xml';

export interface TextShape {
  /** ST_PlaceholderType of ECMA-376, or null for a text box, a drawn shape or a free table. */
  placeholderType: string | null;
  /** One paragraph a line, indented by its list level. */
  text: string;
}

/** Returns the shapes and tables of a slide or a notes slide in document order. */
export function readShapes(root: XmlElement): TextShape[] {
  return readChildShapes(findChild(findChild(root, 'cSld'), 'spTree'));
}

function readChildShapes(parent: XmlElement | undefined): TextShape[] {
  return (parent?.children ?? []).filter(isElement).flatMap(element => {
    switch (getLocalName(element)) {
      case 'sp':
        return [{ placeholderType: getPlaceholderType(element), text: readTextBody(element) }];
      case 'graphicFrame':
        return [{ placeholderType: null, text: readTableText(element) }];
      case 'grpSp':
        return readChildShapes(element);
      // The Fallback of a shape with an equation is an image, so only the Choice has its text.
      case 'AlternateContent':
        return readChildShapes(findChild(element, 'Choice'));
      default:
        return [];
    }
  });
}

export function getPlaceholderType(shape: XmlElement): string | null {
  const placeholder = findChild(findChild(findChild(shape, 'nvSpPr'), 'nvPr'), 'ph');
  return placeholder ? (placeholder.attributes.type ?? 'obj') : null;
}

function readTableText(frame: XmlElement): string {
  const rows = findDescendants(frame, 'tr').map(row =>
    findChildren(row, 'tc').map(cell => readTextBody(cell).replace(/\s+/g, ' ').trim()),
  );
  return joinLines(rows.filter(cells => cells.some(Boolean)).map(cells => cells.join(' | ')));
}

function readTextBody(parent: XmlElement): string {
  const lines: string[] = [];
  /** The last automatic number at each list level. */
  let numbers: (number | undefined)[] = [];
  for (const paragraph of findChildren(findChild(parent, 'txBody'), 'p')) {
    const text = readRuns(paragraph).trim();
    if (text === '') {
      lines.push('');
      continue;
    }
    const properties = findChild(paragraph, 'pPr');
    const level = Number(/^\d$/.exec(properties?.attributes.lvl ?? '')?.[0] ?? 0);
    const numbering = findChild(properties, 'buAutoNum');
    const startNumber = Number(numbering?.attributes.startAt) || 1;
    const number = numbering && (numbers[level] ?? startNumber - 1) + 1;
    numbers = numbers.slice(0, level);
    numbers[level] = number;
    lines.push(indentLine(number === undefined ? text : `${number}. ${text}`, level));
  }
  return lines.join('\n').trimEnd();
}

function readRuns(paragraph: XmlElement): string {
  return paragraph.children
    .filter(isElement)
    .map(run => (getLocalName(run) === 'br' ? '\n' : getText(findChild(run, 't'))))
    .join('');
}
