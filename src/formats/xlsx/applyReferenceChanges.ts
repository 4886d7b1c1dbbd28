import { applyReferenceChange, extendTableRange } from '../../domain/formulas/rewriteReferences';
import {
  formatRange,
  parseRange,
  type Shift,
  shiftRange,
} from '../../domain/spreadsheet/cellRange';
import { isSameName, type ReferenceChange } from '../../domain/spreadsheet/Workbook';
import { findChartPaths } from './charts';
import { shiftAnchors, shiftIndex, shiftNoteShapes } from './shiftAnchors';
import { mapRuleRanges, rewriteFormulas, shiftRangeElements } from './shiftRangeElements';
import { readSheetEntries } from './workbookPart';
import type { OfficePackage } from '../officeXml/OfficePackage';
import { findChild, findChildren, findDescendants } from '../officeXml/xml';

/** Replays the edits on the parts that the workbook model does not hold, in their original order. */
export function applyReferenceChanges(
  xlsx: OfficePackage,
  changes: readonly ReferenceChange[],
): void {
  if (changes.length === 0) return;
  for (const { name, partPath } of readSheetEntries(xlsx))
    applyToSheet(xlsx, partPath, name, changes);
  for (const path of xlsx.findTargetPaths(xlsx.getMainPartPath(), 'pivotCacheDefinition')) {
    for (const { attributes } of findDescendants(xlsx.editXml(path), 'worksheetSource')) {
      for (const change of changes) applyToPivotSource(attributes, change);
    }
  }
}

function applyToSheet(
  xlsx: OfficePackage,
  sheetPath: string,
  sourceName: string,
  changes: readonly ReferenceChange[],
): void {
  const formulaPaths = [
    sheetPath,
    ...xlsx.findTargetPaths(sheetPath, 'table', 'drawing'),
    ...findChartPaths(xlsx, sheetPath),
  ];
  let sheetName = sourceName;
  for (const change of changes) {
    if (change.type === 'shift' && change.sheetName === sheetName)
      shiftSheetParts(xlsx, sheetPath, change);
    if (change.type === 'tableRow' && change.sheetName === sheetName) {
      mapRuleRanges(xlsx.editXml(sheetPath), range => extendTableRange(range, change.dataRange));
    }
    for (const path of formulaPaths)
      rewriteFormulas(xlsx.editXml(path), formula =>
        applyReferenceChange(formula, sheetName, change),
      );
    if (change.type === 'sheet' && change.sheetName === sheetName) {
      if (change.newName === null) return;
      sheetName = change.newName;
    }
  }
}

function shiftSheetParts(xlsx: OfficePackage, sheetPath: string, shift: Shift): void {
  for (const path of [sheetPath, ...xlsx.findTargetPaths(sheetPath, 'comments', 'threadedComment')])
    shiftRangeElements(xlsx.editXml(path), shift);
  for (const path of [sheetPath, ...xlsx.findTargetPaths(sheetPath, 'drawing')])
    shiftAnchors(xlsx.editXml(path), shift);
  for (const path of xlsx.findTargetPaths(sheetPath, 'vmlDrawing'))
    xlsx.writeText(path, shiftNoteShapes(xlsx.readText(path), shift));
  for (const path of xlsx.findTargetPaths(sheetPath, 'pivotTable')) {
    for (const { attributes } of findChildren(xlsx.editXml(path), 'location'))
      shiftRequiredRange(attributes, shift);
  }
  const pageBreaks = findChild(
    xlsx.editXml(sheetPath),
    shift.axis === 'row' ? 'rowBreaks' : 'colBreaks',
  );
  for (const { attributes } of findChildren(pageBreaks, 'brk'))
    attributes.id = String(shiftIndex(Number(attributes.id), shift));
}

type Attributes = Record<string, string | null>;

/** For elements that must exist: a range that is deleted entirely stays as it was. */
function shiftRequiredRange(attributes: Attributes, shift: Shift): void {
  const range = parseRange(attributes.ref ?? '');
  if (range) attributes.ref = formatRange(shiftRange(range, shift) ?? range);
}

function applyToPivotSource(attributes: Attributes, change: ReferenceChange): void {
  if (!('sheetName' in change) || !isSameName(attributes.sheet ?? '', change.sheetName)) return;
  if (change.type === 'shift') shiftRequiredRange(attributes, change);
  if (change.type === 'sheet' && change.newName !== null) attributes.sheet = change.newName;
}
