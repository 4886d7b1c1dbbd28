import type { DefinedName, Workbook } from '../../domain/spreadsheet/Workbook';
import { DEFAULT_COLUMN_WIDTH } from '../../domain/spreadsheet/styleCells';
import { RELATIONSHIP_NAMESPACE, type OfficePackage } from '../officeXml/OfficePackage';
import {
  createElement,
  decodeXstring,
  encodeXstring,
  findChild,
  findChildren,
  findDescendants,
  findOrInsertChild,
  getText,
  InvalidPackageError,
  removeChildren,
  SPREADSHEET_NAMESPACE,
  type XmlElement,
} from '../officeXml/xml';
import { addWorkbookPart } from './addWorkbookPart';

export interface SheetEntry {
  name: string;
  partPath: string;
  isWorksheet: boolean;
  element: XmlElement;
}

const BLANK_WORKSHEET_XML = `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><dimension ref="A1"/><sheetFormatPr defaultColWidth="${DEFAULT_COLUMN_WIDTH}" defaultRowHeight="15"/><sheetData/></worksheet>`;

export function readSheetEntries(xlsx: OfficePackage): SheetEntry[] {
  const workbookPath = xlsx.getMainPartPath();
  const relationships = xlsx.listRelationships(workbookPath);
  return findChildren(findChild(xlsx.readXml(workbookPath), 'sheets'), 'sheet').map(element => {
    const relationshipId = Object.entries(element.attributes).find(([name]) =>
      name.endsWith(':id'),
    )?.[1];
    const relationship = relationships.find(({ id }) => id === relationshipId);
    if (!relationship) throw new InvalidPackageError('The part of a sheet is missing');
    return {
      name: decodeXstring(element.attributes.name ?? ''),
      partPath: relationship.targetPath,
      isWorksheet: relationship.type === 'worksheet',
      element,
    };
  });
}

export function readDefinedNames(root: XmlElement): DefinedName[] {
  return findChildren(findChild(root, 'definedNames'), 'definedName').map(element => {
    const { name, localSheetId, ...attributes } = element.attributes;
    return {
      name: name ?? '',
      formula: getText(element),
      sheetIndex: localSheetId ? Number(localSheetId) : undefined,
      attributes,
    };
  });
}

/** Writes the sheet list, names and calculation settings. */
export function writeWorkbookPart(xlsx: OfficePackage, workbook: Workbook): void {
  const workbookPath = xlsx.getMainPartPath();
  const root = xlsx.editXml(workbookPath);
  writeSheetList(xlsx, root, workbook);
  writeDefinedNames(root, workbook.names);

  // Excel rebuilds the calculation chain, and reports an outdated one as damage.
  for (const path of xlsx.findTargetPaths(workbookPath, 'calcChain')) xlsx.removePart(path);
  findOrInsertChild(root, 'calcPr', [
    'sheets',
    'functionGroups',
    'externalReferences',
    'definedNames',
  ]).attributes.fullCalcOnLoad = '1';
  for (const path of xlsx.findTargetPaths(workbookPath, 'pivotCacheDefinition')) {
    const cache = xlsx.editXml(path);
    if (findChild(cache, 'cacheSource')?.attributes.type === 'worksheet')
      cache.attributes.refreshOnLoad = '1';
  }
}

function writeSheetList(xlsx: OfficePackage, root: XmlElement, workbook: Workbook): void {
  const sourceEntries = readSheetEntries(xlsx);
  const maxSheetId = Math.max(
    0,
    ...sourceEntries.map(({ element }) => Number(element.attributes.sheetId)),
  );
  const entries = workbook.sheets.map((sheet, index) => {
    const entry =
      sourceEntries.find(({ partPath }) => partPath === sheet.partPath) ??
      addWorksheet(xlsx, maxSheetId + index + 1);
    entry.element.attributes.name = encodeXstring(sheet.name);
    return entry;
  });
  findOrInsertChild(root, 'sheets', []).children = entries.map(({ element }) => element);

  for (const deletedEntry of sourceEntries.filter(entry => !entries.includes(entry))) {
    xlsx.removePart(deletedEntry.partPath);
  }
  for (const { attributes } of findDescendants(root, 'workbookView')) {
    const activeIndex = entries.findIndex(
      entry => entry === sourceEntries[Number(attributes.activeTab ?? 0)],
    );
    attributes.activeTab = String(
      activeIndex >= 0 ? activeIndex : workbook.sheets.findIndex(sheet => !sheet.isHidden),
    );
    attributes.firstSheet = null;
  }
}

function addWorksheet(
  xlsx: OfficePackage,
  sheetId: number,
): Pick<SheetEntry, 'partPath' | 'element'> {
  const { id, targetPath } = addWorkbookPart(xlsx, 'worksheet', BLANK_WORKSHEET_XML);
  return {
    partPath: targetPath,
    element: createElement('sheet', { 'xmlns:r': RELATIONSHIP_NAMESPACE, sheetId, 'r:id': id }),
  };
}

function writeDefinedNames(root: XmlElement, names: readonly DefinedName[]): void {
  const list = findChild(root, 'definedNames');
  if (!list) return;
  list.children = names.map(({ name, formula, sheetIndex, attributes }) =>
    createElement('definedName', { name, localSheetId: sheetIndex, ...attributes }, [formula]),
  );
  if (names.length === 0) removeChildren(root, child => child === list);
}
