import type { Cell } from '../../domain/spreadsheet/Workbook';
import type { OfficePackage } from '../officeXml/OfficePackage';
import {
  decodeXstring,
  encodeXstring,
  escapeXml,
  findChild,
  findChildren,
  getText,
  isElement,
  serializeXml,
  SPREADSHEET_NAMESPACE,
  XML_DECLARATION,
  type XmlElement,
} from '../officeXml/xml';
import { addWorkbookPart } from './addWorkbookPart';

export type StringItem = Pick<Cell, 'value' | 'richTextXml'>;

/** Reads a shared or inline string. Phonetic runs are not part of its text. */
export function readStringItem(item: XmlElement): StringItem {
  let text = '';
  let hasRuns = false;
  for (const child of item.children.filter(isElement)) {
    if (child.tagName === 't') text += getText(child);
    if (child.tagName === 'r') {
      text += getText(findChild(child, 't'));
      hasRuns = true;
    }
  }
  const value = decodeXstring(text);
  return hasRuns ? { value, richTextXml: item.children.map(serializeXml).join('') } : { value };
}

/** Reads the shared strings and empties their part, which saving rebuilds. */
export function takeSharedStrings(xlsx: OfficePackage): StringItem[] {
  const [path] = xlsx.findTargetPaths(xlsx.getMainPartPath(), 'sharedStrings');
  if (path === undefined) return [];
  const items = findChildren(xlsx.readXml(path), 'si').map(readStringItem);
  xlsx.writeText(path, '');
  return items;
}

/** Holds only the strings of current cells, so deleted text does not stay in the saved file. */
export class SharedStringTable {
  private readonly indexesByXml = new Map<string, number>();

  addString(text: string, richTextXml: string | undefined): number {
    const xml = richTextXml ?? `<t xml:space="preserve">${escapeXml(encodeXstring(text))}</t>`;
    const index = this.indexesByXml.get(xml) ?? this.indexesByXml.size;
    this.indexesByXml.set(xml, index);
    return index;
  }

  writePart(xlsx: OfficePackage): void {
    const path =
      xlsx.findTargetPaths(xlsx.getMainPartPath(), 'sharedStrings')[0] ??
      addWorkbookPart(xlsx, 'sharedStrings', '').targetPath;
    const items = [...this.indexesByXml.keys()].map(xml => `<si>${xml}</si>`);
    xlsx.writeText(
      path,
      `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}">${items.join('')}</sst>`,
    );
  }
}
