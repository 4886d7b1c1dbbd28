import type { CellAddress } from '../../domain/formulas/EvaluationContext';
import type { Scalar } from '../../domain/formulas/values';
import { getCellCount, parseRange } from '../../domain/spreadsheet/cellRange';
import {
  type ImportFailure,
  MAX_CELL_COUNT,
  MAX_UNCOMPRESSED_BYTE_COUNT,
} from '../../domain/spreadsheet/limits';
import { setCells } from '../../domain/spreadsheet/setCells';
import { createSheet, type Sheet, type Workbook } from '../../domain/spreadsheet/Workbook';
import { InvalidZipError } from '../zip/zipFormat';
import { findChartPaths } from './charts';
import { readColumns } from './columns';
import { type CachedResultListener, readRows } from './readRows';
import { type StringItem, takeSharedStrings } from './sharedStrings';
import { readStyles } from './styles';
import { readTable } from './tableParts';
import { unzipParts } from '../officeXml/unzipParts';
import { readDefinedNames, readSheetEntries, type SheetEntry } from './workbookPart';
import { CONTENT_TYPES_PATH, OfficePackage, type PackageParts } from '../officeXml/OfficePackage';
import {
  findChild,
  findChildren,
  InvalidPackageError,
  isTrue,
  SPREADSHEET_NAMESPACE,
} from '../officeXml/xml';

export interface XlsxContent {
  workbook: Workbook;
  /** The file without its cells. writeXlsx puts the cells back and keeps everything else. */
  sourceParts: PackageParts;
}

export interface ReadOptions {
  limits?: { cellCount: number; uncompressedByteCount: number };
  /** For evaluation: receives the result that the file has cached for each formula. */
  onCachedResult?: (address: CellAddress, result: Scalar) => void;
}

const IMPORT_LIMITS = {
  cellCount: MAX_CELL_COUNT,
  uncompressedByteCount: MAX_UNCOMPRESSED_BYTE_COUNT,
};
/** Macro workbooks, templates and binary workbooks have other content types. */
const WORKBOOK_CONTENT_TYPE = 'spreadsheetml.sheet.main+xml';

