import { parse, type TNode } from 'txml/txml';

function hasLocalName(node: TNode | string, localName: string): node is TNode {
  return typeof node !== 'string' && node.tagName.replace(/^.*:/, '') === localName;
}

/** Returns the root element. It checks the closing tag, because txml accepts truncated XML. */
export function parseXmlRoot(xml: string, rootName: string): TNode {
  const nodes = xml.trimEnd().endsWith(`${rootName}>`) ? parse(xml, { decodeEntities: true }) : [];
  const root = nodes.find(node => hasLocalName(node, rootName));
  if (!root) throw new Error(`Expected a complete XML document with rootName=${rootName}`);
  return root;
}

/** Returns the elements at path, which consists of local names separated by slashes. */
export function findElements(parent: TNode, path: string): TNode[] {
  let elements = [parent];
  for (const localName of path.split('/')) {
    elements = elements.flatMap(({ children }) =>
      children.filter(child => hasLocalName(child, localName)),
    );
  }
  return elements;
}

/** Returns the text of the first element at path, or an empty string. */
export function getElementText(parent: TNode | undefined, path: string): string {
  const [element] = parent ? findElements(parent, path) : [];
  return element?.children.filter(child => typeof child === 'string').join('') ?? '';
}
