import { formatRange, getColumnCount, parseRange } from '../../domain/spreadsheet/cellRange';
import { getCell, type Sheet, type Table } from '../../domain/spreadsheet/Workbook';
import type { OfficePackage } from '../officeXml/OfficePackage';
import {
  createElement,
  decodeXstring,
  encodeXstring,
  findChild,
  findChildren,
  InvalidPackageError,
  removeChildren,
  type XmlElement,
} from '../officeXml/xml';

export function readTable(xlsx: OfficePackage, partPath: string): Table {
  const root = xlsx.readXml(partPath);
  const { displayName, name, ref, headerRowCount, totalsRowCount } = root.attributes;
  const range = parseRange(ref ?? '');
  const columns = findChildren(findChild(root, 'tableColumns'), 'tableColumn').map(
    ({ attributes }, sourceIndex) => ({
      name: decodeXstring(attributes.name ?? ''),
      sourceIndex,
    }),
  );
  if (!range || getColumnCount(range) !== columns.length)
    throw new InvalidPackageError('The range of a table does not match its columns');
  return {
    name: displayName ?? name ?? '',
    partPath,
    range,
    columns,
    headerRowCount: Number(headerRowCount ?? 1),
    totalsRowCount: Number(totalsRowCount ?? 0),
  };
}

export function writeTable(xlsx: OfficePackage, sheet: Sheet, table: Table): void {
  const root = xlsx.editXml(table.partPath);
  const ref = formatRange(table.range);
  const autoFilter = findChild(root, 'autoFilter');
  if (ref !== root.attributes.ref) {
    for (const parent of autoFilter ? [root, autoFilter] : [root])
      removeChildren(parent, child => child.tagName === 'sortState');
  }
  root.attributes.ref = ref;
  if (table.totalsRowCount === 0) root.attributes.totalsRowCount = null;
  if (autoFilter) updateAutoFilter(autoFilter, table);
  const list = findChild(root, 'tableColumns');
  if (list) updateColumns(list, sheet, table);
}

function updateAutoFilter(autoFilter: XmlElement, { range, totalsRowCount, columns }: Table): void {
  autoFilter.attributes.ref = formatRange({ ...range, bottom: range.bottom - totalsRowCount });
  for (const { attributes } of findChildren(autoFilter, 'filterColumn')) {
    attributes.colId = String(
      columns.findIndex(column => column.sourceIndex === Number(attributes.colId)),
    );
  }
  removeChildren(autoFilter, child => child.attributes.colId === '-1');
}

function updateColumns(list: XmlElement, sheet: Sheet, table: Table): void {
  const sourceElements = findChildren(list, 'tableColumn');
  const maxId = Math.max(...sourceElements.map(({ attributes }) => Number(attributes.id)));
  list.attributes.count = String(table.columns.length);
  list.children = table.columns.map(({ name, sourceIndex = -1 }, offset) => {
    const element =
      sourceElements[sourceIndex] ?? createElement('tableColumn', { id: maxId + offset + 1 });
    element.attributes.name = encodeXstring(name);
    const totalsCell = getCell(sheet, table.range.bottom, table.range.left + offset);
    if (table.totalsRowCount > 0) {
      element.attributes.totalsRowLabel =
        typeof totalsCell?.value === 'string' ? encodeXstring(totalsCell.value) : null;
    }
    if (table.totalsRowCount > 0 && totalsCell?.formula === undefined) {
      element.attributes.totalsRowFunction = null;
      removeChildren(element, child => child.tagName === 'totalsRowFormula');
    }
    return element;
  });
}
