import { strToU8, type Zippable, zipSync } from 'fflate';
import type { CalculatedWorkbook } from '../../domain/formulas/createCalculator';
import { applyReferenceChanges } from './applyReferenceChanges';
import { findChartPaths, refreshChartCaches } from './charts';
import { SharedStringTable } from './sharedStrings';
import { writeStyles } from './styles';
import { readSheetEntries, writeWorkbookPart } from './workbookPart';
import { writeWorksheet } from './writeWorksheet';
import {
  CONTENT_TYPES_PATH,
  RELATIONSHIP_NAMESPACE,
  OfficePackage,
  type PackageParts,
} from '../officeXml/OfficePackage';
import { CONTENT_TYPE_PREFIX } from './addWorkbookPart';
import { SPREADSHEET_NAMESPACE, XML_DECLARATION } from '../officeXml/xml';

export interface WriteOptions {
  /** From readXlsx. A new workbook has none. */
  sourceParts?: PackageParts;
  /** Compression takes most of the time to save, so autosave omits it. */
  isCompressed?: boolean;
}

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';

const BLANK_PARTS = {
  [CONTENT_TYPES_PATH]: `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/></Types>`,
  '_rels/.rels': `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships"><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
  'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}"><sheets/></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships"/>`,
};

function createBlankParts(): PackageParts {
  return new Map(
    Object.entries(BLANK_PARTS).map(([path, xml]) => [path, strToU8(XML_DECLARATION + xml)]),
  );
}

/** Writes the workbook into a copy of its source file, with the current result of every formula. */
export function writeXlsx(
  calculated: CalculatedWorkbook,
  { sourceParts = createBlankParts(), isCompressed = true }: WriteOptions = {},
): Uint8Array {
  const { workbook } = calculated;
  const xlsx = new OfficePackage(sourceParts);
  applyReferenceChanges(xlsx, workbook.referenceChanges);
  writeWorkbookPart(xlsx, workbook);
  writeStyles(xlsx, workbook.styles);

  const strings = new SharedStringTable();
  readSheetEntries(xlsx).forEach(({ partPath, isWorksheet }, sheetIndex) => {
    if (isWorksheet) writeWorksheet(xlsx, partPath, calculated, sheetIndex, strings);
    for (const path of findChartPaths(xlsx, partPath))
      refreshChartCaches(xlsx.editXml(path), calculated);
  });
  strings.writePart(xlsx);

  const files: Zippable = {};
  for (const [path, bytes] of xlsx.getParts()) {
    files[path] = [bytes, { level: isCompressed && !/\.(jpe?g|png)$/i.test(path) ? 1 : 0 }];
  }
  return zipSync(files);
}
