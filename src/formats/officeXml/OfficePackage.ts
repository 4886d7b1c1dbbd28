import { strFromU8, strToU8 } from 'fflate';
import { createUniqueName } from '../../domain/spreadsheet/Workbook';
import {
  createElement,
  findChildren,
  InvalidPackageError,
  parseXml,
  removeChildren,
  serializeXml,
  XML_DECLARATION,
  type XmlElement,
} from './xml';

/** The files inside an XLSX or PPTX, by path. */
export type PackageParts = ReadonlyMap<string, Uint8Array>;

export interface Relationship {
  id: string;
  /** The last segment of the type URI, such as "worksheet". */
  type: string;
  targetPath: string;
}

interface NewPart extends Pick<Relationship, 'type'> {
  /** The part's path, relative to the main part. */
  target: string;
  contentType: string;
  xml: string;
}

export const CONTENT_TYPES_PATH = '[Content_Types].xml';
export const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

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

/** A working copy of a package's parts. A part that is never edited keeps its exact bytes. */
export class OfficePackage {
  private readonly parts: Map<string, Uint8Array>;
  private readonly editedRoots = new Map<string, XmlElement>();

  constructor(parts: PackageParts) {
    this.parts = new Map(parts);
  }

  getMainPartPath(): string {
    const [path] = this.findTargetPaths('', 'officeDocument');
    if (path === undefined)
      throw new InvalidPackageError('The package has no officeDocument relationship');
    return path;
  }

  readText(path: string): string {
    const editedRoot = this.editedRoots.get(path);
    if (editedRoot) return XML_DECLARATION + serializeXml(editedRoot);
    const bytes = this.parts.get(path);
    if (!bytes) throw new InvalidPackageError('A required part is missing');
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
          throw new InvalidPackageError(`A part of type=${type} is missing`);
        return hasTarget;
      });
  }

  findTargetPaths(partPath: string, ...types: string[]): string[] {
    return this.listRelationships(partPath)
      .filter(({ type }) => types.includes(type))
      .map(({ targetPath }) => targetPath);
  }

  /** target is relative to the main part. */
  hasTarget(target: string): boolean {
    return this.parts.has(resolveTarget(this.getMainPartPath(), target));
  }

  /** Adds a part with its content type and a relationship from the main part. */
  addPart({ type, target, contentType, xml }: NewPart): Relationship {
    const mainPath = this.getMainPartPath();
    const targetPath = resolveTarget(mainPath, target);
    this.writeText(targetPath, XML_DECLARATION + xml);

    const relationships = this.editXml(getRelationshipsPath(mainPath));
    const id = createUniqueName(
      'rId',
      findChildren(relationships, 'Relationship').map(({ attributes }) => attributes.Id ?? ''),
    );
    relationships.children.push(
      createElement('Relationship', {
        Id: id,
        Type: `${RELATIONSHIP_NAMESPACE}/${type}`,
        Target: target,
      }),
    );
    this.removeContentType(targetPath);
    this.editXml(CONTENT_TYPES_PATH).children.push(
      createElement('Override', {
        PartName: `/${targetPath}`,
        ContentType: contentType,
      }),
    );
    return { id, type, targetPath };
  }

  /** Removes a part that the main part refers to, and the parts that only it refers to. */
  removePart(targetPath: string): void {
    const mainPath = this.getMainPartPath();
    const dependentPaths = this.listReachablePaths(targetPath);
    removeChildren(
      this.editXml(getRelationshipsPath(mainPath)),
      ({ attributes }) => resolveTarget(mainPath, attributes.Target ?? '') === targetPath,
    );
    const keptPaths = this.listReachablePaths('');
    const removedPaths = [...dependentPaths]
      .filter(path => !keptPaths.has(path))
      .flatMap(path => [path, getRelationshipsPath(path)]);
    for (const path of removedPaths) {
      this.parts.delete(path);
      this.editedRoots.delete(path);
      this.removeContentType(path);
    }
  }

  getParts(): PackageParts {
    for (const path of [...this.editedRoots.keys()]) this.writeText(path, this.readText(path));
    return this.parts;
  }

  private removeContentType(path: string): void {
    removeChildren(
      this.editXml(CONTENT_TYPES_PATH),
      ({ attributes }) => attributes.PartName === `/${path}`,
    );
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
