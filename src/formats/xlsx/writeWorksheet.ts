import type { CalculatedWorkbook } from '../../domain/formulas/createCalculator';
import { type CellResult, ERRORS, FormulaError } from '../../domain/formulas/values';
import {
  containsCell,
  createRange,
  formatPosition,
  formatRange,
} from '../../domain/spreadsheet/cellRange';
import { type Cell, getSheet, getUsedRange, type Sheet } from '../../domain/spreadsheet/Workbook';
import { createColumnElements } from './columns';
import type { SharedStringTable } from './sharedStrings';
import { writeTable } from './tableParts';
import type { OfficePackage } from '../officeXml/OfficePackage';
import {
  createElement,
  encodeXstring,
  escapeXml,
  findChild,
  findOrInsertChild,
  removeChildren,
  serializeAttributes,
  type XmlElement,
} from '../officeXml/xml';

const EMPTY_SHEET_DATA = '<sheetData/>';

export function writeWorksheet(
  xlsx: OfficePackage,
  partPath: string,
  calculated: CalculatedWorkbook,
  sheetIndex: number,
  strings: SharedStringTable,
): void {
  const sheet = getSheet(calculated.workbook, sheetIndex);
  updateLayout(xlsx.editXml(partPath), sheet);
  for (const table of sheet.tables) writeTable(xlsx, sheet, table);

  // Cells are written as text, because building a tree for them would double the time to save.
  const rowsXml: string[] = [];
  sheet.rows.forEach((row, rowIndex) => {
    if (!row) return;
    let xml = `<row r="${rowIndex + 1}"${row.isHidden ? ' hidden="1"' : ''}${serializeAttributes(row.attributes)}>`;
    row.cells.forEach((cell, columnIndex) => {
      if (!cell) return;
      xml += `<c r="${formatPosition(rowIndex, columnIndex)}"`;
      if (cell.styleIndex) xml += ` s="${cell.styleIndex}"`;
      if (cell.attributes) xml += serializeAttributes(cell.attributes);
      if (cell.formula !== undefined || cell.isArrayMember) {
        xml += serializeContent(
          calculated.getResult(sheetIndex, rowIndex, columnIndex),
          serializeFormula(sheet, cell, rowIndex, columnIndex),
        );
      } else if (typeof cell.value === 'string') {
        xml += ` t="s"><v>${strings.addString(cell.value, cell.richTextXml)}</v>`;
      } else {
        xml += serializeContent(cell.value ?? null, '');
      }
      xml += '</c>';
    });
    rowsXml.push(`${xml}</row>`);
  });
  xlsx.writeText(
    partPath,
    xlsx
      .readText(partPath)
      .replace(EMPTY_SHEET_DATA, () => `<sheetData>${rowsXml.join('')}</sheetData>`),
  );
}

function updateLayout(root: XmlElement, sheet: Sheet): void {
  const dimension = findChild(root, 'dimension');
  if (dimension) dimension.attributes.ref = formatRange(getUsedRange(sheet));
  const columns = findOrInsertChild(root, 'cols', [
    'sheetPr',
    'dimension',
    'sheetViews',
    'sheetFormatPr',
  ]);
  columns.children = createColumnElements(sheet.columns);
  const mergeCells = findChild(root, 'mergeCells');
  if (mergeCells) {
    mergeCells.attributes.count = String(sheet.mergedRanges.length);
    mergeCells.children = sheet.mergedRanges.map(range =>
      createElement('mergeCell', { ref: formatRange(range) }),
    );
  }
  removeChildren(
    root,
    child => (child === columns || child === mergeCells) && child.children.length === 0,
  );
}

function serializeFormula(sheet: Sheet, cell: Cell, rowIndex: number, columnIndex: number): string {
  if (cell.formula === undefined) return '';
  const text = escapeXml(encodeXstring(cell.formula));
  if (!cell.isArrayFormula && !cell.dataTableAttributes) return `<f>${text}</f>`;
  const range =
    sheet.arrayRanges.find(candidate => containsCell(candidate, rowIndex, columnIndex)) ??
    createRange({ rowIndex, columnIndex });
  return `<f${serializeAttributes({ t: 'array', ...cell.dataTableAttributes, ref: formatRange(range) })}>${text}</f>`;
}

/**
 * Returns a cell element from its type attribute to its last child. An uncalculated formula gets
 * no value, so that no program can show a stale one.
 */
function serializeContent(result: CellResult, formulaXml: string): string {
  if (typeof result === 'number') return `>${formulaXml}<v>${result}</v>`;
  if (typeof result === 'string')
    return ` t="str">${formulaXml}<v>${escapeXml(encodeXstring(result))}</v>`;
  if (typeof result === 'boolean') return ` t="b">${formulaXml}<v>${Number(result)}</v>`;
  // XLSX has no plain notation for #CALC!; Excel stores it as #VALUE!.
  if (result instanceof FormulaError)
    return ` t="e">${formulaXml}<v>${escapeXml((result === ERRORS.emptyArray ? ERRORS.value : result).code)}</v>`;
  return `>${formulaXml}`;
}
