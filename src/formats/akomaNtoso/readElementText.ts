import type { TNode } from 'txml/txml';

export type XmlNode = TNode | string;

const LIST_INDENT = '  ';
const TEXT_BY_TAG_NAME = new Map([
  ['authorialNote', ''],
  ['placeholder', ''],
  ['br', ' '],
  ['img', '[image]'],
]);

/** Returns the elements among nodes; only those named tagName if it is given. */
export function selectElements(nodes: readonly XmlNode[], tagName?: string): TNode[] {
  return nodes.filter(
    (node): node is TNode =>
      typeof node !== 'string' && (tagName === undefined || node.tagName === tagName),
  );
}

function joinText(node: XmlNode): string {
  if (typeof node === 'string') return node;
  return TEXT_BY_TAG_NAME.get(node.tagName) ?? node.children.map(joinText).join('');
}

/** Returns the text of nodes on one line, without footnotes and typesetting characters. */
export function readInlineText(nodes: readonly XmlNode[]): string {
  return nodes
    .map(joinText)
    .join(' ')
    .replace(/\u00ad/g, '')
    .replace(/\u2011/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns one line per text block, list item and table row in nodes. */
export function readLines(nodes: readonly XmlNode[]): string[] {
  return nodes.flatMap(readNodeLines).filter(line => line !== '');
}

function readNodeLines(node: XmlNode): string[] {
  if (typeof node === 'string') return [readInlineText([node])];
  switch (node.tagName) {
    case 'content':
    case 'paragraph':
    case 'blockList':
    case 'table':
      return readLines(node.children);
    case 'item':
      return readItemLines(node);
    case 'tr':
      return [readTableRow(node)];
    default:
      return [readInlineText([node])];
  }
}

function readItemLines({ children }: TNode): string[] {
  if (selectElements(children, 'blockList').length === 0) return [readInlineText(children)];
  const label = readInlineText(selectElements(children, 'num'));
  const [introduction = '', ...nestedLines] = readLines(
    selectElements(children).filter(child => child.tagName !== 'num'),
  );
  return [`${label} ${introduction}`.trim(), ...nestedLines.map(line => LIST_INDENT + line)];
}

function readTableRow(row: TNode): string {
  return selectElements(row.children)
    .map(cell => readLines(cell.children).join(' '))
    .filter(text => text !== '')
    .join(' | ');
}
