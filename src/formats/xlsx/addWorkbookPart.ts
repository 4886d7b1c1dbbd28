import type { OfficePackage, Relationship } from '../officeXml/OfficePackage';

export const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export function addWorkbookPart(
  xlsx: OfficePackage,
  type: 'worksheet' | 'sharedStrings' | 'styles',
  xml: string,
): Relationship {
  const target = type === 'worksheet' ? findUnusedSheetTarget(xlsx) : `${type}.xml`;
  return xlsx.addPart({ type, target, contentType: `${CONTENT_TYPE_PREFIX}.${type}+xml`, xml });
}

function findUnusedSheetTarget(xlsx: OfficePackage): string {
  for (let sheetNumber = 1; ; sheetNumber++) {
    const target = `worksheets/sheet${sheetNumber}.xml`;
    if (!xlsx.hasTarget(target)) return target;
  }
}