export async function readXlsx(
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<XlsxContent | ImportFailure> {
  const { limits = IMPORT_LIMITS, onCachedResult } = options;
  try {
    const parts = await unzipParts(bytes, limits.uncompressedByteCount);
    if ('error' in parts) return parts;
    const xlsx = new OfficePackage(parts);
    if (!parts.has(CONTENT_TYPES_PATH) || !isSupportedWorkbook(xlsx))
      return { error: 'unsupported-format' };
    if (countCellElements(xlsx) > limits.cellCount) return { error: 'too-many-cells' };
    assertSavable(xlsx);
    const workbook = readWorkbook(xlsx, onCachedResult);
    const arrayCellCount = workbook.sheets
      .flatMap(sheet => sheet.arrayRanges)
      .reduce((sum, range) => sum + getCellCount(range), 0);
    if (arrayCellCount > limits.cellCount) return { error: 'too-many-cells' };
    return { workbook: markArrayMembers(workbook), sourceParts: xlsx.getParts() };
  } catch (error) {
    if (error instanceof InvalidZipError || error instanceof InvalidPackageError)
      return { error: 'damaged' };
    throw error;
  }
}

/** The namespace excludes Strict Open XML, to which the writer could not add parts. */
function isSupportedWorkbook(xlsx: OfficePackage): boolean {
  return (
    xlsx.readText(CONTENT_TYPES_PATH).includes(WORKBOOK_CONTENT_TYPE) &&
    xlsx.readText(xlsx.getMainPartPath()).includes(SPREADSHEET_NAMESPACE)
  );
}

/** Parses the parts that only saving needs, so that their damage shows before the user edits. */
function assertSavable(xlsx: OfficePackage): void {
  const sheetPartPaths = readSheetEntries(xlsx).flatMap(({ partPath }) => [
    ...xlsx.findTargetPaths(partPath, 'drawing', 'comments', 'threadedComment', 'pivotTable'),
    ...findChartPaths(xlsx, partPath),
  ]);
  const pivotCachePaths = xlsx.findTargetPaths(xlsx.getMainPartPath(), 'pivotCacheDefinition');
  for (const path of [CONTENT_TYPES_PATH, ...sheetPartPaths, ...pivotCachePaths])
    xlsx.readXml(path);
}

/** Counts without parsing, so that an oversized workbook is refused quickly. */
function countCellElements(xlsx: OfficePackage): number {
  return readSheetEntries(xlsx).reduce(
    (count, { partPath }) =>
      count + (xlsx.readText(partPath).match(/[<:]c [rst]=|<c>/g)?.length ?? 0),
    0,
  );
}

function readWorkbook(
  xlsx: OfficePackage,
  onCachedResult: ReadOptions['onCachedResult'],
): Workbook {
  const root = xlsx.readXml(xlsx.getMainPartPath());
  const sharedStrings = takeSharedStrings(xlsx);
  const sheets = readSheetEntries(xlsx).map((entry, sheetIndex) =>
    readSheet(xlsx, entry, sharedStrings, (rowIndex, columnIndex, result) =>
      onCachedResult?.({ sheetIndex, rowIndex, columnIndex }, result),
    ),
  );
  if (sheets.every(sheet => sheet.isHidden))
    throw new InvalidPackageError('The workbook has no visible worksheet');
  return {
    sheets,
    names: readDefinedNames(root),
    styles: readStyles(xlsx),
    usesEpoch1904: isTrue(findChild(root, 'workbookPr')?.attributes.date1904),
    referenceChanges: [],
  };
}

function readSheet(
  xlsx: OfficePackage,
  entry: SheetEntry,
  sharedStrings: StringItem[],
  onCachedResult: CachedResultListener,
): Sheet {
  const { name, partPath } = entry;
  if (!entry.isWorksheet) return { ...createSheet(name), partPath, isHidden: true };
  const root = xlsx.editXml(partPath);
  const sheetData = findChild(root, 'sheetData');
  if (!sheetData) throw new InvalidPackageError('A worksheet has no sheetData element');
  const { rows, arrayRanges } = readRows(sheetData, sharedStrings, onCachedResult);
  sheetData.children = [];

  const tablePaths = xlsx.findTargetPaths(partPath, 'table');
  if (tablePaths.length < findChildren(findChild(root, 'tableParts'), 'tablePart').length)
    throw new InvalidPackageError('The relationship of a table is missing');
  return {
    name,
    partPath,
    rows,
    arrayRanges,
    isHidden: (entry.element.attributes.state ?? 'visible') !== 'visible',
    hasActiveFilter: [partPath, ...tablePaths].some(path =>
      findChild(findChild(xlsx.readXml(path), 'autoFilter'), 'filterColumn'),
    ),
    hasDrawings: xlsx
      .findTargetPaths(partPath, 'drawing')
      .some(path => xlsx.listRelationships(path).length > 0),
    columns: readColumns(root),
    mergedRanges: findChildren(findChild(root, 'mergeCells'), 'mergeCell').flatMap(
      ({ attributes }) => parseRange(attributes.ref ?? '') ?? [],
    ),
    tables: tablePaths.map(path => readTable(xlsx, path)),
  };
}

/** The file stores the results of an array formula as plain values, which must not be kept. */
function markArrayMembers(workbook: Workbook): Workbook {
  let result = workbook;
  for (const [sheetIndex, sheet] of workbook.sheets.entries()) {
    for (const range of sheet.arrayRanges) {
      result = setCells(result, sheetIndex, range, (cell, rowIndex, columnIndex) =>
        rowIndex === range.top && columnIndex === range.left
          ? cell
          : { styleIndex: cell?.styleIndex, isArrayMember: true },
      );
    }
  }
  return result;
}
