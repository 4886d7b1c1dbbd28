import { parse, type TNode } from 'txml/txml';

export type XmlElement = TNode;
type AttributeValues = Readonly<Record<string, string | number | null | undefined>>;

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** The message never quotes the file's content. */
export class InvalidPackageError extends Error {}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '&#10;',
  '\t': '&#9;',
};

export function parseXml(text: string): XmlElement {
  let nodes: (XmlElement | string)[];
  try {
    // XML requires this line-end normalization, which txml omits.
    nodes = parse(text.replace(/\r\n?/g, '\n'), {
      keepWhitespace: true,
      decodeEntities: true,
      selfClosingTags: [],
    });
  } catch {
    throw new InvalidPackageError('A part is not well-formed XML');
  }
  const root = nodes.filter(isElement).find(node => !node.tagName.startsWith('?'));
  if (!root) throw new InvalidPackageError('A part has no root element');
  // txml accepts a document that ends early.
  if (!root.selfClosed && text.lastIndexOf(`</${root.tagName}>`) < 0)
    throw new InvalidPackageError('A part is truncated');
  removeSpreadsheetPrefix(root);
  return root;
}

/** The Open XML SDK writes <x:worksheet>. This makes SpreadsheetML the default namespace. */
function removeSpreadsheetPrefix(root: XmlElement): void {
  const [prefix] = root.tagName.split(':');
  const namespace = root.attributes[`xmlns:${prefix}`];
  if (!namespace?.includes('/spreadsheetml/')) return;
  root.attributes.xmlns = namespace;
  for (const element of [root, ...listDescendants(root)]) {
    if (element.tagName.startsWith(`${prefix}:`)) element.tagName = getLocalName(element);
  }
}

export function isElement(node: XmlElement | string): node is XmlElement {
  return typeof node !== 'string';
}

export function getLocalName({ tagName }: XmlElement): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

export function findChildren(parent: XmlElement | undefined, localName: string): XmlElement[] {
  return (
    parent?.children.filter(isElement).filter(child => getLocalName(child) === localName) ?? []
  );
}

export function findChild(
  parent: XmlElement | undefined,
  localName: string,
): XmlElement | undefined {
  return findChildren(parent, localName)[0];
}

export function listDescendants(parent: XmlElement): XmlElement[] {
  return parent.children.filter(isElement).flatMap(child => [child].concat(listDescendants(child)));
}

export function findDescendants(parent: XmlElement, ...localNames: string[]): XmlElement[] {
  return listDescendants(parent).filter(element => localNames.includes(getLocalName(element)));
}

export function getText(element: XmlElement | undefined): string {
  let text = '';
  for (const child of element?.children ?? []) {
    if (typeof child === 'string') text += child;
  }
  return text;
}

export function isTrue(attributeValue: string | null | undefined): boolean {
  return attributeValue === '1' || attributeValue === 'true';
}

export function createElement(
  tagName: string,
  values: AttributeValues = {},
  children: XmlElement['children'] = [],
): XmlElement {
  const entries = Object.entries(values).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return {
    tagName,
    attributes: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
    children,
  };
}

export function removeChildren(
  parent: XmlElement,
  isRemoved: (child: XmlElement) => boolean,
): void {
  parent.children = parent.children.filter(child => !isElement(child) || !isRemoved(child));
}

/** Returns the child localName. A missing one is inserted after precedingNames, as the schema requires. */
export function findOrInsertChild(
  parent: XmlElement,
  localName: string,
  precedingNames: readonly string[],
): XmlElement {
  const existing = findChild(parent, localName);
  if (existing) return existing;
  const isPreceding = parent.children.map(
    child => isElement(child) && precedingNames.includes(getLocalName(child)),
  );
  const child = createElement(localName);
  parent.children.splice(isPreceding.lastIndexOf(true) + 1, 0, child);
  return child;
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, character => ENTITIES[character] ?? character);
}

export function serializeAttributes(values: AttributeValues | undefined): string {
  let xml = '';
  for (const name in values) {
    const value = values[name];
    if (value === undefined || value === null) continue;
    xml += ` ${name}="${String(value).replace(/[&<>"\n\t]/g, character => ENTITIES[character] ?? character)}"`;
  }
  return xml;
}

/** txml's stringify trims attribute values, which would rename a table column such as "Total ". */
export function serializeXml(node: XmlElement | string): string {
  if (!isElement(node)) return escapeXml(node);
  const start = `<${node.tagName}${serializeAttributes(node.attributes)}`;
  return node.children.length === 0
    ? `${start}/>`
    : `${start}>${node.children.map(serializeXml).join('')}</${node.tagName}>`;
}

/** SpreadsheetML writes the characters that XML forbids as _x0001_ (ECMA-376, ST_Xstring). */
export function encodeXstring(text: string): string {
  return text.replace(
    /_(?=x[\da-fA-F]{4}_)|[^\t\n -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu,
    character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function decodeXstring(text: string): string {
  return text.replace(/_x([\da-fA-F]{4})_/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}
