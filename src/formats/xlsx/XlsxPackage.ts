import { strFromU8, strToU8 } from 'fflate';
import { createUniqueName } from '../../domain/spreadsheet/Workbook';
import {
  createElement,
  findChildren,
  InvalidXlsxError,
  parseXml,
  removeChildren,
  serializeXml,
  XML_DECLARATION,
  type XmlElement,
} from '../officeXml/xml';

/** The files inside an XLSX, by path. */
export type XlsxParts = ReadonlyMap<string, Uint8Array>;

export interface Relationship {
  id: string;
  /** The last segment of the type URI, such as "worksheet". */
  type: string;
  targetPath: string;
}

export const CONTENT_TYPES_PATH = '[Content_Types].xml';
export const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
export const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Without these parts, cells would show wrong values. */
const REQUIRED_PART_TYPES = ['styles', 'table'];

function getRelationshipsPath(partPath: string): string {
  const nameIndex = partPath.lastIndexOf('/') + 1;
  return `${partPath.slice(0, nameIndex)}_rels/${partPath.slice(nameIndex)}.rels`;
}

function resolveTarget(partPath: string, target: string): string {
  const segments = target.startsWith('/') ? [] : partPath.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** A working copy of an XLSX's parts. A part that is never edited keeps its exact bytes. */
export class XlsxPackage {
  private readonly parts: Map<string, Uint8Array>;
  private readonly editedRoots = new Map<string, XmlElement>();

  constructor(parts: XlsxParts) {
    this.parts = new Map(parts);
  }

  getWorkbookPath(): string {
    const [path] = this.findTargetPaths('', 'officeDocument');
    if (path === undefined)
      throw new InvalidXlsxError('The package has no officeDocument relationship');
    return path;
  }

  readText(path: string): string {
    const editedRoot = this.editedRoots.get(path);
    if (editedRoot) return XML_DECLARATION + serializeXml(editedRoot);
    const bytes = this.parts.get(path);
    if (!bytes) throw new InvalidXlsxError('A required part is missing');
    return strFromU8(bytes);
  }

  writeText(path: string, text: string): void {
    this.editedRoots.delete(path);
    this.parts.set(path, strToU8(text));
  }

  readXml(path: string): XmlElement {
    return this.editedRoots.get(path) ?? parseXml(this.readText(path));
  }

  /** Returns a tree whose changes getParts includes. */
  editXml(path: string): XmlElement {
    const root = this.readXml(path);
    this.editedRoots.set(path, root);
    return root;
  }

  /** Returns the relationships to existing parts. partPath is empty for those of the package. */
  listRelationships(partPath: string): Relationship[] {
    const path = getRelationshipsPath(partPath);
    if (!this.parts.has(path)) return [];
    return findChildren(this.readXml(path), 'Relationship')
      .map(({ attributes }) => ({
        id: attributes.Id ?? '',
        type: attributes.Type?.split('/').at(-1) ?? '',
        targetPath: resolveTarget(partPath, attributes.Target ?? ''),
      }))
      .filter(({ type, targetPath }) => {
        const hasTarget = this.parts.has(targetPath);
        if (!hasTarget && REQUIRED_PART_TYPES.includes(type))
          throw new InvalidXlsxError(`A part of type=${type} is missing`);
        return hasTarget;
      });
  }

  findTargetPaths(partPath: string, ...types: string[]): string[] {
    return this.listRelationships(partPath)
      .filter(({ type }) => types.includes(type))
      .map(({ targetPath }) => targetPath);
  }

  /** Adds a part beside the workbook part, with its content type and relationship. */
  addWorkbookPart(type: 'worksheet' | 'sharedStrings' | 'styles', xml: string): Relationship {
    const workbookPath = this.getWorkbookPath();
    const baseName = type === 'worksheet' ? 'worksheets/sheet' : type;
    let suffix = type === 'worksheet' ? 1 : 0;
    const getTarget = () => `${baseName}${suffix || ''}.xml`;
    while (this.parts.has(resolveTarget(workbookPath, getTarget()))) suffix += 1;
    const targetPath = resolveTarget(workbookPath, getTarget());
    this.writeText(targetPath, XML_DECLARATION + xml);

    const relationships = this.editXml(getRelationshipsPath(workbookPath));
    const id = createUniqueName(
      'rId',
      findChildren(relationships, 'Relationship').map(({ attributes }) => attributes.Id ?? ''),
    );
    relationships.children.push(
      createElement('Relationship', {
        Id: id,
        Type: `${RELATIONSHIP_NAMESPACE}/${type}`,
        Target: getTarget(),
      }),
    );
    this.editXml(CONTENT_TYPES_PATH).children.push(
      createElement('Override', {
        PartName: `/${targetPath}`,
        ContentType: `${CONTENT_TYPE_PREFIX}.${type}+xml`,
      }),
    );
    return { id, type, targetPath };
  }

  /** Removes a part of the workbook, and the parts that only it refers to. */
  removeWorkbookPart(targetPath: string): void {
    const workbookPath = this.getWorkbookPath();
    const dependentPaths = this.listReachablePaths(targetPath);
    removeChildren(
      this.editXml(getRelationshipsPath(workbookPath)),
      ({ attributes }) => resolveTarget(workbookPath, attributes.Target ?? '') === targetPath,
    );
    const keptPaths = this.listReachablePaths('');
    const removedPaths = [...dependentPaths]
      .filter(path => !keptPaths.has(path))
      .flatMap(path => [path, getRelationshipsPath(path)]);
    for (const path of removedPaths) {
      this.parts.delete(path);
      this.editedRoots.delete(path);
      removeChildren(
        this.editXml(CONTENT_TYPES_PATH),
        ({ attributes }) => attributes.PartName === `/${path}`,
      );
    }
  }

  getParts(): XlsxParts {
    for (const path of [...this.editedRoots.keys()]) this.writeText(path, this.readText(path));
    return this.parts;
  }

  private listReachablePaths(startPath: string): Set<string> {
    const paths = new Set([startPath]);
    // forEach also visits the paths that are added while it runs.
    paths.forEach(path =>
      this.listRelationships(path).forEach(({ targetPath }) => paths.add(targetPath)),
    );
    return paths;
  }
}
